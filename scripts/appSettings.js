const fs = require('node:fs');
const path = require('node:path');
const {parseEnv} = require('node:util');

/** The settings that Babel inlines into the phone app's bundle. */
const APP_SETTING_NAMES = ['API_BASE_URL', 'WEBSITE_URL'];

/**
 * Returns the values that react-native-dotenv inlines in `mode`: the last non-empty one among its files and `environment`.
 *
 * @param {string} projectDirectory
 * @param {'development' | 'production'} mode
 * @param {Record<string, string | undefined>} environment
 */
function readAppSettings(projectDirectory, mode, environment) {
  const fileSettings = [
    '.env',
    `.env.${mode}`,
    '.env.local',
    `.env.${mode}.local`,
  ]
    .map(fileName => path.join(projectDirectory, fileName))
    .filter(filePath => fs.existsSync(filePath))
    .map(filePath => parseEnv(fs.readFileSync(filePath, 'utf8')));
  const sources = [...fileSettings, environment];
  return Object.fromEntries(
    APP_SETTING_NAMES.map(name => [
      name,
      sources.findLast(source => source[name])?.[name],
    ]),
  );
}

/** @param {Record<string, string | undefined>} settings */
function assertReleaseSettings(settings) {
  for (const name of APP_SETTING_NAMES) {
    const value = settings[name] ?? '';
    if (!value.startsWith('https://') || !URL.canParse(value)) {
      throw new Error(
        `${name} ("${value}") must be an https:// URL in a release build. Set it in .env.production or in the environment.`,
      );
    }
  }
}

module.exports = {APP_SETTING_NAMES, assertReleaseSettings, readAppSettings};
