import { DateReader } from './dates';

const read = (text, others = []) => new DateReader('Europe/Paris', [text, ...others]).read(text);

test.each([
  '2030-01-31',
  '2030/1/31',
  '20300131',
  '31.01.2030',
  '31/1/30',
  '1/31/2030',
  '31 Jan 2030',
  '31-JAN-30',
  'Thursday, January 31, 2030',
  '47514',
  '2030-01-31 00:00:00',
])('%s is a whole day', text => {
  expect(read(text).value).toMatchObject({ text: '2030-01-31', day: expect.anything() });
});

test.each([
  '2030-01-31 15:05',
  '2030-01-31T15:05:00.000',
  '1/31/30 3:05 PM',
  'Jan 31, 2030, 3:05\u202fpm',
  '31.01.2030 15:05:00',
  '2030-01-31T14:05:00Z',
  '2030-01-31 09:05:00 -0500',
  '47514.62847222222',
])('%s is five past three in Paris', text => {
  const ms = Date.parse('2030-01-31T14:05Z');
  expect(read(text).value).toEqual({ text: '2030-01-31 15:05:00', ms });
});

test.each(['2030-02-30', '31/31/2030', '2030-01-31 25:00', '1/1/1900', 'Monday 5', '#REF!'])(
  '%s is a problem',
  text => expect(read(text).problem).toContain(text),
);

test('the other dates show which comes first, unless they disagree', () => {
  expect(read('01/02/2030', ['13/02/2030']).value.text).toBe('2030-02-01');
  expect(read('01/02/2030', ['02/13/2030']).value.text).toBe('2030-01-02');
  expect(read('01/02/2030', ['13/02/2030', '02/13/2030']).question).toBe('dateOrder');
  expect(read('01/02/2030', ['2030-02-13']).question).toBe('dateOrder');
  expect(read('02/02/2030').value.text).toBe('2030-02-02');
});

test('a time keeps its milliseconds, so that it stays after what came just before it', () => {
  const iso = '2030-01-31T14:05:00.250Z';
  expect(new DateReader('Europe/Paris').readExactly(iso).ms).toBe(Date.parse(iso));
});

test('the day on which the clocks change is 23 hours long', () => {
  const { startMs, endMs } = read('2030-03-31').value.day;
  expect(endMs - startMs).toBe(23 * 3_600_000);
});
