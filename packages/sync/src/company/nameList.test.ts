import fc from 'fast-check';

import {
  nameLineOf,
  type NameList,
  shardNumbersInOrder,
  withLines,
  withoutLines,
} from './nameList';

const idOf = (number: number) => String(number).padStart(36, '0');
// So long that a few fill a shard.
const lineOf = (number: number, name: string) =>
  nameLineOf({
    id: idOf(number),
    name,
    sku: 'x'.repeat(90_000),
    barcode: null,
    otherBarcodes: [],
    archived: false,
  });
const headsOf = (lines: string[]) => lines.map(line => line.slice(0, 60));
const linesOf = (list: NameList) => shardNumbersInOrder(list).flatMap(number => list[number]!);

test('any additions and removals leave the lines in order, in shards that Android can read', () => {
  const name = fc.option(fc.stringMatching(/^[abc12 ]{1,3}$/));
  const renamings = fc.array(fc.dictionary(fc.nat(30).map(String), name));
  const staysSorted = fc.property(renamings, steps => {
    const held = new Map<string, string>();
    let list: NameList = {};
    for (const names of steps) {
      const numbers = Object.keys(names);
      const linesNow = () => numbers.flatMap(number => held.get(number) ?? []);
      list = withoutLines(list, linesNow());
      for (const number of numbers) {
        if (names[number]) held.set(number, lineOf(Number(number), names[number]));
        else held.delete(number);
      }
      list = withLines(list, linesNow());
      expect(headsOf(linesOf(list))).toEqual(headsOf([...held.values()].sort()));
      for (const lines of Object.values(list)) expect(lines.length).toBeLessThan(7);
    }
  });
  fc.assert(staysSorted, { seed: 1, numRuns: 50 });
});

test('a line is removed even if its name would now be folded in another way', () => {
  const lines = Array.from('abcdefghijkl', (name, number) => lineOf(number, name));
  const list = withoutLines(withLines({}, lines), [lineOf(0, 'z')]);
  expect(headsOf(linesOf(list))).toEqual(headsOf(lines.slice(1)));
});
