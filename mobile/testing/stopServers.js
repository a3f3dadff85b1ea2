const { rmSync } = require('node:fs');

module.exports = () => {
  const { child, mailFolder } = globalThis.phoneServers;
  child.kill();
  rmSync(mailFolder, { recursive: true });
};
