import type { ReactElement } from 'react';

import { useCompany } from '../company/useCompany';

/** A select's options for each branch and its zones, with the values branch:ID and zone:ID. */
export function PlaceOptions({ prefix = '' }: { prefix?: string }): ReactElement[] {
  const { branches, zones } = useCompany();
  return branches
    .filter(branch => !branch.archived)
    .map(branch => (
      <optgroup key={branch.id} label={branch.name}>
        <option value={`branch:${branch.id}`}>{prefix + branch.name}</option>
        {zones
          .filter(zone => zone.branchId === branch.id && !zone.archived)
          .map(zone => (
            <option key={zone.id} value={`zone:${zone.id}`}>
              {`${prefix}${branch.name} › ${zone.name}`}
            </option>
          ))}
      </optgroup>
    ));
}
