import {
  type Books,
  can,
  fields,
  fold,
  ownShelf,
  type Place,
  placeKeyOf,
  placeLabel,
  type StockLevel,
  type Zone,
} from '@mbi/domain';
import { partsOf } from '@mbi/domain/src/imports';

import { quote } from '../reading/cells';
import type { Amount, Entry, Values } from '../reading/entries';
import { type Attempt, Obstacle, type Setting } from './attempt';
import { narrow } from './narrow';

/** Where stock goes in a branch that has no zones, and where a bare aisle or shelf is. */
const MAIN_ZONE: Place = { name: 'Main', aisle: null, shelf: null };

/** What a line says of a quantity's place: one zone, a few that fit, or a whole branch. */
export interface Area {
  branchId: string;
  /** The item's levels there. */
  levelsOf(itemId: string): StockLevel[];
  /** The zone for an item that has no shelf there. It may be created, or be asked for. */
  zoneId(): string;
}

export const namesZone = ({ zone, aisle, shelf }: Values): boolean => !!(zone ?? aisle ?? shelf);

export function labelOf(books: Books, zoneId: string): string {
  const zone = books.zone(zoneId)!;
  return placeLabel(zone, books.branch(zone.branchId)?.name);
}

/** Of an item's levels in one area. Where it has never had stock, an imported 0 says where it belongs. */
export function shelfAmong(books: Books, levels: StockLevel[]): StockLevel | undefined {
  const own = ownShelf(books, levels, levels[0]?.branchId ?? '');
  return own ?? levels.find(level => level.carriedSince && !level.emptiedAt);
}

/** Finds the places that a line means. An import of stock creates those that are missing. */
export class Places {
  private readonly chosenZone: Zone | undefined;
  private readonly defaultBranchId: string | undefined;
  /** Taken before the import adds any, so that a line's place does not depend on earlier lines. */
  private readonly soleBranchId: string | undefined;
  private readonly isStock: boolean;
  private readonly fileNamesBranches: boolean;
  /** The branches for which the file names zones; the empty name stands for lines without one. */
  private readonly zonedBranchNames = new Set<string>();
  private readonly namedPlaceKeys = new Set<string>();
  private readonly fittingZones = new Map<string, Zone[]>();

  constructor(
    private readonly setting: Setting,
    entries: Entry[],
  ) {
    const { catalogue, query } = setting;
    const branches = catalogue.openBranches();
    this.isStock = (query.as ?? 'stock') === 'stock';
    this.chosenZone = catalogue.zone(query.zoneId ?? '');
    this.defaultBranchId = query.branchId ?? this.chosenZone?.branchId;
    this.fileNamesBranches = entries.some(({ values, skip }) => values.branch && skip !== 'stray');
    // Among lines that do name their branch, an empty cell is more likely a gap than a default.
    this.soleBranchId =
      branches.length === 1 && !this.fileNamesBranches ? branches[0]?.id : undefined;
    for (const { values } of entries.filter(entry => namesZone(entry.values))) {
      this.zonedBranchNames.add(fold(values.branch ?? ''));
      this.namedPlaceKeys.add(placeKeyOf(this.placeIn(values)));
    }
  }

  /** Undefined if neither the line nor the user names a place. */
  areaOf(attempt: Attempt, amount?: Amount): Area | undefined {
    const { values } = attempt.entry;
    const [kind, id] = amount?.location ? partsOf(amount.location) : [];
    if (kind === 'zone') return this.areaOfZones([attempt.draft.zone(id!)!]);
    const branchId =
      this.branchIdOf(attempt, amount) ?? (this.isStock ? undefined : this.soleBranchId);
    if (!namesZone(values))
      return branchId ? this.areaOfBranch(attempt, branchId, !!kind) : undefined;
    const place = this.placeIn(values);
    return this.areaOfPlace(attempt, branchId ?? this.branchIdWith(attempt, place), place);
  }

  branchIdForMinimum(attempt: Attempt, minimum: Amount): string {
    const message = 'A minimum is for one branch. Choose a place for rows that name none.';
    return (
      this.areaOf(attempt, minimum)?.branchId ??
      this.soleBranchId ??
      attempt.fail('minimum', message, 'zoneId')
    );
  }

  private branchIdOf(attempt: Attempt, amount?: Amount): string | undefined {
    const { values, headingOf } = attempt.entry;
    if (amount?.location) {
      const [kind, named] = partsOf(amount.location);
      return kind === 'branch' ? named : this.branchIdNamed(attempt, named, amount.column);
    }
    if (!values.branch) return this.defaultBranchId;
    return this.branchIdNamed(attempt, values.branch, headingOf('branch'));
  }

  private branchIdNamed(attempt: Attempt, written: string, column: string): string {
    const { catalogue, author } = this.setting;
    const fail = (message: string): never => {
      throw new Obstacle(column, message, 'place');
    };
    const placeKey = placeKeyOf(this.placeIn(attempt.entry.values));
    const known = catalogue.branchesNamed(written.trim());
    const [branch, twin] = narrow(
      known.length > 0
        ? known
        : [...attempt.draft.branches.values()].filter(at => at.name === written.trim()),
      candidate => candidate.name === written,
      candidate => !!catalogue.zoneByPlace(candidate.id, placeKey),
      candidate => !candidate.archived,
    );
    if (twin) fail(`Several branches are called ${quote(written)}. Rename one.`);
    if (branch) return branch.id;
    if (!this.isStock) fail(`There is no branch ${quote(written)}.`);
    if (!can(author.role, 'editBranches')) {
      fail(`There is no branch ${quote(written)}, and adding one needs an admin.`);
    }
    const { data: name = '', error } = fields.placeName.safeParse(written);
    if (error) fail(`${error.issues[0]?.message}.`);
    const id = attempt.newId('branch', name);
    attempt.apply(column, 'branch.create', { id, name, kind: 'other' });
    return id;
  }

