import { readLabel } from '@mbi/domain';

export interface Size {
  width: number;
  height: number;
}

export interface Point {
  x: number;
  y: number;
}

/** A code that a decoder found in one frame. */
export interface Sighting {
  text: string;
  /** Its distance from the centre of the view, in any unit that the camera keeps to. */
  offCentre: number;
}

/** A code and where it lies in an image. */
export interface Found {
  text: string;
  centre: Point;
}

/** Only an ITF-14 is reported with 14 digits, also where the first is 0. */
export const isCaseCode = (text: string): boolean => /^\d{14}$/.test(text);

/** A QR code can hold anything, even a barcode's digits. Only our own labels count. */
export const isLabel = (text: string): boolean => readLabel(text) !== null;

/** The middle part of an image that shows when it covers a view. */
export function visiblePart(image: Size, view: Size): Size {
  const scale = Math.min(image.width / view.width, image.height / view.height);
  return { width: view.width * scale, height: view.height * scale };
}

/** Leaves out codes in the cropped margins: the user cannot be aiming at what is not shown. */
export function sightingsInView(codes: readonly Found[], image: Size, view: Size): Sighting[] {
  const visible = visiblePart(image, view);
  return codes.flatMap(({ text, centre }) => {
    const x = Math.abs(centre.x - image.width / 2);
    const y = Math.abs(centre.y - image.height / 2);
    const isShown = x <= visible.width / 2 && y <= visible.height / 2;
    return isShown ? [{ text, offCentre: Math.hypot(x, y) }] : [];
  });
}
