import type { Branch, Draft, Zone } from '@mbi/domain';
import { LRUCache } from 'lru-cache';

import type { MembershipRow } from '../database/tables';
import type { Commit } from './commit';

const MOST_KEPT_RECORDS = 20_000;

/** Those of a company's seldom changed records that operations have read so far. */
export interface Standing {
  branches: Map<string, Branch>;
  zones: Map<string, Zone>;
  /** By email. */
  memberships: Map<string, MembershipRow>;
}

/**
 * Hands standing records from one commit of operations to the next. Any other commit, in any
 * process, gives the company a tag that is not known here, and so they are read again.
 */
export class StandingCache {
  private readonly kept = new LRUCache<string, { tags: string[]; standing: Standing }>({
    maxSize: MOST_KEPT_RECORDS,
    sizeCalculation: ({ standing: { branches, zones, memberships } }) =>
      1 + branches.size + zones.size + memberships.size,
  });

  before({ company }: Commit): Standing {
    const kept = this.kept.get(company.id);
    if (kept?.tags.includes(company.tag)) return kept.standing;
    return { branches: new Map(), zones: new Map(), memberships: new Map() };
  }

  /** The old tag stays good, for a commit that writes nothing or fails. */
  after({ company, tag }: Commit, standing: Standing, draft: Draft): void {
    if (draft.branches.size + draft.zones.size > 0) this.kept.delete(company.id);
    else this.kept.set(company.id, { tags: [company.tag, tag], standing });
  }
}
