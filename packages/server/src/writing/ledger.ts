import {
  type Act,
  actOf,
  byTime,
  earlierOf,
  laterOf,
  type Ledger,
  levelIdOf,
  type LevelKey,
  mayOverlap,
  MemoryLedger,
  type Movement,
  startOf,
  type StockLevel,
  type StockOperation,
  toIso,
} from '@mbi/domain';

import type { OutcomeRow } from '../database/tables';
import {
  findCounts,
  findLinesDuring,
  inOrderOfArrival,
  type Stretch,
  sumFlows,
} from './ledgerQueries';
import { type CompanyReader, keysOf } from './reader';
import { notLoaded, type ReadSet } from './readSet';

/** Where a batch falls in one level's past, and what was loaded for it. */
interface History {
  level: StockLevel;
  earliest: string;
  latest: string;
  /** Of the counts that the batch makes. */
  countTimes: string[];
  /** Whether it may ask for the book at a moment, and not only for the next count. */
  needsFlows: boolean;
  counts: Movement[];
  /** The running net of the flows, at each count's time and at the level's last line. */
  netAt: Map<string | null, number>;
}

const NO_BOUND_MS = -Number.MAX_SAFE_INTEGER;

const isCount = ({ payload }: StockOperation): boolean => 'count' in payload && !!payload.count;

function positionsOf({ firstPosition: first, lastPosition: last }: OutcomeRow): number[][] {
  if (first === null || last === null) return [];
  return Array.from({ length: last - first + 1 }, (_, offset) => [first + offset]);
}

/** Nothing, for operations that come after all that they could depend on. */
function historyFor(
  level: StockLevel,
  operations: readonly StockOperation[],
  undone: Ledger,
  now: string,
): History | undefined {
  const originals = operations
    .flatMap(({ payload: { undoes } }) => (undoes ? undone.linesAbout(undoes) : []))
    .filter(line => line.zoneId === level.zoneId && line.corrects === null);
  const times = operations.map(operation => operation.clientCreatedAt);
  times.push(...originals.map(line => line.madeAt));
  const earliest = times.reduce(earlierOf, now);
  const countTimes = operations.filter(isCount).map(count => count.clientCreatedAt);
  const isLate = earliest <= (countTimes.length > 0 ? level.updatedAt : (level.countedAt ?? ''));
  const mayMeetNewCount = countTimes.length > 0 && operations.length > 1;
  if (!isLate && !mayMeetNewCount) return undefined;

  const takesFromIt = ({ payload }: StockOperation): boolean =>
    'fromZoneId' in payload && payload.fromZoneId === level.zoneId && !payload.undoes;
  const needsFlows =
    countTimes.length > 0 ||
    operations.some(takesFromIt) ||
    originals.some(line => line.counted !== null);
  const latest = times.reduce(laterOf);
  return { level, earliest, latest, countTimes, needsFlows, counts: [], netAt: new Map() };
}

/** The times between which flows are summed, in order. Null is the beginning. */
function boundsOf({ level, earliest, latest, countTimes, counts }: History): (string | null)[] {
  const stored = counts.map(count => count.madeAt);
  const start = stored.some(time => time < earliest) ? [] : [null];
  const end = stored.some(time => time > latest) ? [] : [level.updatedAt];
  const times = [...stored, ...countTimes, ...end].map(time => earlierOf(time, level.updatedAt));
  return [...start, ...new Set(times.sort())];
}

function stretchOf({ itemId, zoneId }: LevelKey, from: string | null, to: string): Stretch {
  return { itemId, zoneId, fromMs: from ? Date.parse(from) : NO_BOUND_MS, toMs: Date.parse(to) };
}

/**
 * The part of the ledger that some operations read: the counts around their times, and the sums of
 * the flows between those. However long the past is, the lines themselves stay in the database.
 */
export class LoadedLedger implements Ledger {
  private readonly undone = new MemoryLedger();
  private readonly concurrent = new MemoryLedger();
  private readonly histories = new Map<string, History>();

  constructor(
    private readonly readSet: ReadSet,
    private readonly levelOf: (key: LevelKey) => StockLevel | undefined,
  ) {}

