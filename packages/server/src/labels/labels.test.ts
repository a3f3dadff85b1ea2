import { randomUUID } from 'node:crypto';

import { LABELS_PER_PRINT } from '@mbi/domain';

import { ENGINES, northGoods, startTestServer, TestUser } from '../testing';

describe.each(ENGINES)('labels on %s', engine => {
  let server;
  beforeAll(async () => (server = await startTestServer(engine)));

  const read = ({ company }, user, query) => user.call('GET', `${company.path}/labels?${query}`);

  test('a branch’s are its zones in use, in walking order, for members only', async () => {
    const goods = await northGoods(server);
    const { company, depot: branchId } = goods;
    for (const aisle of ['10', '2']) await company.create('zone', { branchId, name: 'A', aisle });
    const id = await company.create('zone', { branchId, name: 'Old' });
    await company.apply([company.op('zone.archive', { id })]);
    const viewer = await company.addMember('viewer');

    const { body } = await read(goods, viewer, `branchId=${branchId}`);
    expect(body.labels).toMatchObject([
      { kind: 'zone', id: goods.zoneA, name: 'A', place: '', caption: 'Depot' },
      { place: 'Aisle 2' },
      { place: 'Aisle 10' },
    ]);
    expect((await read(goods, viewer, `branchId=${branchId}&search=10`)).body.count).toBe(1);
    expect((await read(goods, await TestUser.signIn(server), '')).status).toBe(403);
    const other = await northGoods(server);
    expect((await read(other, other.owner, `branchId=${branchId}`)).body.count).toBe(0);
  });

  test('items’ are for those in use with no barcode, a print at a time', async () => {
    const goods = await northGoods(server);
    const { company, owner } = goods;
    const ids = Array.from({ length: LABELS_PER_PRINT + 3 }, () => randomUUID());
    await company.apply([
      ...ids.map((id, at) => company.op('item.create', { id, name: 'Nut', sku: `N-${at}` })),
      company.op('item.archive', { id: ids[0] }),
      company.op('item.delete', { id: ids[1] }),
    ]);
    const pages = [await read(goods, owner, ''), await read(goods, owner, 'offset=420')];
    expect(pages.map(({ body }) => [body.count, body.labels.length])).toEqual([
      [421, 420],
      [421, 1],
    ]);
    const listed = pages.flatMap(({ body }) => body.labels.map(label => label.id));
    expect(listed.sort()).toEqual(ids.slice(2).sort());
    expect((await read(goods, owner, 'search=n3')).body.labels[0].caption).toBe('N-3');
  });
});
