import { formatDelta, formatQuantity, placeLabel, shortPlace } from '@mbi/domain';
import {
  type ColumnKey,
  COLUMNS,
  isNumeric,
  type ReportPage,
  type ReportRow,
  SHORTAGE_LABELS,
} from '@mbi/domain/src/reports';
import type { ReactNode } from 'react';

import type { TableColumn } from '../components/DataTable';
import { formatDay, formatFigure, formatTime } from './format';

export type ReportColumn = TableColumn<ReportRow>;

// An export has a column for each of these. On screen they are part of another cell.
const FOLDED: ColumnKey[] = [
  'sku',
  'barcode',
  'unit',
  'aisle',
  'shelf',
  'otherBarcodes',
  'unitsPerScan',
  'found',
  'otherPlace',
];

const PATH_SEPARATOR = ' › ';

export function formatCell(row: ReportRow, key: ColumnKey): string {
  const value = row[key];
  if (typeof value !== 'number') return value ?? '';
  if (COLUMNS[key].kind === 'figure') return formatFigure(value);
  return COLUMNS[key].kind === 'change' ? formatDelta(value) : formatQuantity(value);
}

/** What a single count found, or the other end of a single transfer. */
function detailOf({ found, otherPlace, delta = 0 }: ReportRow): string | undefined {
  if (otherPlace) return `${delta > 0 ? 'from' : 'to'} ${otherPlace}`;
  return typeof found === 'number' ? `as ${formatQuantity(found)}` : undefined;
}

function cellOf(row: ReportRow, key: ColumnKey, timeZone: string): ReactNode {
  const text = formatCell(row, key);
  switch (key) {
    case 'name':
      return (
        <>
          {text}
          <small>{[row.sku, row.barcode].filter(Boolean).join(' · ')}</small>
        </>
      );
    case 'reason':
      return (
        <>
          {text}
          <small>{detailOf(row)}</small>
        </>
      );
    case 'zone': {
      const place = { name: text, aisle: row.aisle ?? null, shelf: row.shelf ?? null };
      return row.madeAt ? shortPlace(place) : placeLabel(place);
    }
    case 'from':
    case 'to': {
      const [branch, ...zone] = text.split(PATH_SEPARATOR);
      return (
        <>
          {branch}
          <small>{zone.join(PATH_SEPARATOR)}</small>
        </>
      );
    }
    case 'quantity':
      return (
        <>
          {text || 0} {row.unit && <span className="unit">{row.unit}</span>}
        </>
      );
    case 'status':
      return (
        <span className={text === SHORTAGE_LABELS.out ? 'badge inverted' : 'badge'}>{text}</span>
      );
    case 'day':
      return formatDay(text);
    case 'madeAt':
      return (
        <>
          {formatTime(text, { dateStyle: 'medium', timeZone })}
          <small>{formatTime(text, { timeStyle: 'short', timeZone })}</small>
        </>
      );
    default:
      return row[key] === 0 ? <span className="muted">{text}</span> : text;
  }
}

export function tableColumns({ columns, totals }: ReportPage, timeZone: string): ReportColumn[] {
  const hasTotals = Object.keys(totals).length > 0;
  return columns
    .filter(key => !FOLDED.includes(key))
    .map((key, index) => ({
      id: key,
      header: key === 'name' ? 'Item' : COLUMNS[key].label,
      numeric: isNumeric(key),
      sortable: true,
      cell: row => cellOf(row, key, timeZone),
      footer: index === 0 && hasTotals ? 'Total' : formatCell(totals, key),
    }));
}
