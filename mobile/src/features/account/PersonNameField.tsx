import type { ComponentProps, ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';

import { FormField } from '@/components';

export function PersonNameField<Typed extends FieldValues, Parsed>(
  props: Omit<ComponentProps<typeof FormField<Typed, Parsed>>, 'label'>,
): ReactNode {
  return <FormField label="Name" autoCapitalize="words" autoComplete="name" {...props} />;
}
