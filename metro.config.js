const path = require('node:path');
const {getDefaultConfig, mergeConfig} = require('@react-native/metro-config');
const {
  assertHttpsUrls,
  BUNDLE_SETTING_NAMES,
  readBuildSettings,
} = require('./scripts/buildSettings');

const IGNORED_DIRECTORIES = [
  'server',
  'dist',
  'screenshots',
  'test-results',
  'coverage',
];

function buildDirectoryPattern(directory) {
  const escapedSegments = path
    .join(__dirname, directory)
    .split(path.sep)
    .map(segment => segment.replace(/\W/g, '\\$&'));
  return new RegExp(`^${escapedSegments.join('[/\\\\]')}([/\\\\]|$)`);
}

const debugSettings = readBuildSettings(BUNDLE_SETTING_NAMES, 'development');
const releaseSettings = readBuildSettings(BUNDLE_SETTING_NAMES, 'production');
const defaultConfig = getDefaultConfig(__dirname);

/** @type {import('@react-native/metro-config').MetroConfig} */
const config = {
  // Metro's cache key does not cover the settings that Babel inlines.
  cacheVersion: JSON.stringify([debugSettings, releaseSettings]),
  resolver: {blockList: IGNORED_DIRECTORIES.map(buildDirectoryPattern)},
  transformer: {
    // Runs before every bundle, so Xcode, Gradle and `react-native bundle` share this check.
    async getTransformOptions(entryPoints, options, getDependenciesOf) {
      if (!options.dev) {
        assertHttpsUrls(releaseSettings);
      }
      return defaultConfig.transformer.getTransformOptions(
        entryPoints,
        options,
        getDependenciesOf,
      );
    },
  },
};

module.exports = mergeConfig(defaultConfig, config);
