import {
  createNavigatorFactory,
  type NavigationAction,
  type ParamListBase,
  type StackActionHelpers,
  type StackNavigationState,
  StackRouter,
  type StackRouterOptions,
  type TypedNavigator,
  useNavigationBuilder,
} from '@react-navigation/native';
import {
  type NativeStackNavigationEventMap,
  type NativeStackNavigationOptions,
  type NativeStackNavigatorProps,
  type NativeStackTypeBag,
  NativeStackView,
} from '@react-navigation/native-stack';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { shallowEqual } from 'react-redux';

import { Box, Icon, SafeEdges } from '@/components';
import { size, useColors } from '@/theme';

import type { Tab } from './tabs';

type State = StackNavigationState<ParamListBase>;

/** What the first screen opens replaces what it opened before. Anything else is pushed. */
const paneRouter: typeof StackRouter = options => {
  const stack = StackRouter(options);
  const opens = (action: NavigationAction, route: State['routes'][number] | undefined): boolean => {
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

type Props = NativeStackNavigatorProps & { tab: Tab; split: boolean };

/** A native stack that, when split, keeps its first screen in a pane of its own. */
function PaneNavigator({ tab, split, ...config }: Props): ReactNode {
  const { state, render, descriptors, describe, navigation } = useNavigationBuilder<
    State,
    StackRouterOptions,
    StackActionHelpers<ParamListBase>,
    NativeStackNavigationOptions,
    NativeStackNavigationEventMap
  >(paneRouter, config);
  const colors = useColors();
  const stackOf = (routes: State['routes']): ReactNode => (
    <NativeStackView
      state={{ ...state, routes, index: routes.length - 1 }}
      descriptors={descriptors}
      describe={describe}
      navigation={navigation}
    />
  );
  const details = state.routes.slice(1);
  return render(
    <Box style={[styles.panes, { backgroundColor: colors.ground }]}>
      <Box style={split ? [styles.list, { borderColor: colors.line }] : styles.fill}>
        <SafeEdges without={split && 'right'}>
          {stackOf(split ? state.routes.slice(0, 1) : state.routes)}
        </SafeEdges>
      </Box>
      {split && details.length > 0 && <Box style={styles.fill}>{stackOf(details)}</Box>}
      {split && details.length === 0 && (
        <Box style={styles.nothingOpen}>
          <Icon name={tab.icon} size={64} tone="muted" />
        </Box>
      )}
    </Box>,
  );
}

type PaneTypeBag = Omit<NativeStackTypeBag, 'Navigator'> & { Navigator: typeof PaneNavigator };

export const PaneStack: TypedNavigator<PaneTypeBag, undefined> =
  createNavigatorFactory(PaneNavigator)();

const styles = StyleSheet.create({
  panes: { flex: 1, flexDirection: 'row' },
  fill: { flex: 1 },
  list: { width: '48%', maxWidth: size.listPane, borderEndWidth: StyleSheet.hairlineWidth },
  nothingOpen: { flex: 1, alignItems: 'center', justifyContent: 'center', opacity: 0.25 },
});
