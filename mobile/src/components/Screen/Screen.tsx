import { memo, type ReactNode, useContext, useEffect, useState } from 'react';
import {
  type NativeScrollEvent,
  type NativeSyntheticEvent,
  Platform,
  RefreshControl,
  type RefreshControlProps,
  StyleSheet,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { size, space, useColors } from '@/theme';

import { type Action, ActionBar, present, type Sparse } from '../Button/Button';
import { Box } from '../Elements/elements';
import { FormScroll } from '../Frame/FormScroll';
import { type Frame, FrameContext } from '../Frame/FrameContext';
import { Problem } from '../Problem/Problem';
import { SearchField, type SearchProps } from '../SearchField/SearchField';
import { type Section, SectionList } from '../SectionList/SectionList';
import { freeBottomSlot } from '../Snackbar/snackbarMessages';
import { LargeTitle, TopBar } from './ScreenHeader';

interface Props {
  title: string;
  subtitle?: string | null;
  leading?: ReactNode;
  /** Those with an icon stand beside the title, the others in the top bar. */
  actions?: Sparse<Action>;
  search?: SearchProps | false;
  bottomActions?: Sparse<Action>;
  /** Why the bottom action failed. */
  error?: string;
  /** Virtualised groups, below the children. */
  sections?: Sparse<Section>;
  onEndReached?: () => void;
  children?: ReactNode;
}

const TITLE_GONE_AT = 44;

function usePullToSync(
  onRefresh: Frame['onRefresh'],
): React.ReactElement<RefreshControlProps> | undefined {
  const { muted } = useColors();
  const [refreshing, setRefreshing] = useState(false);
  if (!onRefresh) return undefined;
  const refresh = (): void => {
    setRefreshing(true);
    onRefresh().finally(() => setRefreshing(false));
  };
  return (
    <RefreshControl
      refreshing={refreshing}
      onRefresh={refresh}
      tintColor={muted}
      colors={[muted]}
    />
  );
}

/** The frame of every screen: a top bar, a large title, content, and actions under the thumb. */
export function Screen(props: Props): ReactNode {
  const { inFront, onRefresh } = useContext(FrameContext);
  const bottomIsFree = inFront && present(props.bottomActions).length === 0;
  useEffect(() => {
    if (!bottomIsFree) return;
    freeBottomSlot.set(true);
    return () => freeBottomSlot.set(null);
  }, [bottomIsFree]);
  return <Content {...props} onRefresh={onRefresh} />;
}

// The frame changes whenever the screen is covered or uncovered, which must not redraw its list.
const Content = memo((props: Props & Pick<Frame, 'onRefresh'>): ReactNode => {
  const { title, subtitle, leading, search, error, sections, onEndReached, children } = props;
  const actions = present(props.actions);
  const bottomActions = present(props.bottomActions);
  const { top, bottom, left, right } = useSafeAreaInsets();
  const safe = { paddingTop: top, paddingBottom: bottom, paddingLeft: left, paddingRight: right };
  const backgroundColor = useColors().ground;
  const [scrolled, setScrolled] = useState(false);

  const scrolling = {
    contentContainerStyle: styles.content,
    keyboardShouldPersistTaps: 'handled',
    // A browser takes every scroll for a drag, also the one that shows a focused field.
    keyboardDismissMode: search && Platform.OS !== 'web' ? 'on-drag' : 'none',
    refreshControl: usePullToSync(props.onRefresh),
    // Keys can then scroll a screen that has only text.
    tabIndex: 0,
    scrollEventThrottle: 16,
    onScroll: ({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>) =>
      setScrolled(nativeEvent.contentOffset.y > TITLE_GONE_AT),
  } as const;
  const heading = <LargeTitle title={title} subtitle={subtitle} actions={actions} />;
  // A search field stays in place with its title, so that results never scroll it away.
  const head = (
    <>
      {!search && heading}
      {children}
    </>
  );
  return (
    <Box style={[styles.screen, safe, { backgroundColor }]}>
      <Box style={styles.column}>
        <TopBar leading={leading} actions={actions} title={scrolled && !search ? title : ''} />
        {search && (
          <Box style={styles.content}>
            {heading}
            <SearchField {...search} />
          </Box>
        )}
        {sections ? (
          <SectionList
            sections={sections}
            scrollResetKey={search ? search.value : undefined}
            header={head}
            onEndReached={onEndReached}
            {...scrolling}
          />
        ) : (
          <FormScroll {...scrolling}>{head}</FormScroll>
        )}
        {(bottomActions.length > 0 || Boolean(error)) && (
          <Box style={styles.bottom}>
            {error ? <Problem message={error} /> : null}
            <ActionBar actions={bottomActions} />
          </Box>
        )}
      </Box>
    </Box>
  );
});

const styles = StyleSheet.create({
  screen: { flex: 1, alignItems: 'center' },
  column: { flex: 1, width: '100%', maxWidth: size.content },
  content: { paddingHorizontal: space.md, paddingBottom: space.md },
  bottom: { padding: space.md, paddingTop: space.sm, gap: space.sm },
});
