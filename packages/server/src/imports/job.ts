import type {
  ImportProblem,
  ImportQuery,
  ImportResult,
  ImportTarget,
} from '@mbi/domain/src/imports';

import type { Access } from '../companies/access';
import type { Db } from '../database/database';
import { eachInSlices } from '../slices';
import { loadChanges } from './loading';
import { Catalogue } from './planning/catalogue';
import { isStored } from './planning/matching';
import { Planner } from './planning/planner';
import { isLocation, mapColumns } from './reading/columns';
import { type Entry, EntryReader } from './reading/entries';
import { badOption } from './reading/refusals';
import { isFilled } from './reading/sheet';
import { readTable, type Table } from './reading/table';

const EXAMPLE_LENGTH = 60;
const ROW_DEFINING_FIELDS = ['name', 'sku', 'barcode', 'zone'] as const;
const NO_ITEM_COLUMN =
  'No heading is known as a name, SKU or barcode. Map the columns, or give the file headings such as Name and Quantity.';

/** A file that has been read, beside the company's records: ready to preview or to apply. */
export interface Job {
  company: Access;
  catalogue: Catalogue;
  planner: Planner;
  entries: Entry[];
  /** Why no line at all can be imported. */
  obstacle?: ImportProblem;
  file: Pick<ImportResult, 'columns' | 'sheets' | 'sheet' | 'notices'>;
}

function requirePlace(catalogue: Catalogue, kind: string | undefined, id?: string): void {
  if (id === undefined) return;
  const place = kind === 'zone' ? catalogue.zone(id) : catalogue.branch(id);
  if (!place || place.deletedAt) throw badOption(`This company has no ${kind} with the id ${id}.`);
}

function exampleIn({ lines }: Table, column: number): string | null {
  const cell = lines.find(({ cells }) => isFilled(cells[column]))?.cells[column];
  return cell === undefined ? null : String(cell).slice(0, EXAMPLE_LENGTH);
}

function obstacleIn(table: Table, targets: ImportTarget[]): ImportProblem | undefined {
  const definesRows = ROW_DEFINING_FIELDS.some(field => targets.includes(field));
  const message = table.doubt ?? (definesRows ? undefined : NO_ITEM_COLUMN);
  return message
    ? { line: table.headingLine, column: table.headings[0] ?? '', message }
    : undefined;
}

export async function prepareJob(
  db: Db,
  company: Access,
  bytes: Buffer,
  query: ImportQuery,
): Promise<Job> {
  const table = await readTable(bytes, query);
  const catalogue = new Catalogue();
  await loadChanges(db, catalogue, { id: company.id, stamp: 0 });
  const targets = mapColumns(table.headings, query.mapping ?? {}, catalogue.openBranches());
  requirePlace(catalogue, 'zone', query.zoneId);
  requirePlace(catalogue, 'branch', query.branchId);
  for (const location of targets.filter(isLocation)) {
    const [kind, id] = location.split(':');
    requirePlace(catalogue, kind, id);
  }

  const reader = new EntryReader(table, targets, query.decimal, (field, written) =>
    isStored(catalogue, field, written),
  );
  const entries: Entry[] = [];
  const planner = new Planner(catalogue, query);
  await eachInSlices(table.lines, line => {
    const entry = reader.read(line);
    planner.survey(entry);
    entries.push(entry);
  });
  const columns = targets.map((target, index) => ({
    heading: table.headings[index] ?? '',
    target,
    example: exampleIn(table, index),
  }));
  const notices = table.notices.concat(reader.numberStyle.notice ?? []);
  return {
    company,
    catalogue,
    planner,
    entries,
    obstacle: obstacleIn(table, targets),
    file: { columns, sheets: table.sheets, sheet: table.sheet, notices },
  };
}
