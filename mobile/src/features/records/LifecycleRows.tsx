import type { CatalogueRecord } from '@mbi/domain';
import type { ReactNode } from 'react';

import { Group, Row, useSubmit } from '@/components';

import type { RecordNoun } from './kinds';
import { askToArchive, askToDelete, type Removal, restoreRecord, saveStep } from './lifecycle';

interface Props {
  noun: RecordNoun;
  record: CatalogueRecord;
  /** Saves what the form holds. False if it cannot, and the form says why. */
  saveEdits(): Promise<boolean>;
  onRemoved(removal: Removal): void;
}

/** Archive, restore and delete, at the foot of an editor. */
export function LifecycleRows({ noun, record, saveEdits, onRemoved }: Props): ReactNode {
  const { run, failure } = useSubmit();
  const remove = (ask: typeof askToDelete): Promise<void> =>
    run(async () => {
      const step = await ask(noun, record);
      if (!step || (step === 'archive' && !(await saveEdits()))) return;
      await saveStep(noun, step, record);
      onRemoved(step);
    });
  return (
    <Group>
      {record.archived ? (
        <Row
          icon="archive-arrow-up-outline"
          title={`Restore ${noun}`}
          chevron={false}
          onPress={() => run(() => restoreRecord(noun, record))}
        />
      ) : (
        <Row
          icon="archive-outline"
          title={`Archive ${noun}`}
          chevron={false}
          onPress={() => remove(askToArchive)}
        />
      )}
      <Row
        icon="trash-can-outline"
        title={`Delete ${noun}`}
        chevron={false}
        onPress={() => remove(askToDelete)}
      />
      {failure && <Row problem title={failure} />}
    </Group>
  );
}
