import { ANN, badge, idsIn, openShop, pushesOf, watch } from './testing/shop';

test('pages are shown together, so no screen has half a transfer', async () => {
  const shop = await openShop({ pageRecords: 1 });
  const ann = await shop.phoneOf(ANN);
  await shop.sync(ann);
  const shown = watch(ann, shop.shown);
  await shop.office.apply(shop.companyId, [shop.transfer(20)]);
  await shop.until(() => ann.view.pullProgress !== null);
  await shop.sync(ann);
  expect(shown).toEqual([
    [50, 0],
    [30, 20],
  ]);
});

test('a first sync shows its progress, and resumes after the app is killed', async () => {
  const shop = await openShop({ pageRecords: 2 });
  const ann = shop.world.addPhone();
  await shop.finish(ann.launch());
  await shop.finish(ann.signIn(ANN));
  await shop.finish(ann.device.workspace.openCompany(shop.companyId));
  await shop.until(() => ann.view.pullProgress?.loaded === 4);
  expect(ann.view).toMatchObject({ isLoaded: false, pullProgress: { loaded: 4, total: 6 } });
  expect(badge(ann)).toBe('Syncing');

  ann.link.sent.length = 0;
  await shop.finish(ann.launch());
  await shop.until(() => ann.view.isLoaded);
  expect(ann.link.sent).toHaveLength(1);
  expect(shop.shown(ann)).toEqual([50, 0]);
});

describe.each(['command', 'fileCopy'] as const)('a restore by %s', method => {
  async function backedUpShop() {
    const shop = await openShop({ onDisk: true });
    const ann = await shop.phoneOf(ANN);
    await shop.host.backUp(method);
    async function restore() {
      await shop.host.restore(method);
      ann.link.fate = () => 'ok';
      if (method === 'command') await shop.finish(ann.signIn(ANN));
      await shop.reconnect(ann);
    }
    return { shop, ann, restore };
  }

  test('brings the device in step, says so, and keeps its queue', async () => {
    const { shop, ann, restore } = await backedUpShop();
    await shop.save(ann, shop.transfer(20));
    await shop.sync(ann);
    expect(ann.view.itemIdsInZone(shop.zoneB)).toEqual([shop.bolt]);
    ann.setOnline(false);
    await shop.save(ann, shop.adjust(-1));
    ann.link.fate = () => 'offline';
    ann.setOnline(true, false);
    await restore();
    expect(shop.shown(ann)).toEqual([49, 0]);
    expect(await shop.booked()).toEqual([49, 0]);
    expect(ann.view.itemIdsInZone(shop.zoneB)).toEqual([]);
    expect(ann.view.wasRestored).toBe(true);
  });

  test('gets a change again that was applied but not yet pulled', async () => {
    const { shop, ann, restore } = await backedUpShop();
    ann.link.fate = ({ method: verb }) => (verb === 'GET' ? 'lost request' : 'ok');
    const [transfer] = await shop.save(ann, shop.transfer(20));
    await shop.pass(1_000);
    const shown = watch(ann, shop.shown);
    await restore();
    expect(new Set(pushesOf(ann).flatMap(idsIn))).toEqual(new Set([transfer!.id]));
    expect(await shop.booked()).toEqual([30, 20]);
    expect(shown).toEqual([[30, 20]]);
  });
});
