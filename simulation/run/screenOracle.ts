import type { Role } from '@mbi/domain';
import type { CompanyView, DeviceState, TallyLine } from '@mbi/sync';

import type { Phone } from '../world/phone';
import { add, linesOf, linesOfEntry, ownEntries } from './arithmetic';
import type { Journal } from './journal';

/** Checks every state that one device publishes. A run is short, so its whole log is on show. */
export class ScreenOracle {
  private lastView: CompanyView | null = null;
  /** What was last shown of each company, while the device has held it unbroken. */
  private readonly lastShown = new Map<string, { newestEntryId?: string; role: Role }>();

  constructor(
    private readonly phone: Phone,
    private readonly journal: Journal,
    private readonly hasWrongClocks: boolean,
  ) {}

  /** A device that has erased its copy, even of a company that is not open, has no history left. */
  forgetHistory(companyId: string): void {
    delete this.lastShown.get(companyId)?.newestEntryId;
  }

  check({ view, user, phase }: DeviceState): void {
    if (phase === 'signedOut') this.lastShown.clear();
    if (!view || view === this.lastView) return;
    this.lastView = view;
    this.checkOwnership(view, user?.email);
    this.noteNotices(view);
    if (view.isRemoved) this.checkRemoval(view);
    if (!view.isLoaded) return void this.lastShown.delete(view.companyId);
    this.checkBanners(view);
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

  private noteNotices(view: CompanyView): void {
    for (const notice of view.notices()) {
      this.journal.witnessNotice(notice);
      this.require(this.hasWrongClocks || !notice.message.includes('clock'), 'a false alarm');
    }
  }

  private checkRemoval(view: CompanyView): void {
    this.require(view.branches().length === 0, 'data after a removal');
    const listedIds = new Set(view.strandedTallyLines().map(({ id }) => id));
    const isListed = ({ id, scanned, quantity }: TallyLine): boolean =>
      listedIds.has(id) || !scanned || quantity === 0;
    this.require(
      view.tallies.every(({ lines }) => lines.every(isListed)),
      'a tally’s lines nowhere',
    );
  }

  private checkBanners(view: CompanyView): void {
    const kinds = view.banners().map(({ kind }) => kind);
    const entryIds = view.activity().flatMap(entry => entry.id ?? []);
    const { newestEntryId, role = view.role } = this.lastShown.get(view.companyId) ?? {};
    const isWoundBack = newestEntryId && !entryIds.includes(newestEntryId);
    this.require(!isWoundBack || kinds.includes('restore'), 'an older history with no word');
    this.require(role === view.role || kinds.includes('role'), 'another role with no word');
    this.lastShown.set(view.companyId, { newestEntryId: entryIds[0], role: view.role });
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
      const isInStagedPage = view.pullProgress && this.journal.resentIds.has(operation.id);
      const mayBeGone = isWithdrawn || withdrawalsUnderWay || saved.isErased || isInStagedPage;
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
