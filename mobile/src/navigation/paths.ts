// Every route's URL. Params that a path does not name go in its query.
import type { EntryName, ModalParams, StackParams, TabName } from './routes';

export const ENTRY_PATHS: Record<EntryName, string> = {
  SignIn: 'sign-in',
  YourName: 'your-name',
  ChooseCompany: 'choose-company',
  Removed: 'removed',
  FirstSync: 'first-sync',
};

export const TAB_PATHS: Record<TabName, string> = {
  Branches: 'branches',
  Items: 'items',
  Scan: 'scan',
  Activity: 'activity',
  Settings: 'settings',
};

/** These follow the path of their tab, as in `items/item/:itemId`. */
export const STACK_PATHS: Record<keyof StackParams, string> = {
  Branch: 'branch/:branchId',
  Zone: 'zone/:zoneId',
  RunningLow: 'running-low/:branchId',
  Item: 'item/:itemId',
  ItemStock: 'stock/:itemId/:branchId',
  ItemActivity: 'history/:itemId',
  Movement: 'movement/:operationId',
  TallyLines: 'lines/:tallyId',
  Members: 'members',
  Pending: 'pending',
  RejectedTally: 'rejected-lines/:tallyId',
};

/** `over` is what lies beneath a modal that is opened by its URL. Without it, that is Home. */
export const MODAL_PATHS: Record<keyof ModalParams, { path: string; over?: string }> = {
  SignInAgain: { path: 'sign-in-again' },
  Profile: { path: 'profile', over: 'settings' },
  SwitchCompany: { path: 'switch-company' },
  NewCompany: { path: 'new-company' },
  RenameCompany: { path: 'rename-company', over: 'settings' },
  DeleteCompany: { path: 'delete-company', over: 'settings' },
  Invite: { path: 'invite', over: 'settings/members' },
  Member: { path: 'edit-member/:memberId', over: 'settings/members' },

  BranchEditor: { path: 'edit-branch', over: 'branches/branch/:branchId' },
  ZoneEditor: { path: 'edit-zone/:branchId', over: 'branches/branch/:branchId' },
  ItemEditor: { path: 'edit-item', over: 'items/item/:itemId' },
  Minimum: { path: 'minimum/:itemId/:branchId', over: 'items/item/:itemId' },

  BranchPicker: { path: 'choose-branch', over: 'items' },
  ZonePicker: { path: 'choose-zone' },
  ItemPicker: { path: 'choose-item' },
  FilterPicker: { path: 'filter-activity/:field', over: 'activity' },

  Adjust: { path: 'adjust/:itemId', over: 'items/item/:itemId' },
  Transfer: { path: 'transfer/:itemId', over: 'items/item/:itemId' },
  RetryMovement: { path: 'retry-movement/:operationId', over: 'settings/pending' },
  RetryRecord: { path: 'retry-record/:operationId', over: 'settings/pending' },

  BarcodeCapture: { path: 'scan-barcode' },
  PackSize: { path: 'add-code/:itemId/:barcode', over: 'items/item/:itemId' },
  Tally: { path: 'tally' },
  TallyReview: { path: 'tally-review' },
  TallyPlace: { path: 'tally-place/:end', over: 'tally-review' },
  TallyLine: { path: 'tally-line/:itemId', over: 'tally-review' },
  UnknownCode: { path: 'unknown-code/:code', over: 'tally-review' },
};
