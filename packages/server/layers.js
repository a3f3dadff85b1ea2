const { readdirSync } = require('node:fs');
const path = require('node:path');

/** The folders and files of `src`. Each may import only those before it, which ESLint checks. */
const LAYERS = [
  ...[
    'errors',
    'deadline',
    'clock',
    'database',
    'workers',
    'rateLimits',
    'mail',
    'sessions',
    'access',
  ],
  ...['http', 'realtime', 'activity', 'writing', 'context'],
  ...['auth', 'companies', 'snapshot', 'labels', 'reports', 'imports', 'backup', 'standIn'],
  ...['server', 'cli', 'index', 'testing'],
];

for (const entry of readdirSync(path.join(__dirname, 'src'))) {
  const [name, extension] = entry.split('.');
  if (name && extension !== 'test' && !LAYERS.includes(name)) {
    throw new Error(`Give src/${entry} its place in packages/server/layers.js.`);
  }
}

module.exports = LAYERS;
