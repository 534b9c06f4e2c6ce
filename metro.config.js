const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');
const path = require('node:path');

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
  // Babel inlines the address, so a cached module is valid only for the same one.
  cacheVersion: process.env.TEZGAH_API_URL ?? '',
  resolver: {
    blockList: [
      defaultConfig.resolver.blockList,
      ...UNWATCHED_DIRECTORIES.map(matchDirectory),
    ].flat(),
  },
});
