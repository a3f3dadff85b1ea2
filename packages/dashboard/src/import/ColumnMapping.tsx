import {
  canRepeat,
  IMPORT_FIELD_LABELS,
  IMPORT_FIELDS,
  type ImportColumn,
  type ImportMapping,
  type ImportTarget,
} from '@mbi/domain/src/imports';
import { type ReactElement, useState } from 'react';

import { Button } from '../components/Button';
import { SelectField } from '../components/Field';
import { PlaceOptions } from './PlaceOptions';
import { counted } from './words';

/** In a wider file, the columns that are not imported start out of sight. */
const ALL_SHOWN_UP_TO = 10;

interface Props {
  columns: ImportColumn[];
  mapping: ImportMapping;
  onChange(mapping: ImportMapping): void;
}

export function ColumnMapping({ columns, mapping, onChange }: Props): ReactElement {
  const [showsAll, setShowsAll] = useState(columns.length <= ALL_SHOWN_UP_TO);
  const targetOf = ({ heading, target }: ImportColumn): ImportTarget =>
    Object.hasOwn(mapping, heading) ? mapping[heading]! : target;
  const used = columns.filter(
    column => column.target !== 'ignore' || Object.hasOwn(mapping, column.heading),
  );
  const shown = showsAll || used.length === 0 ? columns : used;

  const choose = (heading: string, target: ImportTarget): void => {
    // The columns in use are all stated, so that changing one does not move the others.
    const others = columns.flatMap((column): [string, ImportTarget][] => {
      const isDisplaced = targetOf(column) === target && !canRepeat(target);
      return used.includes(column)
        ? [[column.heading, isDisplaced ? 'ignore' : targetOf(column)]]
        : [];
    });
    onChange({ ...Object.fromEntries(others), [heading]: target });
  };

  return (
    <>
      <div className="import-fields">
        {shown.map(column => (
          <SelectField
            key={column.heading}
            label={column.heading}
            hint={column.example ?? 'Empty'}
            value={targetOf(column)}
            data-ignored={targetOf(column) === 'ignore'}
            onChange={({ target }) => choose(column.heading, target.value as ImportTarget)}
          >
            <option value="ignore">Not imported</option>
            {IMPORT_FIELDS.map(field => (
              <option key={field} value={field}>
                {IMPORT_FIELD_LABELS[field]}
              </option>
            ))}
            <PlaceOptions prefix="Quantity in " />
          </SelectField>
        ))}
      </div>
      {shown.length < columns.length && (
        <div className="actions">
          <Button onClick={() => setShowsAll(true)}>
            Show {counted(columns.length - shown.length, 'other column')}
          </Button>
        </div>
      )}
    </>
  );
}
