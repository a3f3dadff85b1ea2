export const IMPORT_LIMITS = {
  megabytes: 25,
  unpackedMegabytes: 100,
  lineMegabytes: 1,
  rows: 100_000,
  columns: 256,
  /** Empty cells before a row's last one count too, because they take as long to read. */
  cells: 10_000_000,
  quantities: 250_000,
} as const;

export const MEGABYTE = 1024 * 1024;

export const FILE_TOO_LARGE_MESSAGE = `A file can be at most ${IMPORT_LIMITS.megabytes} MB. Split it, or remove the columns that are not imported.`;
