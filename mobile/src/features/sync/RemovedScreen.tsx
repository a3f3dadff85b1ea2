import type { ReactNode } from 'react';

import { Row, Screen, section } from '@/components';
import { useCompany } from '@/hooks';
import { device } from '@/platform/device';

import { discard } from './rejected';

const leave = (): Promise<void> => device.workspace.openCompany(null);

export function RemovedScreen(): ReactNode {
  const name = useCompany(view => view.name);
  const rejected = useCompany(view => view.rejected);
  const unsent = section({
    key: 'unsent',
    header: 'Changes that were not sent',
    footer: 'Pass these on to a member, so that the stock stays right.',
    data: rejected,
    keyOf: ({ operation }) => operation.id,
    renderRow: ({ description: { title, detail } }) => <Row title={title} detail={detail} />,
  });
  return (
    <Screen
      title="No longer a member"
      subtitle={`You were removed from ${name}, or it was deleted. Its data has left this device.`}
      sections={[unsent]}
      bottomActions={[
        rejected.length > 0 && {
          label: 'Discard all',
          onPress: async () => (await discard(rejected)) && leave(),
        },
        { label: 'Companies', primary: true, onPress: leave },
      ]}
    />
  );
}
