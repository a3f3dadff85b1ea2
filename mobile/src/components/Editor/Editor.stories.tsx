import { zoneFieldsSchema } from '@mbi/domain';
import type { Meta } from '@storybook/react-vite';
import type { ReactNode } from 'react';

import { FormField, useZodForm } from '../Field/FormField';
import { Group } from '../Group/Group';
import { Editor } from './Editor';

export default { parameters: { frame: true } } satisfies Meta;

export function FailingSave(): ReactNode {
  const form = useZodForm(zoneFieldsSchema, { name: '', aisle: '' });
  return (
    <Editor
      title="New zone"
      form={form}
      onSave={() => Promise.reject(new Error('The device is full.'))}
    >
      <Group>
        <FormField control={form.control} name="name" label="Name" />
        <FormField control={form.control} name="aisle" label="Aisle" />
      </Group>
    </Editor>
  );
}
