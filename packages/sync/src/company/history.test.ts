import { type History, resendsOf, withConfirmed } from './history';
import type { PendingOp } from './queue';

const DAY_MS = 86_400_000;

const numbered = (first: number, length: number) =>
  Array.from({ length }, (_, index) => ({ operation: { id: String(first + index) } }) as PendingOp);
const idsIn = (history: History) => resendsOf(history).map(({ operation }) => Number(operation.id));

test('the latest 10,000 operations are kept, in order', () => {
  const history = withConfirmed(
    withConfirmed({}, numbered(0, 9_000), 0),
    numbered(9_000, 3_001),
    1,
  );
  expect(idsIn(history)).toEqual(Array.from({ length: 10_001 }, (_, index) => 2_000 + index));
});

test.each([
  [30, 0],
  [31, 50],
])('after %d days the first kept operation is number %d', (days, first) => {
  const history = withConfirmed(
    withConfirmed({}, numbered(0, 50), 0),
    numbered(50, 1),
    days * DAY_MS,
  );
  expect(idsIn(history)[0]).toBe(first);
});
