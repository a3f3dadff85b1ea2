import type { Rejection, StockOperation } from '@mbi/domain';
import { weakMapMemoize } from '@reduxjs/toolkit';

import type { Change } from '../company/changes';
import type { CompanyState } from '../company/companyState';
import type { ActionSources, Outbox, SaveResult } from '../company/outbox';
import type { Replica } from '../company/replica';
import { type Action, defineAction } from '../storage/action';
import {
  afterScan,
  type ScanResult,
  withKnownCodesJoined,
  withoutUnknownCode,
  withTaughtCode,
} from './codes';
import { withColleagueCountToggled, withRestKept, withRestZeroed } from './counting';
import {
  type LineChanges,
  withAllTicked,
  withinStock,
  withLineEdited,
  withLineTicked,
  withoutLine,
} from './quantities';
import { type Review, type ReviewedLine, reviewLine, reviewOf } from './review';
import { changeOfLine, followerOf, leftoverOf, missingIn, reopened } from './saving';
import {
  asPutAway,
  startedTally,
  type TallySettings,
  type TallyStart,
  withSettings,
} from './settings';
import { branchIdOf } from './shelves';
import { openTallyOf, talliesOf, withTallies } from './storedTallies';
import {
  type EditContext,
  hasContents,
  holdsWork,
  isSaved,
  type Tally,
  type TallyLine,
  withReplacedId,
} from './tally';

type Edit = (tally: Tally, context: EditContext) => Tally;
type Undo = (originals: StockOperation[], alongside: Action<CompanyState>) => Promise<SaveResult>;

/** `change` gives the tallies, and the one to open. An empty one lasts only while it is open. */
export const talliesChanged = defineAction(
  'tally/changed',
  (
    state: CompanyState,
    change: (tallies: readonly Tally[], open: Tally | null) => [readonly Tally[], openId?: string],
  ) => {
    const [tallies, openId = state.openTallyId] = change(talliesOf(state), openTallyOf(state));
    const kept = tallies.filter(tally => tally.id === openId || hasContents(tally));
    return withTallies(state, kept, openId);
  },
);

const unfinishedIn = (tallies: readonly Tally[], purpose: Tally['purpose']): Tally | undefined =>
  tallies.find(tally => tally.purpose === purpose && !tally.leftFrom && hasContents(tally));

/** What a user can do with tallies. Edits go to the open one, and all of it works offline. */
export class TallyActions {
  private readonly reviewedLines = weakMapMemoize(
    (..._dependencies: unknown[]) => new WeakMap<TallyLine, ReviewedLine>(),
  );

  constructor(
    private readonly replica: Replica,
    private readonly outbox: Outbox,
    private readonly sources: ActionSources,
    private readonly undoWith: Undo,
  ) {}

  /**
   * Opens a tally with that purpose: the unfinished one if it is in those places, or else a new
   * one. If the unfinished one holds work elsewhere, nothing changes, and that one is returned.
   */
  async start(start: TallyStart): Promise<{ blockedBy?: Tally }> {
    const contextOf = this.beginEdit();
    let blockedBy: Tally | undefined;
    await this.commit(tallies => {
      const held = unfinishedIn(tallies, start.purpose);
      if (held && this.isSameJob(held, start)) return [tallies, held.id];
      blockedBy = held && holdsWork(held) ? held : undefined;
      if (blockedBy) return [tallies];
      const tally = startedTally(start, contextOf());
      return [[...tallies.filter(other => other !== held), tally], tally.id];
    });
    return { blockedBy };
  }

  open(id: string): Promise<void> {
    return this.commit(tallies => [tallies, id]);
  }

  /** The open one stays open, empty and in its places. */
  discard(id: string): Promise<void> {
    const emptied = ({ purpose, placeId, destinationId, walksBranch }: Tally): Tally => ({
      ...{ id: this.sources.newId(), purpose, placeId, destinationId, walksBranch },
      ...{ lines: [], unknownCodes: [] },
    });
    return this.commit((tallies, open) => {
      const next = open?.id === id ? [emptied(open)] : [];
      return [[...tallies.filter(tally => tally.id !== id), ...next], next[0]?.id];
    });
  }

  /** Takes any scanned or typed text. A scan never goes unrecorded: with no open tally it throws. */
  async scan(text: string, insteadOf?: string): Promise<ScanResult> {
    let result: ScanResult | undefined;
    await this.edit((tally, context) => {
      const after = afterScan(tally, { text, insteadOf }, context);
      result = after[1];
      return after[0];
    });
    if (!result) throw new Error('No tally is open.');
    return result;
  }

  /** Only one tally of a purpose is unfinished, so it throws if another has the new purpose. */
  async change(settings: TallySettings): Promise<void> {
    const { tally, tallies } = this.replica.view;
    const other = settings.purpose && unfinishedIn(tallies, settings.purpose);
    if (other && other.id !== tally?.id && holdsWork(other) && !tally?.leftFrom) {
      throw new Error('Another tally with that purpose is unfinished. Save or discard it first.');
    }
    if (other && other.id !== tally?.id && !holdsWork(other)) await this.discard(other.id);
    await this.edit((open, context) => withSettings(open, settings, context));
  }

  putAway(): Promise<void> {
    return this.edit(asPutAway);
  }

  editLine(changes: LineChanges): Promise<void> {
    return this.edit((tally, context) => withLineEdited(tally, changes, context));
  }

  removeLine(lineId: string): Promise<void> {
    return this.edit(tally => withoutLine(tally, lineId));
  }

