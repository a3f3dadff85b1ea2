import type { Operation, PackedSnapshot } from '@mbi/domain';

/** Which operations the pages pulled so far are known to contain. */
export class Coverage {
  readonly coveredIds = new Set<string>();
  /** Answered "applied" since the last page that had no more after it. */
  readonly appliedIds = new Set<string>();
  private readonly unlistedIds = new Set<string>();

  takeIn({ reset, outcomes, more }: PackedSnapshot): void {
    if (reset) this.clear();
    for (const { id } of outcomes) if (id) this.coveredIds.add(id);
    if (more) return;
    // Applied but not listed: either it is older than the cursor, or a restore has lost it.
    // Sending it again settles which, since a lost one is then applied anew and listed.
    for (const id of this.appliedIds) {
      (this.unlistedIds.has(id) ? this.coveredIds : this.unlistedIds).add(id);
    }
    this.appliedIds.clear();
  }

  clear(): void {
    for (const ids of [this.coveredIds, this.appliedIds, this.unlistedIds]) ids.clear();
  }

  needsSending({ id }: Operation): boolean {
    return !this.coveredIds.has(id) && !this.appliedIds.has(id);
  }
}
