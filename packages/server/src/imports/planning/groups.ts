import type { CatalogueRecord } from '@mbi/domain';

/** Records grouped by a key that may change. Deleted records are left out. */
export class Groups<T extends CatalogueRecord> {
  private readonly members = new Map<string, Map<string, T>>();
  private readonly keyById = new Map<string, string>();

  file(record: T, key: string): void {
    const oldKey = this.keyById.get(record.id);
    if (oldKey !== undefined) this.members.get(oldKey)?.delete(record.id);
    if (record.deletedAt) return;
    this.keyById.set(record.id, key);
    this.members.set(key, (this.members.get(key) ?? new Map<string, T>()).set(record.id, record));
  }

  under(key: string, limit = Infinity): T[] {
    const found: T[] = [];
    for (const record of this.members.get(key)?.values() ?? []) {
      if (found.push(record) >= limit) break;
    }
    return found;
  }
}
