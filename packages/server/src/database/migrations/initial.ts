import type { Engine } from '../database';

export const DIALECTS = {
  sqlite: {
    key: 'text',
    int: 'integer',
    real: 'real',
    heap: 'strict',
    clustered: 'strict, without rowid',
    forRanges: '',
  },
  postgres: {
    key: 'text collate "C"',
    int: 'bigint',
    real: 'float8',
    heap: '',
    clustered: '',
    // True of every row, but only a query on a range of stamps implies it. So a look-up by id never
    // walks this index, which it otherwise does until a new company has statistics.
    forRanges: 'where stamp > 0',
  },
};
type Dialect = (typeof DIALECTS)[Engine];

const accounts = ({ key, int, heap }: Dialect): string[] => [
  `create table users (
    id ${key} primary key, email ${key} not null unique, name text not null, phone text,
    "createdAt" ${int} not null) ${heap}`,
  `create table tokens (
    "tokenHash" ${key} primary key, "refreshHash" ${key} not null unique,
    "sessionId" ${key} not null, "userId" ${key} not null,
    "issuedAt" ${int} not null, "replacedAt" ${int}) ${heap}`,
  `create index tokens_by_user on tokens ("userId", "sessionId")`,
  `create table challenges (
    "idHash" ${key} primary key, "codeHash" text not null, email text not null,
    tries ${int} not null, "expiresAt" ${int} not null) ${heap}`,
  `create index challenges_by_expiry on challenges ("expiresAt")`,
  `create table "rateLimits" (
    key ${key} primary key, uses ${int} not null, "resetsAt" ${int} not null) ${heap}`,
  `create index rate_limits_by_expiry on "rateLimits" ("resetsAt")`,
];

const companies = ({ key, int, real, heap, clustered }: Dialect): string[] => [
  `create table companies (
    id ${key} primary key, name text not null, "timeZone" text not null,
    "leadTimeDays" ${real} not null, "serviceLevel" ${real} not null,
    "createdBy" ${key} not null, "createdAt" ${int} not null, "deletedAt" ${int},
    stamp ${int} not null, tag text not null, "peopleStamp" ${int} not null) ${heap}`,
  `create table commits (
    "companyId" ${key} not null, stamp ${int} not null, tag text not null,
    primary key ("companyId", stamp)) ${clustered}`,
  `create table memberships (
    id ${key} not null unique, "companyId" ${key} not null, "userId" ${key}, email ${key} not null,
    role text not null, status text not null, "invitedAt" ${int} not null, "acceptedAt" ${int},
    primary key ("companyId", email)) ${heap}`,
  `create index memberships_by_email on memberships (email)`,
];

const catalogueTable = (
  table: string,
  columns: string,
  { key, int, heap, forRanges }: Dialect,
): string[] => [
  `create table ${table} (
    "companyId" ${key} not null, id ${key} not null, stamp ${int} not null, name text not null,
    archived ${int} not null, "updatedAt" ${int} not null, "deletedAt" ${int}, "fieldTimes" text,
    ${columns}, primary key ("companyId", id)) ${heap}`,
  `create index ${table}_by_stamp on ${table} ("companyId", stamp) ${forRanges}`,
];

const catalogue = (dialect: Dialect): string[] => [
  ...catalogueTable('branches', 'kind text not null', dialect),
  ...catalogueTable('zones', `"branchId" ${dialect.key} not null, aisle text, shelf text`, dialect),
  `create index zones_by_branch on zones ("companyId", "branchId")`,
  ...catalogueTable(
    'items',
    `sku text, barcode text, unit text not null, "skuKey" ${dialect.key}, "barcodeKey" ${dialect.key}`,
    dialect,
  ),
  `create unique index items_by_sku on items ("skuKey", "companyId") where "skuKey" is not null`,
  `create unique index items_by_barcode on items ("barcodeKey", "companyId")
    where "barcodeKey" is not null`,
];

