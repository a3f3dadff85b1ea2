import { toIso } from '@mbi/domain';
import { MOVEMENT_REASONS, type ReportQuery, type ViewOf } from '@mbi/domain/src/reports';

import { countInSlices } from '../../slices';
import { itemCells, numberCells, pathOf, personCells } from '../cells';
import type { ItemRecord } from '../chunks/storedItems';
import type { Span } from '../days';
import { Groups } from '../groups';
import type { ZoneNode } from '../mirror/records';
import { indexesWhere, runStarts, sortByRank } from '../rows';
import { askedPeriod, select, type Source } from '../scope';
import type { Table } from '../table';

const TRANSFER = MOVEMENT_REASONS.indexOf('transfer');

type Query = ReportQuery<ViewOf<'transfers'>>;

/** Each is known by its second line. An undo has the route that it reverses, and is negative. */
interface Transfers {
  lines: Int32Array;
  item(line: number): ItemRecord;
  from(line: number): ZoneNode;
  to(line: number): ZoneNode;
  quantity(line: number): number;
}

async function findTransfers(source: Source, query: Query, span: Span): Promise<Transfers> {
  const { levels, people, lines } = source.ledger;
  const { level, person, reason, delta, madeMs, undoneMs } = lines;
  const chosen = (await select(source, query)).levels;
  const zoneOf = (line: number): ZoneNode => levels.zone[level[line]!]!;
  const isUndo = (line: number): boolean => !Number.isNaN(undoneMs[line]);
  const isListed = (line: number): boolean =>
    reason[line] === TRANSFER &&
    delta[line]! > 0 &&
    madeMs[line]! >= span.startMs &&
    madeMs[line]! < span.endMs &&
    zoneOf(line - 1).branch !== zoneOf(line).branch &&
    (chosen[level[line - 1]!] === 1 || chosen[level[line]!] === 1) &&
    (!query.userId || people[person[line]!]!.userId === query.userId);
  return {
    lines: await indexesWhere(lines.length, isListed),
    item: line => source.catalogue.items.byIndex[levels.item[level[line]!]!]!,
    from: line => zoneOf(isUndo(line) ? line : line - 1),
    to: line => zoneOf(isUndo(line) ? line - 1 : line),
    quantity: line => (isUndo(line) ? -delta[line]! : delta[line]!),
  };
}

function newestFirst(
  { catalogue, ledger }: Source,
  { lines, item, from, to, quantity }: Transfers,
): Table {
  const { person, madeMs } = ledger.lines;
  const paths = new Groups(pathOf);
  return {
    rows: lines.reverse(),
    usualOrder: { sort: 'madeAt', order: 'desc' },
    cells: {
      ...itemCells(catalogue.items, item),
      ...personCells(line => ledger.people[person[line]!]!),
      madeAt: line => toIso(madeMs[line]!),
      madeMs: line => madeMs[line]!,
      from: line => paths.of(from(line)),
      to: line => paths.of(to(line)),
      note: line => (quantity(line) < 0 ? 'Undo' : null),
      quantity,
    },
  };
}

/** By item, if asked for, then by source, then by destination. */
async function byRoute({ catalogue }: Source, found: Transfers, perItem: boolean): Promise<Table> {
  const { item, from, to } = found;
  const { ranks } = catalogue.items;
  let { lines } = found;
  for (const end of [to, from]) {
    lines = await sortByRank(lines, catalogue.branches.length, line => end(line).branch.rank);
  }
  if (perItem) lines = await sortByRank(lines, ranks.length, line => ranks[item(line).index]!);
  const starts = await runStarts(
    lines,
    (a, b) =>
      (!perItem || item(a) === item(b)) &&
      from(a).branch === from(b).branch &&
      to(a).branch === to(b).branch,
  );

  const count = starts.length - 1;
  const transfers = new Int32Array(count);
  const quantity = new Float64Array(count);
  let route = 0;
  await countInSlices(lines.length, at => {
    if (at === starts[route + 1]) route++;
    const units = found.quantity(lines[at]!);
    transfers[route]! += Math.sign(units);
    quantity[route]! += units;
  });
  const firstLineOf = (row: number): number => lines[starts[row]!]!;
  return {
    rows: await indexesWhere(count, row => quantity[row] || transfers[row]),
    cells: {
      ...(perItem && itemCells(catalogue.items, row => item(firstLineOf(row)))),
      ...numberCells({ transfers, quantity }),
      from: row => from(firstLineOf(row)).branch.record.name,
      to: row => to(firstLineOf(row)).branch.record.name,
    },
  };
}

export async function transfersTable(source: Source, query: Query): Promise<Table> {
  const { period, ...span } = askedPeriod(source, query);
  const transfers = await findTransfers(source, query, span);
  const table =
    query.by === 'transfer'
      ? newestFirst(source, transfers)
      : await byRoute(source, transfers, query.by === 'item');
  return { period, ...table };
}
