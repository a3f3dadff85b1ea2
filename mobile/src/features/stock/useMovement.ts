import { formatQuantity } from '@mbi/domain';
import type { Change, CompanyView } from '@mbi/sync';
import { useRef, useState } from 'react';
import { shallowEqual } from 'react-redux';

import { useCompany } from '@/hooks';
import { device } from '@/platform/device';
import { haptics } from '@/platform/haptics';

import { savedOrThrow } from '../records/saving';
import { offerUndo } from './offerUndo';

interface Movement {
  /** Fixed when the sheet opens, so that however often it is saved, it is applied once. */
  id: string;
  /** Like `useCompany`, but frozen from Save on, so that the sheet does not check its change twice. */
  useCompanyUntilSaved<T>(select: (view: CompanyView) => T): T;
  save(change: Change, confirmation: string): Promise<void>;
}

export const available = (units: number): string => `${formatQuantity(units)} available`;

/** Why the rules would refuse the change now. */
export function refusalOf(change: Change | undefined): string | undefined {
  const rejection = change && device.company.check([change])[0];
  if (!rejection) return undefined;
  return rejection.available === undefined ? rejection.reason : available(rejection.available);
}

export function useMovement(): Movement {
  const [id] = useState(device.newId);
  const isSaving = useRef(false);
  return {
    id,
    useCompanyUntilSaved: select =>
      useCompany(select, (a, b) => isSaving.current || shallowEqual(a, b)),
    async save(change, confirmation) {
      isSaving.current = true;
      try {
        offerUndo(confirmation, await savedOrThrow(device.company.save([change])));
      } catch (error) {
        isSaving.current = false;
        haptics.warning();
        throw error;
      }
    },
  };
}
