import { barcodeKeyOf, findBarcode } from '../barcode';
import { MAX_OTHER_BARCODES } from '../limits';
import { formatQuantity } from '../quantity';
import type { Item } from '../records';
import type { Effects } from './books';
import { itemRules, items, refuseIfBarcodeTaken, validBarcode } from './items';
import { effectsOf, fieldTimesOf, isLastWrite } from './lifecycle';
import { existing, refuse, type Rule, type RuleContext } from './rule';

// An item's further codes and its minimums. Each code and each branch's minimum is a field of its
// own in `fieldTimes`, so edits to different ones never meet.

/** For the log. Numbers are text, since released apps refuse a page of it with any other value. */
type LoggedValues = Record<string, string | null>;

interface PartEdit {
  field: string;
  before: LoggedValues;
  after: LoggedValues;
  branchId?: string;
  /** Ends the sentence for an edit that lost. */
  kept: string;
  /** The item after the edit. It may refuse. */
  apply(): Item;
}

const BARCODE_FIELD = 'barcode:';

/** A removed code's time outlasts it, to beat an older edit on its way. Only the latest are kept. */
function withoutOldRemovals(item: Item, times: Record<string, string>): Record<string, string> {
  const isRemoved = (field: string): boolean =>
    field.startsWith(BARCODE_FIELD) &&
    !findBarcode(item.otherBarcodes, field.slice(BARCODE_FIELD.length));
  const forgotten = Object.keys(times)
    .filter(isRemoved)
    .sort((a, b) => Date.parse(times[b]!) - Date.parse(times[a]!))
    .slice(MAX_OTHER_BARCODES);
  return Object.fromEntries(Object.entries(times).filter(([field]) => !forgotten.includes(field)));
}

function editPart(item: Item, edit: PartEdit, context: RuleContext): Effects {
  const { at } = context;
  const { field, before, after, branchId } = edit;
  const isSame = Object.keys(after).every(name => after[name] === before[name]);
  if (!isLastWrite(item.fieldTimes?.[field], context)) {
    const notice = `${item.name} ${edit.kept}, because of an edit made after yours`;
    return { entries: [], notice: isSame ? undefined : notice };
  }
  const edited = isSame ? item : edit.apply();
  const isLatest = at > item.updatedAt;
  const times = { ...(isLatest ? fieldTimesOf(items, item) : item.fieldTimes), [field]: at };
  const record = {
    ...edited,
    updatedAt: isLatest ? at : item.updatedAt,
    fieldTimes: withoutOldRemovals(edited, times),
  };
  if (isSame) return { items: [record], entries: [] };
  return effectsOf(items, record, context, { action: 'update', before, after, branchId });
}

const loggedCode = (barcode: string, units: number | undefined): LoggedValues => ({
  otherBarcode: units ? barcode : null,
  units: units ? String(units) : null,
});

/** Without `units`, the code is removed. */
function editOtherBarcode(
  item: Item,
  { digits, units }: { digits: string; units?: number },
  context: RuleContext,
): Effects {
  const key = barcodeKeyOf(digits);
  const held = findBarcode(item.otherBarcodes, key);
  const barcode = held?.barcode ?? digits;
  const apply = (): Item => {
    const { otherBarcodes } = item;
    if (!units) return { ...item, otherBarcodes: otherBarcodes.filter(code => code !== held) };
    const code = { barcode, units };
    if (held) return { ...item, otherBarcodes: otherBarcodes.map(c => (c === held ? code : c)) };
    refuseIfBarcodeTaken(context.books, item, key);
    if (otherBarcodes.length >= MAX_OTHER_BARCODES) {
      const reason = `${item.name} already has ${MAX_OTHER_BARCODES} further barcodes`;
      refuse('over_limit', reason, { hint: 'Remove one that is no longer used.' });
    }
    return { ...item, otherBarcodes: [...otherBarcodes, code] };
  };
  const edit = {
    field: BARCODE_FIELD + key,
    before: loggedCode(barcode, held?.units),
    after: loggedCode(barcode, units),
    kept: held
      ? `keeps the barcode ${barcode} for ${formatQuantity(held.units)} ${item.unit}`
      : `stays without the barcode ${barcode}`,
    apply,
  };
  return editPart(item, edit, context);
}

const isMainBarcode = ({ barcode }: Item, key: string): boolean =>
  barcode !== null && barcodeKeyOf(barcode) === key;

export const addBarcode: Rule<'item.addBarcode'> = ({ id, barcode, units }, context) => {
  const item = existing('item', context.books.item(id));
  const { digits, key } = validBarcode(barcode);
  if (!isMainBarcode(item, key)) {
    return editOtherBarcode(item, { digits, units: units ?? 1 }, context);
  }
  if ((units ?? 1) === 1) return { entries: [] };
  return refuse('duplicate_barcode', `Used by ${item.name}`, {
    itemId: id,
    hint: 'It is the item’s main barcode, which always stands for one unit.',
  });
};

export const removeBarcode: Rule<'item.removeBarcode'> = ({ id, barcode }, context) => {
  const item = existing('item', context.books.item(id));
  const { digits, key } = validBarcode(barcode);
  return isMainBarcode(item, key)
    ? itemRules.update({ id, changes: { barcode: null }, updatedAt: context.at }, context)
    : editOtherBarcode(item, { digits }, context);
};

export const setMinimum: Rule<'item.setMinimum'> = ({ id, branchId, minimum }, context) => {
  const item = existing('item', context.books.item(id));
  const branch = existing('branch', context.books.branch(branchId));
  const { [branchId]: held, ...others } = item.minimums;
  const edit = {
    field: `minimum:${branchId}`,
    before: { minimum: held?.toString() ?? null },
    after: { minimum: minimum?.toString() ?? null },
    branchId,
    kept:
      held === undefined
        ? `stays without a minimum in ${branch.name}`
        : `keeps its minimum of ${formatQuantity(held)} in ${branch.name}`,
    apply: () => ({
      ...item,
      minimums: minimum === null ? others : { ...item.minimums, [branchId]: minimum },
    }),
  };
  return editPart(item, edit, context);
};
