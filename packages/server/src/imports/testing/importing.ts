import { importResultSchema } from '@mbi/domain/src/imports';
import { writeXlsx } from 'hucre/xlsx';

import { type Endpoint, northGoods } from '../../testing';

type File = string | Uint8Array;
type Query = Record<string, string | boolean | object>;

export const csv = (...lines: string[]) => `${lines.join('\n')}\n`;

export const workbook = (sheets: Record<string, unknown[][]>, details = {}) =>
  writeXlsx({
    sheets: Object.entries(sheets).map(([name, rows]) => ({ name, rows, ...details })) as never,
  });

const searchOf = (query: Query) =>
  new URLSearchParams(
    Object.entries(query).map(([key, value]): [string, string] => [
      key,
      typeof value === 'object' ? JSON.stringify(value) : String(value),
    ]),
  );

/** North Goods, with the calls to import into it and to see what came of that. */
export async function importing(server: Endpoint) {
  const goods = await northGoods(server);
  const { company, owner } = goods;
  const send = (file: File, query: Query = {}, user = owner, type = 'text/csv') =>
    user.call('POST', `${company.path}/imports?${searchOf(query)}`, file, { 'content-type': type });
  const apply = async (file: File, query: Query = {}, user = owner) => {
    const { status, body } = await send(file, query, user);
    if (status !== 200) throw new Error(body.error.message);
    return importResultSchema.parse(body);
  };
  const preview = (file: File, query: Query = {}, user = owner) =>
    apply(file, { ...query, preview: true }, user);
  /** Answers as soon as the file is planned, while its lines are still being committed. */
  const start = (file: string, query: Query = {}) =>
    fetch(`${server.url}${company.path}/imports?${searchOf({ ...query, progress: true })}`, {
      method: 'POST',
      headers: { authorization: `Bearer ${owner.session.token}` },
      body: file,
    });
  const refusal = async (file: File, query: Query = {}) => {
    const { status, body } = await send(file, { preview: true, ...query });
    return `${status} ${body.error?.message}`;
  };
  const items = async () => (await company.pages()).flatMap(page => page.items);
  /** Such as { 'Bolt M6 in Depot/A': 50 }. */
  const holdings = async () => {
    const pages = await company.pages();
    const records = pages.flatMap(page => [...page.branches, ...page.zones, ...page.items]);
    const names = new Map(records.map(({ id, name }) => [id, name]));
    return Object.fromEntries(
      pages
        .flatMap(page => page.stockLevels)
        .map(({ itemId, branchId, zoneId, quantity }) => [
          `${names.get(itemId)} in ${names.get(branchId)}/${names.get(zoneId)}`,
          quantity,
        ]),
    );
  };
  const cursor = async () => (await company.pages()).at(-1)!.cursor;
  return { ...goods, send, start, apply, preview, refusal, items, holdings, cursor };
}

export const actionsOf = ({ rows }: { rows: { action: string }[] }) => rows.map(row => row.action);

export const problem = (line: number, column: string, words: string) => ({
  line,
  column,
  message: expect.stringContaining(words),
});
