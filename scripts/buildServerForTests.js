const { execFileSync } = require('node:child_process');

/** The tests of the command line run the built program. */
module.exports = () => {
  execFileSync(process.execPath, [require.resolve('./build.mjs'), 'server'], { stdio: 'inherit' });
};
