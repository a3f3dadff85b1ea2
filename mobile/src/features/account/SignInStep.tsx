import type { ReactNode } from 'react';
import type { FieldValues, UseFormReturn } from 'react-hook-form';

import { type Action, Screen, SubmitContext, useSubmit } from '@/components';

interface Props<Typed extends FieldValues, Parsed> {
  title: string;
  subtitle?: string;
  leading?: ReactNode;
  form: UseFormReturn<Typed, unknown, Parsed>;
  onContinue: (values: Parsed) => Promise<void>;
  /** A way out, beside Continue. */
  otherwise?: Action;
  children: ReactNode;
}

/** One step of signing in. */
export function SignInStep<Typed extends FieldValues, Parsed>(
  props: Props<Typed, Parsed>,
): ReactNode {
  const { form, onContinue, otherwise, children, ...titles } = props;
  const { run, busy, failure } = useSubmit();
  const submit = (): Promise<void> => run(form.handleSubmit(onContinue));
  const next = { label: 'Continue', primary: true, disabled: busy, onPress: submit };
  return (
    <SubmitContext value={submit}>
      <Screen {...titles} error={failure} bottomActions={[otherwise, next]}>
        {children}
      </Screen>
    </SubmitContext>
  );
}
