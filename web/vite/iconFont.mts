import {readdirSync, readFileSync} from 'node:fs';
import {createRequire} from 'node:module';
import {join} from 'node:path';
import subsetFont from 'subset-font';
import type {Plugin} from 'vite';

const MODULE_ID = 'virtual:icon-font';
const RESOLVED_MODULE_ID = `\0${MODULE_ID}`;
const FONT_PATH = '@react-native-vector-icons/ionicons/fonts/Ionicons.ttf';

const require = createRequire(import.meta.url);
const codePointsByName: Record<
  string,
  number
> = require('@react-native-vector-icons/ionicons/glyphmaps/Ionicons.json');

function readSources(directory: string): string[] {
  return readdirSync(directory, {recursive: true, encoding: 'utf8'})
    .filter(path => /(?<!\.test)\.tsx?$/.test(path))
    .map(path => readFileSync(join(directory, path), 'utf8'));
}

/** The code point of each glyph whose name is a string literal in `sourceDirectories`. */
function findUsedGlyphs(sourceDirectories: string[]): Record<string, number> {
  const source = sourceDirectories.flatMap(readSources).join('\n');
  const literals = new Set(source.match(/(?<=['"])[a-z0-9-]+(?=['"])/g));
  return Object.fromEntries(
    Object.entries(codePointsByName).filter(([name]) => literals.has(name)),
  );
}

/** Provides the URL of the icon font as `virtual:icon-font`. A build gets only the glyphs that the source names. */
export function iconFont(sourceDirectories: string[]): Plugin {
  return {
    name: 'icon-font',
    resolveId: {
      filter: {id: new RegExp(`^${MODULE_ID}$`)},
      handler: () => RESOLVED_MODULE_ID,
    },
    load: {
      filter: {id: new RegExp(`${MODULE_ID}$`)},
      async handler() {
        if (this.environment.mode === 'dev') {
          return `export {default} from '${FONT_PATH}?url';`;
        }
        const source = await subsetFont(
          readFileSync(require.resolve(FONT_PATH)),
          String.fromCodePoint(
            ...Object.values(findUsedGlyphs(sourceDirectories)),
          ),
          {targetFormat: 'woff2'},
        );
        const referenceId = this.emitFile({
          type: 'asset',
          name: 'icons.woff2',
          source,
        });
        return `export default import.meta.ROLLUP_FILE_URL_${referenceId};`;
      },
    },
  };
}

/** Limits the icon library's table of glyph names to those in the font subset. */
export function iconGlyphMap(sourceDirectories: string[]): Plugin {
  return {
    name: 'icon-glyph-map',
    apply: 'build',
    enforce: 'pre',
    load: {
      filter: {id: /glyphmaps\/Ionicons\.json$/},
      handler: () => JSON.stringify(findUsedGlyphs(sourceDirectories)),
    },
  };
}
