// Between a lifted finger and its click, a browser plays a whole mouse at the page, with a hit test
// and a restyle for each step. A plain tap on one of our buttons is clicked at once instead.
// Anything in doubt is left to the browser.

const TAP_SLOP = 8;
/** A touch this soon after a scroll may only be meant to stop it. */
const SCROLL_SETTLES_MS = 150;

let start: Touch | undefined;
let lastScrollMs = -Infinity;

const buttonOf = (target: EventTarget | null): HTMLElement | null =>
  target instanceof Element ? target.closest('button.target') : null;

export const isPageStill = (atMs: number): boolean => atMs - lastScrollMs > SCROLL_SETTLES_MS;

function onScroll({ timeStamp }: Event): void {
  lastScrollMs = timeStamp;
  start = undefined;
}

function onTouchStart({ touches, timeStamp }: TouchEvent): void {
  start = isPageStill(timeStamp) && touches.length === 1 ? touches[0] : undefined;
}

function onTouchEnd(event: TouchEvent): void {
  const { clientX, clientY, target } = event.changedTouches[0]!;
  const button = buttonOf(target);
  if (!button || !start || !event.cancelable) return;
  if (Math.hypot(clientX - start.clientX, clientY - start.clientY) > TAP_SLOP) return;
  event.preventDefault();
  event.stopPropagation();
  button.click();
}

/** React would look for a handler of each, twice over, and a button has none. */
const UNUSED_EVENTS = [
  'pointerover',
  'gotpointercapture',
  'pointerup',
  'lostpointercapture',
  'pointerout',
];

for (const type of UNUSED_EVENTS) {
  document.addEventListener(type, event => buttonOf(event.target) && event.stopPropagation(), true);
}
document.addEventListener('scroll', onScroll, true);
document.addEventListener('touchstart', onTouchStart, { capture: true, passive: true });
document.addEventListener('touchend', onTouchEnd, true);
