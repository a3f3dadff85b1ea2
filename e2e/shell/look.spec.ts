import { randomUUID } from 'node:crypto';

import type { Page } from '@playwright/test';

import { MODAL_PATHS, STACK_PATHS } from '../../mobile/src/navigation/paths';
import { expectReady, test, typeAsScanner, UNKNOWN_BARCODE } from '../scanning/fixtures';
import { expect, type NorthGoods, OWNER } from '../support';
import { alert, answer, button, field, heading, text } from './controls';
import { findFlaws, inspect } from './inspection';
import { LOOKS } from './looks';
import { addItem, sell } from './moves';

const LONG_NAME = 'Hexagon head bolt, stainless steel A2, full thread, M6 × 120 mm, box of 500';
const BARCODE = '049000000443';

const PATHS = {
  branches: [
    'branches',
    'branches/branch/:branchId',
    'branches/zone/:zoneId',
    'branches/running-low/:branchId',
    'edit-branch',
    'edit-zone/:branchId',
    'choose-zone',
  ],
  items: [
    'items',
    'items/item/:itemId',
    'items/stock/:itemId/:branchId',
    'edit-item?itemId=:itemId',
    'minimum/:itemId/:branchId',
    'choose-branch',
    'choose-item',
    'adjust/:itemId',
    'transfer/:itemId',
    'add-code/:itemId/:barcode',
  ],
  'a tally': [
    'tally',
    'tally-review',
    'tally-place/:end',
    'tally-line/:itemId',
    'unknown-code/:code',
    'scan-barcode',
    'scan',
  ],
  activity: [
    'activity',
    'items/history/:itemId',
    'activity/movement/:operationId',
    'activity/lines/:tallyId',
    'filter-activity/:field',
  ],
  settings: [
    'settings',
    'settings/pending',
    'settings/rejected-lines/:tallyId',
    'settings/members',
    'invite',
    'edit-member/:memberId',
  ],
  account: ['profile', 'switch-company', 'new-company', 'rename-company', 'delete-company'],
};
/** These need more than an address, and the tests that stage a mishap open them. */
const STAGED_PATHS = ['retry-movement/:operationId', 'retry-record/:operationId', 'sign-in-again'];

test('no screen is left out', () => {
  const declared = [
    ...Object.values(STACK_PATHS),
    ...Object.values(MODAL_PATHS).map(modal => modal.path),
  ];
  const inspected = [...Object.values(PATHS).flat(), ...STAGED_PATHS]
    .filter(address => !/^(branches|items|scan|activity|settings)$/.test(address))
    .map(address => address.replace(/^(branches|items|activity|settings)\/|\?.*/g, ''));
  expect(inspected.sort()).toEqual(declared.sort());
});

/** Long names and large numbers, by the names that paths give them. */
async function seed({
  company,
  depot,
  zoneA,
  zoneB,
  bolt,
}: NorthGoods): Promise<Record<string, string>> {
  const sku = 'HEX-A2-M6-120-FULL-THREAD-0500';
  const itemId = await company.addItem(LONG_NAME, { sku, barcode: BARCODE });
  await company.adjust(itemId, zoneA, 1_000_000);
  const pallet = { id: itemId, barcode: '10049000000440', units: 1_000_000 };
  await company.apply(company.operation('item.addBarcode', pallet));
  const ends = { fromZoneId: zoneA, toZoneId: zoneB };
  const tallyId = randomUUID();
  const line = { ...ends, quantity: 1, tallyId };
  const move = company.operation('stock.transfer', { itemId, ...line });
  await company.apply(move, company.operation('stock.transfer', { itemId: bolt, ...line }));
  const minimum = { id: itemId, branchId: depot, minimum: 1_000_000 };
  await company.apply(company.operation('item.setMinimum', minimum));
  const memberId = await invite(company, 'a.very.long.address.indeed@warehouse.example.com');
  const ids = { branchId: depot, zoneId: zoneA, itemId, operationId: move.id, memberId };
  const codes = { barcode: UNKNOWN_BARCODE, code: UNKNOWN_BARCODE };
  return { ...ids, ...codes, tallyId, end: 'destination', field: 'type' };
}

