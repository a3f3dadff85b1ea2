import { BRANCH_KIND_LABELS, BRANCH_KINDS, branchFieldsSchema, branchTwinOf } from '@mbi/domain';
import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { shallowEqual } from 'react-redux';

import { FormField, Group, Row, useZodForm } from '@/components';
import { useCompany } from '@/hooks';
import { type ScreenProps, useReturnResult } from '@/navigation';

import { RecordEditor } from '../records/RecordEditor';

export function BranchEditor({ route }: ScreenProps<'BranchEditor'>): ReactNode {
  const { branchId } = route.params;
  const returnResult = useReturnResult('BranchEditor');
  const branch = useCompany(view => (branchId ? view.branch(branchId) : undefined));
  const branches = useCompany(view => view.branches(), shallowEqual);
  const schema = branchFieldsSchema.superRefine(({ name }, context) => {
    const twin = name !== branch?.name && branchTwinOf({ id: branchId, name }, branches);
    if (!twin) return;
    const message = `There is already a branch ${twin.name}${twin.archived ? ' (archived)' : ''}`;
    context.addIssue({ code: 'custom', path: ['name'], message });
  });
  const form = useZodForm(schema, {
    name: branch?.name ?? '',
    kind: branch?.kind ?? 'warehouse',
  });
  const { field: kind } = useController({ control: form.control, name: 'kind' });
  return (
    <RecordEditor
      noun="branch"
      recordId={branchId}
      record={branch}
      form={form}
      onDone={returnResult}
    >
      <Group>
        <FormField
          control={form.control}
          name="name"
          label="Name"
          autoFocus={!branchId}
          autoCapitalize="words"
          autoComplete="off"
        />
      </Group>
      <Group header="Kind">
        {BRANCH_KINDS.map(value => (
          <Row
            key={value}
            title={BRANCH_KIND_LABELS[value]}
            checked={value === kind.value}
            onPress={() => kind.onChange(value)}
          />
        ))}
      </Group>
    </RecordEditor>
  );
}
