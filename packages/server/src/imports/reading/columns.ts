import type { Branch } from '@mbi/domain';
import {
  canRepeat,
  IMPORT_FIELD_LABELS,
  IMPORT_FIELDS,
  type ImportField,
  type ImportLocation,
  type ImportMapping,
  type ImportTarget,
} from '@mbi/domain/src/imports';

import { headingKeyOf, type Meaning, recognise } from './headings';
import { badOption } from './refusals';

export const isLocation = (target: ImportTarget): target is ImportLocation => target.includes(':');

type Targets = (ImportTarget | undefined)[];

function correctedTargets(headings: string[], mapping: ImportMapping): Targets {
  const targets: Targets = headings.map(() => undefined);
  for (const [heading, target] of Object.entries(mapping)) {
    const index = headings.includes(heading)
      ? headings.indexOf(heading)
      : headings.findIndex(other => headingKeyOf(other) === headingKeyOf(heading));
    if (index < 0) {
      throw badOption(`The file has no column “${heading}”. It has: ${headings.join(', ')}.`);
    }
    targets[index] = target;
  }
  for (const field of IMPORT_FIELDS) {
    if (!canRepeat(field) && targets.indexOf(field) !== targets.lastIndexOf(field)) {
      throw badOption(`Only one column can be mapped to ${IMPORT_FIELD_LABELS[field]}.`);
    }
  }
  return targets;
}

/** "Depot", "Qty Depot" and "Stock (Depot)" are the quantities of the branch Depot. */
function locationOf(heading: string, branches: Branch[]): ImportLocation | undefined {
  const key = headingKeyOf(heading);
  const named = branches.filter(branch => {
    const name = headingKeyOf(branch.name);
    if (!name || !key.includes(name)) return false;
    const rest = key.replace(name, '').replace(/^current/, '');
    return rest === '' || recognise(rest)?.meaning === 'quantity';
  });
  return named.length === 1 ? `branch:${named[0]?.id}` : undefined;
}

/** What each column holds: as the user corrected it, or else as its heading suggests. */
export function mapColumns(
  headings: string[],
  mapping: ImportMapping,
  branches: Branch[],
): ImportTarget[] {
  const targets = correctedTargets(headings, mapping);
  const recognitions = headings.map(recognise);
  const locations = headings.map(heading => locationOf(heading, branches));
  // A lone "Shop" or "Warehouse" beside a quantity column names each row's branch.
  const hasQuantity = recognitions.some(
    (found, index) => found?.meaning === 'quantity' && !locations[index],
  );
  if (!hasQuantity || locations.filter(Boolean).length > 1) {
    locations.forEach((location, index) => (targets[index] ??= location));
  }

  const unmapped = (meaning: Meaning): number[] =>
    recognitions
      .flatMap((found, index) =>
        found?.meaning === meaning && !targets[index] ? { index, rank: found.rank } : [],
      )
      .sort((a, b) => a.rank - b.rank)
      .map(({ index }) => index);
  const assign = (field: ImportField, meaning: Meaning): void => {
    const [best] = unmapped(meaning);
    if (best !== undefined && !targets.includes(field)) targets[best] = field;
  };
  // Beside a column for each location, "Quantity" is their total and "Branch" has no meaning.
  const byLocation = targets.some(target => target && isLocation(target));
  for (const field of IMPORT_FIELDS.filter(canRepeat)) {
    for (const index of unmapped(field)) targets[index] = field;
  }
  for (const field of IMPORT_FIELDS) {
    if (!byLocation || (field !== 'quantity' && field !== 'branch')) assign(field, field);
  }
  if (!byLocation) assign('branch', 'location');
  assign('zone', 'location');
  return targets.map(target => target ?? 'ignore');
}
