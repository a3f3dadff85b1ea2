import type { ImportKind } from '@mbi/domain/src/imports';
import { guardCell, type ReportChoices } from '@mbi/domain/src/reports';
import Papa from 'papaparse';

/** A small file that names the company's own branches, so that a manager can import it too. */
export function sampleOf(kind: ImportKind, { branches, zones, today }: ReportChoices): Blob {
  const [first = { id: '', name: 'Depot' }, second] = branches.filter(({ archived }) => !archived);
  const placeIn = (branch: typeof first): string[] => {
    const zone = zones.find(({ branchId, archived }) => branchId === branch.id && !archived);
    return [branch.name, zone?.name.split(' › ')[0] ?? 'Main'].map(guardCell);
  };
  const bolt = ['Bolt M6', 'BOLT-M6', guardCell('4006381333931'), 'pcs'];
  const tape = ['Packing tape', 'TAPE-48', '', 'roll'];
  const rows =
    kind === 'stock'
      ? [
          [
            'Name',
            'SKU',
            'Barcode',
            'Unit',
            'Branch',
            'Zone',
            'Aisle',
            'Shelf',
            'Quantity',
            'Minimum',
          ],
          [...bolt, ...placeIn(first), '', '', 50, 20],
          ...(second ? [[...bolt, ...placeIn(second), '', '', 12, 5]] : []),
          [...tape, ...placeIn(first), '', '', 36, ''],
        ]
      : [
          ['Date', 'Name', 'SKU', 'Branch', 'Quantity'],
          [today, bolt[0], bolt[1], guardCell(first.name), 4],
          [today, tape[0], tape[1], guardCell(first.name), 1],
        ];
  return new Blob([`\ufeff${Papa.unparse(rows)}\r\n`], { type: 'text/csv' });
}
