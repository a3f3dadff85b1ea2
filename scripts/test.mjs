import { bringUpToDate } from './build/update.mjs';
import { run } from './build/workspace.mjs';

await bringUpToDate();

// One suite's failure must not hide the other's results.
for (const suite of ['jest', 'playwright test']) {
  await run(suite, [], { shell: true, stdio: 'inherit' }).catch(() => (process.exitCode = 1));
}
