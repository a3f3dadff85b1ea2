import { placeLabel, sortNaturally } from '@mbi/domain';

import { changedRows } from '../../database/changedRows';
import type { Db } from '../../database/database';
import { branchOf, zoneOf } from '../../database/rows';
import type { ColumnOf, Tables, ZoneRow } from '../../database/tables';
import { eachInSlices, giveWay } from '../../slices';
import { everyMemberEver } from '../../snapshot/queries';
import type { Sealed } from '../chunks/chunks';
import { ITEM_COLUMNS } from '../chunks/storedItems';
import { Items } from './items';
import type { BranchNode, PersonNode, ZoneNode } from './records';

type Table = 'branches' | 'zones' | 'items';

/** Namesakes come in the same order from every server process. */
const nameKey = (name: string, id: string): string => `${name}\t${id}`;

function upsert<Node extends object>(nodes: Map<string, Node>, id: string, node: Node): void {
  const known = nodes.get(id);
  if (known) Object.assign(known, node);
  else nodes.set(id, node);
}

/** A company's branches, zones, items and people, archived and deleted ones included. */
export class Catalogue {
  readonly branchById = new Map<string, BranchNode>();
  readonly zoneById = new Map<string, ZoneNode>();
  readonly personById = new Map<string, PersonNode>();
  readonly items = new Items();
  /** By rank. They are replaced and never changed, so an export under way keeps its order. */
  branches: BranchNode[] = [];
  zones: ZoneNode[] = [];
  private readonly readUpTo: Record<Table, number> = { branches: 0, zones: 0, items: 0 };

  constructor(
    private readonly db: Db,
    private readonly companyId: string,
  ) {}

  /** By name. */
  get people(): PersonNode[] {
    return sortNaturally(this.personById.values(), ({ user, userId }) => nameKey(user, userId));
  }

  /** Only while it is empty. */
  async load(sealed: Sealed): Promise<void> {
    await this.items.load(this.db, sealed);
    this.readUpTo.items = sealed.upTo;
  }

  /** Afterwards it knows everything that a movement committed before the call can name. */
  async catchUp(): Promise<void> {
    await this.readPlaces();
    await this.readChanged('items', row => this.items.take(row), ['stamp', ...ITEM_COLUMNS]);
    await this.items.arrange();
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
    const zones: ZoneRow[] = [];
    await this.readChanged('zones', row => zones.push(row));
    const branchesChanged = await this.readChanged('branches', row =>
      upsert(this.branchById, row.id, { record: branchOf(row), zones: [], rank: 0 }),
    );
    await eachInSlices(zones, row => {
      const branch = this.branchById.get(row.branchId)!;
      upsert(this.zoneById, row.id, { record: zoneOf(row), branch, rank: 0 });
    });
    if (zones.length > 0 || branchesChanged) await this.arrangePlaces();
  }

  private async arrangePlaces(): Promise<void> {
    this.branches = sortNaturally(this.branchById.values(), ({ record }) =>
      nameKey(record.name, record.id),
    );
    this.zones = [];
    this.branches.forEach((branch, rank) => Object.assign(branch, { rank, zones: [] }));
    for (const zone of this.zoneById.values()) zone.branch.zones.push(zone);
    for (const branch of this.branches) {
      branch.zones = sortNaturally(branch.zones, ({ record }) =>
        nameKey(placeLabel(record), record.id),
      );
      for (const zone of branch.zones) zone.rank = this.zones.push(zone) - 1;
      await giveWay();
    }
  }
}
