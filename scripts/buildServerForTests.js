const { execFileSync } = require('node:child_process');

/** Tests run the built command line and workers, which start in a fraction of the time. */
module.exports = () => {
  execFileSync(process.execPath, [require.resolve('./build.mjs'), 'server'], { stdio: 'inherit' });
};
