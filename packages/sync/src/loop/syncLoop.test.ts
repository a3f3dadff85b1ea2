import { SyncLoop } from './syncLoop';

test.each([
  ['before its pull is sent is answered by that pull', ['change', 'pull'], 1],
  ['after its last pull was sent gets another round', ['pull', 'change'], 2],
])('a change event that reaches a round %s', async (_name, order, expectedRounds) => {
  let rounds = 0;
  const loop: SyncLoop = new SyncLoop(
    { after: () => () => {} },
    async (_options, events) => {
      await Promise.resolve();
      if (++rounds > 1) return;
      for (const step of order) step === 'pull' ? events.beforePull() : loop.nudge();
    },
    () => {},
  );
  await loop.run();
  expect(rounds).toBe(expectedRounds);
});
