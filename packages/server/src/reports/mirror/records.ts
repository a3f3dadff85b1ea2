import type { Branch, Zone } from '@mbi/domain';

// The mirror's records point at each other, and are updated in place.

export interface BranchNode {
  record: Branch;
  /** In natural order. */
  zones: ZoneNode[];
  /** Its place among all branches, by name. */
  rank: number;
}

export interface ZoneNode {
  record: Zone;
  branch: BranchNode;
  /** Its place among all zones, by branch and then by name, aisle and shelf. */
  rank: number;
}

export interface PersonNode {
  userId: string;
  user: string;
}
