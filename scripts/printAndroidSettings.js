// Gradle runs this file, so that it resolves settings exactly as Metro does.
const {BUNDLE_SETTING_NAMES, readBuildSettings} = require('./buildSettings');

const SETTING_NAMES = [
  ...BUNDLE_SETTING_NAMES,
  'GOOGLE_MAPS_API_KEY',
  'ANDROID_KEYSTORE_PATH',
  'ANDROID_KEYSTORE_PASSWORD',
  'ANDROID_KEY_ALIAS',
  'ANDROID_KEY_PASSWORD',
];

process.stdout.write(
  JSON.stringify({
    debug: readBuildSettings(SETTING_NAMES, 'development'),
    release: readBuildSettings(SETTING_NAMES, 'production'),
  }),
);
