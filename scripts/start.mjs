import path from 'node:path';
import { pathToFileURL } from 'node:url';

import { bringUpToDate } from './build/update.mjs';
import { DIST } from './build/workspace.mjs';

await bringUpToDate();

// npm runs scripts in the checkout's root, but a path in a flag means where the user stands.
process.chdir(process.env.INIT_CWD ?? '.');
// The server runs in this process, so that signals and the exit code need no relay.
process.argv.splice(2, 0, 'serve');
await import(pathToFileURL(path.join(DIST, 'server.js')).href);
