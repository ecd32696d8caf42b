const {BUNDLE_SETTING_NAMES} = require('./scripts/buildSettings');

module.exports = {
  presets: ['module:@react-native/babel-preset'],
  plugins: [
    // The allowlist keeps the signing passwords in the same files out of the bundle.
    [
      'module:react-native-dotenv',
      {allowlist: BUNDLE_SETTING_NAMES, quiet: true},
    ],
    // Zod uses `export * as`, which the preset does not transform.
    '@babel/plugin-transform-export-namespace-from',
    // Must be the last plugin.
    'react-native-worklets/plugin',
  ],
};
