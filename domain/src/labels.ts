import { withoutScannerPrefix } from './barcode';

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
