import fc from 'fast-check';

import { startTestServer } from '../testing';
import { csv, importing } from './testing/importing';

const filename = 'any.csv';
const sum = (numbers: number[]) => numbers.reduce((total, number) => total + number, 0);
const unitsIn = (parts: { units: number }[]) => sum(parts.map(part => part.units));

const mostly = (sound: string[], odd: string[]) =>
  fc.oneof(
    { weight: 5, arbitrary: fc.constantFrom(...sound) },
    { weight: 1, arbitrary: fc.constantFrom(...odd) },
  );

const anyQuantity = mostly(['1', '2', '2', '7', '30', '-3'], ['', '0', '2.5', 'n/a', '-']);
const CELLS = {
  Name: mostly(['Bolt M6', 'Nut', 'nut', 'Pin'], ['Mug', 'Mug', '', '#N/A']),
  SKU: mostly([''], ['S-1', 'S-2']),
  Barcode: mostly([''], ['4006381333931', '050000463916', 'M0001']),
  Branch: mostly(['Depot', 'Depot', 'Shop'], ['Yard', '']),
  Zone: fc.constantFrom('', '', 'A', 'C'),
  Date: mostly(
    ['2020-03-02', '2020-02-01 10:00', '2020-03-01 10:00'],
    ['2020-03-01', '01/02/2020', ''],
  ),
  Qty: anyQuantity,
  'In stock [Depot]': anyQuantity,
  'In stock [Yard]': anyQuantity,
};
const LAYOUTS = [
  ['Name', 'SKU', 'Barcode', 'Date', 'Branch', 'Zone', 'Qty'],
  ['Name', 'Date', 'Branch', 'Qty'],
  ['Name', 'SKU', 'Date', 'In stock [Depot]', 'In stock [Yard]'],
];
const anyTable = fc.constantFrom(...LAYOUTS).chain(headings =>
  fc.record({
    headings: fc.constant(headings),
    rows: fc.array(fc.tuple(...headings.map(heading => CELLS[heading])), {
      minLength: 1,
      maxLength: 10,
      size: 'max',
    }),
  }),
);

test.each(['stock', 'sold', 'received'])(
  'as %s, every unit of any file is booked or listed, and none is booked twice',
  async as => {
    const server = await startTestServer('sqlite', { standIn: true });
    let bookedInAll = 0;
    const property = fc.asyncProperty(anyTable, fc.boolean(), async (table, overwrite) => {
      const { headings, rows } = table;
      const goods = await importing(server);
      await goods.apply(
        csv('Name,Branch,Zone,Qty', 'Nut,Depot,A,3', 'Nut,Depot,C,4', 'Pin,Shop,B,3'),
        { at: '2020-03-01T09:00' },
      );
      const held = async () => sum((await goods.company.page()).stockLevels.map(at => at.quantity));
      /** The units that the activity log holds under the file's name. */
      const logged = async () => {
        const { entries } = await goods.company.activity('type=adjustment&limit=500');
        const own = entries
          .map(entry => entry.after)
          .filter(({ note }) => note?.endsWith(filename));
        return sum(own.map(({ counted, delta }) => counted ?? (as === 'sold' ? -delta : delta)));
      };
      const file = csv(headings.join(), ...rows.map(row => row.join()));
      const unitsOf = (row: string[]) =>
        sum(row.map((cell, at) => (CELLS[headings[at]] === anyQuantity && Number(cell)) || 0));

      const first = await goods.apply(file, { as, overwrite, filename });
      const { inFile, booked, leftOut, after } = first.units;
      expect(inFile).toBe(sum(rows.map(unitsOf)));
      expect(unitsIn(booked) + unitsIn(leftOut)).toBe(inFile);
      expect(await held()).toBe(after);
      expect(await logged()).toBe(unitsIn(booked));
      for (const { line, stock } of first.rows) {
        const isWhole = sum(stock.map(at => at.quantity)) === unitsOf(rows[line - 2]);
        expect(isWhole || first.problems.some(problem => problem.line === line)).toBe(true);
      }
      bookedInAll += Math.abs(unitsIn(booked));

      const other = await goods.company.addMember('admin');
      const second = await goods.apply(`${file}\n`, { as, overwrite, filename }, other);
      const isBooked = ({ stock }) =>
        stock.some(({ effect }) => !['none', 'keep'].includes(effect));
      const linesOf = result => result.rows.filter(isBooked).map(row => row.line);
      expect(linesOf(second).filter(line => linesOf(first).includes(line))).toEqual([]);
      if (as !== 'stock' || first.counts.skip === 0) expect(await logged()).toBe(unitsIn(booked));
    });
    await fc.assert(property, { seed: 19, numRuns: 30 });
    expect(bookedInAll).toBeGreaterThan(100);
  },
);
