import { randomUUID } from 'node:crypto';

import { type PackedSnapshot, unpackItem, unpackLevel } from '@mbi/domain';

import { ENGINES, northGoods, startTestServer, type TestServer } from '../testing';
import { PAGE_RECORDS } from './page';

describe.each(ENGINES)('pulls on %s', engine => {
  let server: TestServer;
  beforeAll(async () => {
    server = await startTestServer(engine);
  });

  test('a pull holds only what changed, with the caller’s own outcomes', async () => {
    const { owner, company, transfer } = await northGoods(server);
    const staff = await company.addMember('staff');
    const full = await company.page();
    expect(full).toMatchObject({
      more: false,
      remaining: 0,
      reset: false,
      role: 'owner',
      outcomes: [],
    });

    const outcomes = await owner.batch([transfer(20), transfer(99)]);
    await company.apply([transfer(1)], staff);
    const next = await company.page(full.cursor);
    expect(next).toMatchObject({
      reset: false,
      outcomes,
      people: [],
      branches: [],
      zones: [],
      items: [],
    });
    expect(next.stockLevels.map(level => level.quantity)).toEqual([29, 21]);
    expect(next.activity.map(entry => entry.userId)).toEqual([owner.id, staff.id]);
    expect(await company.page(next.cursor)).toMatchObject({
      cursor: next.cursor,
      outcomes: [],
      activity: [],
      stockLevels: [],
    });
  });

  test('members who ask for the same changes each get their own view of them', async () => {
    const { owner, company, transfer } = await northGoods(server);
    const staff = await company.addMember('staff');
    const { cursor } = await company.page();
    const { email } = await company.invite('viewer');
    const outcomes = await owner.batch([transfer(1)]);
    expect(await company.page(cursor)).toMatchObject({
      role: 'owner',
      outcomes,
      activity: [{ after: { email } }, {}],
    });
    expect(await company.page(cursor, staff)).toMatchObject({
      role: 'staff',
      outcomes: [],
      activity: [{ after: { email: null } }, {}],
    });
    await company.apply([transfer(1)]);
    expect((await company.page(cursor, staff)).stockLevels[0]).toMatchObject({ quantity: 48 });
  });

  test('people keep removed members, and follow renames', async () => {
    const { owner, company } = await northGoods(server);
    const staff = await company.addMember('staff');
    await company.invite('viewer');
    await owner.call('DELETE', staff.memberPath);
    const { cursor } = await company.page();
    await staff.call('PATCH', '/me', { name: 'Renamed' });
    expect(new Set((await company.page(cursor)).people)).toEqual(
      new Set([
        { id: owner.id, name: '' },
        { id: staff.id, name: 'Renamed' },
      ]),
    );
  });

  test('a cursor that is unreadable, forged or another company’s starts again', async () => {
    const { owner, company } = await northGoods(server);
    const { cursor } = await company.page();
    const foreign = (await (await owner.createCompany()).page()).cursor;
    const otherTag = cursor.replace(/\..*/, '.000000000000');
    for (const since of [
      'nonsense',
      '%00',
      'x'.repeat(900),
      foreign,
      `9${cursor}`,
      otherTag,
      `${otherTag}.5.0.0.9`,
    ]) {
      expect(await company.page(since)).toMatchObject({
        reset: true,
        cursor,
        items: [{ name: 'Bolt M6' }],
      });
    }
  });

  test('packed records unpack to the same records', async () => {
    const { owner, company, bolt, adjust, transfer } = await northGoods(server);
    const gone = await company.create('item', { name: 'Étagère "blanche" \\ 🔩', sku: '007' });
    await company.apply([
      transfer(20),
      adjust(-1, 'counted', { count: { quantity: 29 } }),
      company.op('item.archive', { id: bolt }),
      company.op('item.delete', { id: gone }),
    ]);
    const { items, stockLevels, zones } = await company.page();
    const { packed }: PackedSnapshot = (
      await owner.call('GET', `${company.path}/snapshot?format=packed`)
    ).body;
    expect(new Set(packed.items.map(item => unpackItem(company.id, item)))).toEqual(new Set(items));
    const levels = packed.levels.map(([item, zoneIndex, ...figures]) => {
      const itemId = typeof item === 'string' ? item : packed.items[item]![0];
      const { id, branchId } = zones.find(zone => zone.id === packed.zoneIds[zoneIndex])!;
      return unpackLevel({ companyId: company.id, itemId, branchId }, [id, ...figures]);
    });
    expect(new Set(levels)).toEqual(new Set(stockLevels));
  });

  test('pages are bounded, and together consistent while others write', async () => {
    const { owner, company, transfer } = await northGoods(server);
    const before = await company.page();
    const creations = Array.from({ length: PAGE_RECORDS + 300 }, (_, n) =>
      company.op('item.create', { id: randomUUID(), name: `Item ${n}` }),
    );
    await company.apply(creations);

    const first = await company.page();
    expect(first).toMatchObject({
      more: true,
      remaining: 306,
      activity: [],
      stockLevels: [{ quantity: 50 }],
    });
    const meanwhile = transfer(20);
    await company.apply([meanwhile]);
    const last = await company.page(first.cursor);
    expect(last).toMatchObject({
      more: false,
      outcomes: [{ id: meanwhile.id }],
      stockLevels: [{ quantity: 30 }, { quantity: 20 }],
    });
    expect(first.items.length + last.items.length).toBe(creations.length + 1);
    expect(last.activity).toHaveLength(500);
    expect(last.activity.at(-1)?.entityId).toBe(meanwhile.id);

    const pages = await company.pages(before.cursor);
    expect(
      pages.map(page => page.items.length + page.outcomes.length + page.stockLevels.length),
    ).toEqual([PAGE_RECORDS, PAGE_RECORDS, 603]);
    expect(pages.flatMap(page => page.outcomes.map(({ id }) => id))).toEqual(
      [...creations, meanwhile].map(({ id }) => id),
    );

    const encodingOf = async (since: string) =>
      (await owner.call('GET', `${company.path}/snapshot?since=${since}`)).headers.get(
        'content-encoding',
      );
    expect([await encodingOf(''), await encodingOf(last.cursor)]).toEqual(['gzip', null]);
  });
});
