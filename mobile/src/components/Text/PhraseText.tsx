import type { ComponentProps, ReactNode } from 'react';
import { Platform, StyleSheet } from 'react-native';

import { Text } from './Text';

/** Short words for the eye, such as "Racking 4·3", with the full ones for screen readers. */
export interface Phrase {
  text: string;
  spoken: string;
}

export const textOf = (phrase: Phrase | string): string =>
  typeof phrase === 'string' ? phrase : phrase.text;

interface Props extends ComponentProps<typeof Text> {
  phrase: Phrase | string;
  /** Takes one line. If that is too short, the start goes, since places differ at their ends. */
  oneLine?: boolean;
}

export function PhraseText({ phrase, oneLine, ...rest }: Props): ReactNode {
  const { text, spoken = text } = typeof phrase === 'string' ? { text: phrase } : phrase;
  const props = { ...rest, 'aria-label': spoken === text ? undefined : spoken };
  if (!oneLine) return <Text {...props}>{text}</Text>;
  if (Platform.OS !== 'web') {
    return (
      <Text {...props} numberOfLines={1} ellipsizeMode="head">
        {text}
      </Text>
    );
  }
  // Browsers cut only at the end of a line, so the line runs backwards around text that does not.
  return (
    <Text {...props} dir="rtl" numberOfLines={1} style={[rest.style, styles.left]}>
      <Text {...rest} dir="ltr" style={undefined}>
        {text}
      </Text>
    </Text>
  );
}

const styles = StyleSheet.create({ left: { textAlign: 'left' } });
