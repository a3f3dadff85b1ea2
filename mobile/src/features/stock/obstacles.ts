import { can, explainForbidden } from '@mbi/domain';
import type { CompanyView } from '@mbi/sync';

import { zonesInUse } from '../zones/zoneSearch';

/** Why a sheet cannot be used at all, and where the user can put that right. */
export interface Obstacle {
  title: string;
  message: string;
  remedy?: 'branch' | 'zone' | 'stock';
  branchId?: string;
}

function needsZone(view: CompanyView, title: string, why: string): Obstacle {
  const branch = view.branches().find(({ archived }) => !archived);
  if (!can(view.role, branch ? 'editZones' : 'editBranches')) {
    return { title, message: `${why} Ask ${branch ? 'a manager' : 'an admin'} to add one.` };
  }
  return branch
    ? { title, message: why, remedy: 'zone', branchId: branch.id }
    : { title, message: `${why} Start with the branch that it is in.`, remedy: 'branch' };
}

export function obstacleToAdjusting(view: CompanyView, itemId: string): Obstacle | undefined {
  const item = view.item(itemId);
  if (!can(view.role, 'moveStock')) {
    return { title: 'Not for your role', message: explainForbidden(view.role, 'moveStock') };
  }
  if (!item || item.deletedAt) {
    return { title: 'This item is gone', message: 'It was deleted, or is in another company.' };
  }
  if (zonesInUse(view) > 0) return undefined;
  return needsZone(view, 'No zones yet', 'Stock is kept in a zone.');
}

export function obstacleToTransferring(view: CompanyView, itemId: string): Obstacle | undefined {
  const obstacle = obstacleToAdjusting(view, itemId);
  if (obstacle) return obstacle;
  if (view.unitsOfItem(itemId) === 0) {
    const remedy = view.item(itemId)?.archived ? undefined : 'stock';
    return { title: 'Nothing to transfer', message: 'No zone holds any of it.', remedy };
  }
  if (zonesInUse(view) > 1) return undefined;
  return needsZone(view, 'Only one zone', 'A transfer needs a second zone to go to.');
}
