import './import.css';

import { mdiDownloadOutline } from '@mdi/js';
import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';

import { Button } from '../components/Button';
import { saveFile } from '../components/saveFile';
import { Problem } from '../components/States';
import { Page } from '../frame/Page';
import { FileDrop } from './FileDrop';
import { FileImport } from './FileImport';
import { readChosenFile } from './importCall';

// The apostrophes keep a spreadsheet from rounding the barcodes.
const SAMPLE = [
  'Name,SKU,Barcode,Unit,Branch,Zone,Aisle,Shelf,Quantity',
  "Bolt M6,BOLT-M6,'4006381333931,pcs,Depot,A,3,2,50",
  "Bolt M6,BOLT-M6,'4006381333931,pcs,Shop,Front,,,12",
  'Packing tape,TAPE-48,,roll,Depot,A,1,4,36',
  '',
].join('\r\n');

function saveSample(): void {
  saveFile(new Blob([SAMPLE], { type: 'text/csv' }), 'import-sample.csv');
}

export function ImportPage(): ReactElement {
  const { data: file, error, mutate: choose, reset } = useMutation({ mutationFn: readChosenFile });
  if (file) {
    return (
      <Page title="Import" lead={file.name} actions={<Button onClick={reset}>Another file</Button>}>
        <FileImport key={file.key} file={file} />
      </Page>
    );
  }
  return (
    <Page
      title="Import"
      lead="Add or update items, zones and quantities from a spreadsheet or another system’s export."
      actions={
        <Button icon={mdiDownloadOutline} onClick={saveSample}>
          Sample file
        </Button>
      }
    >
      {error && <Problem>{error.message}</Problem>}
      <FileDrop onChoose={choose} />
    </Page>
  );
}
