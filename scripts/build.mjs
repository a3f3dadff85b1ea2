import { bringUpToDate } from './build/update.mjs';

await bringUpToDate(process.argv.slice(2));
