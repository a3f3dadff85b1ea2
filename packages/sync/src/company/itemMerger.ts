import type { PackedItem, PackedLevel } from '@mbi/domain';

import { ShardEditor } from '../storage/shards';
import { type ItemRecords, itemShardOf, zoneShardOf } from './companyState';
import { idOfRow, itemIn, type ItemRow, levelIn, withItem, withLevel } from './itemRow';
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
    this.rows = new ShardEditor(held.items, idOfRow);
  }

  addItem(item: PackedItem, levels: readonly PackedLevel[] = []): void {
    const id = item[0];
    this.rows.edit(itemShardOf(id), id, row => {
      const before = row && (this.lines.get(id) ?? { before: lineOf(itemIn(row)) }).before;
      this.lines.set(id, { before, after: lineOf(item) });
      const earlyLevels = row ? undefined : this.earlyLevels.get(id);
      return (earlyLevels?.concat(levels) ?? levels).reduce(this.withLevel, withItem(row, item));
    });
  }

  addLevel(itemId: string, level: PackedLevel): void {
    this.rows.edit(itemShardOf(itemId), itemId, row => {
      if (row) return this.withLevel(row, level);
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
    const zoneUnits = new ShardEditor(this.held.zoneUnits, ([zoneId]) => zoneId);
    for (const [zoneId, delta] of this.zoneDeltas) {
      zoneUnits.edit(zoneShardOf(zoneId), zoneId, held => [zoneId, (held?.[1] ?? 0) + delta]);
    }
    return {
      items: this.rows.result(),
      names: withLines(withoutLines(this.held.names, removed), added),
      zoneUnits: zoneUnits.result(),
    };
  }

  private readonly withLevel = (row: ItemRow, level: PackedLevel): ItemRow => {
    const zoneId = level[0];
    const delta = level[1] - (levelIn(row, zoneId)?.[1] ?? 0);
    this.zoneDeltas.set(zoneId, (this.zoneDeltas.get(zoneId) ?? 0) + delta);
    return withLevel(row, level);
  };
}
