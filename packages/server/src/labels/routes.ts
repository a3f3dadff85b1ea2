import {
  inWalkingOrder,
  type LabelPage,
  labelPageSchema,
  LABELS_PER_PRINT,
  labelsQuerySchema,
  placeLabel,
  searchZones,
} from '@mbi/domain';

import { companyParams as params, requireMember } from '../access';
import type { App, Context } from '../context';
import type { Db } from '../database/database';
import { matchesSearch, searchRank } from '../database/itemSearch';

interface Wanted {
  companyId: string;
  search: string;
  offset: number;
}

async function zoneLabels(db: Db, branchId: string, wanted: Wanted): Promise<LabelPage> {
  const { companyId, search, offset } = wanted;
  const zones = await db
    .selectFrom('zones')
    .innerJoin('branches', join =>
      join
        .onRef('branches.companyId', '=', 'zones.companyId')
        .onRef('branches.id', '=', 'branchId'),
    )
    .select(['zones.id', 'zones.name', 'aisle', 'shelf', 'branches.name as branch'])
    .where('zones.companyId', '=', companyId)
    .where('branchId', '=', branchId)
    .where('zones.archived', '=', 0)
    .where('zones.deletedAt', 'is', null)
    .execute();
  const found = searchZones(inWalkingOrder(zones), search);
  const labels = found.slice(offset, offset + LABELS_PER_PRINT).map(zone => ({
    kind: 'zone' as const,
    id: zone.id,
    name: zone.name,
    place: placeLabel({ ...zone, name: '' }),
    caption: zone.branch,
  }));
  return { count: found.length, labels };
}

async function itemLabels(db: Db, { companyId, search, offset }: Wanted): Promise<LabelPage> {
  const found = db
    .selectFrom('items')
    .where('companyId', '=', companyId)
    .where('barcode', 'is', null)
    .where('archived', '=', 0)
    .where('deletedAt', 'is', null)
    .where(matchesSearch(search));
  const { count } = await found
    .select(row => row.fn.countAll<number>().as('count'))
    .executeTakeFirstOrThrow();
  const items = await found
    .select(['id', 'name', 'sku'])
    .orderBy(searchRank(search))
    .orderBy('sortKey')
    .orderBy('id')
    .limit(LABELS_PER_PRINT)
    .offset(offset)
    .execute();
  const labels = items.map(({ id, name, sku }) => ({
    kind: 'item' as const,
    id,
    name,
    place: '',
    caption: sku ?? '',
  }));
  return { count, labels };
}

export async function labelRoutes(app: App, { db }: Context): Promise<void> {
  const schema = {
    summary: 'List the labels to print for a branch’s zones, or for items with no barcode',
    params,
    querystring: labelsQuerySchema,
    response: { 200: labelPageSchema },
  };
  app.get('/companies/:id/labels', { schema }, async ({ caller, params: { id }, query }) => {
    await requireMember(db, caller, id);
    const wanted = { ...query, companyId: id };
    return query.branchId ? zoneLabels(db, query.branchId, wanted) : itemLabels(db, wanted);
  });
}
