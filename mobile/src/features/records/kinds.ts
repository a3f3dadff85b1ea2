import type { Permission } from '@mbi/domain';

export type RecordNoun = 'branch' | 'zone' | 'item';

interface RecordKind {
  permission: Permission;
  whenArchived: string;
  whenDeleted: string;
}

export const RECORD_KINDS: Record<RecordNoun, RecordKind> = {
  branch: {
    permission: 'editBranches',
    whenArchived: 'Stock can move out of it, but not in.',
    whenDeleted: 'Its zones are deleted with it.',
  },
  zone: {
    permission: 'editZones',
    whenArchived: 'It takes no stock.',
    whenDeleted: 'It leaves its branch.',
  },
  item: {
    permission: 'editItems',
    whenArchived: 'Its stock can move out, but not in.',
    whenDeleted: 'It leaves the catalogue, and its barcode and SKU become free.',
  },
};
