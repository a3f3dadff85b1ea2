import type { Database, Db } from '../../database/database';
import type { ReportChunkRow } from '../../database/tables';
import { eachInSlices, giveWay, sortInSlices } from '../../slices';
import { levelKeyOf, readChunks } from './chunks';
import { LineColumns } from './columns';
import { byName, ITEM_COLUMNS, type ItemFields, ItemRecord, packItems } from './storedItems';
import { readLines, shortSpansOf, type StampSpan, type StoredLine } from './storedLines';

interface Numbering<Key> {
  indexOf(key: Key): number;
  /** JSON of the keys that no earlier chunk has. */
  added: string;
}

/**
 * A key's index is its place in the lists of all chunks, end to end. The earlier lists are gone
 * through and not kept, so the memory that this takes does not grow with the company.
 */
async function numberKeys<Key>(
  db: Db,
  { companyId, after }: StampSpan,
  list: 'itemIds' | 'zoneIds' | 'userIds' | 'levels',
  keys: Key[],
): Promise<Numbering<Key>> {
  const unnumbered = new Set(keys);
  const indexes = new Map<Key, number>();
  let next = 0;
  for await (const chunk of readChunks(db, { companyId, upTo: after }, [list])) {
    if (unnumbered.size === 0) break;
    await eachInSlices(JSON.parse(chunk[list]) as Key[], key => {
      if (unnumbered.delete(key)) indexes.set(key, next);
      next++;
    });
  }
  for (const key of unnumbered) indexes.set(key, next++);
  return { indexOf: key => indexes.get(key)!, added: JSON.stringify([...unnumbered]) };
}

async function readItems(database: Database, whole: StampSpan): Promise<ItemFields[]> {
  const items: ItemFields[] = [];
  for (const span of shortSpansOf(whole)) {
    const search = { table: 'items', columns: ITEM_COLUMNS, span } as const;
    for (const tuple of await database.readTuples(database.db, search)) {
      const [id, name, sku, barcode, unit, archived, deletedAt] = tuple;
      items.push({ id, name, sku, barcode, unit, archived, deletedAt } as ItemFields);
    }
    await giveWay();
  }
  return items;
}

/** Those before the span must be there. */
export async function buildChunk(database: Database, span: StampSpan): Promise<ReportChunkRow> {
  const { db } = database;
  const rows = await readItems(database, span);
  const lines: StoredLine[] = [];
  for await (const read of readLines(database, span)) lines.push(...read);
  const named = (field: 'itemId' | 'zoneId' | 'userId'): string[] => lines.map(line => line[field]);

  const items = await numberKeys(
    db,
    span,
    'itemIds',
    rows.map(row => row.id).concat(named('itemId')),
  );
  const zones = await numberKeys(db, span, 'zoneIds', named('zoneId'));
  const users = await numberKeys(db, span, 'userIds', named('userId'));
  const keys = lines.map(line =>
    levelKeyOf(items.indexOf(line.itemId), zones.indexOf(line.zoneId)),
  );
  const levels = await numberKeys(db, span, 'levels', keys);

  const columns = new LineColumns();
  columns.reserve(lines.length);
  await eachInSlices(lines, (line, at) =>
    columns.push(line, levels.indexOf(keys[at]!), users.indexOf(line.userId)),
  );
  const records = rows.map(row => ItemRecord.of(row, items.indexOf(row.id)));
  return {
    companyId: span.companyId,
    upTo: span.upTo,
    lineCount: lines.length,
    zoneIds: zones.added,
    userIds: users.added,
    levels: levels.added,
    itemIds: items.added,
    // In order, so that a whole catalogue is sorted by merging.
    items: packItems(await sortInSlices(records, byName)),
    lines: columns.pack(),
  };
}
