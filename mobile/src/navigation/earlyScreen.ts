// A finger rests on a link for some 100 ms, which is time enough to draw the screen that it leads to.
import type { StackRouter } from '@react-navigation/native';
import { shallowEqual } from 'react-redux';

import { createSlot, type Slot } from '@/components';

import type { StackState } from './Stack';

/** A touch that has not become a tap by then was a scroll, or a change of mind. */
const KEPT_MS = 1000;

type StackRoute = StackState['routes'][number];

interface EarlyScreen {
  route: StackRoute;
  /** The key of what was on top of its stack. After any other navigation it is out of date. */
  over: string | undefined;
}

const earlyScreen = createSlot<EarlyScreen>();
const earlyTab = createSlot<{ key: string }>();
let drawnCount = 0;

function holdBriefly<T>(slot: Slot<T>, value: T): void {
  slot.set(value);
  setTimeout(() => slot.get() === value && slot.set(null), KEPT_MS);
}

const topKeyOf = (stack: Pick<StackState, 'routes'>): string | undefined =>
  stack.routes.at(-1)?.key;
const routeFor = (stack: StackState, early: EarlyScreen | null): StackRoute | undefined =>
  early?.over === topKeyOf(stack) ? early?.route : undefined;

export function dropEarlyScreen(): void {
  earlyScreen.set(null);
  earlyTab.set(null);
}

export const drawTabEarly = (key: string): void => holdBriefly(earlyTab, { key });
export const useEarlyTabKey = (): string | undefined => earlyTab.useValue()?.key;

export function drawEarly(stack: Pick<StackState, 'routes'>, name: string, params: object): void {
  const route = { key: `${name}-early-${++drawnCount}`, name, params };
  holdBriefly(earlyScreen, { route, over: topKeyOf(stack) });
}

export function useEarlyRoute(stack: StackState): StackRoute | undefined {
  return routeFor(stack, earlyScreen.useValue());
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
        const early = routeFor(state, earlyScreen.get());
        const top = next?.routes.at(-1);
        if (!next || !top || !early || action.type !== 'NAVIGATE') return next;
        const isNew = state.routes.every(({ key }) => key !== top.key);
        const isSame = top.name === early.name && shallowEqual(top.params, early.params);
        return isNew && isSame ? { ...next, routes: [...next.routes.slice(0, -1), early] } : next;
      },
    };
  };
