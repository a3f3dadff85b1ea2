import { formatQuantity } from '@mbi/domain';
import {
  type ImportKind,
  type ImportProblem,
  type ImportResult,
  type ImportRow,
} from '@mbi/domain/src/imports';
import { type ReactElement, useMemo, useState } from 'react';

import { DataTable } from '../components/DataTable';
import { Pager } from '../components/Pager';
import { Segmented } from '../components/Segmented';
import { outcomeOf, rowColumns } from './rowColumns';

const PAGE_SIZE = 25;

const differs = ({ stock }: ImportRow): boolean =>
  stock.some(({ effect }) => effect === 'keep' || effect === 'replace');

function groupByLine(problems: ImportProblem[]): Map<number, ImportProblem[]> {
  const byLine = new Map<number, ImportProblem[]>();
  for (const problem of problems) {
    byLine.set(problem.line, [...(byLine.get(problem.line) ?? []), problem]);
  }
  return byLine;
}

/** Each line of the file with what happens to it. Those that need a look are shown first. */
export function Rows(props: {
  result: ImportResult;
  kind: ImportKind;
  isDone: boolean;
}): ReactElement {
  const { result, kind, isDone } = props;
  const [chosen, setChosen] = useState({ value: '', offset: 0 });
  const problemsByLine = useMemo(() => groupByLine(result.problems), [result]);
  const views = useMemo(() => {
    const { rows } = result;
    const hasProblem = (row: ImportRow): boolean =>
      row.action !== 'skip' && problemsByLine.has(row.line);
    return [
      { name: 'Refused', rows: rows.filter(row => row.action === 'skip') },
      { name: 'Partly left out', rows: rows.filter(hasProblem) },
      { name: 'To check', rows: rows.filter(row => row.warnings.length > 0) },
      { name: 'All', rows },
      { name: 'New', rows: rows.filter(row => row.action === 'create') },
      {
        name: 'Changed',
        rows: kind === 'stock' ? rows.filter(row => row.action === 'update') : [],
      },
      { name: 'Quantity differs', rows: rows.filter(differs) },
    ].filter(view => view.rows.length > 0);
  }, [result, kind, problemsByLine]);

  const view = views.find(({ name }) => name === chosen.value) ?? views[0];
  if (!view) return <p className="card empty muted">The file has no rows below its headings.</p>;
  const offset = chosen.offset < view.rows.length ? chosen.offset : 0;
  return (
    <div className="results import-rows">
      <Segmented
        label="Rows"
        options={views.map(({ name, rows }) => ({
          value: name,
          label: `${name} ${formatQuantity(rows.length)}`,
        }))}
        value={view.name}
        onChange={value => setChosen({ value, offset: 0 })}
      />
      <DataTable
        label="Rows of the file"
        columns={rowColumns(row => outcomeOf(row, kind, isDone), problemsByLine)}
        rows={view.rows.slice(offset, offset + PAGE_SIZE)}
      />
      <Pager
        offset={offset}
        pageSize={PAGE_SIZE}
        count={view.rows.length}
        onChange={next => setChosen({ value: view.name, offset: next })}
      />
    </div>
  );
}
