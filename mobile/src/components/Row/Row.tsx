import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { size, space, useFills, usePalette } from '@/theme';

import { useRowLine } from '../Group/Group';
import { Icon, type IconName } from '../Icon/Icon';
import { Quantity } from '../Quantity/Quantity';
import { isTextLarge, Text } from '../Text/Text';
import { type Press, Touchable } from '../Touchable/Touchable';

interface Props {
  title: string;
  detail?: string | null;
  quantity?: number | string | null;
  unit?: string;
  /** Grey text at the end, such as a role or a setting's value. */
  value?: string;
  pending?: boolean;
  icon?: IconName;
  /** Depth in a tree. */
  indent?: number;
  strong?: boolean;
  /** Open in the detail pane. */
  selected?: boolean;
  /** Makes the row one choice of several. */
  checked?: boolean;
  /** Makes the row open and close the rows below it. */
  expanded?: boolean;
  problem?: boolean;
  chevron?: boolean;
  onPress?: Press;
  /** Controls beside the row, which are targets of their own. */
  trailing?: ReactNode;
}

export function Row(props: Props): ReactNode {
  const { indent = 0, selected, checked, problem, onPress, trailing } = props;
  const { pressed } = usePalette();
  const fills = useFills();
  const ground = [useRowLine(), selected && fills.pressed, problem && fills.ink];
  const style = [
    styles.body,
    trailing ? styles.beside : ground,
    indent > 0 && { paddingStart: space.md * (1 + indent) },
  ];
  const body = onPress ? (
    <Touchable
      role={checked === undefined ? 'button' : 'radio'}
      aria-checked={checked}
      aria-expanded={props.expanded}
      accessibilityState={{ selected }}
      onPress={onPress}
      style={style}
      pressedColor={problem ? undefined : pressed}
    >
      {contentOf(props)}
    </Touchable>
  ) : (
    <View accessible style={style}>
      {contentOf(props)}
    </View>
  );
  if (!trailing) return body;
  return (
    <View style={[styles.withControls, ground]}>
      {body}
      {trailing}
    </View>
  );
}

function chevronOf(expanded: boolean | undefined): IconName {
  if (expanded === undefined) return 'chevron-right';
  return expanded ? 'chevron-up' : 'chevron-down';
}

function contentOf(props: Props): ReactNode {
  const { title, detail, quantity, unit, value, pending, strong, checked, problem } = props;
  const { icon = problem ? 'alert-outline' : undefined } = props;
  const { chevron = Boolean(props.onPress) && checked === undefined && !props.trailing } = props;
  const [tone, quietTone] = problem
    ? (['onInk', 'onInkMuted'] as const)
    : (['ink', 'muted'] as const);
  const hasQuantity = quantity !== undefined && quantity !== null;
  const stacked = isTextLarge();
  const figures = (
    <>
      {value ? (
        <Text variant="label" tone={quietTone} style={!stacked && styles.value}>
          {value}
        </Text>
      ) : null}
      {hasQuantity && <Quantity value={quantity} unit={unit} pending={pending} />}
    </>
  );
  return (
    <>
      {icon && <Icon name={icon} size={22} tone={tone} />}
      <View style={styles.texts}>
        <Text tone={tone} strong={strong} numberOfLines={problem ? undefined : 3}>
          {title}
        </Text>
        {detail ? (
          <Text variant="caption" tone={quietTone}>
            {detail}
          </Text>
        ) : null}
        {stacked && figures}
      </View>
      {!stacked && figures}
      {pending && !hasQuantity && (
        <Icon name="clock-outline" size={16} tone={quietTone} label="Pending" />
      )}
      {checked && <Icon name="check" size={20} tone={tone} />}
      {chevron && (
        <Icon name={chevronOf(props.expanded)} size={20} tone={quietTone} style={styles.chevron} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  withControls: { flexDirection: 'row', alignItems: 'center', paddingEnd: space.xs },
  beside: { flex: 1, paddingEnd: space.xs },
  body: {
    minHeight: size.row,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingStart: space.md,
    paddingEnd: space.md,
    paddingVertical: 11,
    outlineOffset: -2,
  },
  texts: { flex: 1, gap: 2 },
  value: { maxWidth: '50%', textAlign: 'right' },
  chevron: { marginHorizontal: -space.xs },
});
