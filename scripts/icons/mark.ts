/** The side of Android's adaptive icon, whose launcher shows about the middle two thirds. */
export const CANVAS = 108;
const VISIBLE = '18 18 72 72';

/** A 21 by 19 carton with round corners, and a notch where its tape would be. */
function carton(x: number, y: number): string {
  const corner = (dx: number, dy: number): string => `a3,3 0 0 1 ${dx},${dy}`;
  const top = `M${x + 3},${y} h5 v5 a1,1 0 0 0 1,1 h3 a1,1 0 0 0 1,-1 v-5 h5`;
  return `${top} ${corner(3, 3)} v13 ${corner(-3, 3)} h-15 ${corner(-3, -3)} v-13 ${corner(3, -3)} z`;
}

/** Three stacked cartons. */
export const MARK_PATH = [carton(43.5, 31.5), carton(32, 52.5), carton(55, 52.5)].join(' ');

export function markSvg(ink: string, ground = 'none', cornerRadius = 0): string {
  return `<svg xmlns="http://www.w3.org/2000/svg" width="128" height="128" viewBox="${VISIBLE}">
  <rect x="18" y="18" width="72" height="72" rx="${cornerRadius}" fill="${ground}"/>
  <path fill="${ink}" d="${MARK_PATH}"/>
</svg>
`;
}
