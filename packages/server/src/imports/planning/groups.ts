/** Records grouped by a key. Deleted records are left out. */
export class Groups<T extends { id: string; deletedAt?: string | null }> {
  private readonly members = new Map<string, Map<string, T>>();

  constructor(private readonly keyOf: (record: T) => string) {}

  /** `before` is the version that was filed last, if its key may differ. */
  file(record: T, before?: T): void {
    if (before) this.members.get(this.keyOf(before))?.delete(before.id);
    if (record.deletedAt) return;
    const key = this.keyOf(record);
    this.members.set(key, (this.members.get(key) ?? new Map()).set(record.id, record));
  }

  under(key: string, limit = Infinity): T[] {
    const found: T[] = [];
    for (const record of this.members.get(key)?.values() ?? []) {
      if (found.push(record) >= limit) break;
    }
    return found;
  }
}
