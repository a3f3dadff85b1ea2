import { type CatalogueRecord, editedFields, type Rejection } from '@mbi/domain';
import type { Change } from '@mbi/sync';
import { type ReactNode, useEffect, useEffectEvent, useState } from 'react';
import type { FieldValues, UseFormReturn } from 'react-hook-form';

import { announce, Editor } from '@/components';
import type { EditorResult } from '@/navigation';
import { device } from '@/platform/device';
import { haptics } from '@/platform/haptics';

import { RequirePermission } from '../members/RequirePermission';
import { RECORD_KINDS, type RecordNoun } from './kinds';
import type { Removal } from './lifecycle';
import { LifecycleRows } from './LifecycleRows';
import { MissingRecord } from './MissingRecord';

/** A form's values as the record's own fields, and the changes to save around theirs. */
export interface RecordParts {
  fields: object;
  before?: Change[];
  after?: Change[];
}

interface Props<Typed extends FieldValues, Parsed> {
  noun: RecordNoun;
  /** Both are left out for a new record. */
  recordId?: string;
  record?: CatalogueRecord;
  subtitle?: string;
  form: UseFormReturn<Typed, unknown, Parsed>;
  /** What a new record has besides the form's fields. */
  parent?: { branchId: string };
  /** For a form that holds more than the record's own fields. All is saved, or nothing. */
  partsOf?(values: Parsed, id: string): RecordParts;
  /** Returns true if it has shown the refusal beside a field. */
  onRefused?(rejection: Rejection, change?: Change): boolean;
  onDone(result: EditorResult): void;
  children: ReactNode;
}

/** Creates or edits a branch, a zone or an item. */
export function RecordEditor<Typed extends FieldValues, Parsed extends object>(
  props: Props<Typed, Parsed>,
): ReactNode {
  const { noun, recordId, record, subtitle, form, parent, onRefused, onDone, children } = props;
  const [opened] = useState(record);
  const [ids] = useState(() => ({ change: device.newId(), record: recordId ?? device.newId() }));
  const [removal, setRemoval] = useState<Removal>();
  // The form leaves first, so that nobody is asked about edits that are saved or no longer matter.
  const closeAsRemoved = useEffectEvent(() =>
    onDone({ id: ids.record, deleted: removal === 'delete' }),
  );
  useEffect(() => {
    if (removal) closeAsRemoved();
  }, [removal]);
  const finish = (): void => onDone({ id: ids.record, deleted: false });
  const title = `${recordId ? 'Edit' : 'New'} ${noun}`;

  const changeOf = (fields: object): Change[] => {
    const changes = opened && editedFields(fields, opened as object);
    if (changes && Object.keys(changes).length === 0) return [];
    const change = changes
      ? { kind: `${noun}.update`, payload: { id: ids.record, changes } }
      : { kind: `${noun}.create`, payload: { id: ids.record, ...parent, ...fields } };
    return [{ id: ids.change, ...change } as Change];
  };
  const save = async (values: Parsed): Promise<boolean> => {
    const parts = props.partsOf?.(values, ids.record) ?? { fields: values };
    const changes = [parts.before ?? [], changeOf(parts.fields), parts.after ?? []].flat();
    if (changes.length === 0) return true;
    const result = await device.company.save(changes);
    if (!result.saved) {
      haptics.warning();
      const refused = changes[device.company.check(changes).findIndex(Boolean)];
      if (onRefused?.(result.rejection, refused)) return false;
      throw new Error(result.rejection.reason);
    }
    haptics.success();
    announce(`Saved the ${noun}`);
    return true;
  };

  const saveEdits = async (): Promise<boolean> => {
    let saved = false;
    await form.handleSubmit(async values => {
      saved = await save(values);
    })();
    return saved;
  };

  if (removal) return null;
  if (recordId && (!opened || opened.deletedAt))
    return <MissingRecord noun={noun} record={opened} />;
  return (
    <RequirePermission to={RECORD_KINDS[noun].permission} title={title}>
      <Editor title={title} subtitle={subtitle} form={form} onSave={save} afterSave={finish}>
        {children}
        {record && (
          <LifecycleRows noun={noun} record={record} saveEdits={saveEdits} onRemoved={setRemoval} />
        )}
      </Editor>
    </RequirePermission>
  );
}
