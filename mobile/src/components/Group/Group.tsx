import { Children, type ReactNode } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';

import { radius, size, space, themed, useFills } from '@/theme';

import type { Action } from '../Button/Button';
import { Text } from '../Text/Text';
import { Touchable } from '../Touchable/Touchable';

export interface GroupTexts {
  header?: string;
  footer?: string;
  /** Stands in the card while there are no rows. */
  placeholder?: string;
}

/** An inset card of rows, with a small header above and an explanation below. */
export function Group({
  header,
  footer,
  placeholder,
  action,
  children,
}: GroupTexts & { action?: Action | false; children?: ReactNode }): ReactNode {
  const hasRows = Children.toArray(children).length > 0;
  if (!hasRows && !placeholder) return null;
  return (
    <GroupSlice first last header={header} footer={footer} action={action}>
      {hasRows ? children : <Placeholder text={placeholder} />}
    </GroupSlice>
  );
}

interface SliceProps extends Omit<GroupTexts, 'placeholder'> {
  first: boolean;
  last: boolean;
  /** A quiet line under the card, for what is seldom wanted. */
  action?: Action | false;
  children: ReactNode;
}

/** A part of a group, so that a virtualised list can draw one a row at a time. */
export function GroupSlice(props: SliceProps): ReactNode {
  const { first, last, header, footer, action, children } = props;
  const { card } = useFills();
  if (!first && !last) return <View style={card}>{children}</View>;
  return (
    <View style={last && styles.group}>
      {first && header ? (
        <Text role="heading" aria-level={2} variant="caption" tone="muted" style={styles.header}>
          {header}
        </Text>
      ) : null}
      <View style={[card, first && styles.top, last && styles.bottom]}>
        <View style={first && styles.withoutFirstLine}>{children}</View>
      </View>
      {last && footer ? (
        <Text variant="caption" tone="muted" style={styles.footer}>
          {footer}
        </Text>
      ) : null}
      {action && (
        <Touchable onPress={action.onPress} style={styles.action}>
          <Text variant="label">{action.label}</Text>
        </Touchable>
      )}
    </View>
  );
}

function Placeholder({ text }: { text?: string }): ReactNode {
  return (
    <View style={styles.placeholder}>
      <Text variant="label" tone="muted">
        {text}
      </Text>
    </View>
  );
}

/** Every row draws the line above itself, and the card clips the first. */
export const useRowLine = (): ViewStyle => useGroupStyles().line;

const useGroupStyles = themed(colors => ({
  line: { borderTopWidth: StyleSheet.hairlineWidth, borderTopColor: colors.line },
}));

const styles = StyleSheet.create({
  group: { paddingBottom: space.lg },
  header: { paddingHorizontal: space.md, paddingBottom: space.sm },
  footer: { paddingHorizontal: space.md, paddingTop: space.sm },
  action: {
    alignSelf: 'flex-start',
    justifyContent: 'center',
    minHeight: size.target,
    marginBottom: -space.sm,
    paddingHorizontal: space.md,
  },
  top: { overflow: 'hidden', borderTopLeftRadius: radius.md, borderTopRightRadius: radius.md },
  bottom: {
    overflow: 'hidden',
    borderBottomLeftRadius: radius.md,
    borderBottomRightRadius: radius.md,
  },
  withoutFirstLine: { marginTop: -StyleSheet.hairlineWidth },
  placeholder: { minHeight: size.row, padding: space.md, justifyContent: 'center' },
});
