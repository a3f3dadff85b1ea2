import type { ReactNode } from 'react';
import { Keyboard, ScrollView, StyleSheet, View } from 'react-native';

import { Overlay } from '@/platform/Overlay';
import { radius, space, usePalette } from '@/theme';

import { type Action, ActionBar, Button } from '../Button/Button';
import { Inert } from '../Modal/Inert';
import { ModalView } from '../Modal/ModalView';
import { useDismissKey } from '../Modal/useDismissKey';
import { createObservable } from '../observable';
import { Text } from '../Text/Text';

interface Question {
  title: string;
  message?: string;
  /** Names what will happen, such as "Delete Depot". */
  confirmLabel: string;
  cancelLabel?: string;
  /** Another way on. The question is then answered with no. */
  instead?: Action;
}

type OpenQuestion = Question & { answer(confirmed: boolean): void };
const openQuestion = createObservable<OpenQuestion | null>(null);

export function confirm(question: Question): Promise<boolean> {
  openQuestion.get()?.answer(false);
  Keyboard.dismiss();
  return new Promise(resolve =>
    openQuestion.set({
      ...question,
      answer(confirmed) {
        openQuestion.set(null);
        resolve(confirmed);
      },
    }),
  );
}

export function ConfirmHost({ children }: { children: ReactNode }): ReactNode {
  const question = openQuestion.useValue();
  return (
    <>
      <Inert when={question !== null}>{children}</Inert>
      {question && <Dialog {...question} />}
    </>
  );
}

function Dialog(question: OpenQuestion): ReactNode {
  const { title, message, confirmLabel, cancelLabel, instead, answer } = question;
  const colors = usePalette();
  const cancel = { label: cancelLabel ?? 'Cancel', onPress: () => answer(false) };
  const accept = { label: confirmLabel, primary: true, onPress: () => answer(true) };
  useDismissKey(cancel.onPress);
  return (
    <Overlay modal>
      <View style={[StyleSheet.absoluteFill, styles.scrim, { backgroundColor: colors.scrim }]}>
        <ModalView
          role="alertdialog"
          aria-label={title}
          onAccessibilityEscape={() => answer(false)}
          style={[styles.card, { backgroundColor: colors.card, borderColor: colors.line }]}
        >
          <ScrollView tabIndex={0} contentContainerStyle={styles.texts}>
            <Text role="heading" variant="heading">
              {title}
            </Text>
            {message ? (
              <Text variant="label" tone="muted">
                {message}
              </Text>
            ) : null}
          </ScrollView>
          {instead ? (
            <View style={styles.texts}>
              <Button {...accept} />
              <Button
                label={instead.label}
                onPress={() => {
                  answer(false);
                  return instead.onPress();
                }}
              />
              <Button plain {...cancel} />
            </View>
          ) : (
            <ActionBar actions={[cancel, accept]} />
          )}
        </ModalView>
      </View>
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