  tick(lineId: string): Promise<void> {
    return this.edit((tally, context) => withLineTicked(tally, lineId, context));
  }

  tickAll(): Promise<void> {
    return this.edit(withAllTicked);
  }

  takeWhatIsThere(): Promise<void> {
    return this.edit(withinStock);
  }

  zeroRest(): Promise<void> {
    return this.edit(withRestZeroed);
  }

  keepRest(): Promise<void> {
    return this.edit(withRestKept);
  }

  toggleColleagueCount(lineId: string): Promise<void> {
    return this.edit((tally, context) => withColleagueCountToggled(tally, lineId, context));
  }

  /** Says what a code stands for, for its scans so far and for the rest of the tally. */
  teachCode(code: string, itemId: string, units: number): Promise<void> {
    return this.edit((tally, context) => withTaughtCode(tally, code, { itemId, units }, context));
  }

  /** For codes that the catalogue has gained since they were set aside. */
  joinKnownCodes(): Promise<void> {
    return this.edit(withKnownCodesJoined);
  }

  removeCode(code: string): Promise<void> {
    return this.edit(tally => withoutUnknownCode(tally, code));
  }

  /** For an item that is gone: its scans go to another, and keep their times. */
  replaceItem(oldId: string, newId: string): Promise<void> {
    return this.edit(tally => withReplacedId(tally, oldId, newId));
  }

  review(tally: Tally): Review {
    const context = this.beginEdit()();
    return reviewOf(tally, tally.lines.map(this.reviewerOf(tally, context)), context);
  }

  reviewLine(tally: Tally, line: TallyLine): ReviewedLine {
    return this.reviewerOf(tally, this.beginEdit()())(line);
  }

  /** Queues every line or none, and opens the tally that follows, in one write. */
  async save(id: string): Promise<SaveResult & { tally?: Tally }> {
    const contextOf = this.beginEdit();
    let saved: Tally | undefined;
    const changesOf = (state: CompanyState): Change[] => {
      const tally = talliesOf(state).find(each => each.id === id);
      const lines = tally?.lines.filter(line => isSaved(tally, line)) ?? [];
      const changes = lines.flatMap(line => changeOfLine(this.replica.view, tally!, line) ?? []);
      if (tally && (changes.length < lines.length || missingIn(this.replica.view, tally))) {
        throw new Error('This tally still needs a purpose or a place.');
      }
      return changes;
    };
    const moveOn = talliesChanged(tallies => {
      saved = tallies.find(each => each.id === id);
      if (!saved) return [tallies];
      const others = tallies.filter(each => each !== saved);
      const leftover = leftoverOf(saved, contextOf());
      const held = unfinishedIn(others, saved.purpose);
      const next = held ?? followerOf(saved, contextOf());
      return [[...others, ...(leftover ? [leftover] : []), ...(held ? [] : [next])], next.id];
    });
    return { ...(await this.outbox.enqueue(changesOf, moveOn)), tally: saved };
  }

  /** Undoes a tally that was just saved as `operations`, and opens it again with all its scans. */
  undo(saved: Tally, operations: StockOperation[]): Promise<SaveResult> {
    const contextOf = this.beginEdit();
    const reopen = talliesChanged(tallies => {
      const leftover = tallies.find(
        ({ leftFrom, lines }) => leftFrom?.tallyId === saved.id && lines.length === 0,
      );
      const tally = { ...reopened(saved, contextOf()), unknownCodes: leftover?.unknownCodes ?? [] };
      return [[...tallies.filter(each => each !== leftover), tally], tally.id];
    });
    return this.undoWith(operations, reopen);
  }

  /** A line is checked once for each state of the books, so a scan checks only its own. */
  private reviewerOf(tally: Tally, context: EditContext): (line: TallyLine) => ReviewedLine {
    const { replay, view, actor } = this.replica;
    const { purpose, placeId, destinationId, spareZoneId, reason } = tally;
    const settings = [purpose, placeId, destinationId, spareZoneId, reason];
    const known = this.reviewedLines(replay.draft, view.waiting, actor.role, ...settings);
    const { attempt } = this.outbox.beginTrial(context.now);
    const check = (change: Change): Rejection | undefined => attempt(change).rejection;
    return line => {
      if (!known.has(line)) known.set(line, reviewLine(tally, line, check, context));
      return known.get(line)!;
    };
  }

  /** Without a place, any unfinished tally of the purpose is meant. A branch means any of its zones. */
  private isSameJob(held: Tally, { purpose, placeId, destinationId, list }: TallyStart): boolean {
    if (!placeId) return true;
    if (list) return holdsWork(held) && held.list === list && held.destinationId === destinationId;
    if (purpose === 'move') return holdsWork(held) && held.placeId === placeId;
    return [held.placeId, branchIdOf(this.replica.view, held.placeId)].includes(placeId);
  }

  /** The time is the user's, while the view is read once the writes ahead of this one have ended. */
  private beginEdit(): () => EditContext {
    const { serverClock, newId } = this.sources;
    const now = serverClock.moment();
    return () => ({ view: this.replica.view, userId: this.replica.actor.userId, now, newId });
  }

  private commit(change: Parameters<typeof talliesChanged>[0]): Promise<void> {
    return this.replica.store.commit(talliesChanged(change));
  }

  private edit(edit: Edit): Promise<void> {
    const contextOf = this.beginEdit();
    return this.commit((tallies, open) => [
      tallies.map(tally => (tally === open ? edit(tally, contextOf()) : tally)),
    ]);
  }
}
