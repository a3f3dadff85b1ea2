import type { Database } from '../../database/database';
import { itemInKey, readChunks, type Sealed, zoneInKey } from '../chunks/chunks';
import { LineColumns } from '../chunks/columns';
import { readLines } from '../chunks/storedLines';
import { Groups } from '../groups';
import type { Catalogue } from './catalogue';
import { Levels } from './levels';
import type { PersonNode, ZoneNode } from './records';

const PARTS = ['zoneIds', 'userIds', 'levels', 'lineCount', 'lines'] as const;

/** A company's movements. They never change, so each is read only once. */
export class Ledger {
  /** In order of arrival. A transfer's source comes right before its destination. */
  readonly lines = new LineColumns();
  readonly levels = new Levels();
  /** By a line's `person`. */
  readonly people: PersonNode[] = [];
  readUpTo = 0;

  private readonly personIndexes = new Groups(
    (id: string) => this.people.push(this.catalogue.personById.get(id)!) - 1,
  );

  constructor(
    private readonly database: Database,
    private readonly companyId: string,
    private readonly catalogue: Catalogue,
  ) {}

  /** Only while it is empty. */
  async load(sealed: Sealed & { lineCount: number }): Promise<void> {
    const { lines, levels, catalogue, database } = this;
    const zones: ZoneNode[] = [];
    lines.reserve(sealed.lineCount);
    for await (const chunk of readChunks(database.db, sealed, PARTS)) {
      for (const id of JSON.parse(chunk.zoneIds)) zones.push(catalogue.zoneById.get(id)!);
      for (const id of JSON.parse(chunk.userIds)) this.personIndexes.of(id);
      for (const key of JSON.parse(chunk.levels))
        levels.add(itemInKey(key), zones[zoneInKey(key)]!);
      const start = lines.length;
      lines.pushPacked(chunk.lines, chunk.lineCount);
      levels.sumUp(lines, start);
    }
    this.readUpTo = sealed.upTo;
  }

  async catchUp(stamp: number): Promise<void> {
    const { lines, levels, companyId, readUpTo: after } = this;
    const { items, zoneById } = this.catalogue;
    for await (const read of readLines(this.database, { companyId, after, upTo: stamp })) {
      const start = lines.length;
      for (const line of read) {
        const level = levels.findOrAdd(items.indexOf(line.itemId), zoneById.get(line.zoneId)!);
        lines.push(line, level, this.personIndexes.of(line.userId));
      }
      levels.sumUp(lines, start);
    }
    this.readUpTo = Math.max(after, stamp);
  }
}
