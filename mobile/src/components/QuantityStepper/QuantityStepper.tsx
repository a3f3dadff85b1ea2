import { MAX_QUANTITY, readTypedQuantity } from '@mbi/domain';
import { type ReactNode, useContext, useEffect, useEffectEvent, useRef, useState } from 'react';
import { Platform, StyleSheet, TextInput, View } from 'react-native';

import { haptics } from '@/platform/haptics';
import { radius, space, textSize, useColors } from '@/theme';

import { SubmitContext, WITHOUT_RING } from '../Field/Field';
import { focusAndSelect } from '../Frame/focus';
import { Icon } from '../Icon/Icon';
import { Text, variants } from '../Text/Text';
import { Touchable } from '../Touchable/Touchable';

interface Props {
  label: string;
  /** As typed, so that "1.5" can be refused and not cut. */
  value: string;
  onChange: (text: string) => void;
  sign?: string;
  min?: number;
  autoFocus?: boolean;
  /** With `autoFocus`, the number takes the focus back whenever this changes. */
  focusKey?: unknown;
  onStep?: (step: 1 | -1) => void;
}

const FIGURE_WIDTH_EM = 0.64;
const MAX_CHARACTERS = 12;
const BUTTON_SIDE = 56;

export function QuantityStepper(props: Props): ReactNode {
  const { label, value, onChange, sign = '', min = 0, autoFocus, focusKey, onStep } = props;
  const colors = useColors();
  const submit = useContext(SubmitContext);
  const input = useRef<TextInput>(null);
  const [room, setRoom] = useState(Infinity);
  const selectAll = (): void => focusAndSelect(input.current, value.length);
  const takeFocus = useEffectEvent(selectAll);
  // On a phone the first call can come before the screen is in its window, and raise no keyboard.
  // So the field also focuses itself on arrival, and then iOS needs telling to select the text.
  useEffect(() => {
    if (autoFocus) takeFocus();
  }, [autoFocus, focusKey]);

  const step = (by: 1 | -1): void => {
    haptics.tick();
    if (onStep) return onStep(by);
    const typed = readTypedQuantity(value);
    const next = (typed.valid ? typed.quantity : 0) + by;
    onChange(String(Math.min(Math.max(next, min), MAX_QUANTITY)));
  };

  // A million has to fit between the buttons of the narrowest phone.
  const figures = Math.max(value.length, 1);
  const fontSize = Math.min(textSize.quantity, room / ((figures + sign.length) * FIGURE_WIDTH_EM));
  const width = sign ? figures * FIGURE_WIDTH_EM * fontSize + space.xs : '100%';
  return (
    <View style={styles.stepper}>
      <StepButton icon="minus" label="Decrease" onPress={() => step(-1)} />
      <View
        onLayout={({ nativeEvent }) => setRoom(nativeEvent.layout.width || Infinity)}
        onTouchEnd={() => input.current?.focus()}
        style={styles.figure}
      >
        {sign ? (
          <Text variant="quantity" style={{ fontSize }}>
            {sign}
          </Text>
        ) : null}
        <TextInput
          ref={input}
          aria-label={label}
          value={value}
          onChangeText={onChange}
          onSubmitEditing={submit}
          blurOnSubmit={false}
          inputMode="numeric"
          autoComplete="off"
          maxLength={MAX_CHARACTERS}
          selectTextOnFocus
          {...(Platform.OS !== 'web' && { autoFocus, onFocus: selectAll })}
          allowFontScaling={false}
          placeholder="0"
          placeholderTextColor={colors.muted}
          cursorColor={colors.ink}
          selectionColor={colors.muted}
          style={[variants.quantity, styles.input, { color: colors.ink, fontSize, width }]}
        />
      </View>
      <StepButton icon="plus" label="Increase" onPress={() => step(1)} />
    </View>
  );
}

function StepButton(props: { icon: 'minus' | 'plus'; label: string; onPress(): void }): ReactNode {
  const colors = useColors();
  return (
    <Touchable
      aria-label={props.label}
      onPress={props.onPress}
      style={[styles.button, { borderColor: colors.line }]}
      pressedColor={colors.pressed}
    >
      <Icon name={props.icon} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  stepper: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  figure: { flex: 1, flexDirection: 'row', alignItems: 'center', justifyContent: 'center' },
  input: { ...WITHOUT_RING, height: 68, padding: 0, textAlign: 'center' },
  button: {
    width: BUTTON_SIDE,
    height: BUTTON_SIDE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    borderWidth: 1,
  },
});
