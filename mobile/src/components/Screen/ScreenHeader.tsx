import { type ReactNode, useContext } from 'react';
import { StyleSheet, View } from 'react-native';

import { size, space, usePalette } from '@/theme';

import { type Action, Button, IconButton } from '../Button/Button';
import { FrameContext } from '../Frame/FrameContext';
import { type Phrase, PhraseText, textOf } from '../Text/PhraseText';
import { Text } from '../Text/Text';

interface BarProps {
  leading?: ReactNode;
  actions: Action[];
  /** Given once the large title has scrolled away. */
  title?: string;
}

export function TopBar({ leading, actions, title }: BarProps): ReactNode {
  const { exit, badge } = useContext(FrameContext);
  const { line } = usePalette();
  return (
    <View style={[styles.bar, title ? { borderBottomColor: line } : null]}>
      {exit?.kind === 'back' && (
        <IconButton icon="chevron-left" label="Back" onPress={exit.onPress} />
      )}
      {exit?.kind === 'cancel' && (
        <Button plain label="Cancel" onPress={exit.onPress} style={styles.textAction} />
      )}
      <View style={styles.middle}>
        {leading ??
          (title ? (
            <Text aria-hidden strong numberOfLines={1} style={!exit && styles.smallTitle}>
              {title}
            </Text>
          ) : null)}
      </View>
      {badge}
      {actions.map(action =>
        action.icon ? null : (
          <Button key={action.label} plain {...action} style={styles.textAction} />
        ),
      )}
    </View>
  );
}

interface TitleProps {
  title: string;
  subtitle?: Phrase | string | null;
  actions: Action[];
}

const LONG_TITLE_CHARACTERS = 20;

export function LargeTitle({ title, subtitle, actions }: TitleProps): ReactNode {
  return (
    <View style={styles.titles}>
      <View style={styles.titleRow}>
        <Text
          role="heading"
          variant={title.length > LONG_TITLE_CHARACTERS ? 'heading' : 'title'}
          style={styles.title}
        >
          {title}
        </Text>
        {actions.map(
          ({ icon, ...action }) =>
            icon && <IconButton key={action.label} icon={icon} {...action} />,
        )}
      </View>
      {subtitle && textOf(subtitle) ? (
        <PhraseText phrase={subtitle} variant="label" tone="muted" style={styles.subtitle} />
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    minHeight: size.target + space.sm,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: space.sm,
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderBottomColor: 'transparent',
  },
  middle: { flex: 1, flexDirection: 'row', alignItems: 'center' },
  smallTitle: { paddingStart: space.md },
  textAction: { paddingHorizontal: space.md },
  titles: { paddingStart: space.sm, paddingTop: space.xs, paddingBottom: space.md },
  titleRow: { minHeight: size.target, flexDirection: 'row', alignItems: 'center' },
  title: { flex: 1, minWidth: 0, paddingVertical: space.xs },
  subtitle: { paddingEnd: space.sm, paddingBottom: space.sm },
});
