import type { Branch } from '../records';
import { laterOf } from '../time';
import type { Books } from './books';
import { type CatalogueKind, createRecord, editRecord, retirementRules } from './lifecycle';
import type { Rule } from './rule';

export function unitsInBranch(books: Books, branchId: string): number {
  return books.zonesOf(branchId).reduce((sum, zone) => sum + books.unitsInZone(zone.id), 0);
}

const branches: CatalogueKind<Branch> = {
  noun: 'branch',
  editableFields: ['name', 'kind'],
  find: (books, id) => books.branch(id),
  unitsHeld: unitsInBranch,
  check: () => {},
  logAs: branch => ({ type: 'branch_changed', itemId: null, branchId: branch.id }),
  write(books, branch) {
    const { deletedAt } = branch;
    if (!deletedAt) return { branches: [branch] };
    const zones = books
      .zonesOf(branch.id)
      .map(zone => ({ ...zone, deletedAt, updatedAt: laterOf(zone.updatedAt, deletedAt) }));
    return { branches: [branch], zones };
  },
};

const create: Rule<'branch.create'> = (payload, context) =>
  createRecord(branches, payload, context);
const update: Rule<'branch.update'> = (payload, context) => editRecord(branches, payload, context);

export const branchRules = { create, update, ...retirementRules(branches) };
