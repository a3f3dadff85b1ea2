import type { CompanyApi } from '../api/companyApi';
import { CompanyActions } from '../company/companyActions';
import type { CompanyState, Membership } from '../company/companyState';
import type { ActionSources } from '../company/outbox';
import { Replica, type ReplicaSettings } from '../company/replica';
import { COMPANY_SHAPE } from '../company/storedCompany';
import type { KeyValueStorage } from '../ports';
import { DurableStore, failToRead } from '../storage/durableStore';
import type { TallyHeader } from '../tally/storedTallies';

export interface OpenCompany {
  replica: Replica;
  actions: CompanyActions;
}

export interface ReplicasSettings
  extends Pick<ReplicaSettings, 'clock' | 'userId' | 'onChange' | 'onRoundEnd'>, ActionSources {
  storageOf(companyId: string): KeyValueStorage;
  apiOf(companyId: string): CompanyApi;
}

export interface Outline extends Pick<CompanyState, 'cursor' | 'databaseId' | 'membership'> {
  hasQueue: boolean;
  hasHistory: boolean;
  /** A queue, a tally, or something that the user has yet to be told. */
  hasUnseenWork: boolean;
}

/** One user's companies in memory and in storage. Its calls must not overlap. */
export class Replicas {
  readonly open = new Map<string, OpenCompany>();

  private readonly awaitingSync = new Set<string>();

  constructor(private readonly settings: ReplicasSettings) {}

  get all(): Replica[] {
    return Array.from(this.open.values(), ({ replica }) => replica);
  }

  async load(summary: ReplicaSettings['summary']): Promise<void> {
    if (this.open.has(summary.id)) return;
    const { settings } = this;
    const store = await DurableStore.open(settings.storageOf(summary.id), COMPANY_SHAPE);
    const api = settings.apiOf(summary.id);
    const replica = new Replica({ ...settings, summary, store, api });
    this.open.set(summary.id, { replica, actions: new CompanyActions(replica, api, settings) });
  }

  async unload(companyId: string): Promise<void> {
    const company = this.open.get(companyId);
    this.open.delete(companyId);
    this.awaitingSync.delete(companyId);
    await company?.replica.close();
  }

  /** Loads a company that the server has news about, and keeps it loaded until it has synced. */
  async loadToSync(summary: ReplicaSettings['summary']): Promise<void> {
    await this.load(summary);
    this.awaitingSync.add(summary.id);
    this.open.get(summary.id)?.replica.loop.run();
  }

  async unloadIfIdle(companyId: string): Promise<void> {
    const replica = this.open.get(companyId)?.replica;
    if (!replica || (this.awaitingSync.has(companyId) && !replica.loop.hasSynced)) return;
    const isIdle = await replica.store.closeIf(({ queue }) => Object.keys(queue).length === 0);
    if (isIdle) await this.unload(companyId);
  }

  /** Reads what a company holds without loading its records. */
  async outline(companyId: string): Promise<Outline> {
    const fields = [
      'cursor',
      'databaseId',
      'membership',
      'tally',
      'tallies',
      'tallyLines',
      'queue',
      'notices',
      'doubts',
      'history',
    ];
    const texts = await this.settings.storageOf(companyId).getMany(fields).catch(failToRead);
    const read = (field: string): string | null => JSON.parse(texts[field] ?? 'null');
    // A sharded field's own key lists its shards.
    const hasAny = (field: string): boolean => Boolean(read(field)?.length);
    const headers: TallyHeader[] = JSON.parse(texts.tallies ?? '[]');
    // A company that was not opened since an upgrade still has the one `tally` of former formats.
    const hasTally = read('tally') !== null || headers.some(each => each.unknownCodes.length > 0);
    return {
      cursor: read('cursor'),
      databaseId: read('databaseId'),
      membership: (read('membership') ?? 'active') as Membership,
      hasQueue: hasAny('queue'),
      hasHistory: hasAny('history'),
      hasUnseenWork: hasTally || ['tallyLines', 'queue', 'notices', 'doubts'].some(hasAny),
    };
  }

  /** Erases a company if `mayGo` agrees and its storage can be read. True if it was erased. */
  async erase(companyId: string, mayGo: (outline: Outline) => boolean): Promise<boolean> {
    try {
      if (!mayGo(await this.outline(companyId))) return false;
      await this.unload(companyId);
      await this.settings.storageOf(companyId).clear();
      return true;
    } catch {
      return false;
    }
  }
}
