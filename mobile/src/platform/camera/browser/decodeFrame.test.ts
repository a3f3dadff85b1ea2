/** @jest-environment node */
import { readFileSync } from 'node:fs';

import { checkDigitOf, labelLinkOf, readLabel, readScannedBarcode } from '@mbi/domain';
import fc from 'fast-check';
import { prepareZXingModule } from 'zxing-wasm/reader';

import { drawCodes } from '../testing/drawCodes';
import { decodeFrame } from './decodeFrame';

const [WIDTH, HEIGHT] = [360, 360];
const BOLT = '4006381333931';
const ITF = 'interleaved2of5';
const CASE = '14006381333938';
const LABEL = labelLinkOf('https://stock.example.com', {
  kind: 'zone',
  id: '0194b2f0-5c1e-7d52-9a41-6c3f0e8d7b10',
});

/** The valid codes and labels found, from the centre outwards. */
async function decode(codes, light = brightness => brightness) {
  const data = new Uint8ClampedArray(WIDTH * HEIGHT * 4);
  drawCodes(codes, WIDTH, HEIGHT).forEach((brightness, at) => {
    data.fill(light(brightness, at), at * 4, at * 4 + 3);
  });
  const sightings = await decodeFrame({ data, width: WIDTH, height: HEIGHT });
  return sightings
    .sort((a, b) => a.offCentre - b.offCentre)
    .flatMap(({ text }) => (readLabel(text) ? text : (readScannedBarcode(text)?.digits ?? [])));
}

beforeAll(() => {
  const wasmBinary = readFileSync(require.resolve('zxing-wasm/reader/zxing_reader.wasm'));
  prepareZXingModule({ overrides: { wasmBinary } });
});

test.each([BOLT, '050000463916', '04904403', '73513537', CASE, LABEL])(
  '%s is read as printed',
  async text => {
    expect(await decode([{ text }])).toEqual([text]);
  },
);

test.each([45, 90, 160])('a code turned by %i degrees is read', async degrees => {
  expect(await decode([{ text: BOLT, degrees }])).toEqual([BOLT]);
});

test.each(['73513537', CASE, LABEL])('%s is read when it is turned, and blurred', async text => {
  expect(await decode([{ text, degrees: 35, blur: 0.35 }])).toEqual([text]);
});

test('a case’s code is not outvoted by a clearer unit’s code next to it', async () => {
  const codes = [
    { text: BOLT, y: -20, modulePixels: 3.3 },
    { text: CASE, y: 100, modulePixels: 2, blur: 0.35 },
  ];
  expect(await decode(codes)).toEqual([BOLT, CASE]);
});

test.each([0, 180])(
  'a small code whose thin bars blur away is read at %i degrees',
  async degrees => {
    expect(await decode([{ text: BOLT, modulePixels: 1.4, blur: 0.7, degrees }])).toEqual([BOLT]);
  },
);

test('a code half in shadow is read', async () => {
  const shadow = (brightness, at) => brightness * (0.15 + (0.85 * (at % WIDTH)) / WIDTH);
  expect(await decode([{ text: BOLT }], shadow)).toEqual([BOLT]);
});

test('two codes are told apart by their distance from the centre', async () => {
  const codes = [
    { text: '9780201310054', y: -120 },
    { text: BOLT, y: 20 },
  ];
  expect(await decode(codes)).toEqual([BOLT, '9780201310054']);
});

test.each([
  ['blank paper', []],
  ['a code cut off by the edge', [{ text: BOLT, x: 150 }]],
  ['half an EAN-13 that is a valid UPC-E', [{ text: '2228818596036', x: 166 }]],
  ['an ITF of 12 digits that are a valid UPC-A', [{ text: '050000463916', symbology: ITF }]],
  ['an ITF with a wrong check digit', [{ text: '14006381333939', symbology: ITF }]],
  ['a case’s code cut off by the edge', [{ text: CASE, x: 100 }]],
  ['a QR code that is no label, but holds a barcode', [{ text: BOLT, symbology: 'qrcode' }]],
  ['a Code 128', [{ text: '4006381333', symbology: 'code128' }]],
])('%s reads as nothing', async (_, codes) => {
  expect(await decode(codes)).toEqual([]);
});

test('however poor the picture, a code is read rightly or not at all', async () => {
  const noise = fc.sample(fc.integer({ min: -8, max: 8 }), { seed: 1, numRuns: 10_007 });
  const code = fc.record({
    text: fc.stringMatching(/^[1-9]\d{11}$/).map(data => data + checkDigitOf(data)),
    modulePixels: fc.integer({ min: 10, max: 30 }).map(tenths => tenths / 10),
    blur: fc.integer({ min: 5, max: 12 }).map(tenths => tenths / 10),
    degrees: fc.nat(359),
  });
  const property = fc.asyncProperty(code, async placed => {
    const read = await decode([placed], (brightness, at) => brightness + noise[at % noise.length]);
    expect(read.filter(text => text !== placed.text)).toEqual([]);
  });
  await fc.assert(property, { seed: 7, numRuns: 6 });
});
