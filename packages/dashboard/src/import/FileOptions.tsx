import {
  IMPORT_ENCODINGS,
  type ImportQuery,
  type ImportQuestion,
  type ImportResult,
} from '@mbi/domain/src/imports';
import { type ReactElement, useState } from 'react';

import { useCompany } from '../company/useCompany';
import { Button } from '../components/Button';
import { SelectField, TextField } from '../components/Field';
import { PlaceOptions } from './PlaceOptions';
import type { OpenImport } from './useImport';

const QUESTIONS: Record<ImportQuestion, string> = {
  zoneId: 'Where do these rows go?',
  at: 'When did these goods move?',
  encoding: 'Some letters cannot be read. Excel on Windows mostly saves Western European.',
  decimal: 'Is 1.200 twelve hundred, or a little over one?',
  dateOrder: 'Is 01/02 the first of February, or January the second?',
  countDay: 'Some rows have no time, and their item was counted that day.',
  overlap: 'Another file has booked some of these items on the same days.',
};

const CHOICES = {
  encoding: { label: 'Encoding', options: { '': 'As the file shows', ...IMPORT_ENCODINGS } },
  decimal: {
    label: 'Decimal mark',
    options: { '': 'As the file shows', point: 'Point: 1,200.00', comma: 'Comma: 1.200,00' },
  },
  dateOrder: {
    label: 'Dates',
    options: { '': 'As the file shows', dmy: 'Day first: 31/01', mdy: 'Month first: 01/31' },
  },
  countDay: {
    label: 'On the day of a count, goods moved',
    options: { '': 'Choose', before: 'Before the count', after: 'After the count' },
  },
  overlap: {
    label: 'Does this file include those units?',
    options: {
      '': 'Choose',
      included: 'Yes: book only the rest',
      extra: 'No: book all of it',
    },
  },
};
type Choice = keyof typeof CHOICES;
const ONLY_IF_ASKED = new Set<Choice>(['countDay', 'overlap']);

/** What the file does not say. A choice about how it is written shows once it is needed. */
export function FileOptions(props: { open: OpenImport; result?: ImportResult }): ReactElement {
  const { open, result } = props;
  const { query, change } = open;
  const { zoneId, branchId, sheet, as } = query;
  const { company, today } = useCompany();
  const [showsAll, setShowsAll] = useState(false);
  const isStock = as === 'stock';
  const questionOf = (name: ImportQuestion): string | undefined =>
    result?.questions.includes(name) ? QUESTIONS[name] : undefined;
  const applies = (name: Choice): boolean =>
    name === 'encoding' ? !result?.sheet : name === 'decimal' || !isStock;
  const isOffered = (name: Choice): boolean =>
    applies(name) &&
    Boolean(query[name] ?? questionOf(name) ?? (showsAll && !ONLY_IF_ASKED.has(name)));

  const choosePlace = (location: string): void => {
    const [kind, id] = location.split(':');
    change({
      zoneId: kind === 'zone' ? id : undefined,
      branchId: kind === 'branch' ? id : undefined,
    });
  };
  const choose = (name: Choice | 'sheet', value: string): void => {
    const changesHeadings = name === 'encoding' || name === 'sheet';
    change({
      [name]: value || undefined,
      ...(changesHeadings && { mapping: undefined }),
    } as ImportQuery);
  };

  return (
    <section className="card padded import-fields import-options" aria-label="About the file">
      <SelectField
        label={`${isStock ? 'Zone' : 'Branch'} for rows that name none`}
        hint={isStock ? undefined : 'Each item’s own shelf there is used'}
        error={questionOf('zoneId')}
        value={zoneId ? `zone:${zoneId}` : branchId ? `branch:${branchId}` : ''}
        onChange={({ target }) => choosePlace(target.value)}
      >
        <option value="">None</option>
        <PlaceOptions />
      </SelectField>
      <TextField
        label={isStock ? 'Counted at' : 'Time for rows without a date'}
        hint={`${isStock ? 'Now, if left empty. ' : ''}Times are in ${company.timeZone}`}
        error={questionOf('at')}
        type="datetime-local"
        min="1970-01-02T00:00"
        max={`${today}T23:59`}
        defaultValue={query.at}
        onChange={({ target }) =>
          target.validity.rangeUnderflow || change({ at: target.value || undefined })
        }
      />
      {result && result.sheets.length > 1 && (
        <SelectField
          label="Sheet"
          value={sheet ?? result.sheet ?? ''}
          onChange={({ target }) => choose('sheet', target.value)}
        >
          {result.sheets.map(name => (
            <option key={name} value={name}>
              {name}
            </option>
          ))}
        </SelectField>
      )}
      {(Object.keys(CHOICES) as Choice[]).filter(isOffered).map(name => (
        <SelectField
          key={name}
          label={CHOICES[name].label}
          error={questionOf(name)}
          value={query[name] ?? ''}
          onChange={({ target }) => choose(name, target.value)}
        >
          {Object.entries(CHOICES[name].options).map(([value, label]) => (
            <option key={value} value={value}>
              {label}
            </option>
          ))}
        </SelectField>
      ))}
      {!showsAll && (
        <Button variant="quiet" onClick={() => setShowsAll(true)}>
          More options
        </Button>
      )}
    </section>
  );
}
