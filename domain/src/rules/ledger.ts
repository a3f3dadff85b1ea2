import { byTime, isFlow, type Movement } from '../movements';
import { stockLevelIdOf } from '../records';
import { toIso } from '../time';

/** An item in a zone. */
export type LevelKey = Pick<Movement, 'itemId' | 'zoneId'>;

type Timed = Pick<Movement, 'madeAt' | 'durationMs'>;

/** A count or a flow, with the time that it took. */
export type Act = LevelKey & Timed & { isCount: boolean };

export const startOf = ({ madeAt, durationMs }: Timed): string =>
  durationMs ? toIso(Date.parse(madeAt) - durationMs) : madeAt;

const overlap = (count: Timed, flow: Timed): boolean =>
  startOf(count) < flow.madeAt && startOf(flow) <= count.madeAt;

/** What the rules ask about the past. An operation that comes in order of time asks next to nothing. */
export interface Ledger {
  /**
   * Counts that were not undone, by time and then by arrival. They include at least those made at
   * `time`, the last before it and the first after it.
   */
  countsAround(level: LevelKey, time: string): readonly Movement[];
  /** The net of the flows made after one count's time and up to another's. Null is no bound. */
  flowBetween(level: LevelKey, after: string | null, upTo: string | null): number;
  /** Whether a flow was under way during that count, or a count during that flow. */
  overlaps(act: Act): boolean;
  /** The lines of an operation, and those that undo or correct it. */
  linesAbout(operationId: string): readonly Movement[];
}

export const NO_HISTORY: Ledger = {
  countsAround: () => [],
  flowBetween: () => 0,
  overlaps: () => false,
  linesAbout: () => [],
};

export const levelIdOf = ({ itemId, zoneId }: LevelKey): string => stockLevelIdOf(itemId, zoneId);

export function groupLine(index: Map<string, Movement[]>, key: string, line: Movement): void {
  if (!index.get(key)?.push(line)) index.set(key, [line]);
}

/** Lines in memory, which arrived after those of the base's ledger. */
export class MemoryLedger implements Ledger {
  private readonly flows = new Map<string, Movement[]>();
  private readonly counts = new Map<string, Movement[]>();
  private readonly byOperation = new Map<string, Movement[]>();
  private readonly undoneIds = new Set<string | null>();

  constructor(private readonly base: { readonly ledger: Ledger } = { ledger: NO_HISTORY }) {}

  add(line: Movement): void {
    if (isFlow(line)) groupLine(this.flows, levelIdOf(line), line);
    if (line.counted !== null) groupLine(this.counts, levelIdOf(line), line);
    for (const id of new Set([line.operationId, line.undoes, line.corrects])) {
      if (id !== null) groupLine(this.byOperation, id, line);
    }
    this.undoneIds.add(line.undoes);
  }

  countsAround(level: LevelKey, time: string): readonly Movement[] {
    return [
      ...this.base.ledger.countsAround(level, time),
      ...(this.counts.get(levelIdOf(level)) ?? []),
    ]
      .filter(count => !this.undoneIds.has(count.operationId))
      .sort(byTime);
  }

  flowBetween(level: LevelKey, after: string | null, upTo: string | null): number {
    let flow = this.base.ledger.flowBetween(level, after, upTo);
    for (const { madeAt, delta } of this.flows.get(levelIdOf(level)) ?? []) {
      if ((after === null || madeAt > after) && (upTo === null || madeAt <= upTo)) flow += delta;
    }
    return flow;
  }

  overlaps(act: Act): boolean {
    const others = (act.isCount ? this.flows : this.counts).get(levelIdOf(act)) ?? [];
    const stands = ({ undoes, operationId }: Movement): boolean =>
      !undoes && !this.undoneIds.has(operationId);
    return (
      others.some(
        line => (act.isCount ? overlap(act, line) : overlap(line, act)) && stands(line),
      ) || this.base.ledger.overlaps(act)
    );
  }

  linesAbout(operationId: string): readonly Movement[] {
    return [
      ...this.base.ledger.linesAbout(operationId),
      ...(this.byOperation.get(operationId) ?? []),
    ];
  }
}
