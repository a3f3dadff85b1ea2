import { type Branch, fold } from '@mbi/domain';
import {
  canRepeat,
  IMPORT_FIELD_LABELS,
  IMPORT_FIELDS,
  type ImportField,
  type ImportLocation,
  type ImportMapping,
  type ImportQuery,
  type ImportTarget,
  isLocation,
} from '@mbi/domain/src/imports';

import { quote } from './cells';
import { headingKeyOf, type Meaning, meaningBeside, recognise, shopOf } from './headings';
import { statesQuantity } from './quantities';
import { badOption } from './refusals';
import type { Cell, Line } from './sheet';
import type { Table } from './table';

export interface Column {
  index: number;
  heading: string;
  target: ImportTarget;
  meaning?: Meaning;
  /** Among the headings of its meaning; the lowest is the likeliest. */
  rank: number;
  /** What most of its cells are. */
  holds: 'numbers' | 'text' | 'nothing';
  /** Where its minimums apply, if its heading names a shop. */
  location?: ImportLocation;
}

/** A column whose target may still be open. */
type Candidate = Omit<Column, 'target'> & {
  target?: ImportTarget;
  sample: Cell[];
  remark?: string;
};

/** The company's places, which headings and cells may name. */
interface KnownPlaces {
  openBranches(): Branch[];
  branchesNamed(name: string): unknown[];
  zonesNamed(name: string): unknown[];
}

const SAMPLE_CELLS = 1000;
const FEW_WORDS = 3;
const UNKNOWN = /^(n\/?a|nan|null|none|\?+|#[A-Z].*)$/i;
const NUMERIC = /^'?[+−(-]?\p{Nd}[\p{Nd}.,\s'’]*(e[+-]?\d+|[)-])?$/iu;
/** A1, 12-B-3 and "Top shelf", but not "Store 2". */
const SHELF = /^[a-z]{0,3}[ -]?\d|\b(shelf|aisle|rack|bin|bay|row|drawer|regal|fach)(\b|\d)/;

const isMostly = <T>(values: T[], test: (value: T) => unknown): boolean =>
  values.filter(test).length * 2 >= values.length;

/** A column of quantities may mostly say "sold out". One of branches has few words too. */
function holdingOf(sample: Cell[], meaning?: Meaning): Column['holds'] {
  const words = sample.filter(cell => !NUMERIC.test(String(cell)));
  if (words.length === sample.length) return words.length === 0 ? 'nothing' : 'text';
  const namesPlaces = meaning === 'branch' || meaning === 'location';
  const hasFewWords = !namesPlaces && new Set(words).size <= FEW_WORDS;
  return hasFewWords || words.length * 2 <= sample.length ? 'numbers' : 'text';
}

/** Cells from all over a column. More lines are read only while too few of them are filled. */
function sampleOf(lines: Line[], index: number): Cell[] {
  const step = Math.ceil(lines.length / SAMPLE_CELLS);
  const sample: Cell[] = [];
  for (let first = 0; first < step && sample.length < SAMPLE_CELLS; first++) {
    for (let position = first; position < lines.length; position += step) {
      const cell = lines[position]!.cells[index];
      if (statesQuantity(cell) && !UNKNOWN.test(String(cell))) sample.push(cell);
    }
  }
  return sample;
}

function candidatesOf({ headings, lines }: Table): Candidate[] {
  return headings.map((heading, index) => {
    const sample = sampleOf(lines, index);
    const found = recognise(heading);
    const holds = holdingOf(sample, found?.meaning);
    return { index, heading, sample, holds, rank: Infinity, ...found };
  });
}

function applyMapping(columns: Candidate[], mapping: ImportMapping): void {
  for (const [heading, target] of Object.entries(mapping)) {
    const column =
      columns.find(other => other.heading === heading) ??
      columns.find(other => headingKeyOf(other.heading) === headingKeyOf(heading));
    if (!column) {
      const headings = columns.map(other => other.heading).join(', ');
      throw badOption(`The file has no column “${heading}”. It has: ${headings}.`);
    }
    column.target = target;
  }
  for (const field of IMPORT_FIELDS.filter(target => !canRepeat(target))) {
    if (columns.filter(({ target }) => target === field).length > 1) {
      throw badOption(`Only one column can be mapped to ${IMPORT_FIELD_LABELS[field]}.`);
    }
  }
}

/** Gives each column a target, from its heading, its cells and the other columns. */
class Mapper {
  readonly notices: string[] = [];

  constructor(
    private readonly columns: Candidate[],
    private readonly places: KnownPlaces,
    private readonly kind: NonNullable<ImportQuery['as']>,
  ) {}

  map(): void {
    if (this.kind !== 'stock') {
      this.assign('quantity', this.open(this.kind));
      this.assignDate();
    }
    if (!this.has('quantity')) this.assignShops();
    // Beside a column for each shop, "Quantity" is their total and "Branch" has no meaning.
    if (!this.columns.some(({ target }) => target && isLocation(target))) {
      this.assignQuantity();
      this.assign('branch', this.branchColumns('branch'));
      this.assignBranchFromLocation();
    }
    const fields = ['name', 'sku', 'unit', 'zone', 'aisle', 'shelf', 'handle'] as const;
    for (const field of fields) this.assign(field, this.open(field));
    this.assign('zone', this.open('location'));
    for (const field of ['barcode', 'option'] as const) {
      for (const column of this.open(field)) column.target = field;
    }
    if (this.kind === 'stock') this.assignItemDetails();
  }

