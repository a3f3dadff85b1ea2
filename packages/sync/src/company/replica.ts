import type { Actor, CompanySummary } from '@mbi/domain';

import type { CompanyApi } from '../api/companyApi';
import { Syncer } from '../loop/syncer';
import { SyncLoop } from '../loop/syncLoop';
import type { Cancel, Clock } from '../ports';
import type { DurableStore } from '../storage/durableStore';
import { allOf } from '../storage/shards';
import { talliesOf } from '../tally/storedTallies';
import { momentsOfTally } from '../tally/tally';
import type { Moment } from '../time/moment';
import type { ServerClock } from '../time/serverClock';
import { CompanyView } from '../view/companyView';
import { ItemSearch } from '../view/itemSearch';
import { Replay } from '../view/replay';
import type { CompanyState } from './companyState';
import { listsOf, momentOf } from './queue';

// Lets the first screen paint before the indexes are built.
const WARM_UP_DELAY_MS = 50;

export interface ReplicaSettings {
  /** The name and role to show until the first pull brings them. */
  summary: Pick<CompanySummary, 'id' | 'name' | 'role'>;
  store: DurableStore<CompanyState>;
  api: CompanyApi;
  clock: Clock;
  serverClock: ServerClock;
  userId(): string;
  onChange(): void;
  onRoundEnd(): void;
}

/** Whatever the user does next comes after these. */
function storedMoments(state: CompanyState): Moment[] {
  const latestEntry = allOf(state.activity)
    .slice(-1)
    .map(({ receivedAt }) => ({ at: receivedAt }));
  const scans = talliesOf(state).flatMap(momentsOfTally);
  return [...latestEntry, ...allOf(state.queue).map(momentOf), ...scans];
}

/** One company on this device: its store, the view of it, and the loop that keeps it in step. */
export class Replica {
  readonly store: DurableStore<CompanyState>;
  readonly syncer: Syncer;
  readonly loop: SyncLoop;
  readonly replay: Replay;
  view: CompanyView;

  private readonly search: ItemSearch;
  private cancelWarmUp: Cancel | undefined;
  private warmedItems: CompanyState['items'] | undefined;

  constructor(private readonly settings: ReplicaSettings) {
    const { store, clock, serverClock, summary } = settings;
    serverClock.notBefore(storedMoments(store.state));
    this.store = store;
    this.syncer = new Syncer({ ...settings, directory: () => this.view });
    this.loop = new SyncLoop(clock, this.syncer.runRound.bind(this.syncer), settings.onRoundEnd);
    this.replay = new Replay(summary.id);
    this.search = new ItemSearch(this.replay);
    this.view = this.currentView();
    store.onCommit = () => {
      this.view = this.currentView();
      settings.onChange();
    };
  }

  get actor(): Actor {
    const role = this.store.state.role ?? this.settings.summary.role;
    return { userId: this.settings.userId(), role };
  }

  /** Where there is a screen, it shows the change before the request is built. */
  sendSoon(): void {
    const { clock } = this.settings;
    if (clock.whenIdle) clock.whenIdle(() => this.loop.nudge());
    else this.loop.nudge();
  }

  async close(): Promise<void> {
    await this.loop.stop();
    await this.store.close();
    this.cancelWarmUp?.();
  }

  private currentView(): CompanyView {
    const { state } = this.store;
    const { actor } = this;
    const { id: companyId, name } = state.company ?? this.settings.summary;
    this.replay.confirmed.noteServerTime(this.settings.serverClock.lastContactMs);
    this.replay.update(state, listsOf(state.queue), actor);
    if (state.items !== this.warmedItems)
      this.cancelWarmUp ??= this.settings.clock.after(WARM_UP_DELAY_MS, this.warmUp);
    return new CompanyView({ companyId, name, role: actor.role }, state, this.replay, this.search);
  }

  private readonly warmUp = (): void => {
    const { clock } = this.settings;
    this.cancelWarmUp = undefined;
    if (this.replay.confirmed.warmUp())
      this.cancelWarmUp = clock.whenIdle?.(this.warmUp) ?? clock.after(0, this.warmUp);
    else this.warmedItems = this.store.state.items;
  };
}
