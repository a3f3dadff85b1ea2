const { fork } = require('node:child_process');
const { mkdtempSync } = require('node:fs');
const { tmpdir } = require('node:os');
const path = require('node:path');

module.exports = async () => {
  const mailFolder = mkdtempSync(path.join(tmpdir(), 'mbi-mail-'));
  const options = { execArgv: ['--import', 'tsx'], env: {}, cwd: __dirname };
  const child = fork(path.join(__dirname, 'servers.ts'), [mailFolder], options);
  globalThis.phoneServers = { child, mailFolder };
  const addresses = await new Promise((resolve, reject) => {
    child.on('message', resolve).on('exit', () => reject(new Error('The server did not start')));
  });
  process.env.PHONE_TEST_SERVERS = JSON.stringify(addresses);
};
