import type { ReactNode } from 'react';
import { shallowEqual } from 'react-redux';

import { Group, Row } from '@/components';
import { useCompany, useDevice } from '@/hooks';

import { eraseCopy } from './eraseCopy';
import { mismatchOf } from './wording';

/** What keeps changes from the server, or may take them off this device first. */
export function SyncProblems(): ReactNode {
  const mismatch = useCompany(mismatchOf, shallowEqual);
  const failure = useDevice(({ sync }) => (sync.connection === 'error' ? sync.problem : null));
  const isAtRisk = useDevice(
    ({ isStorageAtRisk, view }) =>
      isStorageAtRisk && Boolean(view?.waiting.length || view?.rejected.length),
  );
  return (
    <>
      {mismatch && (
        <Group footer="You can go on working. Ask whoever runs the server before you erase anything.">
          <Row problem title={mismatch.title} detail={mismatch.message} />
          <Row
            icon="trash-can-outline"
            title="Erase this device’s copy"
            chevron={false}
            onPress={() => eraseCopy('Erase this device’s copy?', 'Erase')}
          />
        </Group>
      )}
      {failure ? (
        <Group footer="The app keeps trying. Nothing is lost meanwhile.">
          <Row problem title="Syncing failed" detail={failure} />
        </Group>
      ) : null}
      {isAtRisk && (
        <Group>
          <Row
            icon="database-alert-outline"
            title="This browser may clear these changes"
            detail="It has refused lasting storage. Sync soon, or install the app from the browser’s menu."
          />
        </Group>
      )}
    </>
  );
}
