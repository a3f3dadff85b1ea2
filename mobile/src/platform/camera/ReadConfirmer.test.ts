import { ReadConfirmer } from './ReadConfirmer';

const CODES = {
  A: '4006381333931',
  B: '9780201310054',
  C: '14006381333938',
  S: '00000017',
  X: '4006381333932',
  Y: '00000018',
};
const NAMES = Object.fromEntries(Object.entries(CODES).map(([name, text]) => [text, name]));

/** Frames are words: the codes in view from the centre outwards, "." for none, "|" for a pause. */
function readsOf(film, { frameMs = 100 } = {}) {
  const confirmer = new ReadConfirmer();
  let nowMs = 0;
  return film.split(' ').flatMap(frame => {
    nowMs += frame === '|' ? 60_000 : frameMs;
    if (frame === '|') return confirmer.pause() ?? [];
    const sightings = [...frame].flatMap((name, offCentre) =>
      name in CODES ? { text: CODES[name], offCentre } : [],
    );
    const read = confirmer.see(sightings.reverse(), nowMs);
    if (!read) return [];
    return [...read.readBeside.map(({ digits }) => `-${NAMES[digits]}`), NAMES[read.text]];
  });
}

const empty = frames => Array(frames).fill('.').join(' ');

test.each([
  ['one frame is not enough', 'A . . .', ''],
  ['a code reported ten times fires once', 'A A A A A A A A A A', 'A'],
  ['a stray misread is ignored', 'A B A A', 'A'],
  ['codes that keep disagreeing are never read', 'A B A B A B', ''],
  ['a wrong check digit is never read', 'X X X Y Y Y', ''],
  ['a shop’s own EAN-8 that starts with 0 is handed on, once', 'S S S', 'S'],
  ['an empty frame may lie between the two that agree', 'A . A', 'A'],
  ['two sightings far apart in time do not agree', `A ${empty(10)} A`, ''],
  ['dropped frames do not count a code again', `A A . . A ${empty(6)} A A . A A`, 'A'],
  ['a code that left the view counts again', `A A ${empty(8)} A A`, 'AA'],
  ['the next product is read at once', 'A A B B', 'AB'],
  ['also when it is further from the centre than the last', 'A A .B .B', 'AB'],
  ['a quick look at another code does not count the first again', 'A A B B A A', 'AB'],
  ['the code nearest the centre wins', 'AB AB AB AB', 'A'],
  ['a neighbour does not slip in while the nearest flickers', 'AB AB .B .B .B AB AB', 'A'],
  ['a neighbour is read once it is aimed at', 'AB AB BA BA AB AB', 'AB'],
  ['a code still in view after a pause is not read again', 'A A | A A A', 'A'],
  ['nor while the camera takes a second to focus', `A A | ${empty(14)} A A`, 'A'],
  ['but it is once it has left', `A A | ${empty(25)} A A`, 'AA'],
  ['another code is read straight after a pause', 'A A | .B .B', 'AB'],
  ['frames on both sides of a pause do not agree', 'A | A', ''],
])('%s', (_, film, reads) => {
  expect(readsOf(film).join('')).toBe(reads);
});

test('a slow device does not take its own slowness for a code leaving', () => {
  expect(readsOf('A A A . A A . . A A', { frameMs: 2000 })).toEqual(['A']);
});

test('the forms in which decoders report a UPC-A agree, and it is read as printed', () => {
  const confirmer = new ReadConfirmer();
  confirmer.see([{ text: '0050000463916', offCentre: 0 }], 0);
  expect(confirmer.see([{ text: '050000463916', offCentre: 0 }], 30).text).toBe('050000463916');
});

test.each(['14006381333938', '05012345678900'])(
  'a carton that shows %s beside a unit’s code counts once, as the case',
  text => {
    const confirmer = new ReadConfirmer();
    const unit = { text: '4006381333931', offCentre: 0 };
    const both = [unit, { text, offCentre: 90 }];
    // The case's code drops out of a frame, and at last leaves the view before the unit's does.
    const frames = [both, [unit], [unit], both, both, ...Array(60).fill([unit])];
    const read = frames.flatMap(
      (frame, number) => confirmer.see(frame, number * 33)?.text.padStart(14, '0') ?? [],
    );
    expect(read).toEqual([text]);
  },
);

test.each([
  ['the two take turns, as on an iPhone', 'A C A C A A C A', 'C'],
  ['the camera moves from the case’s code to the unit’s', 'C C . A A A', 'C'],
  ['the unit’s code comes into view first', 'A A AC AC', 'A-AC'],
  ['the same, on an iPhone', 'A A . C C', 'A-AC'],
  ['a loose one is put down before it is picked up', 'A A . . . C C', 'AC'],
  ['a loose one follows it', 'C C . . . A A', 'CA'],
  ['the camera stops and starts again', 'AC AC | A A AC', 'C'],
  ['its code was a single misread', `C ${'A '.repeat(10)}A`, 'A'],
])('a carton: %s', (_, film, reads) => {
  expect(readsOf(film).join('')).toBe(reads);
});
