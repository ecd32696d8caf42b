const TEST_FILES = ['**/*.test.*', 'test/**'];

function forbidImports(targets, sources) {
  return {
    target: targets.map(path => `./${path}`),
    from: sources.map(path => `./${path}`),
  };
}

const importZones = [
  forbidImports(
    ['App.tsx', 'index.js', 'admin', 'app', 'native', 'web'],
    ['dev', 'server', 'test'],
  ),
  forbidImports(['App.tsx', 'app'], ['admin', 'native', 'web']),
  forbidImports(['index.js', 'native'], ['admin', 'web']),
  forbidImports(['app/components'], ['app/navigation', 'app/providers']),
  forbidImports(
    ['app/redux', 'app/services', 'app/ui'],
    ['app/components', 'app/navigation', 'app/providers'],
  ),
  {
    target: ['./app/common', './app/config', './app/i18n', './app/styles'],
    from: './app',
    except: [
      './common',
      './config',
      './i18n',
      './styles',
      './services/api/schema.generated.ts',
    ],
  },
];

/** Only `native/` and `web/` may use these. The app receives them as `DeviceServices`. */
const DEVICE_LIBRARIES = [
  '@react-native-async-storage/*',
  '@react-native-clipboard/*',
  '@react-native-community/*',
  'maplibre-gl',
  'react-dom',
  'react-native-bootsplash',
  'react-native-geolocation-service',
  'react-native-inappbrowser-reborn',
  'react-native-keyboard-controller',
  'react-native-localize',
  'react-native-maps',
  'react-native-permissions',
];

module.exports = {
  root: true,
  extends: ['@react-native', 'plugin:import/typescript'],
  plugins: ['import'],
  ignorePatterns: [
    '/server',
    '/dist',
    '/ios',
    '/android',
    '/vendor',
    '*.generated.ts',
  ],
  settings: {'import/ignore': ['node_modules']},
  rules: {
    'import/no-cycle': ['error', {ignoreExternal: true}],
    'import/no-restricted-paths': ['error', {zones: importZones}],
  },
  overrides: [
    {
      files: ['*.ts', '*.tsx', '*.mts'],
      parser: '@typescript-eslint/parser',
      plugins: ['@typescript-eslint'],
      rules: {'@typescript-eslint/no-explicit-any': 'error'},
    },
    {
      files: ['App.tsx', 'app/**'],
      rules: {
        'no-console': 'error',
        'no-restricted-imports': ['error', {patterns: DEVICE_LIBRARIES}],
      },
    },
    {files: TEST_FILES, rules: {'import/no-restricted-paths': 'off'}},
  ],
};
