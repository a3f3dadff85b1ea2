import { placeLabel, toIso } from '@mbi/domain';
import type { ReportQuery, ViewOf } from '@mbi/domain/src/reports';

import { eachInSlices, sortInSlices } from '../../slices';
import type { Span } from '../days';
import { Groups } from '../groups';
import type { Line } from '../mirror/ledger';
import type { Level, ZoneNode } from '../mirror/records';
import { askedPeriod, levelFilter, type Source } from '../scope';
import type { Entry, Table } from '../table';

type Query = ReportQuery<ViewOf<'transfers'>>;

/** An undo has the route of what it reverses, and a negative quantity. */
interface Transfer {
  from: Level;
  to: Level;
  quantity: number;
  line: Line;
}

export const pathOf = ({ record, cells }: ZoneNode): string =>
  placeLabel(record, cells.branch ?? undefined);

async function findTransfers(source: Source, query: Query, span: Span): Promise<Transfer[]> {
  const { levels } = source.ledger;
  const isChosen = await levelFilter(source, query);
  const transfers: Transfer[] = [];
  let origin: Level;
  await source.ledger.each(line => {
    const { delta, madeMs } = line;
    if (line.reason !== 'transfer' || madeMs < span.startMs || madeMs >= span.endMs) return;
    const level = levels[line.level]!;
    if (delta < 0) {
      origin = level;
      return;
    }
    if (origin.branch === level.branch || !(isChosen(origin.index) || isChosen(level.index)))
      return;
    if (query.userId && line.person.userId !== query.userId) return;
    transfers.push(
      line.undoneMs === undefined
        ? { from: origin, to: level, quantity: delta, line }
        : { from: level, to: origin, quantity: -delta, line },
    );
  });
  return transfers;
}

async function newestFirst(transfers: Transfer[]): Promise<Entry[]> {
  const paths = new Groups(pathOf);
  const entries: Entry[] = [];
  const inOrder = await sortInSlices(transfers.reverse(), (a, b) => b.line.madeMs - a.line.madeMs);
  await eachInSlices(inOrder, ({ from, to, quantity, line }) => {
    const cells = {
      madeAt: toIso(line.madeMs),
      from: paths.of(from.zone),
      to: paths.of(to.zone),
      note: quantity < 0 ? 'Undo' : null,
      quantity,
    };
    entries.push({ item: from.item, subject: line.person, cells });
  });
  return entries;
}

async function byRoute(source: Source, transfers: Transfer[], perItem: boolean): Promise<Entry[]> {
  const { branches } = source.catalogue;
  const ranks = new Map(branches.map((branch, rank) => [branch, rank]));
  // A route's key is a number that sorts by item, then source, then destination.
  const routes = new Map<number, Entry<{ transfers: number; quantity: number }>>();
  await eachInSlices(transfers, ({ from, to, quantity }) => {
    const item = perItem ? from.item : undefined;
    const key =
      ((item?.rank ?? 0) * branches.length + ranks.get(from.branch)!) * branches.length +
      ranks.get(to.branch)!;
    const route = routes.get(key) ?? {
      item,
      subject: { from: from.branch.record.name, to: to.branch.record.name },
      cells: { transfers: 0, quantity: 0 },
    };
    route.cells.transfers += Math.sign(quantity);
    route.cells.quantity += quantity;
    routes.set(key, route);
  });
  const entries: Entry[] = [];
  await eachInSlices(await sortInSlices([...routes.keys()], (a, b) => a - b), key => {
    const route = routes.get(key)!;
    if (route.cells.quantity !== 0 || route.cells.transfers !== 0) entries.push(route);
  });
  return entries;
}

export async function transfersTable(source: Source, query: Query): Promise<Table> {
  const { period, ...span } = askedPeriod(source, query);
  const transfers = await findTransfers(source, query, span);
  const entries = await (query.by === 'transfer'
    ? newestFirst(transfers)
    : byRoute(source, transfers, query.by === 'item'));
  return { period, entries };
}
