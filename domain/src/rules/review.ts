import { type Movement, movementsOf, standingLines } from '../movements';
import type { Zone } from '../records';
import type { Books } from './books';
import type { Draft } from './draft';
import { reviewHolding } from './holding';
import { groupLine, levelIdOf, type LevelKey } from './ledger';

// The rules carry forward when a zone began to hold an item, and when it was last counted by tally.
// A late arrival or an undo can change those, so they are reviewed once a run of operations is done.

/** Lines from before the draft, in order of arrival. */
export interface Past {
  /** Undefined if nothing in them can be affected. */
  latestLines(level: LevelKey): readonly Movement[] | undefined;
  /** The zone's latest counts by tally, with any undos of them. */
  tallyCounts(zoneId: string): readonly Movement[];
}

export const isTallyCount = (line: Movement): boolean =>
  line.counted !== null && line.tallyId !== null;

export const undoesCount = (line: Movement): boolean =>
  line.undoes !== null && line.corrects !== null;

function withLastCount(zone: Zone, earlier: Zone | undefined, lines: Movement[]): Zone {
  const last = standingLines(lines).filter(isTallyCount).pop();
  const { countedAt = null, countedBy = null } = earlier ?? {};
  const isAmongLines = lines.some(line => isTallyCount(line) && line.madeAt === countedAt);
  const stays = countedAt && !isAmongLines && countedAt > (last?.madeAt ?? '');
  return stays
    ? { ...zone, countedAt, countedBy }
    : { ...zone, countedAt: last?.madeAt ?? null, countedBy: last?.userId ?? null };
}

/** Puts right the levels and zones of the draft's late lines. */
export function reviewDraft(draft: Draft, base: Books, past: Past): void {
  const late = draft.lateLines.splice(0);
  if (late.length === 0) return;
  const byLevel = new Map<string, Movement[]>();
  const byZone = new Map<string, Movement[]>();
  for (const line of draft.entries.flatMap(movementsOf)) {
    groupLine(byLevel, levelIdOf(line), line);
    groupLine(byZone, line.zoneId, line);
  }

  for (const id of new Set(late.map(levelIdOf))) {
    const level = draft.levels.get(id)!;
    const stored = past.latestLines(level);
    if (!stored) continue;
    const earlier = base.level(level.itemId, level.zoneId) ?? level;
    const lines = [...stored, ...byLevel.get(id)!];
    draft.levels.set(id, { ...level, ...reviewHolding(earlier, lines, level.quantity) });
  }

  for (const id of new Set(late.filter(undoesCount).map(line => line.zoneId))) {
    const zone = draft.zone(id)!;
    const reviewed = withLastCount(zone, base.zone(id), [
      ...past.tallyCounts(id),
      ...byZone.get(id)!,
    ]);
    if (reviewed.countedAt !== zone.countedAt || reviewed.countedBy !== zone.countedBy) {
      draft.zones.set(id, reviewed);
    }
  }
}
