import { can, fold, type Place, placeKeyOf } from '@mbi/domain';
import type { ImportLocation, ImportQuery } from '@mbi/domain/src/imports';

import { quote } from '../reading/cells';
import type { Entry } from '../reading/entries';
import type { Attempt } from './attempt';
import type { Catalogue } from './catalogue';
import { nextId } from './ids';
import { narrow } from './narrow';

/** Where stock goes in a branch that has no zones, and where a bare aisle or shelf is. */
const MAIN_ZONE: Place = { name: 'Main', aisle: null, shelf: null };

type Values = Entry['values'];

export const namesZone = ({ zone, aisle, shelf }: Values): boolean => !!(zone ?? aisle ?? shelf);

/** Finds the zone that a line means, and creates the zones and branches that are missing. */
export class Places {
  private readonly defaultBranchId: string | undefined;
  /** Taken before the import adds any, so that a line's place does not depend on earlier lines. */
  private readonly soleBranchId: string | undefined;
  private fileNamesBranches = false;
  /** The branches for which the file names zones; the empty name stands for lines without one. */
  private readonly zonedBranchNames = new Set<string>();

  constructor(
    private readonly catalogue: Catalogue,
    private readonly chosen: Pick<ImportQuery, 'zoneId' | 'branchId'>,
  ) {
    const branches = catalogue.openBranches();
    this.defaultBranchId = chosen.branchId ?? catalogue.zone(chosen.zoneId ?? '')?.branchId;
    this.soleBranchId = branches.length === 1 ? branches[0]?.id : undefined;
  }

  add(values: Values): void {
    if (values.branch) this.fileNamesBranches = true;
    if (namesZone(values)) this.zonedBranchNames.add(fold(values.branch ?? ''));
  }

  /** The zone of a quantity. Undefined if neither the line nor the user names a place. */
  zoneIdFor(attempt: Attempt, values: Values, location: ImportLocation | null): string | undefined {
    const [kind, id] = location?.split(':') ?? [];
    if (kind === 'zone') return id;
    const branchId = id ?? this.namedBranchId(attempt, values) ?? this.defaultBranchId;
    if (!namesZone(values)) return branchId && this.usualZoneId(attempt, branchId);
    const place = this.placeIn(values);
    return this.zoneIdAt(attempt, branchId ?? this.branchIdWith(attempt, place), place);
  }

  namedBranchId(attempt: Attempt, values: Values): string | undefined {
    const name = values.branch;
    if (!name) return undefined;
    const placeKey = placeKeyOf(this.placeIn(values));
    const [branch, twin] = narrow(
      this.catalogue.branchesNamed(name),
      candidate => candidate.name === name,
      candidate => !!this.catalogue.zoneByPlace(candidate.id, placeKey),
      candidate => !candidate.archived,
    );
    if (twin) attempt.fail('branch', `Several branches are called ${quote(name)}. Rename one.`);
    if (branch) return branch.id;
    if (!can(attempt.author.role, 'editBranches')) {
      attempt.fail('branch', `There is no branch ${quote(name)}, and adding one needs an admin.`);
    }
    const id = nextId();
    attempt.apply(attempt.headingOf('branch'), 'branch.create', { id, name, kind: 'other' });
    return id;
  }

  private placeIn({ zone, aisle, shelf }: Values): Place {
    const chosenName = this.catalogue.zone(this.chosen.zoneId ?? '')?.name;
    return { name: zone ?? chosenName ?? MAIN_ZONE.name, aisle, shelf };
  }

  private branchIdWith(attempt: Attempt, place: Place): string {
    const [zone, twin] = this.catalogue.zonesAt(placeKeyOf(place));
    const likelyId = (twin ? undefined : zone?.branchId) ?? this.soleBranchId;
    // Among lines that do name their branch, an empty cell is more likely a gap than a default.
    return (
      (this.fileNamesBranches ? undefined : likelyId) ??
      attempt.fail(
        'zone',
        `The line does not say which branch ${quote(place.name)} is in. Choose a place for rows that name none, or name its branch.`,
      )
    );
  }

  private zoneIdAt(attempt: Attempt, branchId: string, place: Place): string {
    const zone = attempt.draft.zoneByPlace(branchId, placeKeyOf(place));
    if (zone) return zone.id;
    const id = nextId();
    attempt.apply(attempt.headingOf('zone'), 'zone.create', { id, branchId, ...place });
    return id;
  }

  private usualZoneId(attempt: Attempt, branchId: string): string {
    const chosen = this.catalogue.zone(this.chosen.zoneId ?? '');
    if (chosen?.branchId === branchId) return chosen.id;
    const main = attempt.draft.zoneByPlace(branchId, placeKeyOf(MAIN_ZONE));
    if (main && !main.archived) return main.id;
    const zones = this.catalogue.zonesOf(branchId).filter(zone => !zone.archived);
    const name = attempt.draft.branch(branchId)?.name ?? '';
    const isZonedByFile =
      this.zonedBranchNames.has(fold(name)) ||
      (this.zonedBranchNames.has('') && branchId === this.defaultBranchId);
    if (isZonedByFile || zones.length > 1) {
      attempt.fail('zone', `The line names none of the zones of ${name}. Choose one, or name it.`);
    }
    return zones[0]?.id ?? this.zoneIdAt(attempt, branchId, MAIN_ZONE);
  }
}
