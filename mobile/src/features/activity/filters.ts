import { ACTIVITY_TYPE_LABELS, ACTIVITY_TYPES, type ActivityFilter } from '@mbi/domain';
import type { CompanyView } from '@mbi/sync';

export type FilterField = keyof ActivityFilter;
/** Items are too many for a plain list, and have a picker of their own. */
type ListedField = Exclude<FilterField, 'itemId'>;

interface Filter {
  label: string;
  nameOf(view: CompanyView, value: string): string | undefined;
}

function labelOfBranch(view: CompanyView, id: string): string | undefined {
  const branch = view.branch(id);
  return branch?.deletedAt ? `${branch.name} (deleted)` : branch?.name;
}

export const FILTERS: Record<FilterField, Filter> = {
  branchId: { label: 'Branch', nameOf: labelOfBranch },
  itemId: { label: 'Item', nameOf: (view, id) => view.item(id)?.name },
  userId: { label: 'User', nameOf: (view, id) => view.personName(id) ?? 'A member' },
  type: {
    label: 'Type',
    nameOf: (_view, type) => ACTIVITY_TYPE_LABELS[type as (typeof ACTIVITY_TYPES)[number]],
  },
};

export const FILTER_LISTS: Record<
  ListedField,
  { all: string; valuesOf(view: CompanyView): readonly string[] }
> = {
  branchId: {
    all: 'All branches',
    valuesOf: view => [...view.branches(), ...view.deletedBranches()].map(({ id }) => id),
  },
  userId: { all: 'All users', valuesOf: view => view.personIds() },
  type: { all: 'All types', valuesOf: () => ACTIVITY_TYPES },
};
