import type { ReactNode } from 'react';

import { useCompany } from '@/hooks';

import { RequirePermission } from '../members/RequirePermission';
import { CameraStage } from '../scan/CameraStage';
import { useCodeInput } from '../scan/useCodeInput';
import { NoTally } from './NoTally';
import { useTallyJob } from './useTallyJob';

/** The camera of a job that began on another screen, to which Back returns. */
export function TallyScreen(): ReactNode {
  const isOpen = useCompany(view => view.tally !== null);
  return (
    <RequirePermission to="moveStock" title="Tally">
      {isOpen ? <Camera /> : <NoTally />}
    </RequirePermission>
  );
}

function Camera(): ReactNode {
  const { onScan, heading, results, controls } = useTallyJob({ isFromPlace: true });
  const input = useCodeInput(onScan);
  return (
    <CameraStage title="Tally" heading={heading} input={input} results={results}>
      {controls(input)}
    </CameraStage>
  );
}