async function invite({ id, user }: NorthGoods['company'], email: string) {
  const [address, body] = [`/companies/${id}/members`, { email, role: 'staff' }];
  return (await user.call<{ member: { id: string } }>('POST', address, body)).member.id;
}

/** Goes through the states that an address alone does not reach, and leaves a move unfinished. */
async function startTally(page: Page, zoneId?: string) {
  await page.goto(`/branches/zone/${zoneId}`);
  await button(page, 'Count').click();
  await expectReady(page);
  await inspect(page, 'empty tally');
  await typeAsScanner(page, BARCODE);
  await button(page, 'Review 1').click();
  await button(page, 'Change purpose').click();
  await inspect(page, 'a count’s review');
  await page.goto(`/branches/zone/${zoneId}`);
  await button(page, 'Move').click();
  await inspect(page, 'a move’s destinations');
  await button(page, /^Put away/).click();
  await heading(page, 'Put away').waitFor();
  await typeAsScanner(page, BARCODE);
  await typeAsScanner(page, UNKNOWN_BARCODE);
  await text(page, /1 code set aside/)
    .last()
    .waitFor();
  await page.goto('/');
  await inspect(page, 'unfinished tallies');
}

for (const { title, device: openInLook } of LOOKS) {
  test.describe(title, () => {
    test.slow();
    test.use({ device: openInLook });

    for (const [area, paths] of Object.entries(PATHS)) {
      test(`the screens of ${area}`, async ({ device, page, northGoods }) => {
        const params = await seed(northGoods);
        if (area === 'a tally') await northGoods.company.addZone(northGoods.depot, 'Yard');
        await device.enter(OWNER, 'North Goods');
        if (area === 'a tally') await startTally(page, params.zoneId);
        for (const pattern of paths) {
          const address = `/${pattern.replace(/:(\w+)/g, (_, name) => params[name]!)}`;
          await page.goto(address);
          await page.getByRole('button').first().waitFor();
          await expect(text(page, /Something went wrong|Loading…/), pattern).toHaveCount(0);
          await expect(page).toHaveURL(address);
          await inspect(page, pattern);
        }
      });
    }

    test('a refused camera, and the prompts of forms', async ({ device, page, northGoods }) => {
      await device.enter(OWNER, 'North Goods');
      await device.context.clearPermissions();
      await page.goto(`/branches/zone/${northGoods.zoneA}`);
      await button(page, 'Count').click();
      await text(page, 'Camera access is off').waitFor();
      await inspect(page, 'tally without a camera');

      await page.goto(`/tally-line/${northGoods.bolt}`);
      await page.getByRole('radio', { name: 'Cases × size' }).click();
      await inspect(page, 'cases times size');
      await page.goto(`/edit-zone/${northGoods.depot}?zoneId=${northGoods.zoneA}`);
      await field(page, 'Name').clear();
      await button(page, 'Save').click();
      await alert(page, 'Enter a name').waitFor();
      await inspect(page, 'a field’s error');
      await button(page, 'Cancel').click();
      await page.getByRole('alertdialog').waitFor();
      await inspect(page, 'unsaved work');

      // The inspection itself must be able to fail.
      await page.getByRole('alertdialog').evaluate(card => {
        card.style.cssText = 'background: red; min-width: 2000px; translate: 0 2000px';
      });
      expect((await page.evaluate(findFlaws)).join()).toMatch(/coloured.*overflows.*out of reach/);
    });

    test('what is gone, and what cannot be opened', async ({ device, page, northGoods }) => {
      await device.enter(OWNER, northGoods.company.name);
      await page.goto('/items/item/unknown');
      await text(page, 'No such item').waitFor();
      await inspect(page, 'missing record');
      await page.goto('/transfer/unknown');
      await text(page, 'This item is gone').waitFor();
      await inspect(page, 'obstacle');

      await page.addInitScript('IDBObjectStore.prototype.get = null');
      await page.reload();
      await heading(page, 'Your data did not open').waitFor();
      await inspect(page, 'unreadable storage');
    });

    test('a sheet above a keyboard', async ({ device, page, northGoods }) => {
      const { itemId } = await seed(northGoods);
      await device.enter(OWNER, 'North Goods');
      await page.goto(`/adjust/${itemId}`);
      await expect(field(page, 'Quantity')).toBeFocused();
      // What a keyboard leaves of the smallest phone, and of a usual one on its side.
      for (const room of [
        { width: 320, height: 315 },
        { width: 844, height: 210 },
      ]) {
        await page.setViewportSize(room);
        await expect(field(page, 'Quantity')).toBeInViewport({ ratio: 0.9 });
        await expect(button(page, 'Save')).toBeInViewport({ ratio: 0.9 });
      }
    });

    test('rejections and their retries', async ({ device, page, northGoods }) => {
      const { company, bolt, zoneA } = northGoods;
      await device.enter(OWNER, 'North Goods');
      await device.goOffline();
      await sell(page, 50);
      await inspect(page, 'snackbar');
      await addItem(page, 'Washer', BARCODE);
      await company.adjust(bolt, zoneA, -1);
      await company.addItem(LONG_NAME, { barcode: BARCODE });
      await device.goOnline();
      await alert(page, '2 changes were rejected').waitFor();
      await inspect(page, 'banner');
      await button(page, 'Review').click();
      await inspect(page, 'pending changes');

      for (const retry of ['retry-movement', 'retry-record']) {
        await button(page, 'Retry').first().click();
        await expect(page).toHaveURL(new RegExp(retry));
        await inspect(page, retry);
        await button(page, /^(Close|Cancel)$/).click();
        await button(page, 'Discard').first().click();
        await inspect(page, 'question');
        await answer(page, 'Discard');
        await expect(button(page, 'Discard all')).toHaveCount(0);
      }
    });

    test.describe('on a server that sends codes', () => {
      test.use({ serverMode: 'real', serviceWorkers: 'block' });

      test('the way in and the way out', async ({ device, page, server, northGoods }) => {
        const { company } = northGoods;
        const email = 'bo@example.com';
        const memberId = await invite(company, email);
        const submit = (name: string, typed: string) =>
          field(page, name)
            .fill(typed)
            .then(() => inspect(page, name))
            .then(() => page.keyboard.press('Enter'));
        await page.goto('/');
        await submit('Email', email);
        await submit('Code', await server.signInCode(email));
        await submit('Name', 'Bo');
        await button(page, 'Decline invitation').waitFor();
        await inspect(page, 'company picker');

        await device.context.route('**/snapshot*', route => route.abort());
        await button(page, /North Goods/).click();
        await text(page, 'Paused').waitFor();
        await inspect(page, 'first sync');
        await device.context.unrouteAll();
        await button(page, 'Synced').waitFor();

        await device.goOffline();
        await sell(page, 5);
        await company.user.call('DELETE', `/companies/${company.id}/members/${memberId}`);
        await device.goOnline();
        await heading(page, 'Changes that were not sent').waitFor();
        await inspect(page, 'removed member');
        expect(await button(page, 'Undo').count()).toBe(0);

        const error = { code: 'unauthorized', message: 'Sign in again.' };
        await device.context.route(/\/companies$|\/auth\/refresh/, route =>
          route.fulfill({ status: 401, json: { error } }),
        );
        await button(page, 'Companies').click();
        await button(page, 'Sign in to sync').click();
        await expect(page).toHaveURL('/sign-in-again');
        await inspect(page, 'sign in again');
      });
    });
  });
}
