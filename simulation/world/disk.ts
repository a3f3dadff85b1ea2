import type { KeyValueStorage, PendingOp, SecretStorage } from '@mbi/sync';

import type { Life } from './life';
import type { World } from './world';

export type DiskFate = 'ok' | 'slow' | 'failed';
type Entries = Record<string, string>;

/** A device's storage, which outlasts its process. */
export class Disk {
  storages: Record<string, Entries> = {};
  secret: string | null = null;
  fate: (access: 'read' | 'write') => DiskFate = () => 'ok';

  constructor(private readonly world: World) {}

  /** What a restart would find in the queues, read straight from the stored format. */
  queued(): PendingOp[] {
    return Object.values(this.storages).flatMap(entries =>
      (JSON.parse(entries.queue ?? '[]') as string[]).flatMap(
        shard => JSON.parse(entries[`queue/${shard}`] ?? '[]') as PendingOp[],
      ),
    );
  }

  open(name: string, life: Life): KeyValueStorage {
    const entries = (): Entries => (this.storages[name] ??= {});
    return {
      getAllKeys: () => this.access(life, 'read', () => Object.keys(entries())),
      getMany: keys =>
        this.access(life, 'read', () =>
          Object.fromEntries(keys.map(key => [key, entries()[key] ?? null])),
        ),
      setMany: written => this.access(life, 'write', () => void Object.assign(entries(), written)),
      removeMany: keys =>
        this.access(life, 'write', () => keys.forEach(key => delete entries()[key])),
      clear: () => this.access(life, 'write', () => void delete this.storages[name]),
    };
  }

  secrets(life: Life): SecretStorage {
    return {
      read: () => this.access(life, 'read', () => this.secret),
      write: secret => this.access(life, 'write', () => void (this.secret = secret)),
      clear: () => this.access(life, 'write', () => void (this.secret = null)),
    };
  }

  private access<T>(life: Life, access: 'read' | 'write', effect: () => T): Promise<T> {
    const { random } = this.world;
    const fate = this.fate(access);
    if (fate !== 'ok') this.world.note(`${fate} ${access}`);
    return life.call(fate === 'slow' ? random.between(200, 5_000) : random.between(1, 5), () => {
      if (fate === 'failed') throw new Error('The disk is full or failing');
      return effect();
    });
  }
}
