import {
  barcodeKeysOf,
  type Branch,
  type CatalogueRecord,
  type Company,
  type Item,
  itemSearchTextOf,
  type Movement,
  skuKeyOf,
  type StockLevel,
  stockLevelIdOf,
  toIso,
  unpackItem,
  type User,
  type Zone,
} from '@mbi/domain';

import { itemSortKeyOf } from './itemSearch';
import type {
  BranchRow,
  CatalogueRow,
  CompanyRow,
  ItemRow,
  LevelRow,
  MovementRow,
  UserRow,
  ZoneRow,
} from './tables';

export const optionalIso = (epochMs: number | null): string | null =>
  epochMs === null ? null : toIso(epochMs);
const optionalMs = (iso: string | null): number | null => (iso === null ? null : Date.parse(iso));
const parseOptional = <T>(json: string | null): T | null => json && JSON.parse(json);
const jsonUnlessEmpty = (values: object): string | null =>
  Object.keys(values).length > 0 ? JSON.stringify(values) : null;

export function userOf({ id, email, name, phone, createdAt }: UserRow): User {
  return { id, email, name, phone, createdAt: toIso(createdAt) };
}

export function companyOf(row: CompanyRow): Company {
  const { id, name, timeZone, leadTimeDays, serviceLevel, createdBy } = row;
  const times = { createdAt: toIso(row.createdAt), deletedAt: optionalIso(row.deletedAt) };
  return { id, name, timeZone, leadTimeDays, serviceLevel, createdBy, ...times };
}

function catalogueRecordOf(row: CatalogueRow): CatalogueRecord {
  return {
    id: row.id,
    companyId: row.companyId,
    name: row.name,
    archived: row.archived === 1,
    updatedAt: toIso(row.updatedAt),
    deletedAt: optionalIso(row.deletedAt),
    fieldTimes: parseOptional(row.fieldTimes),
  };
}

function catalogueRowOf(record: CatalogueRecord, stamp: number): CatalogueRow {
  return {
    companyId: record.companyId,
    id: record.id,
    stamp,
    name: record.name,
    archived: record.archived ? 1 : 0,
    updatedAt: Date.parse(record.updatedAt),
    deletedAt: optionalMs(record.deletedAt),
    fieldTimes: record.fieldTimes && JSON.stringify(record.fieldTimes),
  };
}

export function branchOf(row: BranchRow): Branch {
  return { ...catalogueRecordOf(row), kind: row.kind };
}

export function branchRowOf(branch: Branch, stamp: number): BranchRow {
  return { ...catalogueRowOf(branch, stamp), kind: branch.kind };
}

export function zoneOf(row: ZoneRow): Zone {
  const { branchId, aisle, shelf, countedBy } = row;
  const countedAt = optionalIso(row.countedAt);
  return Object.assign(catalogueRecordOf(row), { branchId, aisle, shelf, countedAt, countedBy });
}

export function zoneRowOf(zone: Zone, stamp: number): ZoneRow {
  const { branchId, aisle, shelf, countedBy } = zone;
  const countedAt = optionalMs(zone.countedAt);
  return { ...catalogueRowOf(zone, stamp), branchId, aisle, shelf, countedAt, countedBy };
}

export function itemOf(row: ItemRow): Item {
  const { companyId, id, name, sku, barcode, unit, archived, updatedAt, deletedAt } = row;
  return unpackItem(companyId, [
    id,
    name,
    sku,
    barcode,
    unit,
    archived,
    updatedAt,
    deletedAt,
    parseOptional(row.fieldTimes),
    parseOptional(row.otherBarcodes),
    parseOptional(row.minimums),
  ]);
}

export function itemRowOf(item: Item, stamp: number): ItemRow {
  const { sku, barcode, unit, deletedAt } = item;
  return Object.assign(catalogueRowOf(item, stamp), {
    sku,
    barcode,
    unit,
    otherBarcodes: jsonUnlessEmpty(item.otherBarcodes.map(code => [code.barcode, code.units])),
    minimums: jsonUnlessEmpty(item.minimums),
    searchText: itemSearchTextOf(item),
    sortKey: itemSortKeyOf(item),
    skuKey: sku && !deletedAt ? skuKeyOf(sku) : null,
    barcodeKeys: deletedAt ? null : jsonUnlessEmpty(barcodeKeysOf(item)),
  });
}

export function levelOf(row: LevelRow): StockLevel {
  return {
    id: stockLevelIdOf(row.itemId, row.zoneId),
    companyId: row.companyId,
    itemId: row.itemId,
    zoneId: row.zoneId,
    branchId: row.branchId,
    quantity: row.quantity,
    version: row.version,
    updatedAt: toIso(row.updatedAt),
    countedAt: optionalIso(row.countedAt),
    countedQuantity: row.countedQuantity,
    countedBy: row.countedBy,
    carriedSince: optionalIso(row.carriedSince),
    heldSince: optionalIso(row.heldSince),
    emptiedAt: optionalIso(row.emptiedAt),
  };
}

export function levelRowOf(level: StockLevel, stamp: number): LevelRow {
  return {
    companyId: level.companyId,
    itemId: level.itemId,
    zoneId: level.zoneId,
    branchId: level.branchId,
    stamp,
    quantity: level.quantity,
    version: level.version,
    updatedAt: Date.parse(level.updatedAt),
    countedAt: optionalMs(level.countedAt),
    countedQuantity: level.countedQuantity,
    countedBy: level.countedBy,
    carriedSince: optionalMs(level.carriedSince),
    heldSince: optionalMs(level.heldSince),
    emptiedAt: optionalMs(level.emptiedAt),
  };
}

export function movementOf({ redatedAt, ...row }: MovementRow): Movement {
  const counted = redatedAt === null ? row.counted : null;
  return { ...row, counted, madeAt: toIso(redatedAt ?? row.madeAt) };
}
