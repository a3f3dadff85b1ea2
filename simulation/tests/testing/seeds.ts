import './quiet';

import { runSeed } from '../../run/runSeed';

/** One test a seed. The seeds are spread over two files, which Jest runs side by side. */
export function testSeeds(first: number, last: number) {
  const seeds = Array.from({ length: last - first + 1 }, (_, index) => first + index);

  test.each(seeds)('npm run simulate -- --seed %d', async seed => {
    expect((await runSeed(seed)).violations).toEqual([]);
  });

  test.each(seeds.slice(0, 3))('seed %d replays exactly', async seed => {
    expect((await runSeed(seed)).trace).toEqual((await runSeed(seed)).trace);
  });
}
