import './labels.css';

import { type LabelPage, LABELS_PER_PRINT } from '@mbi/domain';
import { mdiPrinterOutline } from '@mdi/js';
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { type ReactElement, useState } from 'react';
import { useDebounce } from 'use-debounce';

import { call } from '../api/client';
import { useCompany } from '../company/useCompany';
import { Button } from '../components/Button';
import { SelectField, TextField } from '../components/Field';
import { Pager } from '../components/Pager';
import { Empty, Loaded } from '../components/States';
import { Page } from '../frame/Page';
import { LabelSheets } from './LabelSheets';
import { labelsPerSheet, type SheetName, SHEETS, usualSheet } from './sheets';

const TYPING_PAUSE_MS = 250;

function NoLabels({ branchId, search }: Record<'branchId' | 'search', string>): ReactElement {
  if (search) return <Empty title="Nothing found">Try other words.</Empty>;
  return branchId ? (
    <Empty title="No shelves yet">Add zones to this branch in the app.</Empty>
  ) : (
    <Empty title="No item needs a label">Items with no barcode will be listed here.</Empty>
  );
}

export function LabelsPage(): ReactElement {
  const { company, branches } = useCompany();
  const inUse = branches.filter(branch => !branch.archived);
  const [chosen, setChosen] = useState({ branchId: inUse[0]?.id ?? '', typed: '', offset: 0 });
  const [sheetName, setSheetName] = useState(usualSheet);
  const [used, setUsed] = useState(0);
  const { branchId, typed, offset } = chosen;
  const [search] = useDebounce(typed.trim(), TYPING_PAUSE_MS);
  const params = new URLSearchParams({
    search,
    offset: `${offset}`,
    ...(branchId && { branchId }),
  });
  const query = useQuery({
    queryKey: [company.id, 'labels', `${params}`],
    queryFn: () => call<LabelPage>('GET', `/companies/${company.id}/labels?${params}`),
    placeholderData: keepPreviousData,
  });
  const sheet = SHEETS[sheetName];
  const isReady = query.data?.labels.length && !query.isPlaceholderData && search === typed.trim();

  return (
    <Page
      title="Labels"
      lead="Scanning a label opens its shelf or item. Print at 100%, with no margins."
      actions={
        <Button
          variant="primary"
          icon={mdiPrinterOutline}
          disabled={!isReady}
          onClick={() => print()}
        >
          Print
        </Button>
      }
    >
      <div className="filters label-choices">
        <SelectField
          label="Labels for"
          value={branchId}
          onChange={({ target }) => setChosen({ branchId: target.value, typed: '', offset: 0 })}
        >
          {inUse.map(({ id, name }) => (
            <option key={id} value={id}>
              Shelves of {name}
            </option>
          ))}
          <option value="">Items with no barcode</option>
        </SelectField>
        <TextField
          label="Search"
          type="search"
          maxLength={255}
          placeholder={branchId ? 'Zone, aisle or shelf' : 'Name or SKU'}
          value={typed}
          onChange={({ target }) => setChosen({ branchId, typed: target.value, offset: 0 })}
        />
        <SelectField
          label="Sheet"
          value={sheetName}
          onChange={({ target }) => {
            setSheetName(target.value as SheetName);
            setUsed(0);
          }}
        >
          {Object.entries(SHEETS).map(([name, { title }]) => (
            <option key={name} value={name}>
              {title}
            </option>
          ))}
        </SelectField>
        <SelectField
          label="Start at"
          value={used}
          onChange={({ target }) => setUsed(Number(target.value))}
        >
          {Array.from({ length: labelsPerSheet(sheet) }, (_, place) => (
            <option key={place} value={place}>
              Label {place + 1}
            </option>
          ))}
        </SelectField>
      </div>
      <Loaded query={query}>
        {({ count, labels }) => (
          <>
            <Pager
              {...{ offset, count }}
              pageSize={LABELS_PER_PRINT}
              onChange={next => setChosen({ ...chosen, offset: next })}
            />
            {labels.length > 0 ? (
              <LabelSheets {...{ labels, sheet, used }} />
            ) : (
              <NoLabels {...{ branchId, search }} />
            )}
          </>
        )}
      </Loaded>
    </Page>
  );
}
