import { type Role, toIso } from '@mbi/domain';
import { type ImportQuery, isLocation, partsOf } from '@mbi/domain/src/imports';
import { DateTime } from 'luxon';

import { Attempt, type Setting } from './planning/attempt';
import { type Catalogue, unitsIn } from './planning/catalogue';
import { hashOf } from './planning/ids';
import type { CompanyLoader } from './planning/loading';
import { isStored } from './planning/matching';
import { CLOCK_SLACK_MS, MovementPlanner } from './planning/movementLines';
import { StockPlanner } from './planning/stockLines';
import { Stocktake } from './planning/stocktake';
import { LOST_CHARACTER } from './reading/cells';
import { type Column, mapColumns } from './reading/columns';
import { DateReader, type When } from './reading/dates';
import type { Entry, Problem } from './reading/entries';
import { EntryReader } from './reading/entryReader';
import { fillReceipts } from './reading/receipts';
import { badOption, unreadable } from './reading/refusals';
import { readTable, type Table, wordToCheck } from './reading/table';
import { describeColumns } from './reading/unread';
import type { LinePlan, Outline } from './result';

/** Who imports what, and the company as it was when they asked. */
export interface Job {
  bytes: Buffer;
  query: ImportQuery;
  company: { id: string; stamp: number; timeZone: string; role: Role };
  userId: string;
  nowMs: number;
}

export interface PlanHead {
  outline: Outline;
  rowCount: number;
  fileHash: string;
  /** The time of the counts, or of the lines without a date. */
  atMs: number;
}

export interface Plan {
  head: PlanHead;
  /** In the order in which they are to be applied. Each is worked out when it is asked for. */
  lines: Iterable<LinePlan>;
}

function requirePlaces(catalogue: Catalogue, query: ImportQuery, columns: Column[]): void {
  const named = columns
    .map(({ target }) => target)
    .filter(isLocation)
    .map(partsOf);
  for (const [kind, id] of [
    ...named,
    ['zone', query.zoneId],
    ['branch', query.branchId],
  ] as const) {
    if (kind === 'newBranch' || id === undefined) continue;
    const place = catalogue[kind](id);
    if (!place || place.deletedAt)
      throw badOption(`This company has no ${kind} with the id ${id}.`);
  }
}

function givenTimeOf({ query: { at, as = 'stock' }, company, nowMs }: Job): When | undefined {
  if (!at) return undefined;
  const when = new DateReader(company.timeZone).readExactly(at);
  if (!when || (when.day?.startMs ?? when.ms) > nowMs + CLOCK_SLACK_MS) {
    throw badOption(`The time ${at} must lie between 1970 and now.`);
  }
  if (when.day && as === 'stock') throw badOption('A count needs its time of day too.');
  return when;
}

/** Why no line at all can be imported. */
function obstacleIn(
  table: Table,
  columns: Column[],
  entries: Entry[],
  { as = 'stock', at, encoding }: ImportQuery,
): Pick<Problem, 'message' | 'question'> | undefined {
  const has = (...targets: string[]): boolean =>
    columns.some(({ target }) => targets.includes(target));
  const asking = entries.findIndex(({ problems }) =>
    problems.some(({ question }) => question === 'encoding'),
  );
  const garbled = [...table.headings, ...(table.lines[asking]?.cells ?? [])]
    .map(String)
    .find(text => text.includes(LOST_CHARACTER));
  if (garbled && table.separator && !encoding) {
    const message = `The file is not in UTF-8, so a word reads as “${wordToCheck(garbled)}”. Choose its encoding, or save it as XLSX or as CSV in UTF-8.`;
    return { message, question: 'encoding' };
  }
  if (!has('name', 'sku', 'barcode', ...(as === 'stock' ? ['zone'] : []))) {
    return {
      message:
        'No heading is known as a name, SKU or barcode. Map the columns, or give the file headings such as Name and Quantity.',
    };
  }
  if (as === 'stock') return undefined;
  if (!has('quantity') && !columns.some(({ target }) => isLocation(target))) {
    return { message: `No heading is known as the quantity ${as}. Map the columns.` };
  }
  if (!has('date') && !at) {
    return { message: 'The file has no dates. Say when its goods moved.', question: 'at' };
  }
  return undefined;
}

