import { placeLabel, shortPlace } from '@mbi/domain';
import type { CompanyView } from '@mbi/sync';
import { shallowEqual } from 'react-redux';

import type { Phrase } from '@/components';
import { useCompany } from '@/hooks';

import { joinPhrases } from './wording';

/** Undefined for a company's only branch, which goes without saying. */
export function branchNameOf(view: CompanyView, branchId: string): string | undefined {
  const branches = view.branches();
  return branches.length === 1 && branches[0]!.id === branchId
    ? undefined
    : view.branch(branchId)?.name;
}

/** "Mill Road, Floor 1·1". The branch is left out if it is the obvious one, or the only one. */
export function placeOf(view: CompanyView, zoneId: string, obviousBranchId?: string): Phrase {
  const zone = view.zone(zoneId);
  if (!zone) return { text: 'Unknown zone', spoken: 'Unknown zone' };
  const branchName =
    zone.branchId === obviousBranchId ? undefined : branchNameOf(view, zone.branchId);
  return {
    text: [branchName, shortPlace(zone)].filter(Boolean).join(', '),
    spoken: placeLabel(zone, branchName),
  };
}

/** "Depot, Goods in → Racking 1·8", which names each branch once. */
export function routeOf(
  view: CompanyView,
  { fromZoneId, toZoneId }: { fromZoneId: string; toZoneId: string },
  obviousBranchId?: string,
): Phrase {
  const from = placeOf(view, fromZoneId, obviousBranchId);
  return joinPhrases([from, placeOf(view, toZoneId, view.zone(fromZoneId)?.branchId)], ' → ');
}

export function usePlace(zoneId?: string | null, obviousBranchId?: string): Phrase | undefined {
  return useCompany(
    view => (zoneId ? placeOf(view, zoneId, obviousBranchId) : undefined),
    shallowEqual,
  );
}
