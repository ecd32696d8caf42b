import {transformAsync} from '@babel/core';
import type {Plugin} from 'vite';

const SOURCE_EXTENSIONS = ['.tsx', '.ts', '.mjs', '.js'];
const EXTENSIONS = [
  ...SOURCE_EXTENSIONS.map(extension => `.web${extension}`),
  ...SOURCE_EXTENSIONS,
  '.json',
];

/** React Native libraries publish JSX in `.js` files. */
const MODULE_TYPES = {'.js': 'jsx'} as const;

/** Reanimated finds the dependencies of an animated style in the closure that this Babel plugin records. */
const worklets: Plugin = {
  name: 'worklets',
  transform: {
    filter: {
      id: {include: /\.(js|tsx?)$/},
      code: /from ['"]react-native-reanimated['"]/,
    },
    async handler(source, filename) {
      const result = await transformAsync(source, {
        filename,
        configFile: false,
        sourceMaps: true,
        parserOpts: {plugins: ['jsx']},
        plugins: [['react-native-worklets/plugin', {omitNativeOnlyData: true}]],
      });
      return {code: result?.code ?? source, map: result?.map};
    },
  },
};

/** Builds React Native code for the browser. */
export function reactNativeWeb(): Plugin[] {
  const configuration: Plugin = {
    name: 'react-native-web',
    config(_config, {mode}) {
      const define = {
        global: 'globalThis',
        __DEV__: String(mode !== 'production'),
      };
      return {
        define,
        resolve: {
          alias: [{find: /^react-native$/, replacement: 'react-native-web'}],
          extensions: EXTENSIONS,
        },
        optimizeDeps: {
          rolldownOptions: {
            resolve: {extensions: EXTENSIONS},
            moduleTypes: MODULE_TYPES,
            plugins: [worklets],
          },
        },
        build: {rolldownOptions: {moduleTypes: MODULE_TYPES}},
      };
    },
  };
  return [configuration, worklets];
}
