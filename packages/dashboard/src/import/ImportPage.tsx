import './import.css';

import { IMPORT_KINDS, type ImportKind } from '@mbi/domain/src/imports';
import { mdiDownloadOutline } from '@mdi/js';
import { useMutation, useMutationState } from '@tanstack/react-query';
import { type ReactElement, useState } from 'react';

import { useCompany } from '../company/useCompany';
import { Button } from '../components/Button';
import { saveFile } from '../components/saveFile';
import { Segmented } from '../components/Segmented';
import { Problem } from '../components/States';
import { Page } from '../frame/Page';
import { FileDrop } from './FileDrop';
import { FileImport } from './FileImport';
import { readChosenFile } from './importCall';
import { sampleOf } from './sample';
import { runKeyOf } from './useImport';

const KINDS: Record<ImportKind, { label: string; lead: string }> = {
  stock: {
    label: 'Stock',
    lead: 'Items and what is on the shelves, from a spreadsheet, a stocktake or another system.',
  },
  sold: {
    label: 'Sales',
    lead: 'What your till sold, taken off the shelves. A sale that is already in is not booked again.',
  },
  received: {
    label: 'Deliveries',
    lead: 'What came in, added to the shelves. A delivery that is already in is not booked again.',
  },
};

export function ImportPage(): ReactElement {
  const company = useCompany();
  const [kind, setKind] = useState<ImportKind>('stock');
  const { data: file, error, mutate: choose, reset } = useMutation({ mutationFn: readChosenFile });
  const status = useMutationState({ filters: { mutationKey: runKeyOf(file) } }).at(-1)?.status;
  const action = file ? (
    <Button disabled={status === 'pending'} onClick={reset}>
      Another file
    </Button>
  ) : (
    <Button
      icon={mdiDownloadOutline}
      onClick={() => saveFile(sampleOf(kind, company), 'import-sample.csv')}
    >
      Sample file
    </Button>
  );
  return (
    <Page title="Import" lead={file?.name ?? KINDS[kind].lead} actions={action}>
      {status !== 'success' && (
        <fieldset className="import-form stack" disabled={status === 'pending'}>
          <Segmented
            label="What the file holds"
            options={IMPORT_KINDS.map(value => ({ value, label: KINDS[value].label }))}
            value={kind}
            onChange={value => setKind(value as ImportKind)}
          />
        </fieldset>
      )}
      {error && <Problem>{error.message}</Problem>}
      {file ? (
        <FileImport key={file.key + kind} file={file} kind={kind} />
      ) : (
        <FileDrop onChoose={choose} />
      )}
    </Page>
  );
}
