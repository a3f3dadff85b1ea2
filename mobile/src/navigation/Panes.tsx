import { type ReactNode, useContext, useMemo } from 'react';
import { StyleSheet } from 'react-native';

import {
  Box,
  EarlyContext,
  type Frame,
  FrameContext,
  Icon,
  InFrontContext,
  SafeEdges,
} from '@/components';
import { SyncBadge } from '@/features/sync/SyncBadge';
import { device } from '@/platform/device';
import { size, useIsWide, usePalette } from '@/theme';

import { Cover, useCovered } from './Cover';
import { useGoBack } from './hooks';
import { Place } from './Place';
import type { Layout, Route } from './routes';
import { Scheme } from './Scheme';
import { type StackViewProps, useStackRoutes } from './Stack';
import { type Tab, TABS } from './tabs';
import { StackView } from './views';

const onRefresh = (): Promise<unknown> => device.workspace.syncNow();
const nothing = (): React.JSX.Element => <></>;

/** The tab of the nearest stack, and whether its first screen has a pane of its own. */
function usePanes(): { tab: Tab; split: boolean } {
  const firstName = useStackRoutes()[0]?.name;
  const tab = TABS.find(({ home }) => home === firstName) ?? TABS[0]!;
  return { tab, split: useIsWide() && !tab.camera };
}

/**
 * A tab's first screen, and beside or over it the stack of the rest, which begins with a blank.
 * Neither changes its parent when the window turns, so each keeps what was typed and scrolled.
 */
export function Panes({ descriptors, ...props }: StackViewProps): ReactNode {
  const { tab, split } = usePanes();
  const { line } = usePalette();
  const { routes } = props.state;
  const { key } = routes[0]!;
  const list = descriptors[key]!;
  const isAlone = routes.length === 1;
  return (
    <Box style={styles.panes}>
      <Box style={split ? [styles.list, { borderColor: line }] : styles.fill}>
        <SafeEdges without={split && 'right'}>{list.render()}</SafeEdges>
      </Box>
      <Box
        aria-hidden={isAlone}
        style={[split ? styles.fill : StyleSheet.absoluteFill, isAlone && styles.untouchable]}
      >
        {split && isAlone && (
          <Box style={[StyleSheet.absoluteFill, styles.nothingOpen]}>
            <Icon name={tab.icon} size={64} tone="muted" />
          </Box>
        )}
        <StackView
          {...props}
          descriptors={{ ...descriptors, [key]: { ...list, render: nothing } }}
        />
      </Box>
    </Box>
  );
}

export const paneLayoutOf =
  ({ dark }: Route): Layout =>
  ({ route, children }) => (
    <Place routeKey={route.key}>
      <Pane routeKey={route.key}>
        <Scheme dark={dark}>{children}</Scheme>
      </Pane>
    </Place>
  );

function Pane({ routeKey, children }: { routeKey: string; children: ReactNode }): ReactNode {
  const { split } = usePanes();
  const routes = useStackRoutes();
  const first = routes[0]?.key === routeKey;
  const beneath = routes.slice(0, -1).some(({ key }) => key === routeKey);
  const isEarly = useContext(EarlyContext);
  const inFront = !useCovered() && !beneath && !isEarly;
  const goBack = useGoBack();
  const frame = useMemo<Frame>(
    () => ({
      exit: first ? undefined : { kind: 'back', onPress: goBack },
      badge: (first || !split) && <SyncBadge quiet={!first} />,
      onRefresh,
    }),
    [goBack, first, split],
  );
  return (
    <Cover covered={beneath && !(first && split)}>
      <FrameContext value={frame}>
        <InFrontContext value={inFront}>{children}</InFrontContext>
      </FrameContext>
    </Cover>
  );
}

const styles = StyleSheet.create({
  panes: { flex: 1, flexDirection: 'row' },
  fill: { position: 'relative', flex: 1 },
  list: {
    position: 'relative',
    width: '48%',
    maxWidth: size.listPane,
    borderEndWidth: StyleSheet.hairlineWidth,
  },
  untouchable: { pointerEvents: 'none' },
  nothingOpen: { alignItems: 'center', justifyContent: 'center', opacity: 0.25 },
});
