import { openDashboard, rowsOf } from '../dashboard/support';
import { expectHolding, expectReady, test, typeAsScanner } from '../scanning/fixtures';
import { answer, button, field, heading, openTab, text } from '../shell/controls';
import { adjust, openBranch, openItem, openTabHome, openZone, row, save } from '../stock/screens';
import { ApiCompany, ApiUser, expect, OWNER, SCREENS } from '../support';
import { saveStrip, shoot } from './strip';

const COMPANY = 'Sample Hardware';
const FLASH_MS = 600;
const BOLT = 'Hex bolt M6 × 40';

test.use({ serverMode: 'sample' });

const sheetHasRisen = page => expect(button(page, 'Save')).toBeInViewport({ ratio: 1 });
const undoHasGone = page => expect(button(page, 'Undo')).toHaveCount(0);

async function findItem(page, name) {
  await openTabHome(page, 'Items');
  await page.getByRole('searchbox').fill(name);
  await openItem(page, name);
  await expect(heading(page, name)).toBeVisible();
}

async function sampleRecords(server) {
  const user = await ApiUser.signIn(server, OWNER);
  const { companies } = await user.call('GET', '/companies');
  const company = new ApiCompany(companies[0].id, COMPANY, user);
  const { items, stockLevels } = await user.call('GET', `/companies/${company.id}/snapshot`);
  return { company, stockLevels, itemNamed: name => items.find(item => item.name === name) };
}

test('the jobs', async ({ device, page, camera, server }) => {
  const { itemNamed } = await sampleRecords(server);
  const caseOf = name => itemNamed(name).otherBarcodes[0].barcode;
  const scan = async (...codes) => {
    await expectReady(page);
    for (const code of codes) await typeAsScanner(page, code);
  };
  await device.enter(OWNER, COMPANY);
  await findItem(page, 'Claw hammer 450 g');
  await findItem(page, BOLT);
  const item = await shoot(page);

  await openZone(page, 'Central Warehouse', 'Goods in');
  await button(page, 'Receive').click();
  await scan(caseOf('Hex nut M6'), caseOf('Masking tape 24 mm'), caseOf('LED bulb E27 8 W'));
  await scan(caseOf('LED bulb E27 8 W'));
  camera.show(caseOf('LED bulb E27 8 W'));
  await expectHolding(page);
  await page.waitForTimeout(FLASH_MS);
  const receiving = await shoot(page);
  camera.show();
  await button(page, 'Review 3').click();
  await button(page, /^Receive \d/).click();
  await undoHasGone(page);
  await button(page, 'Move').click();
  await row(page, 'Put away').click();
  await button(page, /^Move \d/).waitFor();
  const puttingAway = await shoot(page);
  await button(page, /^Move \d/).click();

  await openBranch(page, 'High Street');
  await button(page, 'Count').click();
  await button(page, /^Count in/).click();
  await row(page, 'Shop floor › Aisle 1 › Shelf 2').click();
  await scan(...Array(9).fill(itemNamed('Claw hammer 450 g').barcode));
  await scan(...Array(4).fill(itemNamed('Spirit level 60 cm').barcode));
  await button(page, 'Review 2').click();
  await button(page, 'Save count').waitFor();
  const counting = await shoot(page);
  await button(page, 'Save count').click();
  await button(page, /^Count in/).waitFor();
  await button(page, 'Back').click();
  await undoHasGone(page);
  const branch = await shoot(page);

  await row(page, 'Running low').click();
  await button(page, 'Refill').click();
  for (const line of [0, 1])
    await page
      .getByRole('checkbox', { name: /^Picked/ })
      .nth(line)
      .click();
  await text(page, /^2 of/).waitFor();
  const refilling = await shoot(page);
  await button(page, 'Back').click();

  await openTabHome(page, 'Branches');
  const home = await shoot(page);
  await openBranch(page, 'High Street');
  await row(page, 'Shelf 2').click();
  await expect(button(page, 'Adjust Utility knife')).toBeVisible();
  const zone = await shoot(page);

  await saveStrip('overview', [branch, receiving, refilling, item]);
  await saveStrip('places', [home, branch, zone]);
  await saveStrip('jobs', [receiving, puttingAway, counting]);
});

test('an item, offline', async ({ device, page, server }) => {
  const { company, stockLevels, itemNamed } = await sampleRecords(server);
  // A phone's storage lasts, so its Pending changes has no warning about the browser's.
  await page.addInitScript('navigator.storage.persist = async () => true');
  await device.enter(OWNER, COMPANY);
  await findItem(page, BOLT);
  await device.goOffline();
  await adjust(page, 'Sold', 5);
  await undoHasGone(page);
  const item = await shoot(page);

  await button(page, 'Adjust').click();
  await field(page, 'Quantity').fill('12');
  await sheetHasRisen(page);
  const adjusting = await shoot(page);
  await save(page);

  await button(page, 'Transfer').click();
  await page.getByRole('radio').first().click();
  await field(page, 'Quantity').fill('20');
  await sheetHasRisen(page);
  const transferring = await shoot(page);
  await save(page);
  await undoHasGone(page);

  await openTabHome(page, 'Branches');
  await button(page, /^Offline/).click();
  await expect(heading(page, 'Pending changes')).toBeVisible();
  const waiting = await shoot(page);
  // Someone else sells nearly all the bolts meanwhile, so that the transfer is rejected.
  for (const level of stockLevels.filter(({ itemId }) => itemId === itemNamed(BOLT).id)) {
    if (level.quantity > 25) await company.adjust(level.itemId, level.zoneId, 25 - level.quantity);
  }
  await device.goOnline();
  await expect(button(page, '1 rejected')).toBeVisible();
  const rejected = await shoot(page);
  await button(page, 'Discard').click();
  await answer(page, 'Discard');
  await openTab(page, 'Activity');
  await expect(text(page, 'Synced')).toBeVisible();
  const activity = await shoot(page);

  await saveStrip('stock', [item, adjusting, transferring]);
  await saveStrip('sync', [waiting, rejected, activity]);
});

test('the tablet', async ({ openDevice }) => {
  const tablet = await openDevice({ viewport: SCREENS.tablet, colorScheme: 'dark' });
  await tablet.enter(OWNER, COMPANY);
  await openItem(tablet.page, 'Cable ties 200 mm');
  await expect(button(tablet.page, 'Adjust')).toBeVisible();
  await saveStrip('tablet', [await shoot(tablet.page)]);
});

test('the dashboard', async ({ openDevice, server }) => {
  const { company } = await sampleRecords(server);
  const { page } = await openDevice({ viewport: SCREENS.desktop });
  await openDashboard(page, company.id, 'movements');
  await expect(rowsOf(page).first()).toBeAttached();
  await expect(text(page, 'Units in and out each day')).toBeVisible();
  await saveStrip('dashboard', [await shoot(page)]);
});
