// A scanner sends the positions of a US keyboard's keys, and the system reads them in its own layout.

/** All that a barcode, a scanner's prefix or a label's link needs of the keys that move. */
const US = '1234567890-/:.]aqzwmy';

const LAYOUTS = [
  '&é"\'(-è_çà)!M:$qawz,y', // French
  '&é"\'(§è!çà)=M:$qawz,y', // Belgian, and Apple's French
  '+ěščřžýáíé=-".)aqywmz', // Czech
  '1234567890ß-Ö.+aqywmz', // German
];

/** The text as typed, and then as each layout would have garbled it. Phones tell no positions. */
export function readingsOf(typed: string): string[] {
  // iOS curls quotation marks as they are typed.
  const keys = [...typed.replace(/[“”«»]/g, '"').replace(/[‘’]/g, "'")];
  return [
    typed,
    ...LAYOUTS.map(layout => keys.map(key => US[layout.indexOf(key)] ?? key).join('')),
  ];
}
