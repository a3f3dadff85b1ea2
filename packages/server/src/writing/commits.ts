import type { ChangeNotice } from '@mbi/domain';

import { isId, notAMember } from '../access';
import type { Database, Db } from '../database/database';
import { prepared } from '../database/prepared';
import type { CompanyRow } from '../database/tables';
import { Commit } from './commit';

type Work<T> = (commit: Commit) => Promise<T>;

// An update that changes nothing takes the lock on both engines; SQLite has no FOR UPDATE.
const lockCompany = prepared((db, { id }: { id: string }) =>
  db
    .updateTable('companies')
    .set(row => ({ stamp: row.ref('stamp') }))
    .where('id', '=', id)
    .returningAll(),
);

export class Commits {
  constructor(
    private readonly database: Database,
    private readonly now: () => number,
    private readonly announce: (notice: ChangeNotice) => void,
  ) {}

  /** Does `work` inside the company's lock, all or nothing. An unknown company is a 403. */
  async run<T>(companyId: string, work: Work<T>, first?: (tx: Db) => Promise<unknown>): Promise<T> {
    const { result, notice } = await this.database.db.transaction().execute(async tx => {
      await first?.(tx);
      const [company] = isId(companyId) ? await lockCompany(tx, { id: companyId }) : [];
      if (!company) throw notAMember();
      const commit = new Commit(this.database, tx, company, this.now());
      const done = await work(commit);
      await commit.seal();
      return { result: done, notice: commit.notice };
    });
    if (notice) this.announce(notice);
    return result;
  }

  /** Like `run`, but first adds the company, with stamp 0, unless its id is taken. */
  create<T>(company: Omit<CompanyRow, 'stamp' | 'tag' | 'peopleStamp'>, work: Work<T>): Promise<T> {
    return this.run(company.id, work, tx =>
      tx
        .insertInto('companies')
        .values({ ...company, stamp: 0, tag: '', peopleStamp: 0 })
        .onConflict(conflict => conflict.doNothing())
        .execute(),
    );
  }
}
