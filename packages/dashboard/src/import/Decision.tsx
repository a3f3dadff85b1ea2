import { can, formatQuantity } from '@mbi/domain';
import type { ImportResult } from '@mbi/domain/src/imports';
import type { ReactElement } from 'react';

import { useCompany } from '../company/useCompany';
import { Button } from '../components/Button';
import { Problem } from '../components/States';
import { remapped } from './mapping';
import type { OpenImport } from './useImport';
import { counted } from './words';

interface Props {
  open: OpenImport;
  result: ImportResult;
}

function Progress({ progress }: Pick<OpenImport, 'progress'>): ReactElement {
  return (
    <div className="import-progress">
      <progress aria-label="Importing" value={progress?.done} max={progress?.total} />
      <small>
        {progress
          ? `${formatQuantity(progress.done)} of ${counted(progress.total, 'row')}`
          : 'Reading the file…'}
      </small>
    </div>
  );
}

function Tick(props: {
  label: string;
  hint: string;
  checked?: boolean;
  onChange(checked: boolean): void;
}): ReactElement {
  return (
    <label className="import-choice">
      <input
        type="checkbox"
        checked={props.checked ?? false}
        onChange={({ target }) => props.onChange(target.checked)}
      />
      <span>
        {props.label}
        <small>{props.hint}</small>
      </span>
    </label>
  );
}

/** A button for each column of numbers that was not read. */
function NewBranches({ open, result: { columns } }: Props): ReactElement | null {
  const { role } = useCompany();
  const { as, mapping = {} } = open.query;
  const unread = columns.filter(column => column.unreadUnits !== null);
  if (as !== 'stock' || !can(role, 'editBranches') || unread.length === 0) return null;
  const add = (heading: string): void =>
    open.change({ mapping: remapped(columns, mapping, heading, `newBranch:${heading}`) });
  return (
    <div className="actions">
      {unread.map(({ heading }) => (
        <Button key={heading} onClick={() => add(heading)}>
          Make “{heading}” a branch
        </Button>
      ))}
    </div>
  );
}

/** The choices that change existing stock, and the button that imports. */
export function Decision({ open, result }: Props): ReactElement {
  const { query, change, preview, start, run, progress } = open;
  const { counts, quantities, missing, columns } = result;
  const differing = quantities.keep + quantities.replace;
  const missingUnits = missing.reduce((sum, { quantity }) => sum + quantity, 0);
  const changing = counts.create + counts.update + (query.zeroMissing ? missing.length : 0);
  const hasQuantities = columns.some(({ target }) => target === 'quantity');
  if (run.isPending) return <Progress progress={progress} />;
  return (
    <>
      {!hasQuantities && <NewBranches open={open} result={result} />}
      {differing > 0 && (
        <Tick
          label={`Replace ${counted(differing, 'existing quantity', 'existing quantities')} with the file’s`}
          hint="Otherwise they stay as they are. Each replacement is logged as a count."
          checked={query.overwrite}
          onChange={overwrite => change({ overwrite })}
        />
      )}
      {missing.length > 0 && (
        <Tick
          label={`Set to 0 what the file leaves out: ${counted(missingUnits, 'unit')}`}
          hint="Only if the file is a full count of its zones. It is listed below, under “Not in the file”."
          checked={query.zeroMissing}
          onChange={zeroMissing =>
            change({
              zeroMissing,
              overwrite: differing > 0 ? query.overwrite || zeroMissing : zeroMissing,
            })
          }
        />
      )}
      {run.error && <Problem>{run.error.message}</Problem>}
      <div className="actions import-go">
        <Button
          variant="primary"
          disabled={changing === 0 || preview.isFetching || preview.isError}
          onClick={start}
        >
          {changing === 0 ? 'Nothing to import' : `Import ${counted(changing, 'row')}`}
        </Button>
        <p role="status" className="muted">
          {preview.isFetching
            ? 'Checking the file…'
            : counts.skip > 0 && `${counted(counts.skip, 'refused row')} will be left out.`}
        </p>
      </div>
    </>
  );
}
