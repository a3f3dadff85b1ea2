import { readTypedQuantity } from '@mbi/domain';

import {
  type AdjustDraft,
  adjustmentOf,
  formOf,
  withReason,
  withStep,
  withText,
  wordsFor,
} from './adjustDraft';

const BOOK = 30;
const form = (draft: AdjustDraft) => formOf(draft, BOOK);
const typing = (draft: AdjustDraft, text: string) => withText(draft, form(draft), text);
const stepping = (draft: AdjustDraft, ...steps: (1 | -1)[]) =>
  steps.reduce((held, step) => withStep(held, form(held), step), draft);

function adjustment(draft: AdjustDraft) {
  const typed = readTypedQuantity(form(draft).text);
  return typed.valid ? adjustmentOf(form(draft), typed.quantity, BOOK) : undefined;
}

test.each<[AdjustDraft, object, string, string]>([
  [
    { usualReason: 'received' },
    { delta: 5, reason: 'received' },
    'Receive 5',
    'Received 5 Bolt in',
  ],
  [{ usualReason: 'sold' }, { delta: -5, reason: 'sold' }, 'Sell 5', 'Sold 5 Bolt from'],
  [
    { usualReason: 'damaged' },
    { delta: -5, reason: 'damaged' },
    'Write off 5',
    'Wrote off 5 Bolt from',
  ],
  [{ usualReason: 'other' }, { delta: 5, reason: 'other' }, 'Add 5', 'Added 5 Bolt to'],
  [
    { usualReason: 'other', sign: -1 },
    { delta: -5, reason: 'other' },
    'Remove 5',
    'Removed 5 Bolt from',
  ],
  [
    { usualReason: 'counted' },
    { delta: -25, reason: 'counted', count: { quantity: 5 } },
    'Count 5',
    'Counted 5 Bolt in',
  ],
  [
    { usualReason: 'counted', mode: 'change' },
    { delta: 5, reason: 'counted' },
    'Add 5',
    'Added 5 Bolt to',
  ],
  [
    { usualReason: 'sold', mode: 'set' },
    { delta: -25, reason: 'counted', count: { quantity: 5 } },
    'Count 5',
    'Counted 5 Bolt in',
  ],
  [
    { usualReason: 'sold', mode: 'set', reason: 'sold' },
    { delta: -25, reason: 'sold' },
    'Sell 25',
    'Sold 25 Bolt from',
  ],
])('5 typed into %j is %j', (start, expected, intent, done) => {
  const draft = typing(start, '5');
  expect(adjustment(draft)).toEqual(expected);
  expect(wordsFor(form(draft), adjustment(draft), 'Bolt')).toMatchObject({ intent, done });
});

test('the book quantity that a count starts from never becomes the size of a sale', () => {
  const counting: AdjustDraft = { usualReason: 'counted' };
  expect(form(counting)).toMatchObject({ mode: 'set', text: '30' });
  expect(form(withReason(counting, 'sold'))).toMatchObject({ mode: 'change', text: '' });
});

test('a new quantity that was entered never becomes a change of that size', () => {
  const counting: AdjustDraft = { usualReason: 'counted' };
  for (const draft of [stepping(counting, -1), typing(counting, '29')]) {
    expect(adjustment(withReason(draft, 'sold'))).toBeUndefined();
    expect(adjustment({ ...draft, mode: 'change' })).toBeUndefined();
    expect(adjustment(stepping(withReason(draft, 'sold'), -1))?.delta).toBe(-1);
  }
});

test('a typed sign holds until a reason with its own direction is chosen', () => {
  const draft = typing({ usualReason: 'received' }, '-5');
  expect(adjustment(draft)?.delta).toBe(-5);
  expect(adjustment(withReason(draft, 'other'))?.delta).toBe(-5);
  expect(adjustment(withReason(draft, 'received'))?.delta).toBe(5);
});

test('a new quantity cannot be negative', () => {
  expect(adjustment(typing({ usualReason: 'counted' }, '-5'))).toBeUndefined();
});

test('the steps cross zero only where the reason goes either way', () => {
  expect(adjustment(stepping({ usualReason: 'other' }, 1, -1, -1, -1))?.delta).toBe(-2);
  expect(adjustment(stepping({ usualReason: 'received' }, 1, -1, -1, 1))?.delta).toBe(1);
  expect(adjustment(stepping({ usualReason: 'sold' }, 1, -1, -1))?.delta).toBe(-2);
  expect(adjustment(stepping({ usualReason: 'counted' }, -1, -1))?.count).toEqual({ quantity: 28 });
});
