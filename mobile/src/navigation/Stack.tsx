import {
  createNavigatorFactory,
  type ParamListBase,
  type StackActionHelpers,
  type StackNavigationState,
  StackRouter,
  type StackRouterOptions,
  type TypedNavigator,
  useNavigationBuilder,
} from '@react-navigation/native';
import type {
  NativeStackNavigationEventMap,
  NativeStackNavigationOptions,
  NativeStackNavigatorProps,
  NativeStackTypeBag,
} from '@react-navigation/native-stack';
import { type ComponentProps, createContext, type ReactNode, useContext } from 'react';

import { keepingEarlyScreen } from './earlyScreen';
import { StackView } from './views';

export type StackState = StackNavigationState<ParamListBase>;
export type StackViewProps = ComponentProps<typeof StackView>;

const RoutesContext = createContext<StackState['routes']>([]);

/** The nearest stack's open screens. `useNavigationState` would tell of them a commit later. */
export const useStackRoutes = (): StackState['routes'] => useContext(RoutesContext);

type Props = NativeStackNavigatorProps & {
  router?: typeof StackRouter;
  view?(props: StackViewProps): ReactNode;
};

function StackNavigator({
  router = StackRouter,
  view: View = StackView,
  ...config
}: Props): ReactNode {
  const { state, render, descriptors, describe, navigation } = useNavigationBuilder<
    StackState,
    StackRouterOptions,
    StackActionHelpers<ParamListBase>,
    NativeStackNavigationOptions,
    NativeStackNavigationEventMap
  >(keepingEarlyScreen(router), config);
  return render(
    <RoutesContext value={state.routes}>
      <View state={state} descriptors={descriptors} describe={describe} navigation={navigation} />
    </RoutesContext>,
  );
}

type TypeBag = Omit<NativeStackTypeBag, 'Navigator'> & { Navigator: typeof StackNavigator };

export const Stack: TypedNavigator<TypeBag, undefined> = createNavigatorFactory(StackNavigator)();
