import { placeLabel } from '@mbi/domain';
import type { ReportRow } from '@mbi/domain/src/reports';

import type { ItemRecord } from './chunks/storedItems';
import type { Items } from './mirror/items';
import type { BranchNode, PersonNode, ZoneNode } from './mirror/records';

type Fields = Required<ReportRow> & {
  /** These two sort the rows by `name` and by `madeAt`. */
  itemRank: number;
  madeMs: number;
};

/** How to get each cell of a row. Few of 100,000 rows are ever sent, so none is made ahead. */
export type Cells = { [Key in keyof Fields]?: (row: number) => Fields[Key] };

export const itemCells = ({ ranks }: Items, itemIn: (row: number) => ItemRecord): Cells => ({
  itemId: row => itemIn(row).id,
  name: row => itemIn(row).name,
  sku: row => itemIn(row).sku,
  barcode: row => itemIn(row).barcode,
  unit: row => itemIn(row).unit,
  itemRank: row => ranks[itemIn(row).index]!,
});

export const branchCells = (branchIn: (row: number) => BranchNode): Cells => ({
  branchId: row => branchIn(row).record.id,
  branch: row => branchIn(row).record.name,
});

export const zoneCells = (zoneIn: (row: number) => ZoneNode): Cells => ({
  ...branchCells(row => zoneIn(row).branch),
  zoneId: row => zoneIn(row).record.id,
  zone: row => zoneIn(row).record.name,
  aisle: row => zoneIn(row).record.aisle,
  shelf: row => zoneIn(row).record.shelf,
});

export const personCells = (personIn: (row: number) => PersonNode): Cells => ({
  userId: row => personIn(row).userId,
  user: row => personIn(row).user,
});

/** From an array of numbers for each column. */
export const numberCells = (columns: { [Key in keyof ReportRow]?: ArrayLike<number> }): Cells =>
  Object.fromEntries(
    Object.entries(columns).map(([key, values]) => [key, (row: number) => values[row]]),
  );

export const pathOf = ({ record, branch }: ZoneNode): string =>
  placeLabel(record, branch.record.name);
