export type { KnownCompany } from './account/accountState';
export { serverAddressField } from './api/serverAddress';
export { type Badge, badgeOf } from './badge';
export type { Banner } from './company/banners';
export { type Change, type MovementEntry, undoOf } from './company/changes';
export type { UndoPreview } from './company/companyActions';
export type { Notice } from './company/notices';
export type { SaveResult } from './company/outbox';
export type { PendingOp, RejectedGroup } from './company/queue';
export type { Correction } from './company/retries';
export { type UnsentLine, unsentLineOf } from './company/unsentLines';
export { createDevice, type Device } from './device';
export type { DeviceState } from './deviceState';
export type * from './ports';
export { StorageError } from './storage/durableStore';
export { TaskQueue } from './storage/taskQueue';
export { findUnknownCode, meaningOf, type ScanResult } from './tally/codes';
export { canBeRefilled, nextLineToPick, refillSourceId } from './tally/pickingLists';
export type { Review, ReviewedLine } from './tally/review';
export type { TallySettings, TallyStart } from './tally/settings';
export {
  branchIdOf,
  destinationOfLine,
  isInUse,
  sourcesOf,
  zoneOfLine,
  zonesInUse,
} from './tally/shelves';
export {
  hasContents,
  holdsWork,
  isSaved,
  latestLineOf,
  linesOfItem,
  type Purpose,
  PURPOSE_LABELS,
  PURPOSES,
  takesFromShelves,
  type Tally,
  type TallyLine,
  unitsOf,
  type UnknownCode,
} from './tally/tally';
export { systemClock } from './time/systemClock';
export type { CompanyView, ShownEntry } from './view/companyView';
export type { ItemScope } from './view/nameTable';
export type { ResolvedCode } from './view/resolveCode';
export { usualDestinationIds, usualSourceId, usualZoneId } from './view/usualZone';
export { ApiError, type Challenge, type ChangeListener, type SecretStorage } from '@mbi/client';
