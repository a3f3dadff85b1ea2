import { isStockOperation, type Operation, type OperationKind, zoneIdsOf } from '../operations';
import type { Outcome, Rejection } from '../outcomes';
import { can, explainForbidden, type Permission, type Role } from '../roles';
import { earlierOf, laterOf, toIso } from '../time';
import { adjust } from './adjust';
import type { Books, Effects } from './books';
import { branchRules } from './branches';
import { addBarcode, removeBarcode, setMinimum } from './itemParts';
import { itemRules } from './items';
import { overlapNoticeOf } from './overlaps';
import { Refusal, refuse, type Rule } from './rule';
import { transfer } from './transfer';
import { zoneRules } from './zones';

const RULES: { [Kind in OperationKind]: [Permission, Rule<Kind>] } = {
  'stock.adjust': ['moveStock', adjust],
  'stock.transfer': ['moveStock', transfer],
  'branch.create': ['editBranches', branchRules.create],
  'branch.update': ['editBranches', branchRules.update],
  'branch.archive': ['editBranches', branchRules.archive],
  'branch.restore': ['editBranches', branchRules.restore],
  'branch.delete': ['editBranches', branchRules.delete],
  'zone.create': ['editZones', zoneRules.create],
  'zone.update': ['editZones', zoneRules.update],
  'zone.archive': ['editZones', zoneRules.archive],
  'zone.restore': ['editZones', zoneRules.restore],
  'zone.delete': ['editZones', zoneRules.delete],
  'item.create': ['editItems', itemRules.create],
  'item.update': ['editItems', itemRules.update],
  'item.archive': ['editItems', itemRules.archive],
  'item.restore': ['editItems', itemRules.restore],
  'item.delete': ['editItems', itemRules.delete],
  'item.addBarcode': ['editItems', addBarcode],
  'item.removeBarcode': ['editItems', removeBarcode],
  'item.setMinimum': ['editItems', setMinimum],
};

export interface Actor {
  userId: string;
  role: Role;
  /** The server's clock. A device leaves it out, and its times stand as they are. */
  now?: string;
}

export type Decision =
  { effects: Effects; rejection?: undefined } | { effects?: undefined; rejection: Rejection };

/** When the user acted, by the device's clock. */
function actedAt({ payload, clientCreatedAt }: Operation): string {
  return 'updatedAt' in payload ? payload.updatedAt : clientCreatedAt;
}

/**
 * The latest time that an operation can have: the server's, or just enough more to follow what its
 * levels have seen. Otherwise a count and then a sale, cut to one time, would swap places.
 */
function latestTime(books: Books, operation: Operation, now: string): string {
  if (!isStockOperation(operation)) return now;
  const { payload } = operation;
  return zoneIdsOf(operation).reduce((latest, zoneId) => {
    const { updatedAt = now, countedAt } = books.level(payload.itemId, zoneId) ?? {};
    if ('count' in payload && payload.count) return laterOf(latest, updatedAt);
    return countedAt ? laterOf(latest, toIso(Date.parse(countedAt) + 1)) : latest;
  }, now);
}

/** What an operation does to the books, or why it is refused. It changes nothing. */
export function decide(books: Books, operation: Operation, { userId, role, now }: Actor): Decision {
  const [permission, rule] = RULES[operation.kind] as [Permission, Rule<OperationKind>];
  const claimed = actedAt(operation);
  const at = now && claimed > now ? earlierOf(claimed, latestTime(books, operation, now)) : claimed;
  const { id: operationId, companyId, payload } = operation;
  try {
    if (!can(role, permission)) refuse('forbidden', explainForbidden(role, permission));
    const effects = rule(payload, { books, companyId, operationId, userId, at, now });
    // That later work has replaced a change which is only sent again is no news to its author.
    const notice = operation.resent ? undefined : effects.notice;
    return { effects: { ...effects, notice, ...overlapNoticeOf(books, operation, at) } };
  } catch (thrown) {
    if (thrown instanceof Refusal) return { rejection: thrown.rejection };
    throw thrown;
  }
}

export function outcomeOf(id: string, { effects, rejection }: Decision): Outcome {
  if (rejection) return { id, status: 'rejected', ...rejection };
  const { delta, notice, countAgainIn } = effects;
  return {
    id,
    status: 'applied',
    ...(delta !== undefined && { delta }),
    ...(notice && { notice }),
    ...(countAgainIn && { countAgainIn }),
  };
}
