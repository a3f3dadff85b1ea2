// Runs an earlier release's sync package against this server, and then upgrades its device.
import assert from 'node:assert/strict';
import { existsSync } from 'node:fs';
import { resolve } from 'node:path';

import type { StockOperation } from '@mbi/domain';
import { badgeOf, type ChangeListener, createDevice } from '@mbi/sync';

import { ANN, BOB, buildShop, type Shop } from './testing/buildShop';
import { applyNewFeatures } from './testing/newFeatures';

const USAGE =
  'Usage: npm run check:released -- FOLDER, a checkout of the release with its node_modules';

async function check(shop: Shop, createReleased: typeof createDevice): Promise<void> {
  const ann = Object.assign(shop.world.addPhone(), { createDevice: createReleased });
  await shop.phoneOf(ANN, ann);
  const bob = await shop.phoneOf(BOB);
  async function requireAgreement(step: string, quantities: number[]): Promise<void> {
    for (const phone of [bob, ann, bob]) await shop.reconnect(phone);
    const figures = [shop.shown(ann), shop.shown(bob), await shop.booked(), ann.view.waiting];
    assert.deepEqual(figures, [quantities, quantities, quantities, []], step);
    console.log(`ok: ${step}`);
  }

  const { nut } = await applyNewFeatures(shop);
  await requireAgreement('it pulls records that use the newer features', [50, 0]);
  assert.deepEqual([ann.view.item(nut)?.name, ann.view.quantity(nut, shop.zoneB)], ['Nut', 9]);
  assert.deepEqual(ann.view.searchItemIds('nut'), [nut]);
  const { entries } = await shop.finish(ann.device.company.server.activity({}));
  assert.equal(entries.length, ann.view.activity().length);

  ann.setOnline(false);
  await shop.save(ann, shop.adjust(-5), shop.transfer(20));
  await shop.save(bob, shop.count(24, 50));
  await shop.pass(1_000);
  const sale = (await shop.save(ann, shop.adjust(-2))) as StockOperation[];
  await requireAgreement('its offline work merges with a colleague’s count', [22, 20]);
  await shop.finish(ann.device.company.undo(sale));
  await shop.save(ann, shop.change('item.update', { id: shop.bolt, changes: { name: 'Bolt M8' } }));
  await requireAgreement('it undoes and edits', [24, 20]);
  assert.equal(bob.view.item(shop.bolt)?.otherBarcodes.length, 1);

  ann.setOnline(false);
  await shop.save(bob, shop.adjust(-4));
  await shop.save(ann, shop.count(19, 24), shop.transfer(19));
  await shop.save(bob, shop.adjust(-1));
  await requireAgreement('it counts, and a transfer of too much is rejected', [18, 20]);
  assert.equal(ann.view.rejected[0]?.rejection?.code, 'insufficient_stock');

  await shop.host.backUp('command');
  await shop.save(bob, shop.adjust(10));
  await requireAgreement('it hears of a colleague’s change', [28, 20]);
  await shop.host.restore('command');
  await shop.finish(ann.signIn(ANN));
  await shop.finish(bob.signIn(BOB));
  await requireAgreement('it follows a restore', [28, 20]);

  ann.setOnline(false);
  await shop.save(ann, shop.adjust(-8));
  ann.createDevice = createDevice;
  await shop.finish(ann.launch());
  await shop.finish(ann.device.company.rejected.retryAll());
  await requireAgreement('upgraded, it is still signed in and sends its queue', [1, 39]);
  assert.equal(badgeOf(ann.state).label, 'Synced');
  assert.deepEqual(ann.view.item(shop.bolt), bob.view.item(shop.bolt));
}

async function main(folder = ''): Promise<void> {
  const entry = resolve(folder, 'packages/sync/src/index.ts');
  if (!folder || !existsSync(entry)) throw new Error(USAGE);
  const released = await import(entry);
  const shop = await buildShop({ onDisk: true });
  // Without the simulated socket under the name that it knows, it would open a real one.
  const createReleased: typeof createDevice = ports =>
    released.createDevice({
      ...ports,
      openNoticeLine: (url: string, listener: ChangeListener & { onLineChange(): void }) =>
        ports.openChangeSocket!(url, { ...listener, onConnectionChange: listener.onLineChange }),
    });
  await check(shop, createReleased).finally(() => shop.host.close());
}

main(process.argv[2]).catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
