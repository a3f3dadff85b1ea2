import { placeLabel } from '@mbi/domain';
import type { ReportChoices } from '@mbi/domain/src/reports';

import type { Catalogue } from './mirror/catalogue';

type Choices = Pick<ReportChoices, 'branches' | 'zones' | 'people'>;

export function choicesIn({ branches, zones, people }: Catalogue): Choices {
  return {
    branches: branches
      .filter(({ record }) => !record.deletedAt)
      .map(({ record: { id, name, archived } }) => ({ id, name, archived })),
    zones: zones
      .map(({ record }) => record)
      .filter(zone => !zone.deletedAt)
      .map(zone => ({
        id: zone.id,
        branchId: zone.branchId,
        name: placeLabel(zone),
        archived: zone.archived,
      })),
    people: people.map(({ userId, user }) => ({ id: userId, name: user })),
  };
}
