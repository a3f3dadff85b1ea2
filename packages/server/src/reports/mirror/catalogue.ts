import { fold, naturalKey, placeLabel, sortNaturally } from '@mbi/domain';

import { changedRows } from '../../database/changedRows';
import type { Db } from '../../database/database';
import { branchOf, zoneOf } from '../../database/rows';
import type { ColumnOf, Tables } from '../../database/tables';
import { ascending, eachInSlices, giveWay, sortInSlices } from '../../slices';
import { everyMemberEver } from '../../snapshot/queries';
import { type BranchNode, byPlace, type ItemNode, type PersonNode, type ZoneNode } from './records';

const ITEM_COLUMNS: ColumnOf<'items'>[] = [
  'id',
  'stamp',
  'name',
  'sku',
  'barcode',
  'unit',
  'archived',
  'deletedAt',
];

type Table = 'branches' | 'zones' | 'items';

function upsert<Node extends object>(nodes: Map<string, Node>, id: string, node: Node): void {
  const known = nodes.get(id);
  if (known) Object.assign(known, node);
  else nodes.set(id, node);
}

/** A company's branches, zones, items and people, archived and deleted ones included. */
export class Catalogue {
  readonly branchById = new Map<string, BranchNode>();
  readonly zoneById = new Map<string, ZoneNode>();
  readonly itemById = new Map<string, ItemNode>();
  readonly personById = new Map<string, PersonNode>();
  /** In natural order. */
  branches: BranchNode[] = [];
  items: ItemNode[] = [];
  private readonly readUpTo: Record<Table, number> = { branches: 0, zones: 0, items: 0 };

  constructor(
    private readonly db: Db,
    private readonly companyId: string,
  ) {}

  /** Afterwards it knows everything that a movement committed before the call can name. */
  async catchUp(): Promise<void> {
    await this.readPlaces();
    await this.readItems();
    for (const { id, name } of await everyMemberEver(this.db, { companyId: this.companyId })) {
      upsert(this.personById, id, { userId: id, user: name || 'Unnamed' });
    }
  }

  /** Answers whether any row had changed. */
  private async readChanged<T extends Table>(
    table: T,
    take: (row: Tables[T]) => void,
    columns?: ColumnOf<T>[],
  ): Promise<boolean> {
    const { db, companyId, readUpTo } = this;
    const afterStamp = readUpTo[table];
    for await (const rows of changedRows(db, { table, companyId, afterStamp, columns })) {
      rows.forEach(take);
      readUpTo[table] = rows.at(-1)?.stamp ?? readUpTo[table];
    }
    return readUpTo[table] > afterStamp;
  }

  private async readPlaces(): Promise<void> {
    // Zones first, so that the branch of each is there to be read.
    const zonesChanged = await this.readChanged('zones', row =>
      upsert(this.zoneById, row.id, { record: zoneOf(row), cells: {}, rank: 0 }),
    );
    const branchesChanged = await this.readChanged('branches', row => {
      const cells = { branchId: row.id, branch: row.name };
      upsert(this.branchById, row.id, { record: branchOf(row), cells, zones: [] });
    });
    if (zonesChanged || branchesChanged) await this.arrangePlaces();
  }

  private async arrangePlaces(): Promise<void> {
    this.branches = sortNaturally(this.branchById.values(), ({ record }) => record.name);
    for (const branch of this.branches) branch.zones = [];
    await eachInSlices([...this.zoneById.values()], zone => {
      const { id: zoneId, branchId, name, aisle, shelf } = zone.record;
      const branch = this.branchById.get(branchId)!;
      zone.cells = { zoneId, zone: name, aisle, shelf, ...branch.cells };
      branch.zones.push(zone);
    });
    let rank = 0;
    for (const branch of this.branches) {
      branch.zones = sortNaturally(branch.zones, ({ record }) => placeLabel(record));
      for (const zone of branch.zones) zone.rank = rank++;
      await giveWay();
    }
    await eachInSlices(this.items, ({ levels }) => levels.sort(byPlace));
  }

  private async readItems(): Promise<void> {
    const changed = await this.readChanged(
      'items',
      row => {
        const { id: itemId, name, sku, barcode, unit } = row;
        upsert(this.itemById, itemId, {
          cells: { itemId, name, sku, barcode, unit },
          archived: row.archived === 1,
          deleted: row.deletedAt !== null,
          sortKey: naturalKey(fold(name)),
          rank: 0,
          levels: this.itemById.get(itemId)?.levels ?? [],
        });
      },
      ITEM_COLUMNS,
    );
    if (!changed) return;
    this.items = await sortInSlices(
      [...this.itemById.values()],
      (a, b) => ascending(a.sortKey, b.sortKey) || ascending(a.cells.itemId, b.cells.itemId),
    );
    await eachInSlices(this.items, (item, rank) => (item.rank = rank));
  }
}
