import {
  IMPORT_FIELD_LABELS,
  IMPORT_FIELDS,
  type ImportColumn,
  type ImportField,
  type ImportTarget,
} from '@mbi/domain/src/imports';
import { type ReactElement, useState } from 'react';

import { Button } from '../components/Button';
import { SelectField } from '../components/Field';
import { isInUse, remapped, targetOf } from './mapping';
import { PlaceOptions } from './PlaceOptions';
import type { OpenImport } from './useImport';
import { counted } from './words';

/** In a wider file, the columns that are not imported start out of sight. */
const ALL_SHOWN_UP_TO = 10;
const STOCK_ONLY: ImportField[] = ['unit', 'minimum', 'caseBarcode', 'caseUnits'];
const NEW_BRANCH = 'newBranch:';

export function ColumnMapping(props: { columns: ImportColumn[]; open: OpenImport }): ReactElement {
  const { columns, open } = props;
  const { mapping = {}, as } = open.query;
  const [showsAll, setShowsAll] = useState(columns.length <= ALL_SHOWN_UP_TO);
  const used = columns.filter(column => isInUse(column, mapping) || column.unreadUnits !== null);
  const shown = showsAll || !columns.some(column => isInUse(column, mapping)) ? columns : used;
  const fields = IMPORT_FIELDS.filter(field =>
    as === 'stock' ? field !== 'date' : !STOCK_ONLY.includes(field),
  );

  const fieldFor = (column: ImportColumn): ReactElement => {
    const { heading, example } = column;
    const current = targetOf(column, mapping);
    const newBranch = current.startsWith(NEW_BRANCH) ? current : NEW_BRANCH + heading;
    const choose = (target: string): void =>
      open.change({ mapping: remapped(columns, mapping, heading, target as ImportTarget) });
    return (
      <SelectField
        key={heading}
        label={heading}
        hint={example ?? 'Empty'}
        value={current}
        data-ignored={current === 'ignore'}
        onChange={({ target }) => choose(target.value)}
      >
        <option value="ignore">Not imported</option>
        {IMPORT_FIELDS.filter(field => fields.includes(field) || field === current).map(field => (
          <option key={field} value={field}>
            {IMPORT_FIELD_LABELS[field]}
          </option>
        ))}
        {(as === 'stock' || newBranch === current) && (
          <option value={newBranch}>New branch: {newBranch.slice(NEW_BRANCH.length)}</option>
        )}
        <PlaceOptions prefix="Quantity in " />
      </SelectField>
    );
  };

  return (
    <section className="card padded stack" aria-label="Columns">
      <h2>Columns</h2>
      <div className="import-fields">{shown.map(fieldFor)}</div>
      {shown.length < columns.length && (
        <div className="actions">
          <Button onClick={() => setShowsAll(true)}>
            Show {counted(columns.length - shown.length, 'other column')}
          </Button>
        </div>
      )}
    </section>
  );
}
