import type { CompanyView, DeviceState } from '@mbi/sync';

import type { Phone } from '../world/phone';
import { add, linesOf, linesOfEntry, ownEntries } from './arithmetic';
import type { Journal } from './journal';

/** Checks every state that one device publishes. A run is short, so its whole log is on show. */
export class ScreenOracle {
  private lastView: CompanyView | null = null;
  /** The newest confirmed entry shown of each company, while the device has held it unbroken. */
  private readonly newestEntryIds = new Map<string, string | undefined>();

  constructor(
    private readonly phone: Phone,
    private readonly journal: Journal,
  ) {}

  check({ view, user, phase }: DeviceState): void {
    if (phase === 'signedOut') this.newestEntryIds.clear();
    if (!view || view === this.lastView) return;
    this.lastView = view;
    this.checkOwnership(view, user?.email);
    this.checkRestoreNotice(view);
    if (view.isRemoved) this.require(view.branches().length === 0, 'data after a removal');
    if (!view.isLoaded) return;
    this.checkChanges(view, user?.email);
    this.checkQuantities(view);
  }

  private require(isTrue: unknown, shown: string): void {
    if (!isTrue) this.journal.require(false, `${this.phone.name} showed ${shown}`);
  }

  private checkOwnership(view: CompanyView, email: string | undefined): void {
    for (const { operation } of [...view.waiting, ...view.rejected]) {
      const author = this.journal.saved.get(operation.id)?.email ?? email;
      this.require(author === email, `${operation.id} of ${author} to ${email}`);
    }
    const showsEmail = view.activity().some(e => e.type === 'member_changed' && e.after.email);
    this.require(!showsEmail || ['owner', 'admin'].includes(view.role), 'emails below admin');
  }

  private checkRestoreNotice(view: CompanyView): void {
    const entryIds = view.activity().flatMap(entry => entry.id ?? []);
    const newest = this.newestEntryIds.get(view.companyId);
    const isWoundBack = view.isLoaded && newest && !entryIds.includes(newest);
    this.require(
      !isWoundBack || view.banners().some(({ kind }) => kind === 'restore'),
      'an older history with no word of a restore',
    );
    this.newestEntryIds.set(view.companyId, entryIds[0]);
  }

  /** Each change is in exactly one place: waiting, rejected, or in the confirmed log. */
  private checkChanges(view: CompanyView, email: string | undefined): void {
    const confirmed = ownEntries(view.activity()).filter(entry => entry.id);
    const queued = [...view.waiting, ...view.rejected];
    const fresh = queued.filter(({ operation }) => !operation.resent);
    const ids = [...confirmed.map(e => e.entityId), ...fresh.map(({ operation }) => operation.id)];
    this.require(new Set(ids).size === ids.length, 'one change twice');
    const shown = new Set([...ids, ...queued.map(({ operation }) => operation.id)]);
    for (const saved of this.journal.savedOn(this.phone, email, view.companyId)) {
      const { operation, isWithdrawn, withdrawalsUnderWay } = saved;
      if (shown.has(operation.id) || linesOf(operation).length === 0) continue;
      const mayBeGone = isWithdrawn || withdrawalsUnderWay || this.journal.mayBeLost(operation.id);
      this.require(mayBeGone, `no trace of ${operation.id}`);
    }
  }

  /** Half a transfer, or a change counted twice, makes a figure differ from the log beside it. */
  private checkQuantities(view: CompanyView): void {
    const sums = add(new Map(), view.activity().flatMap(linesOfEntry));
    const itemIds = view.searchItemIds('', 'all');
    const zones = view.branches().flatMap(branch => view.zonesOf(branch.id));
    let unitsShown = 0;
    for (const { id: zoneId } of zones) {
      const listed = view.itemIdsInZone(zoneId);
      let units = 0;
      for (const itemId of itemIds) {
        const [quantity, sum] = [view.quantity(itemId, zoneId), sums.get(itemId + zoneId) ?? 0];
        this.require(quantity === sum, `${quantity} where its movements add up to ${sum}`);
        this.require(quantity >= 0, 'a negative quantity');
        const belongs = quantity > 0 || view.isLevelPending(itemId, zoneId);
        this.require(listed.includes(itemId) === belongs, 'a wrong list of a zone’s items');
        units += quantity;
      }
      this.require(view.unitsInZone(zoneId) === units, 'a wrong total for a zone');
      unitsShown += units;
    }
    const unitsMoved = [...sums.values()].reduce((total, sum) => total + sum, 0);
    this.require(unitsShown === unitsMoved, `${unitsShown} units in all, not ${unitsMoved}`);
  }
}
