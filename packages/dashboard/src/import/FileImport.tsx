import type { ImportResult } from '@mbi/domain/src/imports';
import { type ReactElement, useEffect } from 'react';
import { Link } from 'react-router';

import { useCompany } from '../company/useCompany';
import { Loaded, Problem } from '../components/States';
import { Decision } from './Decision';
import { FileOptions } from './FileOptions';
import type { ChosenFile } from './importCall';
import type { ActionLabels } from './rowColumns';
import { Rows } from './Rows';
import { Summary } from './Summary';
import { type OpenImport, useImport } from './useImport';
import { counted } from './words';

const PLANNED: ActionLabels = {
  create: 'Create',
  update: 'Update',
  unchanged: 'Unchanged',
  skip: 'Refused',
};
const DONE: ActionLabels = { ...PLANNED, create: 'Created', update: 'Updated' };

function Preview({ open, result }: { open: OpenImport; result: ImportResult }): ReactElement {
  const [problem] = result.problems;
  const isInHeadings = problem && problem.line < (result.rows[0]?.line ?? Infinity);
  return (
    <>
      <fieldset className="import-form" disabled={open.run.isPending}>
        <FileOptions preview={result} query={open.query} onChange={open.change} />
      </fieldset>
      {isInHeadings ? (
        <Problem>{problem.message}</Problem>
      ) : (
        <>
          <section className="card padded stack" aria-label="Preview">
            <h2>Preview</h2>
            <Summary result={result} />
            <Decision open={open} result={result} />
          </section>
          <Rows result={result} labels={PLANNED} />
        </>
      )}
    </>
  );
}

function Done({ result }: { result: ImportResult }): ReactElement {
  const { company } = useCompany();
  // The button that started the import can be far down the page.
  useEffect(() => void window.scrollTo(0, 0), []);
  return (
    <>
      <section className="card padded stack" aria-label="Result">
        <h2 role="status">
          Imported {counted(result.counts.create + result.counts.update, 'row')}
        </h2>
        <Summary result={result} />
        <div className="actions">
          <Link className="button primary import-link" to={`/${company.id}/stock`}>
            See the stock
          </Link>
        </div>
      </section>
      <Rows result={result} labels={DONE} />
    </>
  );
}

export function FileImport({ file }: { file: ChosenFile }): ReactElement {
  const open = useImport(file);
  if (open.run.data) return <Done result={open.run.data} />;
  return <Loaded query={open.preview}>{result => <Preview open={open} result={result} />}</Loaded>;
}
