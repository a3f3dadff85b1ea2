import * as z from 'zod';

import { withoutScannerPrefix } from './barcode';
import { fields } from './fields';

/** What a printed QR code stands for. */
export interface Label {
  kind: 'zone' | 'item';
  id: string;
}

// Labels stay on shelves for years, so these paths can never change.
const PATHS = { zone: '/branches/zone/', item: '/items/item/' } as const;
const LINK = new RegExp(`^https?://\\S+(?:(${PATHS.zone})|${PATHS.item})([\\da-f-]{36})$`);

/** The record's address in the browser app, so that any camera app can open a label too. */
export function labelLinkOf(origin: string, { kind, id }: Label): string {
  return `${origin}${PATHS[kind]}${id}`;
}

/** Null for any other text. The host is ignored, so labels outlast a move of the server. */
export function readLabel(text: string): Label | null {
  // A hardware scanner types in capitals while Caps Lock is on.
  const [, zonePath, id] = LINK.exec(withoutScannerPrefix(text).toLowerCase()) ?? [];
  return id ? { kind: zonePath ? 'zone' : 'item', id } : null;
}

/** A label's, or that of a maker's QR code. It is never an item's own code. */
export function isLink(text: string): boolean {
  return /^https?:\/\//i.test(withoutScannerPrefix(text));
}

/** Labels in one print: whole sheets of either size. */
export const LABELS_PER_PRINT = 420;

export const labelsQuerySchema = z.object({
  branchId: fields.id.optional().describe('For its zones. Without it: the items with no barcode'),
  search: z.string().max(255).default(''),
  offset: z.coerce.number().int().min(0).max(1e9).default(0),
});

export const labelPageSchema = z.object({
  count: z.int().describe('On all pages'),
  labels: z.array(
    z.object({
      kind: z.enum(['zone', 'item']),
      id: z.string(),
      name: z.string(),
      place: z.string().describe('A zone’s aisle and shelf'),
      caption: z.string().describe('A zone’s branch, or an item’s SKU'),
    }),
  ),
});
export type LabelPage = z.infer<typeof labelPageSchema>;
