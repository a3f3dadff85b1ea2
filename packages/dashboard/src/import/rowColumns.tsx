import { formatQuantity } from '@mbi/domain';
import {
  IMPORT_FIELD_LABELS,
  type ImportKind,
  type ImportProblem,
  type ImportRow,
  type ImportStock,
} from '@mbi/domain/src/imports';
import type { ReactElement } from 'react';

import type { TableColumn } from '../components/DataTable';

export function outcomeOf({ action, stock }: ImportRow, kind: ImportKind, isDone: boolean): string {
  if (action === 'skip') return 'Refused';
  if (action === 'create') return isDone ? 'Created' : 'Create';
  if (action === 'update' && kind === 'stock') return isDone ? 'Updated' : 'Update';
  if (action === 'update') return isDone ? 'Booked' : 'Book';
  if (stock.some(({ effect }) => effect === 'keep')) return 'Not applied';
  return kind === 'stock' || stock.length === 0 ? 'Unchanged' : 'Already in';
}

function describeTotal({ total }: ImportRow): string | null {
  if (!total) return null;
  const [before, after] = [total.before, total.after].map(formatQuantity);
  return before === after ? `${after}` : `${before} → ${after}`;
}

function describeStock({ place, quantity, before, effect }: ImportStock): string {
  const [stated, held] = [formatQuantity(quantity), formatQuantity(before ?? 0)];
  if (effect === 'keep') return `${place}: stays ${held}, not ${stated}`;
  return `${place}: ${effect === 'replace' ? `${held} → ${stated}` : stated}`;
}

function Details({ row, problems }: { row: ImportRow; problems: ImportProblem[] }): ReactElement {
  return (
    <>
      {problems.map(({ column, message }, index) => (
        <p key={index}>
          <strong>{column}:</strong> {message}
        </p>
      ))}
      {row.warnings.map((warning, index) => (
        <p key={index}>
          <strong>Check:</strong> {warning}
        </p>
      ))}
      {row.edits.map(({ field, from, to }, index) => (
        <p key={index}>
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
  labelOf: (row: ImportRow) => string,
  problemsByLine: Map<number, ImportProblem[]>,
): TableColumn<ImportRow>[] {
  return [
    { id: 'line', header: 'Line', cell: ({ line }) => line },
    {
      id: 'name',
      header: 'Item',
      cell: ({ name, sku, barcode, branch, zone, date }) => (
        <>
          {name ?? (sku || barcode ? null : [branch, zone].filter(Boolean).join(' › '))}
          <small>{[sku, barcode, date].filter(Boolean).join(' · ')}</small>
        </>
      ),
    },
    {
      id: 'outcome',
      header: 'Action',
      cell: row => (
        <span className={row.action === 'skip' ? 'badge inverted' : 'badge'}>{labelOf(row)}</span>
      ),
    },
    {
      id: 'detail',
      header: 'Details',
      cell: row => <Details row={row} problems={problemsByLine.get(row.line) ?? []} />,
    },
    { id: 'total', header: 'Item’s total', numeric: true, cell: describeTotal },
  ];
}
