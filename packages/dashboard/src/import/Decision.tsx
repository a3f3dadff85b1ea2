import { formatQuantity } from '@mbi/domain';
import type { ImportResult } from '@mbi/domain/src/imports';
import type { ReactElement } from 'react';

import { Button } from '../components/Button';
import { Problem } from '../components/States';
import type { OpenImport } from './useImport';
import { counted } from './words';

function Progress({ progress }: Pick<OpenImport, 'progress'>): ReactElement {
  return (
    <div className="import-progress">
      <progress aria-label="Importing" value={progress?.done} max={progress?.total} />
      <small>
        {progress
          ? `${formatQuantity(progress.done)} of ${counted(progress.total, 'row')}`
          : 'Sending the file…'}
      </small>
    </div>
  );
}

/** The choice to replace quantities, and the button that imports. */
export function Decision({
  open,
  result,
}: {
  open: OpenImport;
  result: ImportResult;
}): ReactElement {
  const { query, change, preview, start, run, progress } = open;
  const { counts, quantities } = result;
  const differing = quantities.keep + quantities.replace;
  const changing = counts.create + counts.update;
  if (run.isPending) return <Progress progress={progress} />;
  return (
    <>
      {differing > 0 && (
        <label className="import-choice">
          <input
            type="checkbox"
            checked={query.overwrite ?? false}
            onChange={({ target }) => change({ overwrite: target.checked })}
          />
          <span>
            Replace {counted(differing, 'existing quantity', 'existing quantities')} with the file’s
            <small>Otherwise they stay as they are. Each replacement is logged as a count.</small>
          </span>
        </label>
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
