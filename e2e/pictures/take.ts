import { openDashboard, rowsOf } from '../dashboard/support';
import { pass, test } from '../scanning/fixtures';
import { answer, button, field, heading, openTab, text } from '../shell/controls';
import { adjust, choice, openBranch, openItem, openTabHome, row, save } from '../stock/screens';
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

test('the phone', async ({ device, page, camera, server }) => {
  const { company, stockLevels, itemNamed } = await sampleRecords(server);
  await device.enter(OWNER, COMPANY);
  await findItem(page, 'Claw hammer 450 g');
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
  const home = await shoot(page);
  await openBranch(page, 'Central Warehouse');
  const branch = await shoot(page);
  await row(page, 'Shelf 1').first().click();
  await expect(button(page, `Adjust ${BOLT}`)).toBeVisible();
  const zone = await shoot(page);

  await button(page, 'Scan').click();
  for (const name of ['Washer M6', 'Hex nut M6', 'Hex nut M6']) {
    await pass(page, camera, itemNamed(name).barcode);
  }
  camera.show(itemNamed('Wall plug 8 mm').barcode);
  await expect(button(page, 'Review 3')).toBeVisible();
  await page.waitForTimeout(FLASH_MS);
  const tally = await shoot(page);
  camera.show();
  await button(page, 'Review 3').click();
  await choice(page, 'Received').click();
  const review = await shoot(page);
  await save(page);
  await undoHasGone(page);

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

  await saveStrip('overview', [home, item, adjusting, tally]);
  await saveStrip('places', [home, branch, zone]);
  await saveStrip('stock', [adjusting, transferring, review]);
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
