import { editedFields, requests } from '@mbi/domain';
import { type ReactNode, useState } from 'react';

import { Editor, FormField, Group, useZodForm } from '@/components';
import { useDevice } from '@/hooks';
import { device } from '@/platform/device';

import { PersonNameField } from './PersonNameField';

export function ProfileEditor(): ReactNode {
  const [user] = useState(useDevice(state => state.user));
  const form = useZodForm(requests.editProfile, { name: user?.name, phone: user?.phone ?? '' });
  return (
    <Editor
      title="Profile"
      subtitle={user?.email}
      form={form}
      onSave={values => device.workspace.editUser(editedFields(values, user ?? {}))}
    >
      <Group footer="Colleagues see your name. Saving needs a connection.">
        <PersonNameField control={form.control} name="name" />
        <FormField
          control={form.control}
          name="phone"
          label="Phone"
          placeholder="Optional"
          inputMode="tel"
          autoComplete="tel"
        />
      </Group>
    </Editor>
  );
}
