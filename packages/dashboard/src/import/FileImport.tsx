import type { ImportKind, ImportResult } from '@mbi/domain/src/imports';
import { type ReactElement, useEffect } from 'react';
import { Link } from 'react-router';

import { useCompany } from '../company/useCompany';
import { Loaded, Problem } from '../components/States';
import { ColumnMapping } from './ColumnMapping';
import { Decision } from './Decision';
import { FileOptions } from './FileOptions';
import type { ChosenFile } from './importCall';
import { Missing } from './Missing';
import { Rows } from './Rows';
import { Summary } from './Summary';
import { type OpenImport, useImport } from './useImport';
import { counted } from './words';

interface Props {
  open: OpenImport;
  result: ImportResult;
}

function Preview({ open, result }: Props): ReactElement {
  const [problem] = result.problems;
  const isObstacle =
    problem && !result.rows.some(row => row.action !== 'skip' || row.line <= problem.line);
  return (
    <>
      {isObstacle ? (
        <Problem>{problem.message}</Problem>
      ) : (
        <section className="card padded stack" aria-label="Preview">
          <h2>Preview</h2>
          <Summary result={result} kind={open.query.as} />
          <Decision open={open} result={result} />
        </section>
      )}
      <fieldset className="import-form" disabled={open.run.isPending}>
        <ColumnMapping key={result.sheet} columns={result.columns} open={open} />
      </fieldset>
      {result.missing.length > 0 && <Missing title="Not in the file" rows={result.missing} />}
      {!isObstacle && <Rows result={result} kind={open.query.as} isDone={false} />}
    </>
  );
}

function Done({ open: { query }, result }: Props): ReactElement {
  const { company } = useCompany();
  const { counts, missing } = result;
  // The button that started the import can be far down the page.
  useEffect(() => void window.scrollTo(0, 0), []);
  return (
    <>
      <section className="card padded stack" aria-label="Result">
        <h2 role="status">Imported {counted(counts.create + counts.update, 'row')}</h2>
        <Summary result={result} kind={query.as} />
        <div className="actions">
          <Link className="button primary import-link" to={`/${company.id}/stock`}>
            See the stock
          </Link>
        </div>
      </section>
      {missing.length > 0 && (
        <Missing
          title={`Not in the file, and ${query.zeroMissing ? 'set to 0' : 'kept'}`}
          rows={missing}
        />
      )}
      <Rows result={result} kind={query.as} isDone />
    </>
  );
}

export function FileImport({ file, kind }: { file: ChosenFile; kind: ImportKind }): ReactElement {
  const open = useImport(file, kind);
  if (open.run.data) return <Done open={open} result={open.run.data} />;
  return (
    <>
      <fieldset className="import-form" disabled={open.run.isPending}>
        <FileOptions open={open} result={open.preview.data?.result} />
      </fieldset>
      <Loaded query={open.preview}>
        {({ result }) => <Preview open={open} result={result} />}
      </Loaded>
    </>
  );
}
