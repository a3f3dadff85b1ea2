import { type LostImport, type RestoreDetails, toIso } from '@mbi/domain';

import type { Database, Db } from '../database/database';
import type { ActivityRow, Tables } from '../database/tables';
import { Commit } from '../writing/commit';

/** What a restore compares between the data that it replaces and the backup. */
interface Access {
  databaseId: string;
  users: Tables['users'][];
  companies: Tables['companies'][];
  memberships: Tables['memberships'][];
  memberChanges: ActivityRow[];
  imports: Tables['imports'][];
}

export interface CarriedOver {
  /** False when the members are the backup's, and may include people who were removed since. */
  membersKept: boolean;
  lostImports: (LostImport & { company: string })[];
}

export async function readAccess(tx: Db): Promise<Access> {
  const memberChanges = tx.selectFrom('activity').selectAll().where('type', '=', 'member_changed');
  return {
    databaseId: (await tx.selectFrom('databaseId').select('id').executeTakeFirstOrThrow()).id,
    users: await tx.selectFrom('users').selectAll().execute(),
    companies: await tx.selectFrom('companies').selectAll().execute(),
    memberships: await tx.selectFrom('memberships').selectAll().execute(),
    memberChanges: await memberChanges.orderBy('position').execute(),
    imports: await tx.selectFrom('imports').selectAll().orderBy('importedAt').execute(),
  };
}

function missingFrom<Row>(others: Row[], rows: Row[], keyOf: (row: Row) => string): Row[] {
  const keys = new Set(others.map(keyOf));
  return rows.filter(row => !keys.has(keyOf(row)));
}

const idOf = ({ id }: { id: string }): string => id;
/** An import's row gets a new stamp with each commit that it makes. */
const importKeyOf = ({ id, stamp }: Tables['imports']): string => `${id} ${stamp}`;

/** An out-of-date copy of the same database, as on a standby machine, must not give access back. */
function isLaterStateOf(backup: Access, replaced: Access): boolean {
  const deleted = ({ companies }: Access): Access['companies'] =>
    companies.filter(company => company.deletedAt !== null);
  return (
    replaced.databaseId === backup.databaseId &&
    missingFrom(replaced.memberChanges, backup.memberChanges, idOf).length === 0 &&
    missingFrom(deleted(replaced), deleted(backup), idOf).length === 0
  );
}

function saveAccess(database: Database, tx: Db, replaced: Access, backup: Access): Promise<void> {
  // The counter goes on from the backup's rows. A company that is newer than the backup has none.
  const stamps = new Map(backup.companies.map(({ id, stamp }) => [id, stamp]));
  const companies = replaced.companies.map(row => ({ ...row, stamp: stamps.get(row.id) ?? 0 }));
  return database.saveRows(tx, [
    { table: 'users', rows: replaced.users, replaceBy: ['email'] },
    { table: 'companies', rows: companies, replaceBy: ['id'] },
    { table: 'memberships', rows: replaced.memberships, replaceBy: ['companyId', 'email'] },
  ]);
}

/**
 * Ends a restore whose rows are in place. It brings users, companies and memberships over from the
 * replaced data, and gives each company a commit that no device has seen, so every cursor is reset.
 */
export async function carryOver(
  database: Database,
  tx: Db,
  replaced: Access,
  { backedUpAt, nowMs }: { backedUpAt: string; nowMs: number },
): Promise<CarriedOver> {
  const backup = await readAccess(tx);
  const membersKept = isLaterStateOf(backup, replaced);
  const later = membersKept ? replaced : backup;
  if (membersKept) await saveAccess(database, tx, replaced, backup);
  const entries = missingFrom(backup.memberChanges, later.memberChanges, idOf);
  const imports = missingFrom(backup.imports, later.imports, importKeyOf);

  const result: CarriedOver = { membersKept, lostImports: [] };
  for (const company of await tx.selectFrom('companies').selectAll().execute()) {
    const { id: companyId } = company;
    const lostImports = imports
      .filter(row => row.companyId === companyId && company.deletedAt === null)
      .map(({ filename, kind, at }) => ({ filename, kind, at: toIso(at) }));
    result.lostImports.push(...lostImports.map(lost => ({ ...lost, company: company.name })));
    const details: RestoreDetails = {
      restoredAt: toIso(nowMs),
      backedUpAt,
      membersKept,
      lostImports,
    };
    const commit = new Commit(database, tx, company, nowMs);
    const ownEntries = entries.filter(row => row.companyId === companyId);
    commit.saveAtEnd(
      {
        table: 'activity',
        rows: ownEntries.map(row => ({ ...row, position: commit.nextStamp() })),
      },
      { table: 'restores', rows: [{ companyId, details: JSON.stringify(details) }] },
    );
    commit.markPeopleChanged();
    await commit.seal();
  }
  return result;
}
