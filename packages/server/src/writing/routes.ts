import {
  answers,
  Draft,
  forecast,
  MAX_BATCH_OPERATIONS,
  operationSchema,
  type Outcome,
  outcomeSchema,
  toIso,
} from '@mbi/domain';
import * as z from 'zod';

import { companyParams, requireMember } from '../access';
import type { Database } from '../database/database';
import { readConsistently } from '../database/database';
import type { App } from '../http/app';
import { validatorOf } from '../http/json';
import { LoadedBooks } from './books';
import type { OperationQueue } from './queue';
import { CompanyReader } from './reader';

const MAX_BATCH_BYTES = 4 * 1024 * 1024;
const STATUS_BY_CODE: Partial<Record<string, 400 | 403>> = {
  malformed: 400,
  forbidden: 403,
  not_a_member: 403,
};

const batchOf = <Member>(member: z.ZodType<Member>): z.ZodType<{ ops: Member[] }> =>
  z.object({
    ops: z
      .array(member, 'Send the operations as a list')
      .max(MAX_BATCH_OPERATIONS, `A batch can hold at most ${MAX_BATCH_OPERATIONS} operations`),
  });

// The schemas of operations are here for the OpenAPI document. The queue validates each one alone,
// since a malformed operation gets an outcome too.
export async function operationRoutes(
  app: App,
  {
    operations,
    database,
    now,
  }: { operations: OperationQueue; database: Database; now: () => number },
): Promise<void> {
  const outcomeOrFailure = z.union([outcomeSchema, answers.failure]);
  app.post(
    '/ops',
    {
      schema: {
        summary: 'Apply one operation',
        body: operationSchema,
        response: { 200: outcomeSchema, 400: outcomeOrFailure, 403: outcomeSchema },
      },
      validatorCompiler: () => validatorOf(z.unknown()),
    },
    async ({ caller, body }, reply) => {
      const [outcome] = (await operations.submit(caller, [body])) as [Outcome];
      const status = outcome.status === 'rejected' ? STATUS_BY_CODE[outcome.code] : undefined;
      return reply.code(status ?? 200).send(outcome);
    },
  );

  app.post(
    '/ops/batch',
    {
      schema: {
        summary: 'Apply operations in order',
        body: batchOf(operationSchema),
        response: { 200: answers.outcomes },
      },
      validatorCompiler: () => validatorOf(batchOf(z.unknown())),
      bodyLimit: MAX_BATCH_BYTES,
    },
    async ({ caller, body }) => ({ outcomes: await operations.submit(caller, body.ops) }),
  );

  app.post(
    '/companies/:id/preview',
    {
      schema: {
        summary: 'Say what operations would do now, and apply none',
        params: companyParams,
        body: batchOf(operationSchema),
        response: { 200: answers.preview },
      },
      bodyLimit: MAX_BATCH_BYTES,
    },
    ({ caller, params: { id }, body }) =>
      readConsistently(database.db, async tx => {
        const { role } = await requireMember(tx, caller, id);
        const reader = new CompanyReader(database, tx, id, now());
        const draft = new Draft(await LoadedBooks.load(reader, body.ops));
        const actor = { userId: caller.id, role, now: toIso(reader.nowMs) };
        return { forecasts: body.ops.map(operation => forecast(draft, operation, actor)) };
      }),
  );
}
