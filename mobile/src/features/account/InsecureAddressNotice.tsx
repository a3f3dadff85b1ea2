import type { ReactNode } from 'react';

import { Group, Row } from '@/components';
import { isInsecureAddress } from '@/platform/address';

export function InsecureAddressNotice(): ReactNode {
  return (
    isInsecureAddress && (
      <Group>
        <Row
          icon="lock-open-outline"
          title="This address is not secure"
          detail="The camera, and opening the app without a connection, need https."
        />
      </Group>
    )
  );
}