  async load(reader: CompanyReader): Promise<void> {
    await this.loadUndone(reader);
    const now = toIso(reader.nowMs);
    for (const [id, read] of this.readSet.levels) {
      const level = this.levelOf(read);
      const history = level && historyFor(level, read.operations, this.undone, now);
      if (history) this.histories.set(id, history);
    }
    await this.loadCounts(reader);
    await this.loadFlows(reader);
    await this.loadConcurrent(reader, 'counts');
    await this.loadConcurrent(reader, 'flows');
  }

  countsAround(key: LevelKey, time: string): readonly Movement[] {
    if (!this.levelOf(key)?.countedAt) return [];
    const history = this.histories.get(levelIdOf(key));
    const isLoaded = history && time >= history.earliest && time <= history.latest;
    return isLoaded ? history.counts : notLoaded('counts', `${levelIdOf(key)} at ${time}`);
  }

  flowBetween(key: LevelKey, after: string | null, upTo: string | null): number {
    const end = this.levelOf(key)?.updatedAt;
    if (!end || (after !== null && after >= end)) return 0;
    const netAt = (time: string | null): number =>
      this.histories.get(levelIdOf(key))?.netAt.get(time) ??
      notLoaded('flows', `${levelIdOf(key)} at ${time}`);
    return netAt(earlierOf(upTo ?? end, end)) - netAt(after);
  }

  overlaps(act: Act): boolean {
    return this.concurrent.overlaps(act);
  }

  linesAbout(operationId: string): readonly Movement[] {
    if (!this.readSet.undoneIds.has(operationId)) notLoaded('lines', operationId);
    return this.undone.linesAbout(operationId);
  }

  private async loadUndone(reader: CompanyReader): Promise<void> {
    const ids = keysOf(this.readSet.undoneIds);
    const outcomes = await reader.findRows('outcomes', ['operationId'], ids);
    const found = await Promise.all([
      reader.findRows('movements', ['position'], outcomes.flatMap(positionsOf)),
      reader.findRows('movements', ['undoes'], ids),
      reader.findRows('movements', ['corrects'], ids),
    ]);
    for (const line of inOrderOfArrival(found.flat())) this.undone.add(line);
  }

  private async loadCounts(reader: CompanyReader): Promise<void> {
    const stretches = [...this.histories.values()]
      .filter(({ level }) => level.countedAt)
      .map(({ level, earliest, latest }) => stretchOf(level, earliest, latest));
    for (const count of (await findCounts(reader, stretches)).sort(byTime)) {
      this.histories.get(levelIdOf(count))?.counts.push(count);
    }
  }

  /** The counts made during the batch's flows, or the flows during its counts. */
  private async loadConcurrent(reader: CompanyReader, kind: 'counts' | 'flows'): Promise<void> {
    const now = toIso(reader.nowMs);
    const stretches = [...this.readSet.levels.values()].flatMap(read => {
      const acts = read.operations
        .flatMap(each => actOf(each, read.zoneId, earlierOf(each.clientCreatedAt, now)) ?? [])
        .filter(act => act.isCount === (kind === 'flows') && mayOverlap(act, this.levelOf(read)));
      if (acts.length === 0) return [];
      const ends = acts.map(act => act.madeAt);
      return stretchOf(read, acts.map(startOf).reduce(earlierOf), ends.reduce(laterOf));
    });
    for (const line of await findLinesDuring(reader, stretches, kind)) this.concurrent.add(line);
  }

  private async loadFlows(reader: CompanyReader): Promise<void> {
    const steps = [...this.histories.values()]
      .filter(history => history.needsFlows)
      .flatMap(history => {
        const bounds = boundsOf(history);
        history.netAt.set(bounds[0]!, 0);
        return bounds.slice(1).map((to, index) => ({ history, from: bounds[index]!, to: to! }));
      });
    const sums = await sumFlows(
      reader,
      steps.map(({ history, from, to }) => stretchOf(history.level, from, to)),
    );
    steps.forEach(({ history: { netAt }, from, to }, index) => {
      netAt.set(to, netAt.get(from)! + sums[index]!);
    });
  }
}
