import type { ReactNode } from 'react';

import { RequirePermission } from '../members/RequirePermission';
import { CameraStage } from '../scan/CameraStage';
import type { ScanJob } from '../scan/ScanScreen';
import { useCodeInput } from '../scan/useCodeInput';
import { NoTally } from './NoTally';
import { useTallyJob } from './useTallyJob';

/** The camera of a job that began on another screen, to which Back returns. */
export function TallyScreen(): ReactNode {
  const job = useTallyJob({ isFromPlace: true });
  return (
    <RequirePermission to="moveStock" title="Tally">
      {job ? <Camera job={job} /> : <NoTally />}
    </RequirePermission>
  );
}

function Camera({ job: { onScan, heading, results, controls } }: { job: ScanJob }): ReactNode {
  const input = useCodeInput(onScan);
  return (
    <CameraStage title="Tally" heading={heading} input={input} results={results}>
      {controls(input)}
    </CameraStage>
  );
}
