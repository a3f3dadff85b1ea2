import { unsentLineOf } from '@mbi/sync';
import type { ReactNode } from 'react';

import { Screen } from '@/components';
import { useCompany } from '@/hooks';
import { device } from '@/platform/device';

import { eraseCopy } from './eraseCopy';
import { noticeSection } from './NoticeRow';
import { unsentSection } from './unsentSection';

export function RemovedScreen(): ReactNode {
  const name = useCompany(view => view.name);
  const rejected = useCompany(view => view.rejected);
  const unsaved = useCompany(view => view.strandedTallyLines());
  const notices = useCompany(view => view.notices());
  const lines = [...rejected.map(unsentLineOf), ...unsaved];
  return (
    <Screen
      title="No longer a member"
      subtitle={`You were removed from ${name}, or it was deleted. Its data has left this device.`}
      sections={[
        unsentSection(
          lines,
          'Changes that were not sent',
          'Pass these on to a member, so that the stock stays right.',
        ),
        noticeSection(notices),
      ]}
      bottomActions={[
        lines.length + notices.length > 0 && {
          label: 'Discard all',
          onPress: () => eraseCopy('Discard all of these?', 'Discard'),
        },
        { label: 'Companies', primary: true, onPress: () => device.workspace.openCompany(null) },
      ]}
    />
  );
}
