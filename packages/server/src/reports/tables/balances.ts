import type { Movement } from '@mbi/domain';
import { MOVEMENT_REASONS, type ReportQuery, type ViewOf } from '@mbi/domain/src/reports';

import { eachInSlices } from '../../slices';
import { Groups } from '../groups';
import type { BranchNode, ItemNode } from '../mirror/records';
import { askedPeriod, groupLevels, type Source } from '../scope';
import type { Entry, Table } from '../table';

type Balance = Record<'opening' | Movement['reason'] | 'closing', number>;

const noBalance = (): Balance => ({
  opening: 0,
  received: 0,
  sold: 0,
  damaged: 0,
  counted: 0,
  other: 0,
  transfer: 0,
  closing: 0,
});

const isBlank = (balance: Balance): boolean =>
  balance.opening === 0 && MOVEMENT_REASONS.every(reason => balance[reason] === 0);

export async function balancesTable(
  source: Source,
  query: ReportQuery<ViewOf<'balances'>>,
): Promise<Table> {
  const { period, startMs, endMs } = askedPeriod(source, query);
  const items = new Groups((item: ItemNode) => ({ item, cells: noBalance() }));
  const branches = new Groups(({ cells }: BranchNode) => ({ subject: cells, cells: noBalance() }));
  const balances = await groupLevels(source, query, ({ item, branch }) =>
    query.by === 'item' ? items.of(item).cells : branches.of(branch).cells,
  );
  await source.ledger.each(({ level, reason, delta, madeMs }) => {
    const balance = balances[level];
    if (!balance || madeMs >= endMs) return;
    balance[madeMs < startMs ? 'opening' : reason] += delta;
    balance.closing += delta;
  });

  const entries: Entry[] = [];
  await eachInSlices(
    [...items.values(), ...branches.inOrderOf(source.catalogue.branches)],
    entry => {
      if (!isBlank(entry.cells)) entries.push(entry);
    },
  );
  return { period, entries };
}
