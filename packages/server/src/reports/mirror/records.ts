import type { Branch, Zone } from '@mbi/domain';
import type { ReportRow } from '@mbi/domain/src/reports';

// The mirror's records point at each other, and are updated in place.

export interface BranchNode {
  record: Branch;
  cells: ReportRow;
  /** In natural order. */
  zones: ZoneNode[];
}

export interface ZoneNode {
  record: Zone;
  cells: ReportRow;
  /** Its place among all zones, by branch and then by name, aisle and shelf. */
  rank: number;
}

export interface ItemNode {
  cells: { itemId: string; name: string; sku: string | null; barcode: string | null; unit: string };
  archived: boolean;
  deleted: boolean;
  sortKey: string;
  /** Its place among all items, by name. */
  rank: number;
  /** In the order of their zones. */
  levels: Level[];
}

export interface PersonNode {
  userId: string;
  user: string;
}

/** An item in a zone where it has had a movement. */
export interface Level {
  /** Counts up from 0, so that a report can keep its sums in an array. */
  index: number;
  item: ItemNode;
  zone: ZoneNode;
  branch: BranchNode;
}

export const byPlace = (a: Level, b: Level): number => a.zone.rank - b.zone.rank;
