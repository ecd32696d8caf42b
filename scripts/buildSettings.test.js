const fs = require('node:fs');
const os = require('node:os');
const path = require('node:path');
const {assertHttpsUrls, readBuildSettings} = require('./buildSettings');

describe('readBuildSettings', () => {
  let directory;

  beforeEach(() => {
    directory = fs.mkdtempSync(path.join(os.tmpdir(), 'build-settings-'));
  });

  afterEach(() => fs.rmSync(directory, {recursive: true}));

  function readSetting(mode, contentByFileName, environment = {}) {
    for (const [fileName, content] of Object.entries(contentByFileName)) {
      fs.writeFileSync(path.join(directory, fileName), content);
    }
    return readBuildSettings(['NAME'], mode, {directory, environment}).NAME;
  }

  it('returns an empty string for an unset name', () => {
    expect(readSetting('production', {})).toBe('');
  });

  it.each([
    ['development', 'shared'],
    ['production', 'release'],
  ])('in %s mode reads the value "%s"', (mode, expected) => {
    expect(
      readSetting(mode, {
        '.env': 'NAME=shared',
        '.env.production': 'NAME=release',
      }),
    ).toBe(expected);
  });

  it('prefers the environment to the files', () => {
    expect(
      readSetting(
        'production',
        {'.env.production': 'NAME=file'},
        {NAME: 'environment'},
      ),
    ).toBe('environment');
  });

  it('does not let an empty value override another', () => {
    expect(
      readSetting('production', {
        '.env': 'NAME=shared',
        '.env.production': 'NAME=',
      }),
    ).toBe('shared');
  });

  it('reads a file with a byte order mark, quotes and CRLF line endings', () => {
    expect(readSetting('production', {'.env': '\uFEFFNAME="a#b"\r\n'})).toBe(
      'a#b',
    );
  });
});

describe('assertHttpsUrls', () => {
  it('accepts an https URL', () => {
    expect(() =>
      assertHttpsUrls({API_BASE_URL: 'https://example.org'}),
    ).not.toThrow();
  });

  it.each(['', 'http://example.org', 'example.org', 'https://'])(
    'rejects "%s" and names the setting',
    value => {
      expect(() => assertHttpsUrls({API_BASE_URL: value})).toThrow(
        `API_BASE_URL ("${value}") must be an https:// URL`,
      );
    },
  );
});
