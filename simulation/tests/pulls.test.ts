import { ANN, badge, openShop, watch } from './testing/shop';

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
  expect(ann.link.sent.filter(({ url }) => url.includes('snapshot'))).toHaveLength(1);
  expect(shop.shown(ann)).toEqual([50, 0]);
});
