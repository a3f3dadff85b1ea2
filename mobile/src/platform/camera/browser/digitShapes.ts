/** How a digit or a guard of an EAN-13 looks through a soft lens. */
export interface Shape {
  /** Empty for a guard. */
  digit: string;
  /** The left half mixes two sets of digits, and their order encodes the first digit. */
  set: 'L' | 'G' | '';
  /** Brightness from half a module before it to half a module after, with mean 0 and length 1. */
  profile: Float32Array;
}

/** One place in the symbol, and what may stand there. */
export interface Slot {
  modules: number;
  shapes: Shape[];
}

export const SAMPLES_PER_MODULE = 2;
const BLUR_MODULES = 0.65;

// The standard's tables. 1 is a bar.
const L_DIGITS = '0001101 0011001 0010011 0111101 0100011 0110001 0101111 0111011 0110111 0001011';
export const SETS_BY_FIRST_DIGIT =
  'LLLLLL LLGLGG LLGGLG LLGGGL LGLLGG LGGLLG LGGGLL LGLGLG LGLGGL LGGLGL'.split(' ');

/** In place: mean 0 and length 1, so that a dot product compares shapes whatever the light. */
export function standardise(profile: Float32Array): Float32Array {
  let sum = 0;
  let squares = 0;
  for (let at = 0; at < profile.length; at++) {
    sum += profile[at]!;
    squares += profile[at]! ** 2;
  }
  const mean = sum / profile.length;
  const length = Math.sqrt(squares - sum * mean) || 1;
  for (let at = 0; at < profile.length; at++) profile[at] = (profile[at]! - mean) / length;
  return profile;
}

/** `modules` has one known neighbour on each side. Those beyond are taken as grey. */
function shapeOf(modules: string, digit = '', set: Shape['set'] = ''): Shape {
  const profile = Float32Array.from(
    { length: (modules.length - 1) * SAMPLES_PER_MODULE },
    (_, at) => {
      const position = (at + 0.5) / SAMPLES_PER_MODULE;
      return [...modules].reduce((brightness, bit, index) => {
        const weight = Math.exp(-(((position - index) / BLUR_MODULES) ** 2) / 2);
        return brightness + (bit === '1' ? -weight : weight);
      }, 0);
    },
  );
  return { digit, set, profile: standardise(profile) };
}

const lDigits = L_DIGITS.split(' ');
const rDigits = lDigits.map(bits => bits.replace(/./g, bit => (bit === '1' ? '0' : '1')));
const gDigits = rDigits.map(bits => [...bits].reverse().join(''));

const guard = (modules: string): Slot => ({
  modules: modules.length - 2,
  shapes: [shapeOf(modules)],
});
const leftDigit: Slot = {
  modules: 7,
  shapes: [
    ...lDigits.map((bits, digit) => shapeOf(`1${bits}0`, String(digit), 'L')),
    ...gDigits.map((bits, digit) => shapeOf(`1${bits}0`, String(digit), 'G')),
  ],
};
const rightDigit: Slot = {
  modules: 7,
  shapes: rDigits.map((bits, digit) => shapeOf(`0${bits}1`, String(digit))),
};

export const SYMBOL_MODULES = 95;
/** The outer guards include this much of the blank margin. */
export const MARGIN_MODULES = 2;
export const SLOTS: readonly Slot[] = [
  guard('0001010'),
  ...Array<Slot>(6).fill(leftDigit),
  guard('1010101'),
  ...Array<Slot>(6).fill(rightDigit),
  guard('0101000'),
];
