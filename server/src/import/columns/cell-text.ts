import {compile} from 'html-to-text';

const HTML_PATTERN =
  /<(\/?(p|br|b|i|u|a|em|strong|sup|font|div|span|ul|li|table|h\d)\b|!--)|&(#x?[\da-f]+|amp|nbsp|quot|apos|[lr][sd]quo|[nm]dash);/i;
/** Control and format characters, and the mark of a byte lost in an earlier export. */
const INVISIBLE_PATTERN = /[^\S\n]|[^\P{Cc}\n]|[\u200b\ufffd]/gu;
const FULL_WIDTH_PATTERN = /[\uff01-\uff5e]/g;
const PLACEHOLDER_PATTERN =
  /^([-–—.]+|#?n\/?a|nan|<?null>?|\(?none\)?|none (provided|listed)|not (available|provided|listed|applicable))$/i;
const YES_PATTERN = /^(y|yes|true|1|x|si|sí|✓|✔)$/i;
const NO_PATTERN = /^(n|no|false|0)$/i;

const convertHtml = compile({
  wordwrap: false,
  preserveNewlines: true,
  limits: {maxDepth: 50},
  selectors: [
    {selector: 'a', options: {ignoreHref: true}},
    {selector: 'img', format: 'skip'},
    ...['ul', 'ol', 'li', 'tr', 'td', 'th'].map(selector => ({
      selector,
      format: 'block',
    })),
  ],
});

/** Plain text with single spaces and line breaks; empty for "N/A" and the like. */
export function cleanCell(rawText: string): string {
  const text = (HTML_PATTERN.test(rawText) ? convertHtml(rawText) : rawText)
    .normalize()
    .replace(FULL_WIDTH_PATTERN, character => character.normalize('NFKC'))
    .replace(/[\r\v]/g, '\n')
    .replace(INVISIBLE_PATTERN, ' ')
    .replace(/\s{2,}/g, gap => (gap.includes('\n') ? '\n' : ' '))
    .trim();
  return PLACEHOLDER_PATTERN.test(text) ? '' : text;
}

export function parseFlag(text: string): boolean | undefined {
  if (YES_PATTERN.test(text)) {
    return true;
  }
  return NO_PATTERN.test(text) ? false : undefined;
}
