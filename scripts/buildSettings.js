const fs = require('node:fs');
const path = require('node:path');
const dotenv = require('dotenv');

/** The settings that Babel inlines into the phone app's bundle. */
const BUNDLE_SETTING_NAMES = ['API_BASE_URL', 'WEBSITE_URL'];

/**
 * Resolves each name as react-native-dotenv does: to its last non-empty value among the files and `environment`.
 *
 * @param {string[]} names
 * @param {'development' | 'production'} mode
 */
function readBuildSettings(
  names,
  mode,
  {directory = path.dirname(__dirname), environment = process.env} = {},
) {
  const fileSettings = [
    '.env',
    `.env.${mode}`,
    '.env.local',
    `.env.${mode}.local`,
  ]
    .map(fileName => path.join(directory, fileName))
    .filter(filePath => fs.existsSync(filePath))
    .map(filePath => dotenv.parse(fs.readFileSync(filePath)));
  const sources = [...fileSettings, environment];
  return Object.fromEntries(
    names.map(name => [
      name,
      sources.findLast(source => source[name])?.[name] ?? '',
    ]),
  );
}

/** @param {Record<string, string>} settings */
function assertHttpsUrls(settings) {
  for (const [name, value] of Object.entries(settings)) {
    if (!value.startsWith('https://') || !URL.canParse(value)) {
      throw new Error(
        `${name} ("${value}") must be an https:// URL in a release build. Set it in .env.production or in the environment.`,
      );
    }
  }
}

module.exports = {BUNDLE_SETTING_NAMES, assertHttpsUrls, readBuildSettings};
