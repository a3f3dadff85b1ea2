import { runSeed } from '../run/runSeed';

const SEED_COUNT = 200;
const seeds = (count: number) => Array.from({ length: count }, (_, index) => index + 1);

// redux-persist prints every failed write, and the runs fail many on purpose.
beforeAll(() => void jest.spyOn(console, 'error').mockImplementation(() => {}));

test.each(seeds(SEED_COUNT))('npm run simulate -- --seed %d', async seed => {
  expect((await runSeed(seed)).violations).toEqual([]);
});

test.each(seeds(5))('seed %d replays exactly', async seed => {
  expect((await runSeed(seed)).trace).toEqual((await runSeed(seed)).trace);
});
