import type { Unlogged } from '../activity';
import { barcodeKeysOf } from '../barcode';
import { type Movement, movementsOf } from '../movements';
import type { Operation } from '../operations';
import {
  type Branch,
  type CatalogueRecord,
  type Item,
  type StockLevel,
  stockLevelIdOf,
  type Zone,
} from '../records';
import { placeKeyOf, skuKeyOf } from '../text';
import type { Books, Effects } from './books';
import { type Actor, decide, type Decision } from './decide';
import { type Ledger, MemoryLedger } from './ledger';

/** A unique key of the changed records, which hides the base's holder once that has changed. */
class UniqueKey<T extends CatalogueRecord> {
  private readonly holderIds = new Map<string, string>();

  constructor(
    private readonly changed: ReadonlyMap<string, T>,
    private readonly keysOf: (record: T) => string[],
  ) {}

  note(record: T): void {
    if (!record.deletedAt)
      for (const key of this.keysOf(record)) this.holderIds.set(key, record.id);
  }

  find(key: string, baseHolder: T | undefined): T | undefined {
    const holder = this.changed.get(this.holderIds.get(key) ?? '');
    if (holder && !holder.deletedAt && this.keysOf(holder).includes(key)) return holder;
    return baseHolder && !this.changed.has(baseHolder.id) ? baseHolder : undefined;
  }
}

function addTo(totals: Map<string, number>, key: string, delta: number): void {
  totals.set(key, (totals.get(key) ?? 0) + delta);
}

/**
 * Operations applied over books that stay untouched: a batch on the server before its commit, or
 * the pending queue on a device. Its public collections are what changed.
 */
export class Draft implements Books {
  readonly branches = new Map<string, Branch>();
  readonly zones = new Map<string, Zone>();
  readonly items = new Map<string, Item>();
  readonly levels = new Map<string, StockLevel>();
  readonly entries: Unlogged[] = [];
  /** Net change of units, for each item and zone that a movement touched. */
  readonly itemDeltas = new Map<string, number>();
  readonly zoneDeltas = new Map<string, number>();
  /** The lines of undos and of operations that came out of order, until `reviewDraft` takes them. */
  readonly lateLines: Movement[] = [];

  private readonly lines: MemoryLedger;
  private entriesInLedger = 0;
  private readonly barcodes = new UniqueKey(this.items, barcodeKeysOf);
  private readonly skus = new UniqueKey(this.items, ({ sku }) => (sku ? [skuKeyOf(sku)] : []));
  private readonly places = new UniqueKey(this.zones, zone => [zone.branchId + placeKeyOf(zone)]);

  constructor(private readonly base: Books) {
    this.lines = new MemoryLedger(base);
  }

  apply(operation: Operation, actor: Actor): Decision {
    const decision = decide(this, operation, actor);
    if (decision.effects) this.record(decision.effects);
    return decision;
  }

  private record({ branches = [], zones = [], items = [], levels = [], entries }: Effects): void {
    for (const branch of branches) this.branches.set(branch.id, branch);
    for (const zone of zones) {
      this.zones.set(zone.id, zone);
      this.places.note(zone);
    }
    for (const item of items) {
      this.items.set(item.id, item);
      this.barcodes.note(item);
      this.skus.note(item);
    }
    for (const level of levels) this.levels.set(level.id, level);
    this.entries.push(...entries);
    const lines = entries.flatMap(movementsOf);
    for (const line of lines) {
      addTo(this.itemDeltas, line.itemId, line.delta);
      addTo(this.zoneDeltas, line.zoneId, line.delta);
    }
    const isLate = ({ undoes, corrects, madeAt }: Movement): boolean =>
      undoes !== null || corrects !== null || levels.some(level => madeAt < level.updatedAt);
    if (lines.some(isLate)) this.lateLines.push(...lines);
  }

  /** Filled only when asked for, since few operations read it. */
  get ledger(): Ledger {
    for (const entry of this.entries.slice(this.entriesInLedger)) {
      for (const line of movementsOf(entry)) this.lines.add(line);
    }
    this.entriesInLedger = this.entries.length;
    return this.lines;
  }

  branch(id: string): Branch | undefined {
    return this.branches.get(id) ?? this.base.branch(id);
  }

  zone(id: string): Zone | undefined {
    return this.zones.get(id) ?? this.base.zone(id);
  }

  item(id: string): Item | undefined {
    return this.items.get(id) ?? this.base.item(id);
  }

  level(itemId: string, zoneId: string): StockLevel | undefined {
    return this.levels.get(stockLevelIdOf(itemId, zoneId)) ?? this.base.level(itemId, zoneId);
  }

  itemByBarcode(barcodeKey: string): Item | undefined {
    return this.barcodes.find(barcodeKey, this.base.itemByBarcode(barcodeKey));
  }

  itemBySku(skuKey: string): Item | undefined {
    return this.skus.find(skuKey, this.base.itemBySku(skuKey));
  }

  zoneByPlace(branchId: string, placeKey: string): Zone | undefined {
    return this.places.find(branchId + placeKey, this.base.zoneByPlace(branchId, placeKey));
  }

  zonesOf(branchId: string): Zone[] {
    const unchanged = this.base.zonesOf(branchId).filter(zone => !this.zones.has(zone.id));
    const changed = [...this.zones.values()];
    return [...unchanged, ...changed.filter(zone => zone.branchId === branchId && !zone.deletedAt)];
  }

  unitsOfItem(itemId: string): number {
    return this.base.unitsOfItem(itemId) + (this.itemDeltas.get(itemId) ?? 0);
  }

  unitsInZone(zoneId: string): number {
    return this.base.unitsInZone(zoneId) + (this.zoneDeltas.get(zoneId) ?? 0);
  }
}
