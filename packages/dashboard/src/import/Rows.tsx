import { formatQuantity } from '@mbi/domain';
import {
  IMPORT_ACTIONS,
  type ImportProblem,
  type ImportResult,
  type ImportRow,
} from '@mbi/domain/src/imports';
import { type ReactElement, useMemo, useState } from 'react';

import { DataTable } from '../components/DataTable';
import { Pager } from '../components/Pager';
import { Segmented } from '../components/Segmented';
import { type ActionLabels, rowColumns } from './rowColumns';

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

/** Each line of the file with what happens to it. Refused lines, if any, are shown first. */
export function Rows(props: { result: ImportResult; labels: ActionLabels }): ReactElement {
  const { result, labels } = props;
  const [chosen, setChosen] = useState({ value: 'skip', offset: 0 });
  const problemsByLine = useMemo(() => groupByLine(result.problems), [result]);
  const views = useMemo(() => {
    const { rows } = result;
    return [
      { value: 'all', name: 'All', rows },
      ...IMPORT_ACTIONS.map(action => ({
        value: action,
        name: labels[action],
        rows: rows.filter(row => row.action === action),
      })),
      { value: 'differs', name: 'Quantity differs', rows: rows.filter(differs) },
    ].filter(view => view.rows.length > 0);
  }, [result, labels]);

  const view = views.find(({ value }) => value === chosen.value) ?? views[0];
  if (!view) return <p className="card empty muted">The file has no rows below its headings.</p>;
  const offset = chosen.offset < view.rows.length ? chosen.offset : 0;
  return (
    <div className="results import-rows">
      <Segmented
        label="Rows"
        options={views.map(({ value, name, rows }) => ({
          value,
          label: `${name} ${formatQuantity(rows.length)}`,
        }))}
        value={view.value}
        onChange={value => setChosen({ value, offset: 0 })}
      />
      <DataTable
        label="Rows of the file"
        columns={rowColumns(labels, problemsByLine)}
        rows={view.rows.slice(offset, offset + PAGE_SIZE)}
      />
      <Pager
        offset={offset}
        pageSize={PAGE_SIZE}
        count={view.rows.length}
        onChange={next => setChosen({ value: view.value, offset: next })}
      />
    </div>
  );
}
