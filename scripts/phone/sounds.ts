// Writes the phone's sound files from the tones that browsers play directly.
import { writeFileSync } from 'node:fs';
import path from 'node:path';

import {
  SAMPLE_RATE,
  samplesOf,
  type ScanSound,
  TONES,
} from '../../mobile/src/platform/sounds/tones';

const FOLDER = path.join(__dirname, '../../mobile/src/platform/sounds');

const words = (...values: number[]): Buffer => Buffer.from(Uint32Array.from(values).buffer);
const halfWords = (values: ArrayLike<number>): Buffer =>
  Buffer.from(Int16Array.from(values).buffer);
const chunk = (name: string, ...parts: Buffer[]): Buffer =>
  Buffer.concat([Buffer.from(name), words(Buffer.concat(parts).length), ...parts]);

// PCM in one channel, at two bytes and 16 bits a sample.
const FORMAT = chunk(
  'fmt ',
  halfWords([1, 1]),
  words(SAMPLE_RATE, 2 * SAMPLE_RATE),
  halfWords([2, 16]),
);

for (const sound of Object.keys(TONES) as ScanSound[]) {
  const data = chunk('data', halfWords(samplesOf(sound).map(sample => sample * 0x7fff)));
  writeFileSync(
    path.join(FOLDER, `${sound}.wav`),
    chunk('RIFF', Buffer.from('WAVE'), FORMAT, data),
  );
}
