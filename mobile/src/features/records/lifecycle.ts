import type { CatalogueRecord, Rejection } from '@mbi/domain';
import type { Change } from '@mbi/sync';

import { confirm, showSnackbar } from '@/components';
import { device } from '@/platform/device';

import { RECORD_KINDS, type RecordNoun } from './kinds';
import { savedOrThrow } from './saving';

const DONE = { archive: 'Archived', restore: 'Restored', delete: 'Deleted' } as const;
type Step = keyof typeof DONE;

/** What the user has agreed to. The questions answer null if the record is to stay as it is. */
export type Removal = 'archive' | 'delete';

function changeOf(noun: RecordNoun, step: Step, { id }: CatalogueRecord): Change {
  return { id: device.newId(), kind: `${noun}.${step}`, payload: { id } };
}

function refusalOf(noun: RecordNoun, step: Step, record: CatalogueRecord): Rejection | null {
  return device.company.check([changeOf(noun, step, record)])[0] ?? null;
}

export async function saveStep(
  noun: RecordNoun,
  step: Step,
  record: CatalogueRecord,
): Promise<void> {
  await savedOrThrow(device.company.save([changeOf(noun, step, record)]));
  // An edit may have renamed it since it was asked about.
  const { name } = device.store.getState().view?.[noun](record.id) ?? record;
  showSnackbar({ message: `${DONE[step]} ${name}` });
}

export const restoreRecord = (noun: RecordNoun, record: CatalogueRecord): Promise<unknown> =>
  saveStep(noun, 'restore', record);

export async function askToArchive(
  noun: RecordNoun,
  record: CatalogueRecord,
): Promise<Removal | null> {
  const refusal = refusalOf(noun, 'archive', record);
  if (refusal) throw new Error(refusal.reason);
  const confirmed = await confirm({
    title: `Archive ${record.name}?`,
    message: `${RECORD_KINDS[noun].whenArchived} You can restore it at any time.`,
    confirmLabel: `Archive ${noun}`,
  });
  return confirmed ? 'archive' : null;
}

async function offerToArchive(
  noun: RecordNoun,
  record: CatalogueRecord,
  { code, reason }: Rejection,
): Promise<Removal | null> {
  if (code !== 'holds_stock') throw new Error(reason);
  if (record.archived || refusalOf(noun, 'archive', record)) {
    throw new Error(`${reason}. Move the stock out first.`);
  }
  const confirmed = await confirm({
    title: `Archive ${record.name} instead?`,
    message: `${reason}. Archiving keeps the stock, and can be taken back.`,
    confirmLabel: `Archive ${noun}`,
  });
  return confirmed ? 'archive' : null;
}

export async function askToDelete(
  noun: RecordNoun,
  record: CatalogueRecord,
): Promise<Removal | null> {
  const refusal = refusalOf(noun, 'delete', record);
  if (refusal) return offerToArchive(noun, record, refusal);
  const confirmed = await confirm({
    title: `Delete ${record.name}?`,
    message: `${RECORD_KINDS[noun].whenDeleted} Its history stays in Activity. This cannot be undone.`,
    confirmLabel: `Delete ${noun}`,
  });
  return confirmed ? 'delete' : null;
}
