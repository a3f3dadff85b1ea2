import { formatQuantity, sumOf } from '@mbi/domain';
import { type ImportKind, type ImportResult, LEFT_OUT_LABELS } from '@mbi/domain/src/imports';
import type { ReactElement } from 'react';

import { Headline } from '../reports/Headline';
import { counted } from './words';

const unitsIn = (parts: { units: number }[]): number => sumOf(parts, part => part.units);

function Parts({ title, parts }: { title: string; parts: [string, number][] }): ReactElement {
  return (
    <section className="import-parts" aria-label={title}>
      <h3>{title}</h3>
      <dl>
        {parts.map(([label, units]) => (
          <div key={label}>
            <dt>{label}</dt>
            <dd>{formatQuantity(units)}</dd>
          </div>
        ))}
      </dl>
    </section>
  );
}

function remarksOn({ created, rows, units, problems }: ImportResult, kind: ImportKind): string[] {
  const added = [
    created.items > 0 && counted(created.items, 'item'),
    created.zones > 0 && counted(created.zones, 'zone'),
    created.branches.length > 0 && counted(created.branches.length, 'branch', 'branches'),
  ].filter(Boolean);
  const dates = rows.flatMap(row => row.date?.slice(0, 10) ?? []).sort();
  const [first, last] = [dates[0], dates.at(-1)];
  const isCovered = Math.abs(units.after - units.before) !== Math.abs(unitsIn(units.booked));
  const lines = new Set(problems.map(problem => problem.line));
  const partial = rows.filter(row => row.action !== 'skip' && lines.has(row.line)).length;
  const toCheck = rows.filter(row => row.warnings.length > 0).length;
  return [
    added.length > 0 && `New: ${added.join(', ')}.`,
    first && (first === last ? `Dated ${first}.` : `Dated from ${first} to ${last}.`),
    kind !== 'stock' &&
      isCovered &&
      'What moved before an item was last counted goes into the reports, and leaves today’s stock as it is.',
    partial > 0 &&
      `${counted(partial, 'row')} with a problem in a cell: see “Partly left out” below.`,
    toCheck > 0 && `${counted(toCheck, 'row')} with a warning: see “To check” below.`,
  ].filter(remark => typeof remark === 'string');
}

/** Where every unit of the file goes, and what that makes of the company's stock. */
export function Summary({
  result,
  kind,
}: {
  result: ImportResult;
  kind: ImportKind;
}): ReactElement {
  const { inFile, booked, leftOut, before, after } = result.units;
  const newBranches = new Set(result.created.branches);
  return (
    <>
      <Headline
        figures={{
          'Units in the file': formatQuantity(inFile),
          Booked: formatQuantity(unitsIn(booked)),
          'Left out': formatQuantity(unitsIn(leftOut)),
          'Company’s stock': `${formatQuantity(before)} → ${formatQuantity(after)}`,
        }}
      />
      <div className="import-sums">
        {booked.length > 0 && (
          <Parts
            title={{ stock: 'Booked in', sold: 'Sold in', received: 'Received in' }[kind]}
            parts={booked.map(({ branch, units }) => [
              newBranches.has(branch) ? `${branch} (new branch)` : branch,
              units,
            ])}
          />
        )}
        {leftOut.length > 0 && (
          <Parts
            title="Left out, and why"
            parts={leftOut.map(({ reason, units, quantities }) => [
              `${LEFT_OUT_LABELS[reason]} (${counted(quantities, 'cell')})`,
              units,
            ])}
          />
        )}
      </div>
      <div className="import-remarks">
        {remarksOn(result, kind).map(remark => (
          <p key={remark}>{remark}</p>
        ))}
        {result.notices.map(notice => (
          <p key={notice}>{notice}</p>
        ))}
      </div>
    </>
  );
}
