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

/** The middle part of an image that shows when it covers a view. */
export function visiblePart(image: Size, view: Size): Size {
  const scale = Math.min(image.width / view.width, image.height / view.height);
  return { width: view.width * scale, height: view.height * scale };
}

/** Leaves out codes in the cropped margins: the user cannot be aiming at what is not shown. */
export function sightingsInView(
  codes: readonly { text: string; centre: Point }[],
  image: Size,
  view: Size,
): Sighting[] {
  const visible = visiblePart(image, view);
  return codes.flatMap(({ text, centre }) => {
    const x = Math.abs(centre.x - image.width / 2);
    const y = Math.abs(centre.y - image.height / 2);
    const isShown = x <= visible.width / 2 && y <= visible.height / 2;
    return isShown ? [{ text, offCentre: Math.hypot(x, y) }] : [];
  });
}
