import { runSeed } from './run/runSeed';

process.on('message', async (seed: number) => {
  process.send?.({ ...(await runSeed(seed)), trace: [] });
});
