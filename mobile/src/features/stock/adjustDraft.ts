import {
  type AdjustReason,
  formatQuantity,
  MAX_QUANTITY,
  readTypedQuantity,
  REASONS,
} from '@mbi/domain';

type AdjustMode = 'change' | 'set';
type Sign = 1 | -1;

/** Only what the user chose in this sheet. The rest follows from it, and from `usualReason`. */
export interface AdjustDraft {
  usualReason: AdjustReason;
  reason?: AdjustReason;
  mode?: AdjustMode;
  sign?: Sign;
  text?: string;
  /** What the text meant when it was entered. */
  textMode?: AdjustMode;
}

interface AdjustForm {
  reason: AdjustReason;
  mode: AdjustMode;
  sign: Sign;
  text: string;
}

/** Choosing "Counted" also chooses "New quantity", and the reverse, unless the user set both. */
export function formOf(draft: AdjustDraft, book: number): AdjustForm {
  const mode = draft.mode ?? ((draft.reason ?? draft.usualReason) === 'counted' ? 'set' : 'change');
  const reason = draft.reason ?? (mode === 'set' ? 'counted' : draft.usualReason);
  // 56 on the shelf must never turn into a sale of 56.
  const text = draft.textMode === 'set' && mode === 'change' ? '' : draft.text;
  return {
    mode,
    reason,
    sign: draft.sign ?? (REASONS[reason].sign || 1),
    text: text ?? (mode === 'set' ? formatQuantity(book) : ''),
  };
}

export function withReason(draft: AdjustDraft, reason: AdjustReason): AdjustDraft {
  return { ...draft, reason, sign: REASONS[reason].sign ? undefined : draft.sign };
}

/** A sign typed on a full keyboard sets the direction, and leaves the field. */
export function withText(
  draft: AdjustDraft,
  { mode }: Pick<AdjustForm, 'mode'>,
  text: string,
): AdjustDraft {
  if (mode === 'set' || !/^[-−+]/.test(text)) return { ...draft, text, textMode: mode };
  return { ...draft, sign: text.startsWith('+') ? 1 : -1, text: text.slice(1), textMode: mode };
}

/** Plus always leads to more stock and minus to less, as far as the reason allows. */
export function withStep(draft: AdjustDraft, form: AdjustForm, step: Sign): AdjustDraft {
  const typed = readTypedQuantity(form.text);
  const [sign, onlySign] = form.mode === 'set' ? [1, 1] : [form.sign, REASONS[form.reason].sign];
  const next = sign * (typed.valid ? typed.quantity : 0) + step;
  const text = formatQuantity(next * onlySign < 0 ? 0 : Math.min(Math.abs(next), MAX_QUANTITY));
  const turned = next === 0 ? draft.sign : (Math.sign(next) as Sign);
  return { ...draft, text, textMode: form.mode, sign: onlySign ? undefined : turned };
}

interface Adjustment {
  delta: number;
  reason: AdjustReason;
  count?: { quantity: number };
}

/** Stock only ever moves by a delta. A count also states what was on the shelf. */
export function adjustmentOf(form: AdjustForm, quantity: number, book: number): Adjustment {
  const { mode, reason, sign } = form;
  if (mode === 'change') return { delta: sign * quantity, reason };
  return { delta: quantity - book, reason, ...(reason === 'counted' && { count: { quantity } }) };
}

const PLAIN_WORDS = {
  [1]: { verb: 'Add', label: 'Added', preposition: 'to' },
  [-1]: { verb: 'Remove', label: 'Removed', preposition: 'from' },
};

const LEADS: Record<string, string> = { in: 'In', to: 'To', from: 'From' };

/** "Sell 5" and "From" for the sheet, and "Sold 5 Bolt from" for once it is saved. */
export function wordsFor(
  { mode, reason, sign }: AdjustForm,
  adjustment: Adjustment | undefined,
  itemName = '',
): { intent: string; lead: string; done: string } {
  const isCount = mode === 'set' && reason === 'counted';
  const direction = (Math.sign(adjustment?.delta ?? 0) || sign) as Sign;
  const { verb, label, preposition } =
    isCount || REASONS[reason].sign !== 0
      ? { ...REASONS[reason], preposition: REASONS[reason].sign < 0 ? 'from' : 'in' }
      : PLAIN_WORDS[direction];
  const units = adjustment?.count?.quantity ?? Math.abs(adjustment?.delta ?? 0);
  return {
    intent: `${verb} ${formatQuantity(units)}`,
    lead: LEADS[preposition]!,
    done: `${reason === 'damaged' ? 'Wrote off' : label} ${formatQuantity(units)} ${itemName} ${preposition}`,
  };
}
