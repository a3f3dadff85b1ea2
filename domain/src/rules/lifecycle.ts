import type { CatalogueEntry, Unlogged } from '../activity';
import { fieldLabel } from '../describe';
import { CLOCK_TOLERANCE_MS } from '../limits';
import { formatQuantity } from '../quantity';
import type { CatalogueRecord } from '../records';
import { laterOf } from '../time';
import type { Books, Effects } from './books';
import { existing, refuse, type RuleContext } from './rule';

type Action = CatalogueEntry['action'];
type Values = NonNullable<CatalogueEntry['after']>;

/** What sets branches, zones and items apart; creating, editing and deleting them is the same. */
export interface CatalogueKind<T extends CatalogueRecord> {
  noun: string;
  editableFields: readonly (keyof T & string)[];
  find(books: Books, id: string): T | undefined;
  unitsHeld(books: Books, id: string): number;
  /** Refuses a state that the record may not take. `before` is missing for a new record. */
  check(books: Books, record: T, before?: T): void;
  logAs(record: T, action: Action): Pick<CatalogueEntry, 'type' | 'itemId' | 'branchId'>;
  write(books: Books, record: T): Omit<Effects, 'entries'>;
}

function valuesOf<T>(record: Partial<T>, names: readonly (keyof T & string)[]): Values {
  return Object.fromEntries(names.map(name => [name, record[name]])) as Values;
}

type Change = Pick<CatalogueEntry, 'action' | 'before' | 'after'> & { branchId?: string };

export function effectsOf<T extends CatalogueRecord>(
  kind: CatalogueKind<T>,
  record: T,
  { books, companyId, userId, at }: RuleContext,
  { action, before, after, branchId: changedIn }: Change,
): Effects {
  const { type, itemId, branchId } = kind.logAs(record, action);
  const entry: Unlogged<CatalogueEntry> = {
    type,
    action,
    companyId,
    entityId: record.id,
    userId,
    at,
    itemId,
    branchId: changedIn ?? branchId,
    toBranchId: null,
    before,
    after,
  };
  return { entries: [entry], ...kind.write(books, record) };
}

export function createRecord<T extends CatalogueRecord>(
  kind: CatalogueKind<T>,
  values: Omit<T, keyof CatalogueRecord> & Pick<CatalogueRecord, 'id' | 'name'>,
  context: RuleContext,
): Effects {
  const { books, companyId, at } = context;
  if (kind.find(books, values.id)) refuse('already_exists', `That ${kind.noun} already exists`);
  const fresh = { companyId, archived: false, updatedAt: at, deletedAt: null, fieldTimes: null };
  // A literal that starts with a spread and adds keys gets a hidden class of its own each time.
  const record = Object.assign({}, values, fresh) as T;
  kind.check(books, record);
  const after = valuesOf(record, kind.editableFields);
  return effectsOf(kind, record, context, { action: 'create', before: null, after });
}

function describeLostEdit({ name, archived }: CatalogueRecord, lost: readonly string[]): string {
  if (lost.includes('archived')) {
    return `${name} stays ${archived ? 'archived' : 'in use'}, because of a change made after yours`;
  }
  const labels = lost.map(fieldLabel).join(' and ');
  return `${name} keeps its ${labels} from an edit made after yours`;
}

/** The time of every field, to keep before `updatedAt` moves on. */
export function fieldTimesOf<T extends CatalogueRecord>(
  kind: CatalogueKind<T>,
  record: T,
): Record<string, string> {
  const times = [...kind.editableFields, 'archived'].map(name => [name, record.updatedAt]);
  return Object.assign(Object.fromEntries(times), record.fieldTimes);
}

/**
 * A tie goes to the later arrival. A field dated in the server's future was written while its clock
 * was ahead, and would otherwise beat every edit until then.
 */
export function isLastWrite(writtenAt: string | undefined, { at, now }: RuleContext): boolean {
  if (!writtenAt || at >= writtenAt) return true;
  return now !== undefined && Date.parse(writtenAt) > Date.parse(now) + CLOCK_TOLERANCE_MS;
}

/** The last write wins for each field. */
export function editRecord<T extends CatalogueRecord>(
  kind: CatalogueKind<T>,
  { id, changes, action = 'update' }: { id: string; changes: Partial<T>; action?: Action },
  context: RuleContext,
): Effects {
  const { books, at } = context;
  const before = existing(kind.noun, kind.find(books, id));
  const names: (keyof T & string)[] = [...kind.editableFields, 'archived'];
  const times = fieldTimesOf(kind, before);
  const edited = names.filter(name => changes[name] !== undefined);
  const won = edited.filter(name => isLastWrite(times[name], context));
  const lost = edited.filter(name => !won.includes(name) && changes[name] !== before[name]);
  const notice = lost.length > 0 ? describeLostEdit(before, lost) : undefined;
  if (won.length === 0) return { entries: [], notice };

  const record: T = {
    ...before,
    ...valuesOf<T>(changes, won),
    updatedAt: laterOf(before.updatedAt, at),
    fieldTimes: { ...times, ...Object.fromEntries(won.map(name => [name, at])) },
  };
  kind.check(books, record, before);
  const changed = won.filter(name => record[name] !== before[name]);
  // An edit to the same value logs nothing, but its time still beats an older edit on its way.
  if (changed.length === 0) return { ...kind.write(books, record), entries: [], notice };
  const change = { action, before: valuesOf(before, changed), after: valuesOf(record, changed) };
  return { ...effectsOf(kind, record, context, change), notice };
}

export function describeHolding(record: CatalogueRecord, units: number): string {
  return `${record.name} still has ${formatQuantity(units)} in stock`;
}

function deleteRecord<T extends CatalogueRecord>(
  kind: CatalogueKind<T>,
  id: string,
  context: RuleContext,
): Effects {
  const { books, at } = context;
  if (kind.find(books, id)?.deletedAt) return { entries: [] };
  const before = existing(kind.noun, kind.find(books, id));
  const units = kind.unitsHeld(books, id);
  if (units > 0)
    refuse('holds_stock', `${describeHolding(before, units)}, so it cannot be deleted`);
  const record = { ...before, deletedAt: at, updatedAt: laterOf(before.updatedAt, at) };
  const lastValues = valuesOf(before, kind.editableFields);
  return effectsOf(kind, record, context, { action: 'delete', before: lastValues, after: null });
}

type TargetRule = (payload: { id: string }, context: RuleContext) => Effects;

export function retirementRules<T extends CatalogueRecord>(
  kind: CatalogueKind<T>,
): Record<'archive' | 'restore' | 'delete', TargetRule> {
  const setArchived =
    (action: Action, archived: boolean): TargetRule =>
    ({ id }, context) =>
      editRecord(kind, { id, action, changes: { archived } as Partial<T> }, context);
  return {
    archive: setArchived('archive', true),
    restore: setArchived('restore', false),
    delete: ({ id }, context) => deleteRecord(kind, id, context),
  };
}