  private has(field: ImportField): boolean {
    return this.columns.some(({ target }) => target === field);
  }

  /** The columns of a meaning that have no target yet, the likeliest first. */
  private open(meaning: Meaning): Candidate[] {
    return this.columns
      .filter(column => column.meaning === meaning && !column.target)
      .sort((a, b) => a.rank - b.rank);
  }

  private assign(field: ImportField, [best]: Candidate[]): void {
    if (best && !this.has(field)) best.target = field;
  }

  private assignDate(): void {
    if (this.has('date')) return;
    for (const [best] of [this.open('date'), this.open('time')]) if (best) best.target = 'date';
  }

  /** The branch that a heading such as "Depot", "Qty Depot" or "Minimum (Depot)" names. */
  private branchIn({ heading }: Candidate, ...meanings: string[]): ImportLocation | undefined {
    const [branch, twin] = this.places
      .openBranches()
      .filter(({ name }) => meanings.includes(meaningBeside(heading, name) ?? ''));
    return branch && !twin ? `branch:${branch.id}` : undefined;
  }

  private assignShops(): void {
    const namesBranches = this.open('branch').some(({ holds }) => holds === 'text');
    const shops = new Map<Candidate, ImportLocation>();
    for (const column of this.columns) {
      const shop = shopOf(column.heading);
      if (!shop && column.holds === 'text') continue;
      const known = this.branchIn(
        shop ? { ...column, heading: shop } : column,
        'quantity',
        this.kind,
      );
      if (known) shops.set(column, known);
      else if (shop && !namesBranches) shops.set(column, `newBranch:${shop}`);
    }
    // A lone "Shop" or "Warehouse" beside a quantity column may name each row's branch.
    const [lone, second] = shops.keys();
    const hasQuantity = this.open('quantity').some(column => !shops.has(column) && !column.remark);
    if (lone && !second && hasQuantity && !shopOf(lone.heading)) return;
    for (const [column, location] of shops) column.target ??= location;
  }

  /** Of "Stock (North)" and "Stock (South)", neither is the quantity. */
  private assignQuantity(): void {
    const [best, next] = this.open('quantity');
    if (best && !(best.remark && best.rank === next?.rank)) this.assign('quantity', [best]);
  }

  /** Numbers under "Shop" are more likely that shop's stock than the names of branches. */
  private branchColumns(meaning: 'branch' | 'location'): Candidate[] {
    const open = this.open(meaning);
    const numeric = open.filter(({ holds }) => holds === 'numbers');
    return open.filter(
      column =>
        !numeric.includes(column) ||
        isMostly(column.sample, cell => this.places.branchesNamed(String(cell)).length) ||
        (numeric.length === 1 && this.has('quantity') && !this.branchIn(column, 'quantity')),
    );
  }

  private assignBranchFromLocation(): void {
    const [column] = this.branchColumns('location');
    if (!column || this.has('branch')) return;
    const names = column.sample.map(String);
    const unknown = names.filter(name => this.places.branchesNamed(name).length === 0);
    const isZone = (name: string): boolean =>
      SHELF.test(fold(name)) || this.places.zonesNamed(name).length > 0;
    const canBeZone = !this.has('zone') && this.open('zone').length === 0;
    const areZones = canBeZone && unknown.length === names.length && isMostly(names, isZone);
    column.target = areZones && names.length > 0 ? 'zone' : 'branch';
    if (!canBeZone || unknown[0] === undefined) return;
    const [read, other] = areZones ? ['zones', 'Branch'] : ['branches', 'Zone'];
    this.notices.push(
      `${quote(column.heading)} was read as ${read}, such as ${quote(unknown[0])}. If that is wrong, map it to ${other}.`,
    );
  }

  private assignItemDetails(): void {
    this.assign('caseBarcode', this.open('caseBarcode'));
    if (this.has('caseBarcode')) this.assign('caseUnits', this.open('caseUnits'));
    for (const column of this.columns) {
      if (column.target && column.target !== 'minimum') continue;
      // "Low stock [North]" goes wherever "In stock [North]" does.
      const stock = this.columns.find(({ heading, meaning, target }) => {
        const shop = shopOf(heading) ?? (target && isLocation(target) && !meaning ? heading : '');
        return meaningBeside(column.heading, shop) === 'minimum';
      });
      const place = stock ? (stock.target ?? 'ignore') : this.branchIn(column, 'minimum');
      if (!place) continue;
      column.location = isLocation(place) ? place : undefined;
      column.target = column.location || place === 'quantity' ? 'minimum' : 'ignore';
    }
    this.assign('minimum', this.open('minimum'));
  }
}

/** What each column holds: as the user mapped it, or else as the file suggests. */
export function mapColumns(
  table: Table,
  { mapping = {}, as = 'stock' }: ImportQuery,
  places: KnownPlaces,
): { columns: Column[]; notices: string[] } {
  const candidates = candidatesOf(table);
  applyMapping(candidates, mapping);
  const mapper = new Mapper(candidates, places, as);
  mapper.map();
  const columns = candidates.map(column => ({ ...column, target: column.target ?? 'ignore' }));
  return { columns, notices: mapper.notices };
}
