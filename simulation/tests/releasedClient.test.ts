import * as z from 'zod';

import withRejections from './fixtures/device-format-2-rejections.json';
import releasedAnswers from './fixtures/released-answers.json';
import { applyNewFeatures } from './testing/newFeatures';
import { ANN, openShop } from './testing/shop';

// The fixture holds the schemas that the last release's app checks answers against. It takes any
// other answer for a captive portal's. `npm run check:released` runs that app's own code.

test('the last release’s operations are applied, and it can read every answer', async () => {
  const shop = await openShop();
  await applyNewFeatures(shop);
  const path = `/companies/${shop.companyId}`;
  const stored = Object.values<Record<string, string>>(withRejections.storages).at(-1)!;
  const ops = JSON.parse(stored['queue/0']!).map(
    ({ operation }: { operation: object }) => operation,
  );
  const answers = {
    outcomes: await shop.office.call(ANN, 'POST', '/ops/batch', { ops }),
    activity: await shop.office.call(ANN, 'GET', `${path}/activity`),
    members: await shop.office.call(ANN, 'GET', `${path}/members`),
    companies: await shop.office.call(ANN, 'GET', '/companies'),
    session: await shop.office.signIn(ANN),
  };
  expect(answers.outcomes).toMatchObject({ outcomes: ops.map(() => ({ status: 'applied' })) });
  for (const [name, answer] of Object.entries(answers)) {
    const schema = z.fromJSONSchema(releasedAnswers[name as keyof typeof answers] as never);
    expect([name, schema.safeParse(answer).error]).toEqual([name, undefined]);
  }
});

test('packed tuples begin as the last release reads them', async () => {
  const shop = await openShop();
  await applyNewFeatures(shop);
  const url = `/companies/${shop.companyId}/snapshot?format=packed`;
  const { packed } = await shop.office.call<{ packed: Record<string, unknown[][]> }>(
    ANN,
    'GET',
    url,
  );
  const [time, index] = [expect.any(Number), expect.any(Number)];
  expect(packed.items!.map(item => item.slice(0, 9))).toContainEqual([
    shop.bolt,
    'Bolt M6',
    null,
    null,
    'pcs',
    0,
    time,
    null,
    expect.any(Object),
  ]);
  expect(packed.levels!.map(level => level.slice(0, 6))).toContainEqual([
    index,
    index,
    9,
    1,
    time,
    null,
  ]);
});
