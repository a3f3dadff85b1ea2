// Every route's name and params. Params live in the URL, so they are text.
import type { AdjustReason } from '@mbi/domain';

/** Each tab's first screen, which gives the tab its name. */
export type TabName = 'Branches' | 'Items' | 'Scan' | 'Activity' | 'Settings';

/** The route of the tab itself, which holds its stack. */
export const tabRouteOf = (name: TabName): string => `${name}Tab`;

/** The screens on the way in, of which one fills the window until a company is open. */
export type EntryName = 'SignIn' | 'YourName' | 'ChooseCompany' | 'Removed' | 'FirstSync';

/** Screens that are pushed in whichever tab is open. */
export type StackParams = {
  Branch: { branchId: string };
  Zone: { zoneId: string };
  RunningLow: { branchId: string };
  /** `zoneId` or `branchId` is where the user came from, which presets Adjust and Transfer. */
  Item: { itemId: string; zoneId?: string; branchId?: string };
  ItemStock: { itemId: string; branchId: string };
  ItemActivity: { itemId: string };
  /**
   * One operation also logs a correction for each count that it explains, which `corrects` names.
   * `position` finds an entry that only the server has.
   */
  Movement: { operationId: string; corrects?: string; position?: string };
  TallyLines: { tallyId: string };
  Members: undefined;
  Pending: undefined;
  RejectedTally: { tallyId: string };
};

/** Editors, pickers, sheets and cameras, which lie over the tabs. */
export type ModalParams = {
  SignInAgain: undefined;
  Profile: undefined;
  SwitchCompany: undefined;
  NewCompany: undefined;
  RenameCompany: undefined;
  DeleteCompany: undefined;
  Invite: undefined;
  Member: { memberId: string };

  BranchEditor: { branchId?: string };
  ZoneEditor: { branchId: string; zoneId?: string };
  /** After Save, `next` opens the item, and with "receive" its Adjust sheet too. */
  ItemEditor: { itemId?: string; name?: string; barcode?: string; next?: 'open' | 'receive' };

  Minimum: { itemId: string; branchId: string };

  /** A filter also offers all branches, and ticks `value`. */
  BranchPicker: { purpose?: 'filter'; value?: string };
  /** `itemId` shows how much of that item each zone holds. `branchId` is the branch shown first. */
  ZonePicker: {
    purpose?: 'source' | 'destination';
    itemId?: string;
    exceptZoneId?: string;
    branchId?: string;
  };
  /**
   * `zoneId` shows that zone's quantities. `barcode` is the unknown code that the item is for.
   * A hardware scan chooses, unless `scans` passes it to the screen beneath.
   */
  ItemPicker: { zoneId?: string; purpose?: 'filter'; barcode?: string; scans?: 'pass' };
  FilterPicker: { field: 'branchId' | 'userId' | 'type'; value?: string };

  /** Without a `zoneId`, the sheets start from the item's shelf in `branchId`. */
  Adjust: {
    itemId: string;
    zoneId?: string;
    branchId?: string;
    reason?: AdjustReason;
    delta?: string;
  };
  Transfer: {
    itemId: string;
    zoneId?: string;
    branchId?: string;
    toZoneId?: string;
    quantity?: string;
  };
  RetryMovement: { operationId: string };
  RetryRecord: { operationId: string };

  BarcodeCapture: undefined;
  /** Asks how many units the code stands for, and adds it to the item. */
  PackSize: { itemId: string; barcode: string };
  // These all show the open tally.
  Tally: undefined;
  TallyReview: undefined;
  /** With `lineId` it chooses that line's shelf. With `next`, the camera opens afterwards. */
  TallyPlace: { end: 'place' | 'destination'; lineId?: string; next?: 'scan' };
  TallyLine: { itemId: string; lineId?: string };
  UnknownCode: { code: string };
};

export interface EditorResult {
  id: string;
  deleted: boolean;
}

/** What a modal hands back to the screen that opened it. A filter's "all" is ''. */
export interface RouteResults {
  BranchEditor: EditorResult;
  ZoneEditor: EditorResult;
  ItemEditor: EditorResult;
  BranchPicker: string;
  ZonePicker: string;
  ItemPicker: string;
  FilterPicker: string;
  BarcodeCapture: string;
  PackSize: number;
}

export type RouteParams = Record<TabName, undefined> & StackParams & ModalParams;
export type RouteName = keyof RouteParams;

export interface ScreenProps<Name extends RouteName> {
  route: { params: RouteParams[Name] };
}
