import { type ReactNode, useEffect, useRef } from 'react';
import { StyleSheet, type View } from 'react-native';

import { radius, space, usePalette } from '@/theme';

import { ActionBar } from '../Button/Button';
import { Box, Scroller } from '../Elements/elements';
import { useDismissKey } from '../Frame/dismissKey';
import { dismissKeyboard, holdFocus } from '../Frame/focus';
import { Inert } from '../Overlay/Inert';
import { Overlay } from '../Overlay/Overlay';
import { createSlot } from '../Overlay/slot';
import { Text } from '../Text/Text';

interface Question {
  title: string;
  message?: string;
  /** Names what will happen, such as "Delete Depot". */
  confirmLabel: string;
  cancelLabel?: string;
}

type OpenQuestion = Question & { answer(confirmed: boolean): void };
const questionSlot = createSlot<OpenQuestion>();

export function confirm(question: Question): Promise<boolean> {
  questionSlot.get()?.answer(false);
  dismissKeyboard();
  return new Promise(resolve =>
    questionSlot.set({
      ...question,
      answer(confirmed) {
        questionSlot.set(null);
        resolve(confirmed);
      },
    }),
  );
}

export function ConfirmHost({ children }: { children: ReactNode }): ReactNode {
  const question = questionSlot.useValue();
  return (
    <>
      <Inert when={question !== null}>{children}</Inert>
      {question && <Dialog {...question} />}
    </>
  );
}

function Dialog({ title, message, confirmLabel, cancelLabel, answer }: OpenQuestion): ReactNode {
  const colors = usePalette();
  const card = useRef<View>(null);
  useDismissKey(() => answer(false));
  useEffect(() => holdFocus(card.current), []);
  return (
    <Overlay modal>
      <Box style={[StyleSheet.absoluteFill, styles.scrim, { backgroundColor: colors.scrim }]}>
        <Box
          ref={card}
          role="alertdialog"
          aria-modal
          aria-label={title}
          onAccessibilityEscape={() => answer(false)}
          style={[styles.card, { backgroundColor: colors.card, borderColor: colors.line }]}
        >
          <Scroller tabIndex={0} contentContainerStyle={styles.texts}>
            <Text role="heading" variant="heading">
              {title}
            </Text>
            {message ? (
              <Text variant="label" tone="muted">
                {message}
              </Text>
            ) : null}
          </Scroller>
          <ActionBar
            actions={[
              { label: cancelLabel ?? 'Cancel', onPress: () => answer(false) },
              { label: confirmLabel, primary: true, onPress: () => answer(true) },
            ]}
          />
        </Box>
      </Box>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  scrim: { alignItems: 'center', justifyContent: 'center', padding: space.md },
  card: {
    width: '100%',
    maxWidth: 400,
    maxHeight: '90%',
    padding: space.lg,
    gap: space.lg,
    borderRadius: radius.lg,
    borderWidth: StyleSheet.hairlineWidth,
  },
  texts: { gap: space.sm },
});
