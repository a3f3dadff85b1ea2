import type { PackedItem, PackedLevel } from '@mbi/domain';

import { ShardEditor } from '../storage/shards';
import { type ItemRecords, itemShardOf, positionOfZone, zoneShardOf } from './companyState';
import { itemIn, type ItemRow, levelIn, positionOfRow, withItem, withLevels } from './itemRow';
import { type NameLine, nameLineOf, withLines, withoutLines } from './nameList';

function lineOf(item: PackedItem): NameLine | undefined {
  const { 0: id, 1: name, 2: sku, 3: barcode, 5: archived, 7: deletedAtMs } = item;
  if (deletedAtMs !== null) return undefined;
  return nameLineOf({ id, name, sku, barcode, archived: archived === 1 });
}

/** Takes in items and levels in any order, and keeps the names and the zones' units in step. */
export class ItemMerger {
  private readonly rows: ShardEditor<ItemRow>;
  private readonly lines = new Map<string, { before?: NameLine; after?: NameLine }>();
  private readonly zoneDeltas = new Map<string, number>();
  /** An item that was edited arrives later than its stock. */
  private readonly earlyLevels = new Map<string, PackedLevel[]>();

  constructor(private readonly held: ItemRecords) {
    this.rows = new ShardEditor(held.items, positionOfRow);
  }

  addItem(item: PackedItem, levels: readonly PackedLevel[]): void {
    const id = item[0];
    this.rows.edit(itemShardOf(id), id, row => {
      const before = row && (this.lines.get(id) ?? { before: lineOf(itemIn(row)) }).before;
      this.lines.set(id, { before, after: lineOf(item) });
      let next = withItem(row, item);
      if (!row) this.earlyLevels.get(id)?.forEach(level => (next = this.withLevels(next, [level])));
      return this.withLevels(next, levels);
    });
  }

  addLevel(itemId: string, level: PackedLevel): void {
    this.rows.edit(itemShardOf(itemId), itemId, row => {
      if (row) return this.withLevels(row, [level]);
      if (!this.earlyLevels.get(itemId)?.push(level)) this.earlyLevels.set(itemId, [level]);
      return undefined;
    });
  }

  /** Nothing may be added afterwards. */
  result(): ItemRecords {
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
