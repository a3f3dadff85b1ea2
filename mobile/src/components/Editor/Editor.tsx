import { type ReactNode, useRef } from 'react';
import { type FieldValues, type UseFormReturn, useFormState } from 'react-hook-form';

import { SubmitContext } from '../Field/Field';
import { type Exits, LeaveGuard } from '../Frame/LeaveGuard';
import { OnceOpen } from '../Frame/OnceOpen';
import { useAttempt } from '../Frame/useAttempt';
import { Screen } from '../Screen/Screen';
import { dismissSnackbar } from '../Snackbar/snackbarMessages';

interface Props<Typed extends FieldValues, Parsed> {
  title: string;
  subtitle?: string;
  form: UseFormReturn<Typed, unknown, Parsed>;
  /** Throw to show why it failed, or return false to stay open. Otherwise the editor closes. */
  onSave: (values: Parsed) => unknown;
  afterSave?: (values: Parsed) => void;
  saveLabel?: string;
  children: ReactNode;
}

/** The frame of every form. */
export function Editor<Typed extends FieldValues, Parsed>(props: Props<Typed, Parsed>): ReactNode {
  const { title, subtitle, form, onSave, afterSave, saveLabel = 'Save', children } = props;
  const { isDirty } = useFormState({ control: form.control });
  const exits = useRef<Exits>(null);
  const { attempt, failure } = useAttempt({ once: true });

  const save = (): Promise<void> =>
    attempt(async () => {
      // Read first: the form may be gone by the end of the save.
      const guard = exits.current!;
      let saved = false;
      await form.handleSubmit(async values => {
        saved = (await onSave(values)) !== false;
        if (!saved) return;
        guard.markSaved();
        guard.close();
        afterSave?.(values);
      })();
      return saved;
    });
  return (
    <SubmitContext value={save}>
      <Screen
        title={title}
        subtitle={subtitle}
        error={failure}
        bottomActions={[{ label: saveLabel, primary: true, onPress: save }]}
      >
        {children}
      </Screen>
      <LeaveGuard ref={exits} dirty={isDirty} />
      <OnceOpen effect={dismissSnackbar} />
    </SubmitContext>
  );
}
