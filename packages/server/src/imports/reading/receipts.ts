import { quote } from './cells';
import type { Column } from './columns';
import { headingKeyOf } from './headings';
import { type Cell, isFilled } from './sheet';
import type { Table } from './table';

const RECEIPT = /^(receipt|order|invoice|transaction|sale)(no|nr|number|id|name)$|^receipt$/;
const CANCELLED = /^(cancell?ed|void(ed)?)$/i;
const CANCELLED_AT = /^(cancell?ed|voided) (at|on)$/i;
const RETURNED = /^(refund|return)(ed)?$/i;

/** Some exports give a receipt's date, branch and status only on its first line. */
export function fillReceipts({ headings, lines }: Table, columns: Column[]): void {
  const keys = headings.map(headingKeyOf);
  const isShopify = keys.includes('lineitemname');
  // In Shopify's orders, "Name" is the order's number.
  const receipt = isShopify ? keys.indexOf('name') : keys.findIndex(key => RECEIPT.test(key));
  const facts = columns.filter(({ target }) => target === 'date' || target === 'branch');
  const marks = columns.filter(({ target, holds }) => target === 'ignore' && holds === 'text');
  let first: Cell[] = [];
  for (const { cells } of lines) {
    if (!isFilled(cells[receipt]) || cells[receipt] !== first[receipt]) first = cells;
    const isLeftOut = ({ index }: Column): boolean =>
      isFilled(first[index]) && !isFilled(cells[index]);
    // Where each line is complete, a mark such as "Void" is for its own line alone.
    if (!isShopify && !facts.some(isLeftOut)) continue;
    for (const { index } of [...facts, ...marks].filter(isLeftOut)) cells[index] = first[index]!;
  }
}

/** Why a cell in a column that is not read keeps its line from being booked, if it does. */
export function whyNotBooked(
  heading: string,
  cell: Cell,
  isAboveZero: boolean,
): string | undefined {
  const mark = String(cell);
  if (CANCELLED.test(mark)) return `The line is marked ${quote(mark)}.`;
  if (CANCELLED_AT.test(heading)) return 'The line was cancelled.';
  return isAboveZero && RETURNED.test(mark)
    ? `The line is marked ${quote(mark)}. A return needs a quantity below zero.`
    : undefined;
}
