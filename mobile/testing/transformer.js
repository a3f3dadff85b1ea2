const { createTransformer } = require('babel-jest');
const { existsSync, mkdirSync, readFileSync, renameSync, writeFileSync } = require('node:fs');
const path = require('node:path');

const babel = createTransformer({ configFile: require.resolve('../babel.config.js') });

const keyOf = (source, file, options) =>
  babel.getCacheKey(source, file, { ...options, configString: '' });

/** Babel with one cache for iOS and Android. Jest would compile all of React Native for each. */
module.exports = {
  canInstrument: true,
  getCacheKey: keyOf,
  process(source, file, options) {
    const folder = path.join(options.config.cacheDirectory, 'phone-babel');
    const cached = path.join(folder, keyOf(source, file, options));
    if (existsSync(cached)) return JSON.parse(readFileSync(cached, 'utf8'));
    const result = babel.process(source, file, options);
    mkdirSync(folder, { recursive: true });
    writeFileSync(`${cached}.${process.pid}`, JSON.stringify(result));
    renameSync(`${cached}.${process.pid}`, cached);
    return result;
  },
};
