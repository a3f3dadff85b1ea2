import { isDeepStrictEqual } from 'node:util';

import {
  type ActivityEntry,
  barcodeKeysOf,
  CLOCK_TOLERANCE_MS,
  isStockOperation,
} from '@mbi/domain';
import type { CompanyView } from '@mbi/sync';

import type { Records } from '../world/office';
import { add, linesOf, linesOfEntry, ownEntries, type Quantities } from './arithmetic';
import { fieldsWrittenBy, valueOf } from './itemFields';
import type { Journal } from './journal';

/** One company as the server's public calls give it. */
export interface ServerState extends Records {
  companyId: string;
  log: ActivityEntry[];
}

/** The last checks of a run, when the faults have stopped and every queue has drained. */
export class FinalOracle {
  constructor(
    private readonly journal: Journal,
    private readonly states: readonly ServerState[],
  ) {}

  checkServer(): void {
    for (const state of this.states) {
      this.checkLedger(state);
      this.checkAppliedOnce(state);
      this.checkLastWrites(state);
      this.checkCodes(state);
    }
  }

  checkView(who: string, view: CompanyView, isMember: boolean): void {
    this.requireSame(`whether ${who} was removed`, view.isRemoved, !isMember);
    const state = this.states.find(({ companyId }) => companyId === view.companyId);
    if (!state || !isMember) return;
    const same = (what: string, shown: unknown, held: unknown): void =>
      this.requireSame(`${what} on ${who}`, shown, held);
    const liveIds = (records: readonly { id: string; deletedAt: string | null }[]): string[] =>
      records.flatMap(({ id, deletedAt }) => (deletedAt ? [] : id)).sort();
    for (const branch of state.branches) same('a branch', view.branch(branch.id), branch);
    for (const zone of state.zones) same('a zone', view.zone(zone.id), zone);
    for (const item of state.items) {
      same('an item', view.item(item.id), item);
      for (const key of item.deletedAt ? [] : barcodeKeysOf(item)) {
        same(`the holder of ${key}`, view.itemByBarcode(key)?.id, item.id);
      }
    }
    for (const { itemId, zoneId, quantity } of state.stockLevels) {
      same('a quantity', view.quantity(itemId, zoneId), quantity);
    }
    const zones = view.branches().flatMap(({ id }) => view.zonesOf(id));
    same('the zones', liveIds(zones), liveIds(state.zones));
    same('the items', [...view.searchItemIds('', 'all')].sort(), liveIds(state.items));
    const idOf = ({ id }: { id?: string }): string | undefined => id;
    same('the log', view.activity().map(idOf), state.log.map(idOf));
  }

  /** `listedIds` are the changes that their authors can see as rejected, or as lines of a tally. */
  checkPromise(listedIds: ReadonlySet<string>): void {
    const { journal } = this;
    for (const [id, { operation, isWithdrawn, isErased }] of journal.saved) {
      const outcome = journal.outcomes.get(id)?.outcome;
      const isApplied = outcome?.status === 'applied';
      const isRefused = listedIds.has(id) || (isWithdrawn && !journal.resentIds.has(id));
      journal.require(!isApplied || !isRefused, `${id} was applied, but shown as rejected`);
      const isMeant =
        !isStockOperation(operation) || journal.unwantedIds.has(id) || journal.retriedIds.has(id);
      const isAccountedFor = isApplied || listedIds.has(id) || (isWithdrawn && isMeant) || isErased;
      journal.require(isAccountedFor, `${id} was lost`);
      const itemId = 'itemId' in operation.payload ? operation.payload.itemId : '';
      const isTold =
        !isApplied ||
        !outcome.notice ||
        (outcome.countAgainIn?.every(zoneId => journal.toldToCountAtMs.has(itemId + zoneId)) ??
          journal.shownNoticeIds.has(id));
      journal.require(isTold, `the notice about ${id} was never shown`);
    }
    for (const id of journal.scanned.keys()) {
      journal.require(journal.saved.has(id) || listedIds.has(id), `the scans of ${id} were lost`);
    }
  }

  private requireSame(what: string, actual: unknown, expected: unknown): void {
    if (isDeepStrictEqual(actual, expected)) return;
    const values = `${JSON.stringify(actual)}, not ${JSON.stringify(expected)}`;
    this.journal.require(false, `${what} is ${values}`);
  }

  private checkLedger({ log, stockLevels }: ServerState): void {
    const sums: Quantities = new Map();
    for (const entry of log.toReversed()) {
      const lowest = Math.min(...add(sums, linesOfEntry(entry)).values());
      this.journal.require(lowest >= 0, `stock was ${lowest} after ${entry.entityId}`);
    }
    const levels = new Map(stockLevels.map(level => [level.id, level.quantity]));
    this.requireSame('stock against its movements', [...levels].sort(), [...sums].sort());
  }

  private checkAppliedOnce({ companyId, log }: ServerState): void {
    const entries = ownEntries(log);
    const applied = [...this.journal.outcomes.values()]
      .filter(({ outcome }) => outcome.status === 'applied')
      .map(({ operation }) => operation)
      .filter(operation => operation.companyId === companyId && linesOf(operation).length > 0);
    // The owner, who uses no phone, made the oldest entry.
    const ownerId = log.at(-1)?.userId;
    const loggedIds = entries.filter(e => e.userId !== ownerId).map(entry => entry.entityId);
    const appliedIds = applied.map(({ id }) => id);
    this.requireSame('the list of movements', loggedIds.reverse(), appliedIds);
    for (const operation of applied) {
      const { id, payload } = operation;
      const entry = entries.find(({ entityId }) => entityId === id);
      // The server works out what a count or an undo moves.
      if (!entry || 'count' in payload || 'undoes' in payload) continue;
      this.requireSame(`what ${id} moved`, linesOfEntry(entry), linesOf(operation));
    }
  }

  private checkCodes({ items }: ServerState): void {
    const keys = items.flatMap(item => (item.deletedAt ? [] : barcodeKeysOf(item)));
    this.requireSame('the list of codes', keys, [...new Set(keys)]);
  }

  private checkLastWrites({ items, log }: ServerState): void {
    for (const item of items) {
      const winners = new Map<string, { atMs: number; value: unknown }>();
      // The journal does not hold the making of the first items.
      const made = log.find(entry => entry.type === 'item_created' && entry.entityId === item.id);
      for (const field of ['name', 'unit'] as const) {
        if (made?.type === 'item_created')
          winners.set(field, { atMs: Date.parse(made.at), value: made.after?.[field] });
      }
      for (const { operation, outcome, arrivedAtMs } of this.journal.outcomes.values()) {
        if (outcome.status !== 'applied') continue;
        const atMs = Math.min(Date.parse(operation.clientCreatedAt), arrivedAtMs);
        for (const [field, value] of fieldsWrittenBy(operation, item.id)) {
          const heldMs = winners.get(field)?.atMs ?? 0;
          if (atMs >= heldMs || heldMs > arrivedAtMs + CLOCK_TOLERANCE_MS)
            winners.set(field, { atMs, value });
        }
      }
      for (const [field, { value }] of winners) {
        this.requireSame(`the ${field} of ${item.id}`, valueOf(item, field), value);
      }
    }
  }
}
