/** A named Redux action that carries its own case reducer. */
export type Action<State> = { type: string; reduce(state: State): State };

/**
 * Makes an action creator from a pure function, which returns `state` itself to change nothing.
 * It stands in for `createSlice`, whose Immer would walk and freeze every record of a large company.
 */
export function defineAction<State, Args extends unknown[]>(
  type: string,
  reduce: (state: State, ...args: Args) => NoInfer<State>,
): (...args: Args) => Action<State> {
  return (...args) => ({ type, reduce: state => reduce(state, ...args) });
}
