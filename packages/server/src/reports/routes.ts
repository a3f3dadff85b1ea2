import { toIso } from '@mbi/domain';
import {
  EXPORT_FORMATS,
  type ExportFormat,
  reportChoicesSchema,
  type ReportName,
  type ReportPage,
  reportPageSchema,
  type ReportQuery,
  reportQuerySchema,
  REPORTS,
} from '@mbi/domain/src/reports';
import * as z from 'zod';

import { companyParams as params, requireMember } from '../access';
import type { App, Context } from '../context';
import { readConsistently } from '../database/database';
import { isInMemory } from '../database/readStorage';
import { companyOf } from '../database/rows';
import { ApiError } from '../errors';
import type { Caller } from '../sessions/sessions';
import { Workers } from '../workers';
import { buildReport } from './build';
import { dayAt } from './days';
import { choicesIn, readDirectory } from './directory';
import type { ReportTasks } from './worker';

const LIMITS = {
  heapMegabytes: 1536,
  timeoutMs: 3 * 60_000,
  overrun: new ApiError(
    400,
    'invalid_request',
    'This report is too large. Choose a shorter period, or one branch.',
  ),
};

/** Past this many writes, a company's reports cannot spare the quarter second that a start takes. */
const LARGE_COMPANY_STAMP = 300_000;

const FILE_TYPES: Record<ExportFormat, string> = {
  csv: 'text/csv; charset=utf-8',
  xlsx: 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
};

interface Asked {
  caller: Caller;
  params: { id: string };
  query: ReportQuery;
}

export async function reportRoutes(
  app: App,
  { database, db, storage, now }: Context,
): Promise<void> {
  // A long export must not keep anyone from reading a page.
  const pageWorkers = new Workers<ReportTasks>('reports', { ...LIMITS, maxWorkers: 2 });
  const fileWorkers = new Workers<ReportTasks>('reports', { ...LIMITS, maxWorkers: 1 });
  app.addHook('onClose', () => Promise.all([pageWorkers.close(), fileWorkers.close()]));
  const large = db.selectFrom('companies').select('id').where('stamp', '>', LARGE_COMPANY_STAMP);
  if (!isInMemory(storage) && (await large.limit(1).executeTakeFirst())) {
    await pageWorkers.keepOneReady();
  }

  async function build(
    name: ReportName,
    asked: Asked,
    format?: ExportFormat,
  ): Promise<ReportPage | Buffer> {
    const company = await requireMember(
      db,
      asked.caller,
      asked.params.id,
      REPORTS[name].permission,
    );
    const request = {
      name,
      query: asked.query,
      company,
      today: dayAt(now(), company.timeZone),
      format,
    };
    if (isInMemory(storage)) {
      return buildReport(read => readConsistently(db, tx => read(tx, database)), request);
    }
    return (format ? fileWorkers : pageWorkers).run('build', storage, request);
  }

  const choices = {
    summary: 'Read the company’s settings, and what its reports can be filtered by',
    params,
    response: { 200: reportChoicesSchema },
  };
  app.get('/companies/:id/reports', { schema: choices }, async ({ caller, params: { id } }) => {
    const access = await requireMember(db, caller, id);
    return {
      company: companyOf(access),
      role: access.role,
      today: dayAt(now(), access.timeZone),
      serverTime: toIso(now()),
      ...choicesIn(await readConsistently(db, tx => readDirectory(tx, id))),
    };
  });

  for (const name of Object.keys(REPORTS) as ReportName[]) {
    const { title } = REPORTS[name];
    const path = `/companies/:id/reports/${name}`;
    const request = { params, querystring: reportQuerySchema(name) };
    const page = {
      summary: `Report: ${title}`,
      ...request,
      response: { 200: reportPageSchema(name) },
    };
    app.get(path, { schema: page }, asked => build(name, asked) as Promise<ReportPage>);

    for (const format of EXPORT_FORMATS) {
      const type = FILE_TYPES[format];
      const schema = {
        summary: `Export every row as ${format.toUpperCase()}: ${title}`,
        ...request,
        produces: [type],
        response: { 200: z.unknown().describe('The file') },
      };
      app.get(`${path}.${format}`, { schema }, async (asked, reply) => {
        const file = await build(name, asked, format);
        const disposition = `attachment; filename="${name}.${format}"`;
        return reply.type(type).header('content-disposition', disposition).send(file);
      });
    }
  }
}
