import type { Db } from '../../database/database';
import { eachInSlices, sortInSlices } from '../../slices';
import { readChunks, type Sealed } from '../chunks/chunks';
import { byName, type ItemFields, ItemRecord, unpackItems } from '../chunks/storedItems';

/** A company's items, archived and deleted ones included. */
export class Items {
  readonly byIndex: ItemRecord[] = [];
  /** These two are replaced and never changed, so an export under way keeps its order. */
  inOrder: ItemRecord[] = [];
  /** Each item's place in `inOrder`, by its index. */
  ranks = new Int32Array();
  private readonly indexes = new Map<string, number>();
  private unplaced: ItemRecord[] = [];

  /** Only while it is empty. `arrange` must follow. */
  async load(db: Db, sealed: Sealed): Promise<void> {
    const ids: string[] = [];
    for await (const chunk of readChunks(db, sealed, ['itemIds', 'items'])) {
      await eachInSlices(JSON.parse(chunk.itemIds) as string[], id =>
        this.indexes.set(id, ids.push(id) - 1),
      );
      // An item's record can be in a later chunk than its id.
      this.byIndex.length = ids.length;
      for (const item of unpackItems(chunk.items, ids)) this.put(item);
    }
  }

  indexOf(id: string): number {
    return this.indexes.get(id)!;
  }

  /** `arrange` must follow. */
  take(row: ItemFields): void {
    if (!this.indexes.has(row.id)) this.indexes.set(row.id, this.indexes.size);
    this.put(ItemRecord.of(row, this.indexOf(row.id)));
  }

  async arrange(): Promise<void> {
    if (this.unplaced.length === 0) return;
    const latest = this.inOrder
      .concat(this.unplaced)
      .filter(item => this.byIndex[item.index] === item);
    const ranks = new Int32Array(latest.length);
    this.inOrder = await sortInSlices(latest, byName);
    await eachInSlices(this.inOrder, ({ index }, rank) => (ranks[index] = rank));
    this.ranks = ranks;
    this.unplaced = [];
  }

  private put(item: ItemRecord): void {
    this.byIndex[item.index] = item;
    this.unplaced.push(item);
  }
}
