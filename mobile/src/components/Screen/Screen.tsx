import { type ReactNode, useContext, useState } from 'react';
import {
  RefreshControl,
  type RefreshControlProps,
  type ScrollViewProps,
  StyleSheet,
  View,
} from 'react-native';

import { size, space, useFills, usePalette } from '@/theme';

import { type Action, ActionBar, compact, type Sparse } from '../Button/Button';
import { FrameContext } from '../Frame/FrameContext';
import { FormScrollView } from '../Keyboard/FormScrollView';
import { Problem } from '../Problem/Problem';
import { useSafePadding } from '../SafeArea/SafeArea';
import { SearchField, type SearchProps } from '../SearchField/SearchField';
import { type Section, SectionList } from '../SectionList/SectionList';
import { SnackbarClearance } from '../Snackbar/Snackbar';
import type { Phrase } from '../Text/PhraseText';
import { LargeTitle, TopBar } from './ScreenHeader';

interface Props {
  title: string;
  subtitle?: Phrase | string | null;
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

function usePullToSync(): React.ReactElement<RefreshControlProps> | undefined {
  const { onRefresh } = useContext(FrameContext);
  const { muted } = usePalette();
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
  const { title, subtitle, leading, search, error, sections, onEndReached, children } = props;
  const actions = compact(props.actions);
  const bottomActions = compact(props.bottomActions);
  const { inTabStack } = useContext(FrameContext);
  const safe = useSafePadding();
  const { ground } = useFills();
  const [scrolled, setScrolled] = useState(false);

  const scrolling: ScrollViewProps = {
    contentContainerStyle: styles.content,
    keyboardShouldPersistTaps: 'handled',
    refreshControl: usePullToSync(),
    // Keys can then scroll a screen that has only text.
    tabIndex: 0,
    scrollEventThrottle: 16,
    onScroll: ({ nativeEvent }) => setScrolled(nativeEvent.contentOffset.y > TITLE_GONE_AT),
  };
  const heading = <LargeTitle title={title} subtitle={subtitle} actions={actions} />;
  // A search field stays in place with its title, so that results never scroll it away.
  const head = (
    <>
      {!search && heading}
      {children}
    </>
  );
  return (
    <View style={[styles.screen, safe, ground]}>
      <View style={styles.column}>
        <TopBar leading={leading} actions={actions} title={scrolled && !search ? title : ''} />
        {search && (
          <View style={styles.content}>
            {heading}
            <SearchField {...search} />
          </View>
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
          <FormScrollView {...scrolling}>{head}</FormScrollView>
        )}
        {(bottomActions.length > 0 || Boolean(error)) && (
          <View style={styles.bottom}>
            {error ? <Problem message={error} /> : null}
            <ActionBar actions={bottomActions} />
          </View>
        )}
      </View>
      {inTabStack && bottomActions.length === 0 && <SnackbarClearance height={space.md} />}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, alignItems: 'center' },
  column: { flex: 1, width: '100%', maxWidth: size.content },
  content: { paddingHorizontal: space.md, paddingBottom: space.md },
  bottom: { padding: space.md, paddingTop: space.sm, gap: space.sm },
});
