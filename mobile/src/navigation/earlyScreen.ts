// A finger rests on a link for some 100 ms, which is time enough to draw the screen that it leads to.
import type { StackRouter } from '@react-navigation/native';
import { shallowEqual } from 'react-redux';

import { createSlot } from '@/components';

import type { StackState } from './Stack';

/** A touch that has not become a tap by then was a scroll, or a change of mind. */
const KEPT_MS = 1000;

type StackRoute = StackState['routes'][number];

interface EarlyScreen {
  route: StackRoute;
  /** The key of what was on top of its stack. After any other navigation it is out of date. */
  over: string | undefined;
}

const slot = createSlot<EarlyScreen>();
let drawnCount = 0;

const topKeyOf = (stack: Pick<StackState, 'routes'>): string | undefined =>
  stack.routes.at(-1)?.key;
const routeFor = (stack: StackState, early: EarlyScreen | null): StackRoute | undefined =>
  early?.over === topKeyOf(stack) ? early?.route : undefined;

export const dropEarlyScreen = (): void => slot.set(null);

export function drawEarly(stack: Pick<StackState, 'routes'>, name: string, params: object): void {
  const route = { key: `${name}-early-${++drawnCount}`, name, params };
  slot.set({ route, over: topKeyOf(stack) });
  setTimeout(() => slot.get()?.route === route && dropEarlyScreen(), KEPT_MS);
}

export function useEarlyRoute(stack: StackState): StackRoute | undefined {
  return routeFor(stack, slot.useValue());
}

/** A screen that was drawn early is pushed under the same key, so that it is not drawn again. */
export const keepingEarlyScreen =
  (createRouter: typeof StackRouter): typeof StackRouter =>
  options => {
    const router = createRouter(options);
    return {
      ...router,
      getStateForAction(state, action, config) {
        const next = router.getStateForAction(state, action, config) as StackState | null;
        const early = routeFor(state, slot.get());
        const top = next?.routes.at(-1);
        if (!next || !top || !early || action.type !== 'NAVIGATE') return next;
        const isNew = state.routes.every(({ key }) => key !== top.key);
        const isSame = top.name === early.name && shallowEqual(top.params, early.params);
        return isNew && isSame ? { ...next, routes: [...next.routes.slice(0, -1), early] } : next;
      },
    };
  };
