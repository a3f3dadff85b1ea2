import { toIso } from '@mbi/domain';
import {
  EXPORT_FORMATS,
  reportChoicesSchema,
  type ReportName,
  reportPageSchema,
  type ReportQuery,
  reportQuerySchema,
  REPORTS,
  type ViewOf,
} from '@mbi/domain/src/reports';
import * as z from 'zod';

import type { Caller } from '../auth/sessions';
import { companyParams as params, requireMember } from '../companies/access';
import type { App, Context } from '../context';
import { companyOf } from '../database/rows';
import { choicesIn } from './choices';
import { dayAt } from './days';
import { type Sheet, WRITERS } from './export';
import { Mirrors } from './mirror/mirrors';
import type { Source } from './scope';
import { firstRows, rowOf, type Table, totalsOf } from './table';
import { balancesTable } from './tables/balances';
import { movementsTable } from './tables/movements';
import { calculationsTable, lowStockTable } from './tables/planning';
import { rejectionsTable } from './tables/rejections';
import { stockTable } from './tables/stock';
import { suggestionsTable } from './tables/suggestions';
import { transfersTable } from './tables/transfers';

type Builder<View = string> = (source: Source, query: ReportQuery<View>) => Promise<Table>;

const BUILDERS: { [Name in ReportName]: Builder<ViewOf<Name>> } = {
  stock: stockTable,
  movements: movementsTable,
  balances: balancesTable,
  transfers: transfersTable,
  'low-stock': lowStockTable,
  calculations: calculationsTable,
  suggestions: suggestionsTable,
  rejections: rejectionsTable,
};

interface ReportRequest {
  caller: Caller;
  params: { id: string };
  query: ReportQuery;
}

function addReport(app: App, { database, now }: Context, mirrors: Mirrors, name: ReportName): void {
  const { title, permission, views } = REPORTS[name];
  const path = `/companies/:id/reports/${name}`;
  const request = { params, querystring: reportQuerySchema(name) };

  /** With the first `count` rows of the order that was asked for. */
  async function build(
    { caller, params: { id }, query }: ReportRequest,
    count: number,
  ): Promise<Sheet> {
    const company = await requireMember(database.db, caller, id, permission);
    const { timeZone } = company;
    return mirrors.use(company, async ({ catalogue, ledger }) => {
      const source = { database, company, today: dayAt(now(), timeZone), catalogue, ledger };
      const table = await (BUILDERS[name] as Builder)(source, query);
      const rows = await firstRows(table, query, count);
      return { table, rows, title, timeZone, columns: views[query.by]! };
    });
  }

  const response = { 200: reportPageSchema(name) };
  app.get(path, { schema: { summary: `Report: ${title}`, ...request, response } }, async asked => {
    const { offset, limit } = asked.query;
    const { table, rows, columns } = await build(asked, offset + limit);
    const { period, series, policy } = table;
    return {
      columns: [...columns],
      rows: Array.from(rows.subarray(offset), row => rowOf(table, row, columns)),
      count: table.rows.length,
      totals: await totalsOf(table, columns),
      period,
      series,
      policy,
    };
  });

  for (const format of EXPORT_FORMATS) {
    const { type, write } = WRITERS[format];
    const schema = {
      summary: `Export every row as ${format.toUpperCase()}: ${title}`,
      ...request,
      produces: [type],
      response: { 200: z.unknown().describe('The file') },
    };
    app.get(`${path}.${format}`, { schema }, async (asked, reply) => {
      const file = write(await build(asked, Infinity));
      const disposition = `attachment; filename="${name}.${format}"`;
      return reply.type(type).header('content-disposition', disposition).send(file);
    });
  }
}

export async function reportRoutes(app: App, context: Context): Promise<void> {
  const mirrors = new Mirrors(context.database);

  const schema = {
    summary: 'Read the company’s settings, and what its reports can be filtered by',
    params,
    response: { 200: reportChoicesSchema },
  };
  app.get('/companies/:id/reports', { schema }, async ({ caller, params: { id } }) => {
    const access = await requireMember(context.db, caller, id);
    const choices = await mirrors.use(access, async ({ catalogue }) => choicesIn(catalogue));
    const today = dayAt(context.now(), access.timeZone);
    return {
      company: companyOf(access),
      role: access.role,
      today,
      serverTime: toIso(context.now()),
      ...choices,
    };
  });

  for (const name of Object.keys(REPORTS) as ReportName[]) addReport(app, context, mirrors, name);
}
