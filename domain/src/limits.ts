/** Units of one item in one zone. */
export const MAX_QUANTITY = 1_000_000;
/** An item's codes beside its main barcode. */
export const MAX_OTHER_BARCODES = 20;
export const MAX_BATCH_OPERATIONS = 500;
/** Activity entries that a device keeps for offline reading, and that one pull carries. */
export const RECENT_ACTIVITY_ENTRIES = 500;
/** The longest that the scans of one line can be said to have taken: a year. */
export const MAX_DURATION_MS = 365 * 86_400_000;
/** How far the clocks of a server's processes may differ, or one be set back, with no effect. */
export const CLOCK_TOLERANCE_MS = 5_000;
export const MAX_ACTIVITY_PAGE = 500;
/** For this long, whoever counts an item again is told of a colleague's count. */
export const RECENT_COUNT_MS = 12 * 3_600_000;

export const MAX_LENGTH = {
  companyName: 80,
  personName: 80,
  placeName: 80,
  placePart: 40,
  itemName: 255,
  sku: 64,
  barcode: 32,
  unit: 20,
  note: 500,
  email: 254,
  phone: 32,
} as const;

export const CODE_LIFE_MINUTES = 10;
/** How long the server waits for its mail server. A client must wait longer than this. */
export const MAIL_DEADLINE_MS = 30_000;
