import type { CompanyApi } from '../api/companyApi';
import { CompanyActions } from '../company/companyActions';
import type { ActionSources } from '../company/outbox';
import { Replica, type ReplicaSettings } from '../company/replica';
import { COMPANY_SHAPE } from '../company/storedCompany';
import type { KeyValueStorage } from '../ports';
import { DurableStore, failToRead } from '../storage/durableStore';

export interface OpenCompany {
  replica: Replica;
  actions: CompanyActions;
}

export interface ReplicasSettings
  extends Pick<ReplicaSettings, 'clock' | 'userId' | 'onChange' | 'onRoundEnd'>, ActionSources {
  storageOf(companyId: string): KeyValueStorage;
  apiOf(companyId: string): CompanyApi;
}

/** One user's companies in memory and in storage. Its calls must not overlap. */
export class Replicas {
  readonly open = new Map<string, OpenCompany>();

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
    await company?.replica.close();
  }

  async unloadUnlessQueued(companyId: string): Promise<void> {
    const store = this.open.get(companyId)?.replica.store;
    const isIdle = await store?.closeIf(({ queue }) => Object.keys(queue).length === 0);
    if (isIdle) await this.unload(companyId);
  }

  /** Whether a queue is stored, found without loading the company's records. */
  async hasQueue(companyId: string): Promise<boolean> {
    const { queue } = await this.settings.storageOf(companyId).getMany(['queue']).catch(failToRead);
    return (JSON.parse(queue ?? '[]') as string[]).length > 0;
  }

  /** Erases a company unless it has a queue or a tally, or cannot be read. True if it was erased. */
  async eraseUnlessBusy(companyId: string): Promise<boolean> {
    await this.unload(companyId);
    const storage = this.settings.storageOf(companyId);
    try {
      const { tally } = await storage.getMany(['tally']);
      if (JSON.parse(tally ?? 'null') || (await this.hasQueue(companyId))) return false;
      await storage.clear();
      return true;
    } catch {
      return false;
    }
  }
}
