import { IMPORT_ENCODINGS, type ImportQuery, type ImportResult } from '@mbi/domain/src/imports';
import type { ReactElement } from 'react';

import { SelectField } from '../components/Field';
import { ColumnMapping } from './ColumnMapping';
import { PlaceOptions } from './PlaceOptions';

interface Props {
  preview: ImportResult;
  query: ImportQuery;
  onChange(changes: ImportQuery): void;
}

export function FileOptions({ preview, query, onChange }: Props): ReactElement {
  const { zoneId, branchId, sheet, decimal, encoding, mapping = {} } = query;
  const choosePlace = (location: string): void => {
    const [kind, id] = location.split(':');
    onChange({
      zoneId: kind === 'zone' ? id : undefined,
      branchId: kind === 'branch' ? id : undefined,
    });
  };
  return (
    <section className="card padded stack" aria-label="Columns">
      <h2>Columns</h2>
      <ColumnMapping
        key={preview.sheet}
        columns={preview.columns}
        mapping={mapping}
        onChange={changed => onChange({ mapping: changed })}
      />
      <div className="import-fields import-options">
        <SelectField
          label="Zone for rows that name none"
          value={zoneId ? `zone:${zoneId}` : branchId ? `branch:${branchId}` : ''}
          onChange={({ target }) => choosePlace(target.value)}
        >
          <option value="">None</option>
          <PlaceOptions />
        </SelectField>
        <SelectField
          label="Decimal mark"
          value={decimal ?? ''}
          onChange={({ target }) =>
            onChange({ decimal: (target.value || undefined) as ImportQuery['decimal'] })
          }
        >
          <option value="">As the file shows</option>
          <option value="point">Point: 1,200.00</option>
          <option value="comma">Comma: 1.200,00</option>
        </SelectField>
        {preview.sheet === null && (
          <SelectField
            label="Encoding"
            value={encoding ?? ''}
            onChange={({ target }) =>
              onChange({
                encoding: (target.value || undefined) as ImportQuery['encoding'],
                mapping: undefined,
              })
            }
          >
            <option value="">As the file shows</option>
            {Object.entries(IMPORT_ENCODINGS).map(([name, label]) => (
              <option key={name} value={name}>
                {label}
              </option>
            ))}
          </SelectField>
        )}
        {preview.sheets.length > 1 && (
          <SelectField
            label="Sheet"
            value={sheet ?? preview.sheet ?? ''}
            onChange={({ target }) => onChange({ sheet: target.value, mapping: undefined })}
          >
            {preview.sheets.map(name => (
              <option key={name} value={name}>
                {name}
              </option>
            ))}
          </SelectField>
        )}
      </div>
    </section>
  );
}
