import { constants, deflateSync, inflateSync } from 'node:zlib';

import { MOVEMENT_REASONS } from '@mbi/domain/src/reports';

import type { StoredLine } from './storedLines';

const GROWTH = 1.25;
const LINE_BYTES = 29;

const bytesOf = ({ buffer }: ArrayBufferView): Uint8Array => new Uint8Array(buffer);

/** Movements as columns of numbers: small, quick to go through, and of no interest to the collector. */
export class LineColumns {
  length = 0;
  level = new Int32Array();
  person = new Int32Array();
  /** An index into MOVEMENT_REASONS. */
  reason = new Uint8Array();
  delta = new Int32Array();
  madeMs = new Float64Array();
  /** NaN unless the line is an undo. */
  undoneMs = new Float64Array();

  private get all(): (Uint8Array | Int32Array | Float64Array)[] {
    return [this.level, this.person, this.reason, this.delta, this.madeMs, this.undoneMs];
  }

  /** Makes room for this many more lines. */
  reserve(count: number): void {
    if (this.length + count <= this.level.length) return;
    const capacity = Math.ceil((this.length + count) * GROWTH);
    const before = this.all;
    this.level = new Int32Array(capacity);
    this.person = new Int32Array(capacity);
    this.reason = new Uint8Array(capacity);
    this.delta = new Int32Array(capacity);
    this.madeMs = new Float64Array(capacity);
    this.undoneMs = new Float64Array(capacity);
    this.all.forEach((column, at) => column.set(before[at]!));
  }

  push({ reason, delta, madeMs, undoneMs }: StoredLine, level: number, person: number): void {
    this.reserve(1);
    const at = this.length++;
    this.level[at] = level;
    this.person[at] = person;
    this.reason[at] = MOVEMENT_REASONS.indexOf(reason);
    this.delta[at] = delta;
    this.madeMs[at] = madeMs;
    this.undoneMs[at] = undoneMs ?? NaN;
  }

  pack(): Buffer {
    const filled = this.all.map(column => bytesOf(column.slice(0, this.length)));
    return deflateSync(Buffer.concat(filled), { level: 1 });
  }

  pushPacked(packed: Buffer, count: number): void {
    // With room to spare it unpacks in one piece.
    const bytes = inflateSync(packed, { chunkSize: count * LINE_BYTES + constants.Z_MIN_CHUNK });
    this.reserve(count);
    let start = 0;
    for (const column of this.all) {
      const width = column.BYTES_PER_ELEMENT;
      bytesOf(column).set(bytes.subarray(start, (start += count * width)), this.length * width);
    }
    this.length += count;
  }
}