// The ledger is reached through outcomes and activity_by_item. Each index on a random id makes
// every operation write one more page, which is most of what an operation costs.
const stock = ({ key, int, heap, forRanges }: Dialect): string[] => [
  `create table "stockLevels" (
    "companyId" ${key} not null, "itemId" ${key} not null, "zoneId" ${key} not null,
    "branchId" ${key} not null, stamp ${int} not null, quantity ${int} not null check (quantity >= 0),
    version ${int} not null, "updatedAt" ${int} not null, "countedAt" ${int},
    primary key ("companyId", "itemId", "zoneId")) ${heap}`,
  `create index levels_by_stamp on "stockLevels" ("companyId", stamp) ${forRanges}`,
  `create index levels_by_zone on "stockLevels" ("companyId", "zoneId", "itemId")`,
  `create table movements (
    "companyId" ${key} not null, "madeAt" ${int} not null, position ${int} not null,
    line ${int} not null, "operationId" ${key} not null, "userId" ${key} not null,
    "itemId" ${key} not null, "zoneId" ${key} not null, "branchId" ${key} not null,
    delta ${int} not null, reason text not null, counted ${int}, undoes ${key}, corrects ${key},
    primary key ("companyId", position, line)) ${heap}`,
  `create index movements_by_undone on movements ("companyId", undoes) where undoes is not null`,
  `create index movements_by_corrected on movements ("companyId", corrects)
    where corrects is not null`,
];

const history = ({ key, int, heap, forRanges }: Dialect): string[] => [
  `create table outcomes (
    "companyId" ${key} not null, "userId" ${key} not null, "operationId" ${key} not null,
    stamp ${int} not null, status text not null, outcome text not null,
    "receivedAt" ${int} not null, kind text, payload text, "madeAt" ${int},
    "firstPosition" ${int}, "lastPosition" ${int},
    primary key ("companyId", "operationId", "userId")) ${heap}`,
  `create index outcomes_by_stamp on outcomes ("companyId", "userId", stamp) ${forRanges}`,
  `create index outcomes_rejected on outcomes ("companyId", "receivedAt") where status = 'rejected'`,
  `create table activity (
    "companyId" ${key} not null, position ${int} not null, id text not null, type ${key} not null,
    "entityId" text not null, "userId" ${key} not null, "itemId" ${key}, "branchId" ${key},
    "toBranchId" ${key}, at ${int} not null, "receivedAt" ${int} not null, details text not null,
    primary key ("companyId", position)) ${heap}`,
  `create index activity_by_type on activity ("companyId", type, position)`,
  `create index activity_by_user on activity ("companyId", "userId", type, position)`,
  `create index activity_by_item on activity ("companyId", "itemId", type, position, at)
    where "itemId" is not null`,
  ...['branchId', 'toBranchId'].flatMap(end => [
    `create index activity_by_${end} on activity ("companyId", "${end}", type, position)
      where "${end}" is not null`,
    `create index activity_by_${end}_user on activity ("companyId", "${end}", "userId", type, position)
      where "${end}" is not null`,
  ]),
];

const APPEND_ONLY = `'The activity log is append-only'`;
const GUARDS: Record<Engine, string[]> = {
  sqlite: ['update', 'delete'].map(
    change => `create trigger activity_refuses_${change} before ${change} on activity
      begin select raise(abort, ${APPEND_ONLY}); end`,
  ),
  postgres: [
    `create or replace function refuse_activity_change() returns trigger language plpgsql
      as $$ begin raise exception ${APPEND_ONLY}; end $$`,
    `create trigger activity_is_append_only before update or delete or truncate on activity
      execute function refuse_activity_change()`,
  ],
};

export function initial(engine: Engine): string[] {
  const parts = [accounts, companies, catalogue, stock, history];
  return [...parts.flatMap(part => part(DIALECTS[engine])), ...GUARDS[engine]];
}
