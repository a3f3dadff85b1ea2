import { placeLabel, sortNaturally } from '@mbi/domain';
import type { ReportChoices } from '@mbi/domain/src/reports';

import type { Catalogue } from './mirror/catalogue';

type Choices = Pick<ReportChoices, 'branches' | 'zones' | 'people'>;

export function choicesIn({ branches, personById }: Catalogue): Choices {
  const people = Array.from(personById.values(), ({ userId, user }) => ({
    id: userId,
    name: user,
  }));
  const zones = branches.flatMap(branch => branch.zones).map(({ record }) => record);
  return {
    branches: branches
      .filter(({ record }) => !record.deletedAt)
      .map(({ record: { id, name, archived } }) => ({ id, name, archived })),
    zones: zones
      .filter(zone => !zone.deletedAt)
      .map(zone => ({
        id: zone.id,
        branchId: zone.branchId,
        name: placeLabel(zone),
        archived: zone.archived,
      })),
    people: sortNaturally(people, ({ name }) => name),
  };
}
