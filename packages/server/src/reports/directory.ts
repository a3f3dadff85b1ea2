import { type Branch, placeLabel, sortNaturally, type Zone } from '@mbi/domain';
import type { ReportChoices } from '@mbi/domain/src/reports';

import type { Db } from '../database/database';
import { branchOf, zoneOf } from '../database/rows';
import { everyMemberEver } from '../snapshot/queries';

/** Records by id, in order. `rank` is each one's place in that order. */
type Ranked<Record> = Map<string, Record & { rank: number }>;

const ranked = <Record extends { id: string }>(inOrder: Record[]): Ranked<Record> =>
  new Map(inOrder.map((record, rank) => [record.id, Object.assign(record, { rank })]));

/** A company's places and people, deleted and former ones included. */
export interface Directory {
  branches: Ranked<Branch>;
  /** By branch, and then by name, aisle and shelf. */
  zones: Ranked<Zone>;
  people: Ranked<{ id: string; name: string }>;
}

export const isInUse = (record: { archived: unknown; deletedAt: unknown }): boolean =>
  !record.archived && !record.deletedAt;

export async function readDirectory(tx: Db, companyId: string): Promise<Directory> {
  // Namesakes keep the order of their ids.
  const branchRows = await tx
    .selectFrom('branches')
    .selectAll()
    .where('companyId', '=', companyId)
    .orderBy('id')
    .execute();
  const zoneRows = await tx
    .selectFrom('zones')
    .selectAll()
    .where('companyId', '=', companyId)
    .orderBy('id')
    .execute();
  const members = await everyMemberEver(tx, { companyId });
  const branches = ranked(sortNaturally(branchRows.map(branchOf), ({ name }) => name));
  const zones = sortNaturally(
    zoneRows.map(zoneOf),
    zone => `${branches.get(zone.branchId)!.rank} ${placeLabel(zone)}`,
  );
  const people = members.map(({ id, name }) => ({ id, name: name || 'Unnamed' }));
  return {
    branches,
    zones: ranked(zones),
    people: ranked(sortNaturally(people, ({ id, name }) => `${name}\t${id}`)),
  };
}

/** What the reports can be filtered by. */
export function choicesIn({
  branches,
  zones,
  people,
}: Directory): Pick<ReportChoices, keyof Directory> {
  return {
    branches: [...branches.values()]
      .filter(branch => !branch.deletedAt)
      .map(({ id, name, archived }) => ({ id, name, archived })),
    zones: [...zones.values()]
      .filter(zone => !zone.deletedAt)
      .map(zone => ({
        id: zone.id,
        branchId: zone.branchId,
        name: placeLabel(zone),
        archived: zone.archived,
      })),
    people: Array.from(people.values(), ({ id, name }) => ({ id, name })),
  };
}
