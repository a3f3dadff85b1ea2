import { fold, naturalKey } from '@mbi/domain';

import type { ItemRow } from '../../database/tables';
import { ascending } from '../../slices';

export const ITEM_COLUMNS = [
  'id',
  'name',
  'sku',
  'barcode',
  'unit',
  'archived',
  'deletedAt',
] as const;

export type ItemFields = Pick<ItemRow, (typeof ITEM_COLUMNS)[number]>;

type State = 'inUse' | 'archived' | 'deleted';

/** No field can hold it, and it sorts before all that they can. */
const SEPARATOR = '\t';

/** What reports know of an item. Its fields are one text, since most items are only ever sorted. */
export class ItemRecord {
  constructor(
    /** Counts up from 0, so that a report can keep its sums in an array. */
    readonly index: number,
    readonly id: string,
    readonly state: State,
    /** A key that sorts by name, and then the fields. */
    readonly text: string,
  ) {}

  static of(
    { id, name, sku, barcode, unit, archived, deletedAt }: ItemFields,
    index: number,
  ): ItemRecord {
    const unlessDeleted = archived ? 'archived' : 'inUse';
    const text = [naturalKey(fold(name)), unit, name, sku, barcode].join(SEPARATOR);
    return new ItemRecord(index, id, deletedAt === null ? unlessDeleted : 'deleted', text);
  }

  get unit(): string {
    return this.field(1);
  }

  get name(): string {
    return this.field(2);
  }

  get sku(): string | null {
    return this.field(3) || null;
  }

  get barcode(): string | null {
    return this.field(4) || null;
  }

  /** The name, SKU and barcode. */
  get searchText(): string {
    return this.text.slice(this.startOf(2)).replaceAll(SEPARATOR, ' ');
  }

  private startOf(field: number): number {
    let start = 0;
    for (let passed = 0; passed < field; passed++) start = this.text.indexOf(SEPARATOR, start) + 1;
    return start;
  }

  private field(field: number): string {
    const start = this.startOf(field);
    const end = this.text.indexOf(SEPARATOR, start);
    return this.text.slice(start, end < 0 ? undefined : end);
  }
}

export const byName = (a: ItemRecord, b: ItemRecord): number =>
  ascending(a.text, b.text) || ascending(a.id, b.id);

/** A list for each part, which is parsed much faster than a list of records. */
type Lists = [indexes: number[], states: State[], texts: string[]];

export function packItems(items: ItemRecord[]): string {
  const lists: Lists = [
    items.map(item => item.index),
    items.map(item => item.state),
    items.map(item => item.text),
  ];
  return JSON.stringify(lists);
}

/** `ids` has each item's id, by its index. */
export function unpackItems(packed: string, ids: readonly string[]): ItemRecord[] {
  const [indexes, states, texts]: Lists = JSON.parse(packed);
  return indexes.map((index, at) => new ItemRecord(index, ids[index]!, states[at]!, texts[at]!));
}
