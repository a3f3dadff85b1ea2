import type { Zone } from '../records';
import { placeKeyOf, placeLabel } from '../text';
import {
  type CatalogueKind,
  createRecord,
  describeHolding,
  editRecord,
  retirementRules,
} from './lifecycle';
import { existing, refuse, refuseIfArchived, type Rule } from './rule';

const zones: CatalogueKind<Zone> = {
  noun: 'zone',
  editableFields: ['name', 'aisle', 'shelf'],
  find: (books, id) => books.zone(id),
  unitsHeld: (books, id) => books.unitsInZone(id),
  check(books, zone, before) {
    const branch = existing('branch', books.branch(zone.branchId));
    if (!before) refuseIfArchived(branch, 'it takes no new zones');
    const twin = books.zoneByPlace(zone.branchId, placeKeyOf(zone));
    if (twin && twin.id !== zone.id) {
      const state = twin.archived ? ' (archived)' : '';
      refuse('duplicate_zone', `${branch.name} already has the zone ${placeLabel(twin)}${state}`);
    }
    const units = zone.archived && !before?.archived ? books.unitsInZone(zone.id) : 0;
    if (units > 0) {
      refuse('holds_stock', `${describeHolding(zone, units)}. Empty it before archiving it`);
    }
  },
  logAs: zone => ({ type: 'zone_changed', itemId: null, branchId: zone.branchId }),
  write: (_books, zone) => ({ zones: [zone] }),
};

const create: Rule<'zone.create'> = ({ aisle = null, shelf = null, ...named }, context) =>
  createRecord(zones, { ...named, aisle, shelf, countedAt: null, countedBy: null }, context);
const update: Rule<'zone.update'> = (payload, context) => editRecord(zones, payload, context);

export const zoneRules = { create, update, ...retirementRules(zones) };
