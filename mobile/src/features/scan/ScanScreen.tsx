import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useEffect, useState } from 'react';

import { KeyboardAvoider } from '@/components';
import { tabRouteOf } from '@/navigation';

import { CameraStage } from './CameraStage';
import { CodeField } from './CodeField';
import { LastCode } from './LastCode';
import { type CodeInput, type OnScan, useCodeInput } from './useCodeInput';
import { useLookUp } from './useLookUp';

/** What the Scan tab's camera is doing in place of Look up. */
export interface ScanJob {
  heading?: ReactNode;
  onScan: OnScan;
  /** These lie over the picture. */
  results?: ReactNode;
  controls(input: CodeInput): ReactNode;
}

interface Props {
  job?: ScanJob;
  footer?: ReactNode;
}

/** `visit` rises each time that the user leaves for another tab. */
export function useScanTab(): { isOpen: boolean; visit: number } {
  const navigation = useNavigation();
  const [tab, setTab] = useState({ isOpen: true, visit: 0 });
  useEffect(
    () =>
      navigation.getParent()?.addListener('state', ({ data: { state } }) => {
        const isOpen = state.routes[state.index]?.name === tabRouteOf('Scan');
        setTab(was =>
          was.isOpen === isOpen ? was : { isOpen, visit: was.visit + Number(!isOpen) },
        );
      }),
    [navigation],
  );
  return tab;
}

/** The Scan tab. Its one camera keeps running while it changes between Look up and a job. */
export function ScanScreen({ job, footer }: Props): ReactNode {
  const { isOpen, visit } = useScanTab();
  const { lookUp, lastCode } = useLookUp(visit);
  // Back from an item, its code is not read again while in view. After another tab, it is.
  const input = useCodeInput(job?.onScan ?? lookUp, {
    visit,
    listening: isOpen,
    mode: job ? 'job' : 'lookUp',
  });
  const lookedUp = input.inFront && !input.refusal && lastCode && <LastCode text={lastCode} />;
  return (
    <KeyboardAvoider>
      <CameraStage
        title="Scan"
        heading={job?.heading}
        input={input}
        results={job ? job.results : lookedUp}
        footer={footer}
      >
        {job ? job.controls(input) : <CodeField onEnter={input.enter} />}
      </CameraStage>
    </KeyboardAvoider>
  );
}
