import {
  type Draft,
  groupLine,
  isOwnLine,
  isTransferOut,
  levelIdOf,
  type Movement,
  movementsOf,
  type Past,
  undoesCount,
} from '@mbi/domain';

import { findLatestLines, findTallyCounts, hasTransferOut } from './ledgerQueries';
import type { CompanyReader } from './reader';

const isRemoval = (line: Movement): boolean =>
  line.delta < 0 && line.reason !== 'transfer' && line.counted === null && line.undoes === null;

/**
 * Late sales matter only if they may have made a later transfer the one that emptied the zone. That
 * is quick to rule out, which spares a till's history the reading of every level's lines.
 */
async function levelsToReview(reader: CompanyReader, draft: Draft): Promise<Movement[]> {
  const lateByLevel = new Map<string, Movement[]>();
  for (const line of draft.lateLines) {
    if (isOwnLine(line)) groupLine(lateByLevel, levelIdOf(line), line);
  }
  const movedOut = new Set(draft.entries.flatMap(movementsOf).filter(isTransferOut).map(levelIdOf));
  const [certain, doubtful]: [Movement[], Movement[]] = [[], []];
  for (const [id, lines] of lateByLevel) {
    const earliest = lines.reduce((a, b) => (b.madeAt < a.madeAt ? b : a));
    (lines.every(isRemoval) && !movedOut.has(id) ? doubtful : certain).push(earliest);
  }
  const isFollowed = await hasTransferOut(reader, doubtful);
  return [...certain, ...doubtful.filter((_, index) => isFollowed[index])];
}

/** What the review of a draft's late lines reads. */
export async function loadPast(reader: CompanyReader, draft: Draft): Promise<Past> {
  const levels = await levelsToReview(reader, draft);
  const byLevel = new Map(levels.map(level => [levelIdOf(level), [] as Movement[]]));
  for (const line of await findLatestLines(reader, levels))
    byLevel.get(levelIdOf(line))?.push(line);

  const undosByZone = new Map<string, Movement[]>();
  for (const line of draft.lateLines.filter(undoesCount)) groupLine(undosByZone, line.zoneId, line);
  const byZone = new Map<string, Movement[]>();
  for (const [zoneId, undos] of undosByZone) {
    byZone.set(zoneId, await findTallyCounts(reader, zoneId, undos.length + 1));
  }
  return {
    latestLines: level => byLevel.get(levelIdOf(level)),
    tallyCounts: zoneId => byZone.get(zoneId)!,
  };
}
