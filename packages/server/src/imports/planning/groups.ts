import type { CatalogueRecord } from '@mbi/domain';

/** Records grouped by a key that may change. Deleted records are left out. */
export class Groups<T extends CatalogueRecord> {
  /** Most groups have one record, and a map for each would take more room than the records. */
  private readonly members = new Map<string, T | Map<string, T>>();

  constructor(private readonly keyOf: (record: T) => string) {}

  /** `before` is the version that was filed last, if any. */
  file(record: T, before: T | undefined): void {
    if (before && !before.deletedAt) this.remove(before);
    if (record.deletedAt) return;
    const key = this.keyOf(record);
    const group = this.members.get(key);
    if (!group) return void this.members.set(key, record);
    const several = group instanceof Map ? group : new Map([[group.id, group]]);
    this.members.set(key, several.set(record.id, record));
  }

  under(key: string, limit = Infinity): T[] {
    const group = this.members.get(key);
    if (!(group instanceof Map)) return group ? [group] : [];
    const found: T[] = [];
    for (const record of group.values()) {
      if (found.push(record) >= limit) break;
    }
    return found;
  }

  private remove(record: T): void {
    const key = this.keyOf(record);
    const group = this.members.get(key);
    if (group instanceof Map) group.delete(record.id);
    else this.members.delete(key);
  }
}
