import type { CatalogueRecord } from '@mbi/domain';
import type { ReactNode } from 'react';

import { Button, Group, Row } from '@/components';
import { useCan } from '@/hooks';

import { RECORD_KINDS, type RecordNoun } from './kinds';
import { restoreRecord } from './lifecycle';

export function ArchivedNotice(props: { noun: RecordNoun; record: CatalogueRecord }): ReactNode {
  const { noun, record } = props;
  const { permission, whenArchived } = RECORD_KINDS[noun];
  const canRestore = useCan(permission);
  if (!record.archived) return null;
  return (
    <Group>
      <Row
        strong
        icon="archive-outline"
        title="Archived"
        detail={whenArchived}
        trailing={
          canRestore && (
            <Button plain primary label="Restore" onPress={() => restoreRecord(noun, record)} />
          )
        }
      />
    </Group>
  );
}
