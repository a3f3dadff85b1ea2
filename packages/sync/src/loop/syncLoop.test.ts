import { SyncLoop } from './syncLoop';

test.each([
  ['before its pull is sent is answered by that pull', ['notice', 'pull'], 1],
  ['after its last pull was sent gets another round', ['pull', 'notice'], 2],
])('a notice that reaches a round %s', async (_name, order, expectedRounds) => {
  let rounds = 0;
  const loop: SyncLoop = new SyncLoop(
    { now: () => 0, after: () => () => {} },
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
