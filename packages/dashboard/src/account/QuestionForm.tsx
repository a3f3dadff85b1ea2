import { zodResolver } from '@hookform/resolvers/zod';
import type { ComponentProps, ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import * as z from 'zod';

import { Button } from '../components/Button';
import { TextField } from '../components/Field';

interface Props {
  label: string;
  rule: z.ZodType<string, string>;
  input: ComponentProps<'input'>;
  onAnswer(answer: string): Promise<unknown>;
}

/** One field and Continue. The server's refusal shows where the field's own error would. */
export function QuestionForm({ label, rule, input, onAnswer }: Props): ReactElement {
  const { register, handleSubmit, setError, formState } = useForm({
    resolver: zodResolver(z.object({ answer: rule })),
  });
  const submit = handleSubmit(({ answer }) =>
    onAnswer(answer).catch(({ message }: Error) => setError('answer', { message })),
  );
  return (
    <form className="stack" noValidate onSubmit={submit}>
      <TextField
        label={label}
        error={formState.errors.answer?.message}
        autoFocus
        {...input}
        {...register('answer')}
      />
      <Button type="submit" variant="primary" disabled={formState.isSubmitting}>
        Continue
      </Button>
    </form>
  );
}