  private placeIn({ zone, aisle, shelf }: Values): Place {
    return { name: zone ?? this.chosenZone?.name ?? MAIN_ZONE.name, aisle, shelf };
  }

  private branchIdWith(attempt: Attempt, place: Place): string {
    const exact = this.setting.catalogue.zonesAt(placeKeyOf(place));
    const zones = exact.length > 0 ? exact : this.zonesFitting(place);
    const [branchId, other] = new Set(zones.map(zone => zone.branchId));
    const message = `The line does not say which branch ${quote(place.name)} is in. Choose a place for rows that name none, or name its branch.`;
    return (
      (other || this.fileNamesBranches ? undefined : branchId) ??
      this.soleBranchId ??
      attempt.fail('zone', message, 'zoneId')
    );
  }

  /** Zones of that name that have gained an aisle or a shelf, and that no other line names. */
  private zonesFitting(place: Place): Zone[] {
    const key = placeKeyOf(place);
    const fits = (zone: Zone): boolean =>
      !zone.archived &&
      !this.namedPlaceKeys.has(placeKeyOf(zone)) &&
      key ===
        placeKeyOf({ ...zone, aisle: place.aisle && zone.aisle, shelf: place.shelf && zone.shelf });
    if (!this.fittingZones.has(key)) {
      this.fittingZones.set(key, this.setting.catalogue.zonesNamed(place.name).filter(fits));
    }
    return this.fittingZones.get(key)!;
  }

  private areaWhere(branchId: string, covers: (zone: Zone) => boolean, zoneId: () => string): Area {
    const { catalogue } = this.setting;
    const levelsOf = (itemId: string): StockLevel[] =>
      catalogue.levelsOf(itemId).filter(level => {
        const zone = catalogue.zone(level.zoneId)!;
        return zone.branchId === branchId && !zone.deletedAt && covers(zone);
      });
    return { branchId, levelsOf, zoneId };
  }

  private areaOfZones(zones: Zone[], zoneId = (): string => zones[0]!.id): Area {
    return this.areaWhere(zones[0]!.branchId, zone => zones.includes(zone), zoneId);
  }

  private areaOfPlace(attempt: Attempt, branchId: string, place: Place): Area {
    const exact = attempt.draft.zoneByPlace(branchId, placeKeyOf(place));
    const zones = exact ? [exact] : this.zonesFitting(place).filter(at => at.branchId === branchId);
    const add = (): string => this.zoneIdAt(attempt, branchId, place);
    if (zones.length > 0) return this.areaOfZones(zones, zones.length > 1 ? add : undefined);
    return this.areaWhere(branchId, () => false, add);
  }

  /** For a shop's column, or for sales, the chosen zone only serves items that have no shelf there. */
  private areaOfBranch(attempt: Attempt, branchId: string, isShopColumn: boolean): Area {
    const { catalogue } = this.setting;
    const books = this.isStock ? attempt.draft : catalogue;
    const chosen = this.chosenZone?.branchId === branchId ? this.chosenZone : undefined;
    if (chosen && this.isStock && !isShopColumn) return this.areaOfZones([chosen]);
    const name = books.branch(branchId)?.name ?? '';
    const isZonedByFile =
      this.isStock &&
      (this.zonedBranchNames.has(fold(name)) ||
        (this.zonedBranchNames.has('') && branchId === this.defaultBranchId));
    const found = books.zoneByPlace(branchId, placeKeyOf(MAIN_ZONE));
    const usual = chosen ?? (found?.archived ? undefined : found);
    const usualZoneId = (): string => {
      if (usual) return usual.id;
      const zones = books.zonesOf(branchId).filter(zone => !zone.archived);
      if (isZonedByFile || zones.length > 1) {
        const message = `The line names none of the zones of ${name}. Choose one, or name it.`;
        attempt.fail('zone', message, 'zoneId');
      }
      return zones[0]?.id ?? this.zoneIdAt(attempt, branchId, MAIN_ZONE);
    };
    const covers = (zone: Zone): boolean =>
      isZonedByFile ? zone.id === usual?.id : !zone.archived;
    return this.areaWhere(branchId, covers, usualZoneId);
  }

  private zoneIdAt(attempt: Attempt, branchId: string, place: Place): string {
    const zone = attempt.draft.zoneByPlace(branchId, placeKeyOf(place));
    if (zone) return zone.id;
    if (!this.isStock) {
      const branch = attempt.draft.branch(branchId)?.name;
      attempt.fail('zone', `${branch} has no zone ${quote(placeLabel(place))}. Add it first.`);
    }
    const id = attempt.newId('zone', branchId);
    attempt.apply(attempt.entry.headingOf('zone'), 'zone.create', { id, branchId, ...place });
    return id;
  }
}
