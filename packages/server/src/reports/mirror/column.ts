const FIRST_CAPACITY = 64;
const GROWTH = 1.5;

type Numbers = Uint8Array | Int32Array | Float64Array;

/** A growing list of numbers, kept outside the heap so that the collector need not look at it. */
export class Column {
  length = 0;
  values: Numbers;

  constructor(private readonly Type: new (length: number) => Numbers) {
    this.values = new Type(FIRST_CAPACITY);
  }

  push(value: number): void {
    if (this.length === this.values.length) {
      const larger = new this.Type(Math.ceil(this.length * GROWTH));
      larger.set(this.values);
      this.values = larger;
    }
    this.values[this.length++] = value;
  }
}
