import { MAX_QUANTITY, readTypedQuantity } from '@mbi/domain';
import { useIsFocused } from '@react-navigation/native';
import { type ReactNode, useContext, useEffect, useEffectEvent, useRef, useState } from 'react';
import { Platform, StyleSheet, type TextInput, View } from 'react-native';

import { focusAndSelect } from '@/platform/focus';
import { haptics } from '@/platform/haptics';
import { radius, space, textSize, usePalette } from '@/theme';

import { SubmitContext } from '../Field/Field';
import { Input } from '../Field/Input';
import { Icon } from '../Icon/Icon';
import { Text, variants } from '../Text/Text';
import { Touchable } from '../Touchable/Touchable';

interface Props {
  label: string;
  /** As typed, so that "1.5" can be refused and not cut. */
  value: string;
  onChange: (text: string) => void;
  placeholder?: string;
  sign?: string;
  min?: number;
  autoFocus?: boolean;
  /** With `autoFocus`, the number takes the focus back after a picker, and whenever this changes. */
  focusKey?: unknown;
  onStep?: (step: 1 | -1) => void;
}

const FIGURE_WIDTH_EM = 0.64;
const MAX_CHARACTERS = 12;
const BUTTON_SIDE = 56;

export function QuantityStepper(props: Props): ReactNode {
  const { label, value, onChange, sign = '', min = 0, autoFocus, focusKey, onStep } = props;
  const submit = useContext(SubmitContext);
  const input = useRef<TextInput>(null);
  const [room, setRoom] = useState(Infinity);
  const selectAll = (): void => focusAndSelect(input.current, value.length);
  const takesFocus = useIsFocused() && autoFocus;
  const takeFocus = useEffectEvent(selectAll);
  useEffect(() => {
    if (takesFocus) takeFocus();
  }, [takesFocus, focusKey]);
  // On a phone that effect can come before the screen is in its window, and raise no keyboard.
  // So the field also focuses itself on arrival, and then iOS needs telling to select the text.
  const onPhones = Platform.OS !== 'web' && { autoFocus, onFocus: selectAll };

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
        <Input
          ref={input}
          aria-label={label}
          value={value}
          onChangeText={onChange}
          onSubmitEditing={submit}
          inputMode="numeric"
          autoComplete="off"
          maxLength={MAX_CHARACTERS}
          selectTextOnFocus
          {...onPhones}
          maxFontSizeMultiplier={1}
          placeholder={props.placeholder ?? '0'}
          style={[variants.quantity, styles.input, { fontSize, width }]}
        />
      </View>
      <StepButton icon="plus" label="Increase" onPress={() => step(1)} />
    </View>
  );
}

function StepButton(props: { icon: 'minus' | 'plus'; label: string; onPress(): void }): ReactNode {
  const colors = usePalette();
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
  figure: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
  },
  input: { height: 68, padding: 0, textAlign: 'center' },
  button: {
    width: BUTTON_SIDE,
    height: BUTTON_SIDE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    borderWidth: 1,
  },
});
