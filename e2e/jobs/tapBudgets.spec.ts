import { randomUUID } from 'node:crypto';

import { checkDigitOf, type Snapshot } from '@mbi/domain';
import type { Page } from '@playwright/test';

import { expectReady, test, typeAsScanner } from '../scanning/fixtures';
import { button, field, text } from '../shell/controls';
import { openBranch, openZone, row, tapsFor } from '../stock/screens';
import { type ApiCompany, ApiUser, expect, OWNER } from '../support';

const LINES = 40;
const withCheckDigit = (digits: string) => digits + checkDigitOf(digits);

/** 40 items in cases of 12. Each has 100 on a shelf of its own in Warehouse, and 2 in Mill Road. */
async function createGrocer(company: ApiCompany) {
  const warehouse = await company.addBranch('Warehouse');
  const shop = await company.addBranch('Mill Road', 'store');
  const goodsIn = await company.addZone(warehouse, 'Goods in');
  const floors = [await company.addZone(shop, 'Floor'), await company.addZone(shop, 'Till')];
  const items = Array.from({ length: LINES }, (_, index) => ({
    id: randomUUID(),
    shelf: randomUUID(),
    floor: floors[index % 2]!,
    number: index + 10,
    barcode: withCheckDigit(`5000000000${index + 10}`),
    caseCode: withCheckDigit(`15000000000${index + 10}`),
  }));
  const op = company.operation.bind(company);
  await company.apply(
    items.flatMap(({ id, shelf, floor, number, barcode, caseCode }) => [
      op('zone.create', {
        id: shelf,
        branchId: warehouse,
        name: 'Racking',
        aisle: String(number)[0],
        shelf: String(number)[1],
      }),
      op('item.create', { id, name: `Item ${number}`, barcode }),
      op('item.addBarcode', { id, barcode: caseCode, units: 12 }),
      op('item.setMinimum', { id, branchId: shop, minimum: 6 }),
      op('stock.adjust', { itemId: id, zoneId: shelf, delta: 100, reason: 'received' }),
      op('stock.adjust', { itemId: id, zoneId: floor, delta: 2, reason: 'received' }),
    ]),
  );
  /** The different quantities that the server has of the items, each in the zone given for it. */
  const held = async (zoneOf: (item: (typeof items)[0]) => string) => {
    const { stockLevels } = await company.user.call<Snapshot>(
      'GET',
      `/companies/${company.id}/snapshot`,
    );
    const levelOf = item => stockLevels.find(({ id }) => id === item.id + zoneOf(item));
    return [...new Set(items.map(item => levelOf(item)?.quantity ?? 0))].sort();
  };
  return { goodsIn, items, held };
}

let grocer: Awaited<ReturnType<typeof createGrocer>>;

async function scanAll(page: Page, codes: string[]) {
  await expectReady(page);
  for (const code of codes) await typeAsScanner(page, code);
}

test.beforeEach(async ({ server, device }) => {
  const owner = await ApiUser.signIn(server, OWNER);
  grocer = await createGrocer(await owner.createCompany('Grocer'));
  await device.enter(OWNER, 'Grocer');
});

test('from a zone, receiving 40 lines in known cases takes 3 taps, and putting them away 3', async ({
  page,
}) => {
  const { items, held, goodsIn } = grocer;
  await openZone(page, 'Warehouse', 'Goods in');
  const toReceive = await tapsFor(page, async () => {
    await button(page, 'Receive').click();
    await scanAll(
      page,
      items.map(item => item.caseCode),
    );
    await button(page, 'Review 40').click();
    await button(page, 'Receive 480 units').click();
  });
  await expect.poll(() => held(() => goodsIn)).toEqual([12]);

  const toPutAway = await tapsFor(page, async () => {
    await button(page, 'Move').click();
    await row(page, 'Put away').click();
    await button(page, 'Move 480 units').click();
  });
  await expect.poll(() => held(item => item.shelf)).toEqual([112]);
  expect([toReceive, toPutAway]).toEqual([3, 3]);
});

test('from a branch, picking 40 lines from 40 shelves for a shop takes 4 taps', async ({
  page,
}) => {
  const { items, held } = grocer;
  await openBranch(page, 'Warehouse');
  const taps = await tapsFor(page, async () => {
    await button(page, 'Move').click();
    await row(page, 'Mill Road').click();
    await scanAll(
      page,
      items.map(item => item.barcode),
    );
    await button(page, 'Review 40').click();
    await button(page, 'Move 40 units').click();
  });
  await expect.poll(() => held(item => item.floor)).toEqual([3]);
  expect([taps, await held(item => item.shelf)]).toEqual([4, [99]]);
});

test('from a shop, refilling all that is low takes 4 taps', async ({ page }) => {
  await openBranch(page, 'Mill Road');
  const taps = await tapsFor(page, async () => {
    await row(page, 'Running low').click();
    await button(page, 'Refill').click();
    await button(page, 'Tick all').click();
    await button(page, 'Move 400 units').click();
  });
  await expect.poll(() => grocer.held(item => item.floor)).toEqual([12]);
  await expect(text(page, 'Nothing is low')).toBeVisible();
  expect(taps).toBe(4);
});

test('from a branch, counting a shelf, setting the rest to 0 and starting the next takes 4 taps', async ({
  page,
}) => {
  const { items, held } = grocer;
  await openBranch(page, 'Mill Road');
  const taps = await tapsFor(page, async () => {
    await button(page, 'Count').click();
    await scanAll(page, [items[0]!.barcode]);
    await button(page, 'Review 1').click();
    await button(page, 'Set the rest to 0').click();
    await button(page, 'Save count').click();
    await expect(button(page, 'Count in Till')).toBeVisible();
  });
  await expect.poll(() => held(item => item.floor)).toEqual([0, 1, 2]);
  expect(taps).toBe(4);
  await button(page, 'Back').click();
  await expect(row(page, 'Floor')).toContainText('Counted today · you');
});

test('a manager teaches a case’s code for good in 4 taps, where it is met', async ({ page }) => {
  const code = withCheckDigit('2500000000010');
  await openZone(page, 'Warehouse', 'Goods in');
  await button(page, 'Receive').click();
  await scanAll(page, [code, code]);
  const taps = await tapsFor(page, async () => {
    await button(page, /1 code set aside/).click();
    await button(page, 'Add to an existing item').click();
    await row(page, 'Item 10').first().click();
    await expect(button(page, 'Save')).toBeDisabled();
    await field(page, 'How many in this pack?').fill('24');
    await button(page, 'Save').click();
  });
  await expect(row(page, 'Item 10')).toContainText('2 cases of 24');
  expect(taps).toBe(4);

  await button(page, 'Review 1').click();
  await button(page, 'Receive 48 units').click();
  await button(page, 'Receive').click();
  await scanAll(page, [code]);
  await expect(row(page, 'Item 10')).toContainText('1 case of 24');
});
