import {
  type BranchShare,
  hasCarried,
  type PackedItem,
  type PackedLevel,
  shortageOf,
  stockByBranch,
  unpackLevel,
  unpackOtherBarcodes,
  type Zone,
} from '@mbi/domain';
import { weakMapMemoize } from '@reduxjs/toolkit';

import { allOf, ShardEditor, type Shards } from '../storage/shards';
import { type ItemRecords, itemShardOf, positionOfZone, zoneShardOf } from './companyState';
import {
  itemIn,
  type ItemRow,
  levelIn,
  levelsIn,
  positionOfRow,
  type RowShortage,
  withItem,
  withLevels,
  withShortages,
} from './itemRow';
import { type NameLine, nameLineOf, withLines, withoutLines } from './nameList';

function lineOf(item: PackedItem): NameLine | undefined {
  const { 0: id, 1: name, 2: sku, 3: barcode, 5: archived, 7: deletedAtMs } = item;
  if (deletedAtMs !== null) return undefined;
  const otherBarcodes = unpackOtherBarcodes(item);
  return nameLineOf({ id, name, sku, barcode, otherBarcodes, archived: archived === 1 });
}

const zonesById = weakMapMemoize(
  (zones: Shards<Zone>) => new Map(allOf(zones).map(zone => [zone.id, zone])),
);

function shortagesOf(
  { 0: itemId, 5: archived, 7: deletedAtMs, 10: minimums }: PackedItem,
  levels: readonly PackedLevel[],
  zones: ReadonlyMap<string, Zone>,
): RowShortage[] {
  if (archived || deletedAtMs !== null) return [];
  const shares: BranchShare[] = [];
  levels.forEach(level => {
    const zone = zones.get(level[0]);
    if (!zone) return;
    const { companyId, branchId } = zone;
    const quantity = level[1];
    const isCarried =
      quantity > 0 || hasCarried(unpackLevel({ companyId, itemId, branchId }, level));
    shares.push({ branchId, quantity, isCarried });
  });
  const shortages: RowShortage[] = [];
  stockByBranch(minimums ?? {}, shares).forEach((stock, branchId) => {
    const shortage = shortageOf(stock);
    if (shortage) shortages.push([branchId, shortage]);
  });
  return shortages;
}

/** Takes in items and levels in any order, and keeps what follows from them in step. */
export class ItemMerger {
  private readonly rows: ShardEditor<ItemRow>;
  private readonly lines = new Map<string, { before?: NameLine; after?: NameLine }>();
  private readonly zoneDeltas = new Map<string, number>();
  /** An item that was edited arrives later than its stock. */
  private readonly earlyLevels = new Map<string, PackedLevel[]>();
  /** The items whose shortages may have changed, each as it came if it did. */
  private readonly unjudged = new Map<string, PackedItem | undefined>();

  constructor(private readonly held: ItemRecords) {
    this.rows = new ShardEditor(held.items, positionOfRow);
  }

  addItem(item: PackedItem, levels: readonly PackedLevel[]): void {
    const id = item[0];
    this.rows.edit(itemShardOf(id), id, row => {
      const before = row && (this.lines.get(id) ?? { before: lineOf(itemIn(row)) }).before;
      this.lines.set(id, { before, after: lineOf(item) });
      // This spares most items of a first sync.
      const isAmple = !row && !item[10] && levels.every(level => level[1] > 0);
      if (!isAmple) this.unjudged.set(id, item);
      let next = withItem(row, item);
      if (!row) this.earlyLevels.get(id)?.forEach(level => (next = this.withLevels(next, [level])));
      return this.withLevels(next, levels);
    });
  }

  addLevel(itemId: string, level: PackedLevel): void {
    this.unjudged.set(itemId, this.unjudged.get(itemId));
    this.rows.edit(itemShardOf(itemId), itemId, row => {
      if (row) return this.withLevels(row, [level]);
      if (!this.earlyLevels.get(itemId)?.push(level)) this.earlyLevels.set(itemId, [level]);
      return undefined;
    });
  }

  /** Nothing may be added afterwards. `zones` are all of the company's. */
  result(zones: Shards<Zone>): ItemRecords {
    const byId = zonesById(zones);
    this.unjudged.forEach((item, id) => {
      const judged = (row: ItemRow): ItemRow =>
        withShortages(row, shortagesOf(item ?? itemIn(row), levelsIn(row), byId));
      this.rows.edit(itemShardOf(id), id, row => row && judged(row));
    });
    const [removed, added]: [NameLine[], NameLine[]] = [[], []];
    this.lines.forEach(({ before, after }) => {
      if (before === after) return;
      if (before) removed.push(before);
      if (after) added.push(after);
    });
    const zoneUnits = new ShardEditor(this.held.zoneUnits, positionOfZone);
    for (const [zoneId, delta] of this.zoneDeltas) {
      zoneUnits.edit(zoneShardOf(zoneId), zoneId, held => [zoneId, (held?.[1] ?? 0) + delta]);
    }
    return {
      items: this.rows.result(),
      names: withLines(withoutLines(this.held.names, removed), added),
      zoneUnits: zoneUnits.result(),
    };
  }

  private withLevels(row: ItemRow, levels: readonly PackedLevel[]): ItemRow {
    levels.forEach(({ 0: zoneId, 1: quantity }) => {
      const delta = quantity - (levelIn(row, zoneId)?.[1] ?? 0);
      this.zoneDeltas.set(zoneId, (this.zoneDeltas.get(zoneId) ?? 0) + delta);
    });
    return withLevels(row, levels);
  }
}
