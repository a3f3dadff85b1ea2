import {
  isStockOperation,
  type Operation,
  readBarcode,
  skuKeyOf,
  stockLevelIdOf,
  type StockOperation,
  zoneIdsOf,
} from '@mbi/domain';

export interface LevelRead {
  itemId: string;
  zoneId: string;
  operations: StockOperation[];
}

/** A rule must never take a record that was not loaded for one that does not exist. */
export function notLoaded(what: string, key: string): never {
  throw new Error(`A rule read the ${what} of ${key}, which readSet.ts does not list`);
}

/** What the rules may read while deciding some operations. A new operation adds its reads here. */
export class ReadSet {
  readonly branchIds = new Set<string>();
  readonly zoneIds = new Set<string>();
  readonly itemIds = new Set<string>();
  readonly barcodeKeys = new Set<string>();
  readonly skuKeys = new Set<string>();
  readonly levels = new Map<string, LevelRead>();
  readonly undoneIds = new Set<string>();
  /** Zones that must differ from the others of their branch, and branches that gain a zone. */
  readonly editedZoneIds = new Set<string>();
  readonly parentBranchIds = new Set<string>();
  /** Records that must hold no stock. */
  readonly emptyItemIds = new Set<string>();
  readonly emptyZoneIds = new Set<string>();
  readonly emptyBranchIds = new Set<string>();

  constructor(operations: readonly Operation[]) {
    for (const operation of operations) {
      if (isStockOperation(operation)) this.addMovement(operation);
      else this.addCatalogueChange(operation);
    }
  }

  private addMovement(operation: StockOperation): void {
    const { itemId, undoes } = operation.payload;
    this.itemIds.add(itemId);
    if (undoes) this.undoneIds.add(undoes);
    for (const zoneId of zoneIdsOf(operation)) {
      this.zoneIds.add(zoneId);
      const id = stockLevelIdOf(itemId, zoneId);
      const read = this.levels.get(id) ?? { itemId, zoneId, operations: [] };
      read.operations.push(operation);
      this.levels.set(id, read);
    }
  }

  private addCatalogueChange({ kind, payload }: Exclude<Operation, StockOperation>): void {
    const { id } = payload;
    if (kind.startsWith('item.')) this.itemIds.add(id);
    if (kind.startsWith('branch.')) this.branchIds.add(id);
    if (kind.startsWith('zone.')) {
      this.zoneIds.add(id);
      this.editedZoneIds.add(id);
    }
    if (kind === 'item.create' || kind === 'item.addBarcode') this.addItemKeys(payload);
    if (kind === 'item.update') this.addItemKeys(payload.changes);
    if (kind === 'item.setMinimum') this.branchIds.add(payload.branchId);
    if (kind === 'item.delete') this.emptyItemIds.add(id);
    if (kind === 'zone.create') this.parentBranchIds.add(payload.branchId);
    if (kind === 'zone.archive' || kind === 'zone.delete') this.emptyZoneIds.add(id);
    if (kind === 'branch.delete') this.emptyBranchIds.add(id);
  }

  private addItemKeys({ sku, barcode }: { sku?: string | null; barcode?: string | null }): void {
    if (sku) this.skuKeys.add(skuKeyOf(sku));
    const reading = barcode ? readBarcode(barcode) : undefined;
    if (reading?.valid) this.barcodeKeys.add(reading.key);
  }
}
