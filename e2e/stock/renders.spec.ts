import type { Page } from '@playwright/test';

import { openTab } from '../shell/controls';
import { expect, OWNER, test } from '../support';
import { expectQuantity, openZone, row, ZONE_A } from './screens';

interface Fiber {
  type: unknown;
  flags: number;
  memoizedProps: { title?: string } | null;
  child: Fiber | null;
  sibling: Fiber | null;
  alternate: Fiber | null;
}

/** Listens as React's developer tools do, and notes the title of each row or screen that renders. */
function watchRenders() {
  const PERFORMED_WORK = 1;
  const rendered: string[] = [];
  const visit = (fiber: Fiber) => {
    const title = fiber.memoizedProps?.title;
    if (title && typeof fiber.type !== 'string' && fiber.flags & PERFORMED_WORK)
      rendered.push(title);
    if (fiber.child === fiber.alternate?.child) return;
    for (let child = fiber.child; child; child = child.sibling) visit(child);
  };
  const hook = {
    supportsFiber: true,
    inject: () => 1,
    onCommitFiberRoot: (_renderer: number, root: { current: Fiber }) => visit(root.current),
  };
  Object.assign(window, { rendered, __REACT_DEVTOOLS_GLOBAL_HOOK__: hook });
}

const takeRendered = (page: Page) =>
  page.evaluate(() => [
    ...new Set((window as unknown as { rendered: string[] }).rendered.splice(0)),
  ]);

// The covered screens have rows for the branch and the zone, whose totals change too.
for (const [place, open, totals] of [
  ['Items', (page: Page) => openTab(page, 'Items'), ['Depot']],
  ['a zone', (page: Page) => openZone(page, 'Depot', ZONE_A), ['Depot', ZONE_A]],
] as const) {
  test(`a change to one item renders no other item’s row in ${place}`, async ({
    device,
    page,
    northGoods: { company, bolt, zoneA },
  }) => {
    for (const name of ['Anchor', 'Nut', 'Rivet', 'Washer']) {
      await company.adjust(await company.addItem(name), zoneA, 10);
    }
    await page.addInitScript(watchRenders);
    await device.enter(OWNER, company.name);
    await open(page);
    // A first change lets the list finish measuring itself.
    await company.adjust(bolt, zoneA, -1);
    await expectQuantity(row(page, 'Bolt M6'), 49);
    expect(await takeRendered(page)).toContain('Washer');

    await company.adjust(bolt, zoneA, -1);
    await expectQuantity(row(page, 'Bolt M6'), 48);
    expect(await takeRendered(page)).toEqual([...totals, 'Bolt M6']);
  });
}
