import { formatQuantity } from '@mbi/domain';
import {
  IMPORT_FIELD_LABELS,
  type ImportAction,
  type ImportProblem,
  type ImportRow,
  type ImportStock,
} from '@mbi/domain/src/imports';
import type { ReactElement } from 'react';

import type { TableColumn } from '../components/DataTable';

export type ActionLabels = Record<ImportAction, string>;

function describeStock({ place, quantity, before, effect }: ImportStock): string {
  const [stated, held] = [formatQuantity(quantity), formatQuantity(before ?? 0)];
  if (effect === 'keep') return `${place}: stays ${held}, not ${stated}`;
  return `${place}: ${effect === 'replace' ? `${held} → ${stated}` : stated}`;
}

function Details({ row, problems }: { row: ImportRow; problems: ImportProblem[] }): ReactElement {
  return (
    <>
      {problems.map(({ column, message }) => (
        <p key={column}>
          <strong>{column}:</strong> {message}
        </p>
      ))}
      {row.edits.map(({ field, from, to }) => (
        <p key={field}>
          {IMPORT_FIELD_LABELS[field]}: {from ?? 'none'} → {to}
        </p>
      ))}
      {row.stock.map((stock, index) => (
        <p key={index} className={stock.effect === 'none' ? 'muted' : undefined}>
          {describeStock(stock)}
        </p>
      ))}
    </>
  );
}

export function rowColumns(
  labels: ActionLabels,
  problemsByLine: Map<number, ImportProblem[]>,
): TableColumn<ImportRow>[] {
  return [
    { id: 'line', header: 'Line', cell: ({ line }) => line },
    {
      id: 'name',
      header: 'Item',
      cell: ({ name, sku, barcode, branch, zone }) => (
        <>
          {name ?? (sku || barcode ? null : [branch, zone].filter(Boolean).join(' › '))}
          <small>{[sku, barcode].filter(Boolean).join(' · ')}</small>
        </>
      ),
    },
    {
      id: 'outcome',
      header: 'Action',
      cell: ({ action }) => (
        <span className={action === 'skip' ? 'badge inverted' : 'badge'}>{labels[action]}</span>
      ),
    },
    {
      id: 'detail',
      header: 'Details',
      cell: row => <Details row={row} problems={problemsByLine.get(row.line) ?? []} />,
    },
  ];
}
