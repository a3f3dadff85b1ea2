const path = require('node:path');
const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

const fromRoot = folder => path.resolve(__dirname, '..', folder);
const expandAlias = name =>
  name.startsWith('@/') ? fromRoot(`mobile/src/${name.slice(2)}`) : name;

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  watchFolders: ['node_modules', 'domain', 'packages/client', 'packages/sync'].map(fromRoot),
  resolver: {
    resolveRequest: (context, name, platform) =>
      context.resolveRequest(context, expandAlias(name), platform),
  },
});
