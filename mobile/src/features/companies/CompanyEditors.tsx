import { fields, requests } from '@mbi/domain';
import { type ReactNode, useState } from 'react';
import * as z from 'zod';

import { Editor, FormField, Group, useZodForm } from '@/components';
import { RequirePermission } from '@/features/members/RequirePermission';
import { useCompany } from '@/hooks';
import { device } from '@/platform/device';

const nameSchema = requests.createCompany.pick({ name: true });

interface Props {
  title: string;
  subtitle?: string;
  name?: string;
  footer: string;
  schema?: z.ZodType<{ name: string }, { name: string }>;
  saveLabel?: string;
  onSave: (name: string) => Promise<void>;
}

function NameEditor({ name = '', footer, schema = nameSchema, onSave, ...rest }: Props): ReactNode {
  const form = useZodForm(schema, { name });
  return (
    <Editor {...rest} form={form} onSave={values => onSave(values.name)}>
      <Group footer={`${footer} This needs a connection.`}>
        <FormField control={form.control} name="name" label="Name" autoCorrect={false} autoFocus />
      </Group>
    </Editor>
  );
}

export function NewCompanyEditor(): ReactNode {
  // One id for every attempt, so that a lost answer cannot make two companies.
  const [id] = useState(device.newId);
  const timeZone = fields.timeZone.safeParse(Intl.DateTimeFormat().resolvedOptions().timeZone).data;
  return (
    <NameEditor
      title="New company"
      footer="You will be its owner."
      onSave={name => device.workspace.createCompany({ id, name, timeZone })}
    />
  );
}

export function RenameCompanyEditor(): ReactNode {
  const [opened] = useState(useCompany(view => view.name));
  const rename = async (name: string): Promise<void> => {
    if (name !== opened) await device.company.server.rename(name);
    await device.workspace.syncNow();
  };
  return (
    <RequirePermission to="editCompany" title="Rename company">
      <NameEditor
        title="Rename company"
        name={opened}
        footer="Every member sees the new name."
        onSave={rename}
      />
    </RequirePermission>
  );
}

export function DeleteCompanyEditor(): ReactNode {
  const name = useCompany(view => view.name);
  const companyId = useCompany(view => view.companyId);
  const typedName = fields.companyName.refine(typed => typed === name, `Type “${name}” to confirm`);
  return (
    <RequirePermission to="deleteCompany" title="Delete company">
      <NameEditor
        title="Delete company"
        subtitle={`Every member loses ${name}, with its stock and history. This cannot be undone.`}
        footer="Type the company’s name to confirm."
        schema={z.object({ name: typedName })}
        saveLabel="Delete for good"
        onSave={() => device.workspace.deleteCompany(companyId)}
      />
    </RequirePermission>
  );
}
