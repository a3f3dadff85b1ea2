import type {
  ActivityType,
  AdjustmentEntry,
  CatalogueEntry,
  MemberEntry,
  Unlogged,
} from './activity';
import type { Operation } from './operations';
import { formatDelta, formatQuantity } from './quantity';
import { REASONS } from './reasons';
import { DEFAULT_UNIT } from './records';
import type { Books } from './rules/books';
import { placeLabel } from './text';

export type Directory = Pick<Books, 'branch' | 'zone' | 'item'>;

/** A change in plain words: what it was about, what happened, and by how much. */
export interface Description {
  title: string;
  detail: string;
  amount: string | null;
}

export const ACTIVITY_TYPE_LABELS: Record<ActivityType, string> = {
  adjustment: 'Adjustments',
  transfer: 'Transfers',
  item_created: 'Items created',
  item_edited: 'Items edited',
  item_archived: 'Items archived',
  zone_changed: 'Zone changes',
  branch_changed: 'Branch changes',
  member_changed: 'Member changes',
};

type Noun = 'branch' | 'zone' | 'item';
type Action = CatalogueEntry['action'];

const ACTIONS: Record<Action, { verb: string; done: string }> = {
  create: { verb: 'Create', done: 'Created' },
  update: { verb: 'Edit', done: 'Edited' },
  archive: { verb: 'Archive', done: 'Archived' },
  restore: { verb: 'Restore', done: 'Restored' },
  delete: { verb: 'Delete', done: 'Deleted' },
};

/** "Depot › A › Aisle 3" */
export function zonePath(directory: Directory, zoneId: string): string {
  const zone = directory.zone(zoneId);
  return zone ? placeLabel(zone, directory.branch(zone.branchId)?.name) : 'Unknown zone';
}

function nameOf(directory: Directory, noun: Noun, id: string): string {
  if (noun === 'zone') return zonePath(directory, id);
  return directory[noun](id)?.name ?? `Unknown ${noun}`;
}

const route = (directory: Directory, ends: { fromZoneId: string; toZoneId: string }): string =>
  `${zonePath(directory, ends.fromZoneId)} → ${zonePath(directory, ends.toZoneId)}`;

const unitsOf = (directory: Directory, itemId: string, units: unknown): string =>
  `${formatQuantity(Number(units))} ${directory.item(itemId)?.unit ?? DEFAULT_UNIT}`;

export const fieldLabel = (field: string): string => (field === 'sku' ? 'SKU' : field);

/** A change that is yet to be applied, as an order: "Transfer 25 Bolt M6". */
export function describeOperation(directory: Directory, operation: Operation): Description {
  const { kind, payload } = operation;
  if (kind === 'stock.transfer') {
    const amount = formatQuantity(payload.quantity);
    const verb = payload.undoes ? 'Undo transfer of' : 'Transfer';
    const title = `${verb} ${amount} ${nameOf(directory, 'item', payload.itemId)}`;
    return { title, detail: route(directory, payload), amount };
  }
  if (kind === 'stock.adjust') {
    const { delta, reason, count, undoes } = payload;
    const verb = undoes ? `Undo “${REASONS[reason].label}” of` : REASONS[reason].verb;
    // Where the reason goes either way, only the sign tells which.
    const isSigned = !count && !undoes && REASONS[reason].sign === 0;
    const units = isSigned
      ? formatDelta(delta)
      : formatQuantity(count?.quantity ?? Math.abs(delta));
    return {
      title: `${verb} ${units} ${nameOf(directory, 'item', payload.itemId)}`,
      detail: zonePath(directory, payload.zoneId),
      amount: formatDelta(delta),
    };
  }
  if (kind === 'item.setMinimum') {
    const branch = nameOf(directory, 'branch', payload.branchId);
    const minimum = payload.minimum === null ? 'none' : formatQuantity(payload.minimum);
    const title = `Set minimum of ${nameOf(directory, 'item', payload.id)}`;
    return { title, detail: `New minimum in ${branch}: ${minimum}`, amount: null };
  }
  if (kind === 'item.addBarcode') {
    const title = `Add barcode to ${nameOf(directory, 'item', payload.id)}`;
    const units = unitsOf(directory, payload.id, payload.units ?? 1);
    return { title, detail: `${payload.barcode} for ${units}`, amount: null };
  }
  if (kind === 'item.removeBarcode') {
    const title = `Remove barcode from ${nameOf(directory, 'item', payload.id)}`;
    return { title, detail: payload.barcode, amount: null };
  }
  const [noun, action] = kind.split('.') as [Noun, Action];
  const name = 'name' in payload ? payload.name : nameOf(directory, noun, payload.id);
  const edits = Object.entries('changes' in payload ? payload.changes : {}).map(
    ([field, value]) => `New ${fieldLabel(field)}: ${value ?? 'none'}`,
  );
  const place = 'branchId' in payload ? nameOf(directory, 'branch', payload.branchId) : '';
  const barcode = 'barcode' in payload ? payload.barcode : '';
  const detail = barcode || place || edits.join(' · ');
  return { title: `${ACTIONS[action].verb} ${noun} ${name}`, detail, amount: null };
}

