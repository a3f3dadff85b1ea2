import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { size, space, useFills, usePalette } from '@/theme';

import { useRowLine } from '../Group/Group';
import { Icon, type IconName } from '../Icon/Icon';
import { Quantity } from '../Quantity/Quantity';
import { type Phrase, PhraseText, textOf } from '../Text/PhraseText';
import { isTextLarge, Text } from '../Text/Text';
import { TickMark } from '../Tick/Tick';
import { type Press, Touchable } from '../Touchable/Touchable';

interface Props {
  /** A grey word before the title, such as "From". The title then takes one line. */
  lead?: string;
  title: Phrase | string;
  detail?: Phrase | string | null;
  quantity?: number | string | null;
  /** What the quantity is changing from. */
  before?: number;
  /** Greys the quantity. */
  quiet?: boolean;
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
  /** Makes the row one choice of several, with a tick. */
  checked?: boolean;
  /** With `checked`: the row is on or off by itself. */
  isCheckbox?: boolean;
  /** Cuts a long title or place, where the row has to stay low. */
  oneLine?: boolean;
  /** Makes the row open and close the rows below it. */
  expanded?: boolean;
  problem?: boolean;
  /** 'blank' keeps its room, so that the quantity lines up with those around it. */
  chevron?: boolean | 'down' | 'blank';
  onPress?: Press;
  /** Controls beside the row, which are targets of their own. */
  leading?: ReactNode;
  trailing?: ReactNode;
}

export function Row(props: Props): ReactNode {
  const { indent = 0, selected, checked, problem, onPress, leading, trailing } = props;
  const hasControls = Boolean(leading || trailing);
  const choiceRole = props.isCheckbox ? 'checkbox' : 'radio';
  const { pressed } = usePalette();
  const fills = useFills();
  const ground = [useRowLine(), selected && fills.pressed, problem && fills.ink];
  const style = [
    styles.body,
    hasControls ? styles.beside : ground,
    Boolean(leading) && styles.afterControl,
    Boolean(trailing) && styles.beforeControl,
    indent > 0 && { paddingStart: space.md * (1 + indent) },
  ];
  const body = onPress ? (
    <Touchable
      role={checked === undefined ? 'button' : choiceRole}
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
  if (!hasControls) return body;
  return (
    <View style={[styles.withControls, Boolean(trailing) && styles.beforeControl, ground]}>
      {leading}
      {body}
      {trailing}
    </View>
  );
}

function chevronOf({ chevron, expanded }: Props): IconName {
  if (expanded === undefined && chevron !== 'down') return 'chevron-right';
  return expanded ? 'chevron-up' : 'chevron-down';
}

function contentOf(props: Props): ReactNode {
  const {
    lead,
    title,
    detail,
    quantity,
    before,
    quiet,
    unit,
    value,
    pending,
    strong,
    checked,
    problem,
  } = props;
  const { icon = problem ? 'alert-outline' : undefined } = props;
  const { chevron = Boolean(props.onPress) && checked === undefined && !props.trailing } = props;
  const [tone, quietTone] = problem
    ? (['onInk', 'onInkMuted'] as const)
    : (['ink', 'muted'] as const);
  const hasQuantity = quantity !== undefined && quantity !== null;
  const stacked = isTextLarge();
  // A place would lose its end, which is what tells it from the next.
  const titleLines = !problem && typeof title === 'string' ? 3 : undefined;
  const figures = (
    <>
      {value ? (
        <Text variant="label" tone={quietTone} style={!stacked && styles.value}>
          {value}
        </Text>
      ) : null}
      {hasQuantity && (
        <Quantity value={quantity} before={before} quiet={quiet} unit={unit} pending={pending} />
      )}
    </>
  );
  return (
    <>
      {checked !== undefined && <TickMark checked={checked} />}
      {icon && <Icon name={icon} size={22} tone={tone} />}
      <View style={styles.texts}>
        {lead ? (
          <View style={!stacked && styles.led}>
            <Text tone={quietTone}>{lead}</Text>
            <PhraseText
              phrase={title}
              oneLine={!stacked}
              tone={tone}
              strong={strong}
              style={!stacked && styles.place}
            />
          </View>
        ) : (
          <PhraseText
            phrase={title}
            tone={tone}
            strong={strong}
            numberOfLines={props.oneLine ? 1 : titleLines}
          />
        )}
        {detail && textOf(detail) ? (
          <PhraseText
            phrase={detail}
            oneLine={props.oneLine && typeof detail !== 'string'}
            variant="caption"
            tone={quietTone}
          />
        ) : null}
        {stacked && figures}
      </View>
      {!stacked && figures}
      {pending && !hasQuantity && (
        <Icon name="clock-outline" size={16} tone={quietTone} label="Pending" />
      )}
      {chevron && (
        <Icon
          name={chevronOf(props)}
          size={20}
          tone={quietTone}
          style={[styles.chevron, chevron === 'blank' && styles.unseen]}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  withControls: { flexDirection: 'row', alignItems: 'center' },
  beside: { flex: 1 },
  afterControl: { paddingStart: 0 },
  beforeControl: { paddingEnd: space.xs },
  led: { flexDirection: 'row', gap: 5 },
  place: { flex: 1 },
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
  unseen: { opacity: 0 },
  chevron: { marginHorizontal: -space.xs },
});
