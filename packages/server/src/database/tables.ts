import type { ActivityType, BranchKind, Membership, Movement, Role } from '@mbi/domain';

// Times are epoch milliseconds and flags are 0 or 1, which both databases store alike.

interface Stamped {
  companyId: string;
  /** The company's counter when the row was last written. No two rows share a value. */
  stamp: number;
}

export interface UserRow {
  id: string;
  email: string;
  name: string;
  phone: string | null;
  createdAt: number;
}

/** One pair of tokens. Each refresh adds a pair to the session. */
export interface TokenRow {
  tokenHash: string;
  refreshHash: string;
  sessionId: string;
  userId: string;
  issuedAt: number;
  replacedAt: number | null;
}

interface ChallengeRow {
  idHash: string;
  codeHash: string;
  email: string;
  tries: number;
  expiresAt: number;
}

export interface CompanyRow {
  id: string;
  name: string;
  timeZone: string;
  leadTimeDays: number;
  serviceLevel: number;
  createdBy: string;
  createdAt: number;
  deletedAt: number | null;
  /** The counter's value at the latest commit, and that commit's random tag. */
  stamp: number;
  tag: string;
  /** The stamp at which a member last joined or was renamed. */
  peopleStamp: number;
}

export interface MembershipRow {
  id: string;
  companyId: string;
  /** Set when the invitation is first accepted, and kept from then on. */
  userId: string | null;
  email: string;
  role: Role;
  status: Membership['status'];
  invitedAt: number;
  acceptedAt: number | null;
}

export interface CatalogueRow extends Stamped {
  id: string;
  name: string;
  archived: 0 | 1;
  updatedAt: number;
  deletedAt: number | null;
  /** JSON. */
  fieldTimes: string | null;
}

export interface BranchRow extends CatalogueRow {
  kind: BranchKind;
}

export interface ZoneRow extends CatalogueRow {
  branchId: string;
  aisle: string | null;
  shelf: string | null;
  countedAt: number | null;
  countedBy: string | null;
}

export interface ItemRow extends CatalogueRow {
  sku: string | null;
  barcode: string | null;
  unit: string;
  /** JSON, as in a packed item. Null when there are none. */
  otherBarcodes: string | null;
  minimums: string | null;
  searchText: string;
  sortKey: string;
  /** The unique keys, which are null once the item is deleted. `barcodeKeys` is a JSON list. */
  skuKey: string | null;
  barcodeKeys: string | null;
}

export interface LevelRow extends Stamped {
  itemId: string;
  zoneId: string;
  branchId: string;
  quantity: number;
  version: number;
  updatedAt: number;
  countedAt: number | null;
  countedQuantity: number | null;
  countedBy: string | null;
  carriedSince: number | null;
  heldSince: number | null;
  emptiedAt: number | null;
}

export interface MovementRow extends Omit<Movement, 'madeAt'> {
  companyId: string;
  madeAt: number;
  /** Its time for the rules, once `madeAt` was found to lie in the future. See futureLines.ts. */
  redatedAt: number | null;
  /** Its activity entry, and its place among that entry's lines. */
  position: number;
  line: number;
}

export interface ActivityRow {
  companyId: string;
  /** The entry's stamp. */
  position: number;
  id: string;
  type: ActivityType;
  entityId: string;
  userId: string;
  itemId: string | null;
  branchId: string | null;
  toBranchId: string | null;
  at: number;
  receivedAt: number;
  /** JSON of `{action?, before, after}`. */
  details: string;
}

export interface OutcomeRow extends Stamped {
  userId: string;
  operationId: string;
  status: 'applied' | 'rejected';
  /** JSON of the Outcome. */
  outcome: string;
  receivedAt: number;
  /** What was asked for, kept for rejections as far as it was readable. `payload` is JSON. */
  kind: string | null;
  payload: string | null;
  madeAt: number | null;
  /** The activity entries of an applied movement. */
  firstPosition: number | null;
  lastPosition: number | null;
}

/** An import that wrote something. Each of its commits writes the row again, with a new stamp. */
export interface ImportRecordRow extends Stamped {
  id: string;
  userId: string;
  /** Empty if none was given. */
  filename: string;
  fileHash: string;
  kind: 'stock' | 'sold' | 'received';
  /** The time of its counts, or of its lines without a date. */
  at: number;
  importedAt: number;
}

export interface Tables {
  schemaVersion: { version: number };
  /** One row. Backups and copies of a database share its id. */
  databaseId: { id: string };
  /** `details` is JSON of the RestoreDetails of the company's latest restore. */
  restores: { companyId: string; details: string };
  users: UserRow;
  tokens: TokenRow;
  challenges: ChallengeRow;
  rateLimits: { key: string; uses: number; resetsAt: number };
  companies: CompanyRow;
  commits: Stamped & { tag: string };
  memberships: MembershipRow;
  branches: BranchRow;
  zones: ZoneRow;
  items: ItemRow;
  /** Triggers keep these two in step with `items`. */
  itemBarcodes: { companyId: string; barcodeKey: string; itemId: string };
  itemMinimums: { companyId: string; itemId: string; branchId: string; minimum: number };
  stockLevels: LevelRow;
  movements: MovementRow;
  activity: ActivityRow;
  outcomes: OutcomeRow;
  imports: ImportRecordRow;
}

export type TableName = keyof Tables;
export type ColumnOf<Table extends TableName> = keyof Tables[Table] & string;
