import { createReadStream, statSync } from 'node:fs';
import { createInterface } from 'node:readline';
import { pipeline } from 'node:stream';
import { createGunzip } from 'node:zlib';

import * as z from 'zod';

import { SCHEMA_VERSION } from '../database/migrate';
import { codeOf, explained } from '../errors';

// A backup is gzipped JSON lines: a header, chunks of rows, and an end mark. Its rows are those of
// the header's schema version, and a restore migrates them like any older database.

export const FORMAT = 'multi-branch-inventory-backup';

const headerSchema = z.object({
  format: z.literal(FORMAT),
  schemaVersion: z.int().min(1),
  createdAt: z.string(),
});
const chunkSchema = z.object({ table: z.string(), rows: z.array(z.unknown()) });
const endSchema = z.object({ totalRows: z.int() });

export type Header = z.infer<typeof headerSchema>;
export type Chunk = z.infer<typeof chunkSchema>;
export type BackupLine = Header | Chunk | z.infer<typeof endSchema>;

async function* readLines(file: string): AsyncGenerator<unknown> {
  const input = pipeline(createReadStream(file), createGunzip(), () => {});
  try {
    for await (const line of createInterface({ input })) yield JSON.parse(line);
  } finally {
    input.destroy();
  }
}

/** The header, then the chunks. It throws, at the latest at the end, unless the file is whole. */
export async function* readBackup(file: string): AsyncGenerator<Header | Chunk> {
  let header: Header | undefined;
  let rows = 0;
  let totalRows: number | undefined;
  try {
    for await (const line of readLines(file)) {
      const chunk = header && chunkSchema.safeParse(line).data;
      if (!header) yield (header = headerSchema.parse(line));
      else if (chunk) yield chunk;
      else ({ totalRows } = endSchema.parse(line));
      rows += chunk?.rows.length ?? 0;
    }
  } catch (error) {
    const code = codeOf(error);
    if (code.startsWith('E')) throw explained(`Cannot read ${file}`, error);
    if (code === 'Z_BUF_ERROR' && statSync(file).size > 0)
      throw new Error(`${file} is cut short. Use a complete backup.`);
    if (header) throw explained(`${file} is damaged`, error);
  }
  if (!header) throw new Error(`${file} is not a backup of Multi Branch Inventory.`);
  if (totalRows !== rows) throw new Error(`${file} is cut short. Use a complete backup.`);
}

/** Reads the whole file, so that a bad one is refused before anything is touched. */
export async function checkBackup(file: string): Promise<Header> {
  let header!: Header;
  for await (const part of readBackup(file)) {
    if (!('format' in part)) continue;
    if (part.schemaVersion > SCHEMA_VERSION) {
      throw new Error(`${file} was written by a newer release. Upgrade this server to restore it.`);
    }
    header = part;
  }
  return header;
}
