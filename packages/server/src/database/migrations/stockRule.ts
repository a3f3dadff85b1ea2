import type { Engine } from '../database';
import { DIALECTS } from './initial';

/** Changes no quantity and no entry of the log. */
export function stockRule(engine: Engine): string[] {
  const { int } = DIALECTS[engine];
  return [
    `alter table movements add column "redatedAt" ${int}`,
    // An undo takes its original's time, and that of a count takes back the count's difference.
    `update movements as undo set "madeAt" = original."madeAt",
      corrects = case when original.counted is not null then undo.undoes end
    from outcomes join movements original on original."companyId" = outcomes."companyId"
      and original.position between "firstPosition" and "lastPosition"
    where undo.undoes is not null
      and outcomes."companyId" = undo."companyId" and outcomes."operationId" = undo.undoes
      and original."operationId" = undo.undoes and original.corrects is null`,
    `create index movements_by_level
      on movements ("companyId", "itemId", "zoneId", coalesce("redatedAt", "madeAt"), position)`,
    `create index counts_by_level on movements ("companyId", "itemId", "zoneId", "madeAt")
      where counted is not null and "redatedAt" is null`,
    // An undone count no longer gives a level its time.
    `update "stockLevels" as level set "countedAt" = (
      select max("madeAt") from movements line
      where line."companyId" = level."companyId" and line."itemId" = level."itemId"
        and line."zoneId" = level."zoneId" and counted is not null and "redatedAt" is null
        and not exists (select 1 from movements undo
          where undo."companyId" = line."companyId" and undo.undoes = line."operationId"))
    where ("companyId", "itemId", "zoneId") in (
      select "companyId", "itemId", "zoneId" from movements
      where undoes is not null and corrects is not null)`,
  ];
}
