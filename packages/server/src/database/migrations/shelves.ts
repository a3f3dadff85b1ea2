import type { Engine } from '../database';
import { DIALECTS } from './initial';

const LEVEL = '"companyId", "itemId", "zoneId"';
const sameLevel = (a: string, b: string): string =>
  `${a}."companyId" = ${b}."companyId" and ${a}."itemId" = ${b}."itemId" and ${a}."zoneId" = ${b}."zoneId"`;
const isUndone = (operationId: string): string => `exists (
  select 1 from movements undo
  where undo."companyId" = line."companyId" and undo.undoes = ${operationId})`;

// A level's ledger falls into spells, each of which ends with a transfer that empties the zone.
const HOLDINGS = `
  with booked as (
    select ${LEVEL}, "madeAt", reason, delta,
      corrects is null and coalesce(counted, delta) > 0 as brings,
      sum(delta) over timeline as book, row_number() over timeline as place
    from movements line
    where not ${isUndone('coalesce(line.corrects, line.undoes, line."operationId")')}
    window timeline as (partition by ${LEVEL}
      order by "madeAt", (counted is not null or corrects is not null), position, line)),
  marked as (
    select *, case when reason = 'transfer' and delta < 0 and book = 0 then 1 else 0 end as empties
    from booked),
  numbered as (
    select *, sum(empties) over (partition by ${LEVEL} order by place) - empties as spell
    from marked),
  spells as (
    select ${LEVEL}, min("madeAt") as began,
      min("madeAt") filter (where brings) as held,
      max("madeAt") filter (where empties = 1) as emptied,
      max(spell) filter (where brings) as filled
    from numbered group by ${LEVEL}, spell),
  ranked as (
    select *, min(began) over (partition by ${LEVEL}) as carried,
      row_number() over (partition by ${LEVEL} order by coalesce(filled, -1) desc) as rank
    from spells)
  update "stockLevels" as level
  set "carriedSince" = carried, "heldSince" = held, "emptiedAt" = emptied
  from ranked where rank = 1 and ${sameLevel('ranked', 'level')}`;

/** What an item's own shelf and the last counts follow from, filled in from the ledger. */
export function shelves(engine: Engine): string[] {
  const { key, int } = DIALECTS[engine];
  return [
    ...['carriedSince', 'heldSince', 'emptiedAt', 'countedQuantity'].map(
      column => `alter table "stockLevels" add column "${column}" ${int}`,
    ),
    `alter table "stockLevels" add column "countedBy" ${key}`,
    HOLDINGS,
    `update "stockLevels" as level set ("countedQuantity", "countedBy") = (
      select counted, "userId" from movements line
      where ${sameLevel('line', 'level')} and "madeAt" = level."countedAt"
        and counted is not null and "redatedAt" is null and not ${isUndone('line."operationId"')}
      order by position desc limit 1)
    where "countedAt" is not null`,
    // No stored line names a tally, so these start empty.
    `alter table zones add column "countedAt" ${int}`,
    `alter table zones add column "countedBy" ${key}`,
    `create index tally_counts_by_zone on movements ("companyId", "zoneId", "madeAt")
      where counted is not null and "tallyId" is not null`,
  ];
}
