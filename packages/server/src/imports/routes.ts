import { PassThrough, Readable } from 'node:stream';

import {
  IMPORT_LIMITS,
  type ImportEvent,
  importQuerySchema,
  type ImportResult,
  importResultSchema,
  MEGABYTE,
} from '@mbi/domain/src/imports';
import type { FastifyRequest } from 'fastify';

import { companyParams, requireMember } from '../companies/access';
import type { App, Context } from '../context';
import { failureOf } from '../http/failures';
import { type Job, prepareJob } from './job';
import { unreadable } from './reading/refusals';
import { jsonOf } from './result';
import { applyJob, previewJob } from './run';

async function* resultLineOf(result: ImportResult): AsyncGenerator<string> {
  yield '{"result":';
  yield* jsonOf(result);
  yield '}\n';
}

/** Lines of JSON. The import goes on to its end even if nobody is left to read them. */
function applyWithProgress(context: Context, request: FastifyRequest, job: Job): PassThrough {
  const lines = new PassThrough();
  const send = (event: ImportEvent): boolean => lines.write(`${JSON.stringify(event)}\n`);
  applyJob(context, request.caller, job, progress => send({ progress }))
    .then(result => Readable.from(resultLineOf(result)).pipe(lines))
    .catch((error: unknown) => {
      const { status, code, message } = failureOf(error);
      if (status >= 500) request.log.error({ err: error }, message);
      send({ error: { code, message } });
      lines.end();
    });
  return lines;
}

export async function importRoutes(app: App, context: Context): Promise<void> {
  app.removeAllContentTypeParsers();
  app.addContentTypeParser('*', { parseAs: 'buffer' }, (_request, bytes, done) =>
    done(null, bytes),
  );

  const requireImporter = ({ caller, params }: FastifyRequest): ReturnType<typeof requireMember> =>
    requireMember(context.db, caller, companyParams.parse(params).id, 'importFiles');

  app.post(
    '/companies/:id/imports',
    {
      schema: {
        summary: 'Preview or import a CSV or XLSX file, sent as the body under any content type',
        params: companyParams,
        querystring: importQuerySchema,
        response: { 200: importResultSchema },
      },
      bodyLimit: IMPORT_LIMITS.megabytes * MEGABYTE,
      // Also before the upload, so that an outsider's file is never held in memory.
      onRequest: requireImporter,
    },
    async (request, reply) => {
      const { caller, query, body } = request;
      const bytes = Buffer.isBuffer(body) ? body : Buffer.alloc(0);
      const job = await prepareJob(context.db, await requireImporter(request), bytes, query);
      if (job.obstacle && !query.preview) throw unreadable(job.obstacle.message);
      if (query.progress && !query.preview) {
        reply.type('application/x-ndjson').header('x-accel-buffering', 'no');
        return reply.send(applyWithProgress(context, request, job) as never);
      }
      const result = await (query.preview ? previewJob : applyJob)(context, caller, job);
      reply.type('application/json; charset=utf-8');
      return reply.send(Readable.from(jsonOf(result)) as never);
    },
  );
}