/** Two days' files can be the same to the byte, so only the user knows whether this is a repeat. */
function repeatNotices(earlierMs: number[], atMs: number, zone: string): string[] {
  if (earlierMs.length === 0 || earlierMs.includes(atMs)) return [];
  const time = DateTime.fromMillis(earlierMs.at(-1)!, { zone }).toFormat('yyyy-MM-dd HH:mm');
  return [
    `This very file was imported before, with the time ${time}. With another time, its rows are booked again.`,
  ];
}

async function planStock(
  loader: CompanyLoader,
  setting: Setting,
  entries: Entry[],
  { atMs, stamp, headingLine }: Record<'atMs' | 'stamp' | 'headingLine', number>,
): Promise<Iterable<LinePlan>> {
  await loader.addHistory(setting.catalogue, atMs, 'all');
  const stocktake = new Stocktake(setting, toIso(atMs), await loader.lateDeltas(stamp, atMs));
  return new StockPlanner(setting, stocktake, entries).plan(headingLine);
}

/** Reads a file, and works out what importing it would do. It changes nothing. */
export async function planImport(
  job: Job,
  withLoader: <T>(use: (loader: CompanyLoader) => Promise<T>) => Promise<T>,
): Promise<Plan> {
  const { bytes, query, company, userId, nowMs } = job;
  const kind = query.as ?? 'stock';
  const given = givenTimeOf(job);
  const [stamp = company.stamp, seenMs = nowMs] = query.previewed?.split('.').map(Number) ?? [];
  const atMs = Math.min(given?.ms ?? seenMs, nowMs);
  const table = await readTable(bytes, query);
  const fileHash = hashOf(bytes);
  return withLoader(async loader => {
    const catalogue = await loader.catalogue();
    const { columns, notices } = mapColumns(table, query, catalogue);
    requirePlaces(catalogue, query, columns);
    if (kind !== 'stock') fillReceipts(table, columns);
    const reader = new EntryReader(table, columns, { ...query, ...company }, (field, written) =>
      isStored(catalogue, field, written),
    );
    const entries = table.lines.map(line => reader.read(line));
    const obstacle = obstacleIn(table, columns, entries, query);
    if (obstacle && !query.preview) throw unreadable(obstacle.message);

    const setting: Setting = {
      catalogue,
      query,
      author: { companyId: company.id, userId, role: company.role, now: toIso(nowMs) },
      seenAt: toIso(Math.min(seenMs, nowMs)),
      seed: hashOf(company.id + fileHash + table.sheet),
      note: query.filename ? `Imported from ${query.filename}` : 'Imported',
    };
    const { headingLine, headings, sheets, sheet } = table;
    const unread = describeColumns(table, columns, entries, { kind, style: reader.numberStyle });
    if (kind !== 'stock' && given && entries.some(entry => !entry.when && !entry.skip)) {
      notices.push(
        ...repeatNotices(await loader.timesOfFile(fileHash, kind), atMs, company.timeZone),
      );
    }
    const outline = {
      before: unitsIn([...catalogue.levels.values()]),
      problems: obstacle ? [{ line: headingLine, column: headings[0] ?? '', ...obstacle }] : [],
      columns: unread.described,
      sheets,
      sheet,
      notices: table.notices.concat(notices, unread.notices, reader.numberStyle.notice ?? []),
    };
    const head = { outline, rowCount: entries.length, fileHash, atMs };
    if (obstacle) {
      const attempts = entries.map(entry => new Attempt(setting, { ...entry, problems: [] }));
      return { head, lines: attempts.map(attempt => attempt.skipped('other')) };
    }
    const lines = await (kind === 'stock'
      ? planStock(loader, setting, entries, { atMs, stamp, headingLine })
      : new MovementPlanner(setting, entries, given).plan(loader, company.timeZone));
    return { head, lines };
  });
}
