import { type NavigationAction, StackRouter } from '@react-navigation/native';
import { shallowEqual } from 'react-redux';

import type { StackState } from './Stack';

/** What the first screen opens replaces what it opened before. Anything else is pushed. */
export const paneRouter: typeof StackRouter = options => {
  const stack = StackRouter(options);
  const opens = (
    action: NavigationAction,
    route: StackState['routes'][number] | undefined,
  ): boolean => {
    const { name, params } = action.payload as { name?: string; params?: object };
    return route?.name === name && shallowEqual(route?.params ?? {}, params ?? {});
  };
  return {
    ...stack,
    getStateForAction(state, action, config) {
      if (action.type !== 'NAVIGATE' || action.payload.name === state.routes[0]?.name) {
        return stack.getStateForAction(state, action, config);
      }
      const fromList = action.source === state.routes[0]?.key;
      const index = fromList ? 1 : state.index;
      if (opens(action, state.routes[index])) {
        return { ...state, index, routes: state.routes.slice(0, index + 1) };
      }
      const base = fromList ? { ...state, index: 0, routes: state.routes.slice(0, 1) } : state;
      return stack.getStateForAction(base, { ...action, type: 'PUSH' }, config);
    },
  };
};
