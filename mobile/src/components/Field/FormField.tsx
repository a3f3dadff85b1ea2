import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import {
  type Control,
  type DefaultValues,
  type FieldPath,
  type FieldValues,
  useController,
  useForm,
  type UseFormReturn,
} from 'react-hook-form';
import type * as z from 'zod';

import { Field, type FieldProps } from './Field';

/** A form that is checked by the same schema as the server's. */
export function useZodForm<Typed extends FieldValues, Parsed extends FieldValues>(
  schema: z.ZodType<Parsed, Typed>,
  defaultValues: NoInfer<DefaultValues<Typed>>,
): UseFormReturn<Typed, unknown, Parsed> {
  return useForm({ resolver: zodResolver(schema), defaultValues });
}

interface Props<Typed extends FieldValues, Parsed> extends FieldProps {
  control: Control<Typed, unknown, Parsed>;
  name: FieldPath<Typed>;
  /** Another field whose error an edit of this one may settle. */
  deps?: FieldPath<Typed>;
}

export function FormField<Typed extends FieldValues, Parsed>({
  control,
  name,
  deps,
  ...rest
}: Props<Typed, Parsed>): ReactNode {
  const { field, fieldState } = useController({ control, name, rules: { deps } });
  return (
    <Field
      ref={field.ref}
      value={field.value ?? ''}
      onChangeText={field.onChange}
      onBlur={field.onBlur}
      error={fieldState.error?.message}
      {...rest}
    />
  );
}
