import { PassThrough, Readable } from 'node:stream';
import { finished } from 'node:stream/promises';
import { setImmediate } from 'node:timers/promises';

import {
  IMPORT_LIMITS,
  type ImportEvent,
  importQuerySchema,
  type ImportResult,
  importResultSchema,
  MEGABYTE,
  PREVIEW_HEADER,
} from '@mbi/domain/src/imports';
import { Semaphore, withTimeout } from 'async-mutex';
import type { FastifyReply, FastifyRequest } from 'fastify';

import { companyParams, requireMember } from '../access';
import type { App, Context } from '../context';
import { ApiError } from '../errors';
import { failureOf } from '../http/failures';
import { Importer, type Upload } from './importer';

const FILES_AT_ONCE = 3;
const MAX_WAIT_MS = 30_000;
/** A caller that neither sends nor reads for this long must not keep its place. */
const STALLED_MS = 60_000;
const ROWS_PER_PIECE = 500;
const BUSY = new ApiError(429, 'busy', 'The server is reading other files. Try again shortly.', 10);

/** In pieces, since one text of 100,000 rows would hold up other requests. */
async function* jsonOf(result: ImportResult, start = '', end = ''): AsyncGenerator<string> {
  const { rows, problems, ...rest } = result;
  yield start + JSON.stringify(rest).slice(0, -1);
  for (const [name, list] of Object.entries({ problems, rows })) {
    yield `,"${name}":[`;
    for (let first = 0; first < list.length; first += ROWS_PER_PIECE) {
      const piece = JSON.stringify(list.slice(first, first + ROWS_PER_PIECE)).slice(1, -1);
      yield setImmediate(first === 0 ? piece : `,${piece}`);
    }
    yield ']';
  }
  yield `}${end}`;
}

/** Lines of JSON, from when the file has been read. The import goes on if nobody reads them. */
async function applyWithProgress(
  importer: Importer,
  upload: Upload,
  reply: FastifyReply,
): Promise<void> {
  const lines = new PassThrough();
  let hasBegun = false;
  const send = (event: ImportEvent): void => {
    if (!hasBegun) reply.type('application/x-ndjson').header('x-accel-buffering', 'no').send(lines);
    hasBegun = true;
    lines.write(`${JSON.stringify(event)}\n`);
  };
  try {
    const result = await importer.apply(upload, progress => send({ progress }));
    Readable.from(jsonOf(result, '{"result":', '}\n')).pipe(lines);
  } catch (error) {
    if (!hasBegun) throw error;
    const { status, code, message } = failureOf(error);
    if (status >= 500) reply.log.error({ err: error }, message);
    send({ error: { code, message } });
    lines.end();
  }
}

async function answer(importer: Importer, upload: Upload, reply: FastifyReply): Promise<void> {
  const { preview, progress } = upload.query;
  const json = 'application/json; charset=utf-8';
  if (preview) {
    const previewed = await importer.preview(upload);
    reply.type(json).header(PREVIEW_HEADER, previewed.previewed).send(previewed.json);
  } else if (progress) await applyWithProgress(importer, upload, reply);
  else reply.type(json).send(Readable.from(jsonOf(await importer.apply(upload))));
}

export async function importRoutes(app: App, context: Context): Promise<void> {
  const importer = new Importer(context);
  const places = withTimeout(new Semaphore(FILES_AT_ONCE), MAX_WAIT_MS, BUSY);
  const work = new WeakMap<FastifyRequest, Promise<unknown>>();
  app.addHook('onClose', () => importer.close());
  app.removeAllContentTypeParsers();
  app.addContentTypeParser('*', { parseAs: 'buffer' }, (_request, bytes, done) =>
    done(null, bytes),
  );

  /** Before the body is read, so that only a few files are in memory, and no outsider's. */
  async function admit(request: FastifyRequest, reply: FastifyReply): Promise<void> {
    const { caller, params } = request;
    await requireMember(context.db, caller, companyParams.parse(params).id, 'importFiles');
    const [, release] = await places.acquire();
    reply.raw.setTimeout(STALLED_MS, () => work.has(request) || reply.raw.destroy());
    // A caller that hangs up keeps its place until its file has been dealt with.
    Promise.allSettled([finished(reply.raw)])
      .then(() => Promise.allSettled([work.get(request)]))
      .then(release);
  }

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
      onRequest: admit,
    },
    async (request, reply) => {
      const { caller, params, query, body } = request;
      const bytes = Buffer.isBuffer(body) ? body : Buffer.alloc(0);
      const answering = answer(importer, { caller, companyId: params.id, bytes, query }, reply);
      work.set(request, answering);
      await answering.finally(() => work.delete(request));
      return reply;
    },
  );
}
