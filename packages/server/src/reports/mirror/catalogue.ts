import { fold, naturalKey, placeLabel, sortNaturally } from '@mbi/domain';
import { sql } from 'kysely';

import type { Db } from '../../database/database';
import { branchOf, zoneOf } from '../../database/rows';
import type { Tables } from '../../database/tables';
import { everyMemberEver } from '../../snapshot/queries';
import { ascending, eachInSlices, giveWay, sortInSlices } from '../slices';
import { type BranchNode, byPlace, type ItemNode, type PersonNode, type ZoneNode } from './records';

const ROWS_PER_READ = 1000;
const ITEM_COLUMNS = sql`id, stamp, name, sku, barcode, unit, archived, "deletedAt"`;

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
  ): Promise<boolean> {
    const before = this.readUpTo[table];
    for (let full = true; full; await giveWay()) {
      const { rows } = await sql<Tables[T]>`
        select ${table === 'items' ? ITEM_COLUMNS : sql`*`} from ${sql.table(table)}
        where "companyId" = ${this.companyId} and stamp > ${this.readUpTo[table]}
        order by stamp limit ${sql.lit(ROWS_PER_READ)}`.execute(this.db);
      rows.forEach(take);
      this.readUpTo[table] = rows.at(-1)?.stamp ?? this.readUpTo[table];
      full = rows.length === ROWS_PER_READ;
    }
    return this.readUpTo[table] > before;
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
    const changed = await this.readChanged('items', row => {
      const { id: itemId, name, sku, barcode, unit } = row;
      upsert(this.itemById, itemId, {
        cells: { itemId, name, sku, barcode, unit },
        archived: row.archived === 1,
        deleted: row.deletedAt !== null,
        sortKey: naturalKey(fold(name)),
        rank: 0,
        levels: this.itemById.get(itemId)?.levels ?? [],
      });
    });
    if (!changed) return;
    this.items = await sortInSlices(
      [...this.itemById.values()],
      (a, b) => ascending(a.sortKey, b.sortKey) || ascending(a.cells.itemId, b.cells.itemId),
    );
    await eachInSlices(this.items, (item, rank) => (item.rank = rank));
  }
}
