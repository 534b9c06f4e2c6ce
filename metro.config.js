const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');
const path = require('node:path');
const babelConfig = require('./babel.config');

const UNWATCHED_DIRECTORIES = [
  'server',
  '.data',
  'screenshots',
  'test-results',
];

function matchDirectory(name) {
  const directory = path.join(__dirname, name, path.sep);
  return new RegExp(`^${directory.replace(/[^\w/]/g, '\\$&')}`);
}

const defaultConfig = getDefaultConfig(__dirname);

module.exports = mergeConfig(defaultConfig, {
  // Metro's cache key covers neither Babel's config nor the address that Babel inlines.
  cacheVersion: JSON.stringify([babelConfig, process.env.TEZGAH_API_URL]),
  resolver: {
    blockList: [
      defaultConfig.resolver.blockList,
      ...UNWATCHED_DIRECTORIES.map(matchDirectory),
    ].flat(),
  },
});
