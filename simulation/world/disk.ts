import type { KeyValueStorage, PendingOp, SecretStorage, TallyLine } from '@mbi/sync';

import type { AppProcess } from './appProcess';
import type { World } from './world';

export type DiskBehaviour = 'ok' | 'slow' | 'failed';
type Entries = Record<string, string>;

const ID_LENGTH = 36;

/** A device's storage, which outlasts the app's process. */
export class Disk {
  storages: Record<string, Entries> = {};
  secret: string | null = null;
  behaviour: (access: 'read' | 'write') => DiskBehaviour = () => 'ok';
  /** A company's records have left the disk. */
  onErasure: (companyId: string) => void = () => {};

  constructor(private readonly world: World) {}

  /** What a restart would find in the queues, read straight from the stored format. */
  queued(): PendingOp[] {
    return Object.values(this.storages).flatMap(entries =>
      (JSON.parse(entries.queue ?? '[]') as string[]).flatMap(
        shard => JSON.parse(entries[`queue/${shard}`] ?? '[]') as PendingOp[],
      ),
    );
  }

  /** Whether a queue or a history holds the operation. */
  remembers(operationId: string): boolean {
    return Object.values(this.storages).some(entries =>
      ['queue', 'history'].some(field =>
        (JSON.parse(entries[field] ?? '[]') as string[]).some(shard =>
          entries[`${field}/${shard}`]?.includes(`{"id":"${operationId}"`),
        ),
      ),
    );
  }

  tallyLinesOf(email: string, companyId: string): TallyLine[] {
    const profiles: { id: string; user: { email: string } }[] = JSON.parse(
      this.storages.account?.profiles ?? '[]',
    );
    const profile = profiles.find(({ user }) => user.email === email);
    const entries = this.storages[`${profile?.id}-${companyId}`] ?? {};
    const shards: string[] = JSON.parse(entries.tallyLines ?? '[]');
    return shards.flatMap(shard => JSON.parse(entries[`tallyLines/${shard}`]!));
  }

  open(name: string, app: AppProcess): KeyValueStorage {
    const entries = (): Entries => (this.storages[name] ??= {});
    const companyId = name.slice(-ID_LENGTH);
    return {
      getAllKeys: () => this.access(app, 'read', () => Object.keys(entries())),
      getMany: keys =>
        this.access(app, 'read', () =>
          Object.fromEntries(keys.map(key => [key, entries()[key] ?? null])),
        ),
      setMany: written =>
        this.access(app, 'write', () => {
          Object.assign(entries(), written);
          if (written.membership === '"removed"') this.onErasure(companyId);
        }),
      removeMany: keys =>
        this.access(app, 'write', () => keys.forEach(key => delete entries()[key])),
      clear: () =>
        this.access(app, 'write', () => {
          delete this.storages[name];
          this.onErasure(companyId);
        }),
    };
  }

  secrets(app: AppProcess): SecretStorage {
    return {
      read: () => this.access(app, 'read', () => this.secret),
      write: secret => this.access(app, 'write', () => void (this.secret = secret)),
      clear: () => this.access(app, 'write', () => void (this.secret = null)),
    };
  }

  private access<T>(app: AppProcess, access: 'read' | 'write', effect: () => T): Promise<T> {
    const { random } = this.world;
    const behaviour = this.behaviour(access);
    if (behaviour !== 'ok') this.world.note(`${behaviour} ${access}`);
    return app.call(
      behaviour === 'slow' ? random.between(200, 5_000) : random.between(1, 5),
      () => {
        if (behaviour === 'failed') throw new Error('The disk is full or failing');
        return effect();
      },
    );
  }
}
