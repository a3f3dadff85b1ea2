import { placeLabel, zoneFieldsSchema, zoneTwinOf } from '@mbi/domain';
import type { ReactNode } from 'react';
import { shallowEqual } from 'react-redux';

import { FormField, Group, useZodForm } from '@/components';
import { useCompany } from '@/hooks';
import { type ScreenProps, useReturnResult } from '@/navigation';

import { RecordEditor } from '../records/RecordEditor';

export function ZoneEditor({ route }: ScreenProps<'ZoneEditor'>): ReactNode {
  const { branchId, zoneId } = route.params;
  const returnResult = useReturnResult('ZoneEditor');
  const branchName = useCompany(view => view.branch(branchId)?.name);
  const zone = useCompany(view => (zoneId ? view.zone(zoneId) : undefined));
  const zones = useCompany(view => view.zonesOf(branchId), shallowEqual);
  const schema = zoneFieldsSchema.superRefine(({ name, aisle = null, shelf = null }, context) => {
    const twin = zoneTwinOf({ id: zoneId, name, aisle, shelf }, zones);
    const isEdited = name !== zone?.name || aisle !== zone.aisle || shelf !== zone.shelf;
    if (!twin || !isEdited) return;
    const message = `${branchName} already has the zone ${placeLabel(twin)}${twin.archived ? ' (archived)' : ''}`;
    context.addIssue({ code: 'custom', path: ['name'], message });
  });
  const form = useZodForm(schema, {
    name: zone?.name ?? '',
    aisle: zone?.aisle ?? '',
    shelf: zone?.shelf ?? '',
  });
  const shared = { control: form.control, autoCorrect: false, autoComplete: 'off' } as const;
  return (
    <RecordEditor
      noun="zone"
      recordId={zoneId}
      record={zone}
      subtitle={branchName && `In ${branchName}`}
      form={form}
      parent={{ branchId }}
      onDone={returnResult}
    >
      <Group footer="Aisle and shelf are optional. Zones with the same name are grouped together.">
        <FormField name="name" label="Name" autoFocus={!zoneId} {...shared} />
        <FormField name="aisle" deps="name" label="Aisle" {...shared} />
        <FormField name="shelf" deps="name" label="Shelf" {...shared} />
      </Group>
    </RecordEditor>
  );
}
