const SPOKEN_WITHIN_MS = 1000;

// A live region has to be in the page before it changes, or it stays silent.
const region = document.createElement('div');
region.role = 'log';
region.ariaLive = 'polite';
region.style.cssText = 'position:fixed;top:0;width:1px;height:1px;overflow:hidden;opacity:0';
document.body.append(region);

/** Says something to a screen reader, without moving its focus. */
export function announce(message: string): void {
  const line = document.createElement('div');
  line.role = 'img';
  line.ariaLabel = message;
  region.append(line);
  setTimeout(() => line.remove(), SPOKEN_WITHIN_MS);
}