function adjustmentDeed(adjustment: AdjustmentEntry['after']): string {
  const { reason, delta, counted, undoes, corrects } = adjustment;
  // An imported 0 moves nothing. It only gives the item a place in the zone.
  const isListing = reason === 'other' && delta === 0;
  const label = isListing ? 'Listed with no stock' : REASONS[reason].label;
  if (corrects) return 'Count corrected for a late change';
  if (undoes) return `Undid “${label}”`;
  if (counted !== null) return `Counted ${formatQuantity(counted)}`;
  return reason === 'other' && !isListing ? 'Adjusted' : label;
}

function memberDeed({ userId, before, after }: Unlogged<MemberEntry>): string {
  if (after.status === 'removed' && before?.status === 'invited') {
    return userId === after.userId ? 'Declined the invitation' : 'Invitation withdrawn';
  }
  if (after.status === 'removed') {
    return userId === after.userId ? 'Left the company' : 'Removed from the company';
  }
  if (before?.status === after.status) return `Role changed from ${before.role} to ${after.role}`;
  return `${after.status === 'invited' ? 'Invited' : 'Joined'} as ${after.role}`;
}

/** For an edit to one of an item's further codes or minimums. */
function describePartEdit(
  directory: Directory,
  { entityId, branchId, before, after }: Unlogged<CatalogueEntry>,
): string | undefined {
  if (!before || !after) return undefined;
  if ('minimum' in after) {
    const [from, to] = [before, after].map(({ minimum }) =>
      minimum ? formatQuantity(Number(minimum)) : 'none',
    );
    return `Minimum in ${nameOf(directory, 'branch', branchId ?? '')}: ${from} → ${to}`;
  }
  if (!('otherBarcode' in after)) return undefined;
  if (!after.otherBarcode) return `Removed barcode ${before.otherBarcode}`;
  const units = unitsOf(directory, entityId, after.units);
  return before.otherBarcode
    ? `Barcode ${after.otherBarcode} for ${formatQuantity(Number(before.units))} → ${units}`
    : `Added barcode ${after.otherBarcode} for ${units}`;
}

function describeCatalogueEntry(
  directory: Directory,
  entry: Unlogged<CatalogueEntry>,
): Description {
  const noun = entry.type.split('_')[0] as Noun;
  const edits = Object.entries(entry.action === 'update' ? (entry.after ?? {}) : {}).map(
    ([field, value]) =>
      `${fieldLabel(field)} ${entry.before?.[field] ?? 'none'} → ${value ?? 'none'}`,
  );
  return {
    title: nameOf(directory, noun, entry.entityId),
    detail:
      describePartEdit(directory, entry) ??
      [`${ACTIONS[entry.action].done} ${noun}`, ...edits].join(' · '),
    amount: null,
  };
}

/** A line of the activity log: "Bolt M6", "Received · Depot › A", "+50". */
export function describeEntry(
  directory: Directory & { personName(userId: string): string | undefined },
  entry: Unlogged,
): Description {
  switch (entry.type) {
    case 'adjustment':
      return {
        title: nameOf(directory, 'item', entry.after.itemId),
        detail: `${adjustmentDeed(entry.after)} · ${zonePath(directory, entry.after.zoneId)}`,
        amount: formatDelta(entry.after.delta),
      };
    case 'transfer':
      return {
        title: nameOf(directory, 'item', entry.after.itemId),
        detail: `${entry.after.undoes ? 'Undid transfer' : 'Transfer'} · ${route(directory, entry.after)}`,
        amount: formatQuantity(entry.after.quantity),
      };
    case 'member_changed': {
      const { userId, email } = entry.after;
      const title = (userId && directory.personName(userId)) || email || 'A new member';
      return { title, detail: memberDeed(entry), amount: null };
    }
    default:
      return describeCatalogueEntry(directory, entry);
  }
}
