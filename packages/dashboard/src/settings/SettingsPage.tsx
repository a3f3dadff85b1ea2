import { zodResolver } from '@hookform/resolvers/zod';
import { editedFields, fields } from '@mbi/domain';
import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import * as z from 'zod';

import { call } from '../api/client';
import { useCompany, useRefreshCompany } from '../company/useCompany';
import { Button } from '../components/Button';
import { SelectField, TextField } from '../components/Field';
import { Problem } from '../components/States';
import { Page } from '../frame/Page';

// Rounded, since 0.57 × 100 and 99.99 / 100 both miss by a hair.
const scaled = (value: number, factor: number): number => Number((value * factor).toPrecision(12));

const formSchema = z.object({
  name: fields.companyName,
  timeZone: fields.timeZone,
  leadTimeDays: fields.leadTimeDays,
  serviceLevel: z
    .number('Enter a percentage')
    .transform(percent => scaled(percent, 0.01))
    .pipe(fields.serviceLevel),
});

export function SettingsPage(): ReactElement {
  const { company } = useCompany();
  const refresh = useRefreshCompany();
  const { name, timeZone, leadTimeDays, serviceLevel } = company;
  const { register, handleSubmit, formState, getValues, reset } = useForm({
    resolver: zodResolver(formSchema),
    values: { name, timeZone, leadTimeDays, serviceLevel: scaled(serviceLevel, 100) },
    // A colleague's change shows in the fields that this user has not touched.
    resetOptions: { keepDirtyValues: true },
  });
  const save = useMutation({
    mutationFn: (settings: z.output<typeof formSchema>) =>
      call('PATCH', `/companies/${company.id}`, editedFields(settings, company)),
    onSuccess() {
      reset(getValues(), { keepDirtyValues: false });
      return refresh();
    },
  });
  const { errors, isDirty } = formState;
  const timeZones = [...new Set([timeZone, 'UTC', ...Intl.supportedValuesOf('timeZone')])].sort();
  return (
    <Page title="Settings" lead="They apply to everyone in the company.">
      <form
        className="card padded stack narrow"
        noValidate
        onSubmit={handleSubmit(settings => save.mutate(settings))}
      >
        <TextField label="Company name" error={errors.name?.message} {...register('name')} />
        <SelectField
          label="Time zone"
          hint="Where each day of a report begins and ends."
          error={errors.timeZone?.message}
          {...register('timeZone')}
        >
          {timeZones.map(zone => (
            <option key={zone} value={zone}>
              {zone.replaceAll('_', ' ')}
            </option>
          ))}
        </SelectField>
        <TextField
          label="Lead time (days)"
          hint="How long new stock takes to arrive after it is ordered."
          type="number"
          step="any"
          error={errors.leadTimeDays?.message}
          {...register('leadTimeDays', { valueAsNumber: true })}
        />
        <TextField
          label="Service level (%)"
          hint="The chance of not running out while waiting. A higher one needs more safety stock."
          type="number"
          step="any"
          error={errors.serviceLevel?.message}
          {...register('serviceLevel', { valueAsNumber: true })}
        />
        {save.error && <Problem>{save.error.message}</Problem>}
        <div className="actions">
          <Button type="submit" variant="primary" disabled={save.isPending}>
            Save
          </Button>
          <p role="status" className="muted">
            {save.isSuccess && !isDirty && 'Saved'}
          </p>
        </div>
      </form>
    </Page>
  );
}
