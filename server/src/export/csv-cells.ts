import type {Options} from 'csv-stringify';

/** Text that a spreadsheet would run, after any apostrophes that already protect it. */
const FORMULA_PATTERN = /^'*[=+\-@\t\r＝＋－＠]/;

/** Unlike the library's `escape_formulas`, this can be reversed for any text. */
function escapeFormula(text: string): string {
  return FORMULA_PATTERN.test(text) ? `'${text}` : text;
}

export function unescapeFormula(text: string): string {
  return FORMULA_PATTERN.test(text) ? text.replace(/^'/, '') : text;
}

export const CSV_OPTIONS: Options = {
  header: true,
  // Excel needs the byte order mark to read UTF-8.
  bom: true,
  // Spreadsheets in some locales also split unquoted cells at these.
  quoted_match: /[;\t\r]/,
  cast: {string: escapeFormula, boolean: String},
};
