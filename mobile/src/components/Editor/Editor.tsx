import { type ReactNode, useEffect } from 'react';
import { type FieldValues, type UseFormReturn, useFormState } from 'react-hook-form';

import { SubmitContext } from '../Field/Field';
import { useLeaveGuard } from '../Form/useLeaveGuard';
import { useSubmit } from '../Form/useSubmit';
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
  const { closeAsSaved } = useLeaveGuard(isDirty);
  const { run, failure } = useSubmit({ once: true });
  useEffect(dismissSnackbar, []);

  const save = (): Promise<void> =>
    run(async () => {
      let saved = false;
      await form.handleSubmit(async values => {
        saved = (await onSave(values)) !== false;
        if (!saved) return;
        closeAsSaved();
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
    </SubmitContext>
  );
}
