import {
  canRepeat,
  type ImportColumn,
  type ImportMapping,
  type ImportTarget,
} from '@mbi/domain/src/imports';

export const targetOf = (
  { heading, target }: ImportColumn,
  mapping: ImportMapping,
): ImportTarget => (Object.hasOwn(mapping, heading) ? mapping[heading]! : target);

export const isInUse = (column: ImportColumn, mapping: ImportMapping): boolean =>
  column.target !== 'ignore' || Object.hasOwn(mapping, column.heading);

/** The columns in use are all stated, so that changing one does not move the others. */
export function remapped(
  columns: ImportColumn[],
  mapping: ImportMapping,
  heading: string,
  target: ImportTarget,
): ImportMapping {
  const others = columns
    .filter(column => isInUse(column, mapping))
    .map(column => {
      const isDisplaced = targetOf(column, mapping) === target && !canRepeat(target);
      return [column.heading, isDisplaced ? 'ignore' : targetOf(column, mapping)];
    });
  return { ...Object.fromEntries(others), [heading]: target };
}
