// A tab's panes. In a narrow window the stack fills the tab, with the list as its first screen.
// In a wide one the list stands beside the stack, and the default detail takes its place in it.
// The navigation state is the same either way, so turning the window keeps every open screen.
import {
  type NavigationProp,
  NavigationProvider,
  type NavigationState,
  type ParamListBase,
  type Route,
} from '@react-navigation/native';
import {
  type ComponentType,
  createContext,
  type ReactElement,
  type ReactNode,
  useContext,
  useMemo,
  useState,
} from 'react';
import { StyleSheet, View } from 'react-native';
import { shallowEqual } from 'react-redux';

import { ConsumedInset, type Frame, FrameContext, KeptStateContext } from '@/components';
import { SyncBadge } from '@/features/sync/SyncBadge';
import { useCompany } from '@/hooks';
import { OpenDetailContext, useGoBack } from '@/navigation/hooks';
import { TAB_PATHS } from '@/navigation/paths';
import { device } from '@/platform/device';
import { size, useIsWide, usePalette } from '@/theme';

import type { Tab } from './tabs';

const FirstScreenContext = createContext<ReactNode>(null);
const IsSplitContext = createContext(false);

const onRefresh = (): Promise<unknown> => device.workspace.syncNow();
const LIST_PANE_FRAME: Frame = { badge: <SyncBadge />, onRefresh };

interface Props {
  tab: Tab;
  state: NavigationState;
  descriptors: Record<string, { route: Route<string>; navigation: NavigationProp<ParamListBase> }>;
  /** The stack. */
  children: ReactNode;
}

export const splitViewLayout =
  (tab: Tab) =>
  (props: Omit<Props, 'tab'>): ReactElement => <SplitView tab={tab} {...props} />;

function SplitView({ tab, state, descriptors, children }: Props): ReactNode {
  const wide = useIsWide();
  const borderColor = usePalette().line;
  const [keptState] = useState(() => new Map());
  const list = useMemo(
    () => (
      <KeptStateContext value={keptState}>
        <tab.component />
      </KeptStateContext>
    ),
    [tab, keptState],
  );
  const detail = useDefaultDetail(tab);
  const { route, navigation } = descriptors[state.routes[0]!.key]!;
  return (
    <ConsumedInset edge={wide ? 'left' : 'bottom'}>
      <View style={styles.panes}>
        {detail && (
          <View style={[styles.list, { borderColor }]}>
            {/* The list navigates as the stack's first screen, wherever it is drawn. */}
            <NavigationProvider route={route} navigation={navigation}>
              <OpenDetailContext value={state.routes[1] ?? detail}>
                <FrameContext value={LIST_PANE_FRAME}>
                  <ConsumedInset edge="right">{list}</ConsumedInset>
                </FrameContext>
              </OpenDetailContext>
            </NavigationProvider>
          </View>
        )}
        <View collapsable={false} style={styles.stack}>
          <IsSplitContext value={detail !== null}>
            <FirstScreenContext value={detail?.element ?? list}>{children}</FirstScreenContext>
          </IsSplitContext>
        </View>
      </View>
    </ConsumedInset>
  );
}

/** Null in a narrow window, and where the list has nothing to open. */
function useDefaultDetail({
  defaultDetail,
}: Tab): { name: string; params?: object; element: ReactElement } | null {
  const wide = useIsWide();
  const params = useCompany(
    view => (wide && defaultDetail ? defaultDetail.paramsOf(view) : null),
    shallowEqual,
  );
  return useMemo(() => {
    if (!defaultDetail || params === null) return null;
    const Detail = defaultDetail.component as ComponentType<{ route: { params?: object } }>;
    const element = <Detail key={JSON.stringify(params)} route={{ params }} />;
    return { name: defaultDetail.name, params, element };
  }, [defaultDetail, params]);
}

export function FirstScreen(): ReactNode {
  return useContext(FirstScreenContext);
}

export const stackScreenLayout = (props: {
  route: Route<string>;
  children: ReactNode;
}): ReactElement => (
  <StackFrame isFirst={props.route.name in TAB_PATHS}>{props.children}</StackFrame>
);

function StackFrame({ isFirst, children }: { isFirst: boolean; children: ReactNode }): ReactNode {
  const isSplit = useContext(IsSplitContext);
  const goBack = useGoBack();
  const frame = useMemo<Frame>(
    () => ({
      exit: isFirst ? undefined : { kind: 'back', onPress: goBack },
      badge: !isSplit && <SyncBadge quiet={!isFirst} />,
      onRefresh,
      inTabStack: true,
    }),
    [isFirst, isSplit, goBack],
  );
  return <FrameContext value={frame}>{children}</FrameContext>;
}

const styles = StyleSheet.create({
  panes: { flex: 1, flexDirection: 'row' },
  list: { width: '48%', maxWidth: size.listPane, borderEndWidth: StyleSheet.hairlineWidth },
  stack: { flex: 1 },
});
