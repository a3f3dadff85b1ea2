import { answers, requests } from '@mbi/domain';
import * as z from 'zod';

import { companyParams as params } from '../access';
import type { App, Context } from '../context';
import { checkSync } from './check';
import { asObjects, asTuples } from './formats';
import { PageReader } from './page';

const packedSnapshot = answers.snapshot
  .omit({ items: true, stockLevels: true })
  .extend({ packed: z.unknown().describe('With format=packed: items and stock levels as tuples') });

// Any unreadable cursor gets a reset. Refusing a long one would strand the device that holds it.
const since = z.string().optional();

export async function snapshotRoutes(app: App, context: Context): Promise<void> {
  const schema = {
    summary: 'Pull what changed since a cursor, a page at a time',
    params,
    querystring: requests.snapshotQuery.extend({ since }),
    response: { 200: z.union([answers.snapshot, packedSnapshot]) },
  };
  const readers = {
    objects: new PageReader(context, asObjects),
    packed: new PageReader(context, asTuples),
  };
  app.get('/companies/:id/snapshot', { schema }, ({ caller, params: { id }, query }) => {
    const request = { caller, companyId: id, since: query.since, records: query.records };
    return readers[query.format ?? 'objects'].read(request);
  });

  app.get(
    '/companies/:id/check',
    {
      schema: {
        summary: 'Check the time, the database and a cursor before pushing',
        params,
        querystring: z.object({ since }),
        response: { 200: answers.syncCheck },
      },
    },
    ({ caller, params: { id }, query }) => checkSync(context, caller, id, query.since),
  );
}
