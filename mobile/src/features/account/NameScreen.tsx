import { requests } from '@mbi/domain';
import type { ReactNode } from 'react';

import { Group, useZodForm } from '@/components';
import { device } from '@/platform/device';

import { PersonNameField } from './PersonNameField';
import { SignInStep } from './SignInStep';

const nameSchema = requests.editProfile.pick({ name: true }).required();

export function NameScreen(): ReactNode {
  const form = useZodForm(nameSchema, { name: '' });
  return (
    <SignInStep
      title="Welcome"
      subtitle="What should your colleagues call you?"
      form={form}
      onContinue={values => device.workspace.editUser(values)}
      otherwise={{ label: 'Sign out', onPress: () => device.signOut() }}
    >
      <Group footer="It is shown beside your changes in Activity.">
        <PersonNameField control={form.control} name="name" autoFocus />
      </Group>
    </SignInStep>
  );
}
