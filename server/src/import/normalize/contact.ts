import languageCodes from 'iso-639-1';
import {
  FIELD_LIMITS,
  emailSchema,
  normalizePhone,
  urlSchema,
} from '../../resources/field-schemas.js';
import {warnOfDroppedField, type RowContext} from './row-context.js';

const PHONE_PATTERN =
  /(?<![\d+])(\+?1\W{0,2})?\d{3}\W{0,3}\d{3}\W{0,3}\d{4}(?!\d)/;
const DOMAIN_PATTERN = /^[\w-]+(\.[\w-]+)*\.[a-z]{2,}([/?#]|$)/i;

/** Names that ISO 639-1 lacks or spells differently. */
const LANGUAGE_TAGS = new Map([
  ['mandarin', 'zh'],
  ['cantonese', 'yue'],
  ['haitian creole', 'ht'],
  ['creole', 'ht'],
  ['farsi', 'fa'],
  ['dari', 'prs'],
  ['filipino', 'tl'],
  ['hmong', 'hmn'],
  ['asl', 'ase'],
  ['american sign language', 'ase'],
  ['espanol', 'es'],
  ['inglés', 'en'],
]);

/** The first number of the cell, without the names and extensions around it. */
function parsePhone(text: string): string | undefined {
  const isForeign = /^\+(?!1)/.test(text);
  const [phone] = PHONE_PATTERN.exec(text) ?? [];
  return phone && !isForeign
    ? normalizePhone(phone.replace(/\D/g, ''))
    : undefined;
}

function parseEmail(text: string): string | undefined {
  const address = text.split(/[\s,;:<>]+/).find(word => word.includes('@'));
  return emailSchema.safeParse(address).data;
}

function parseWebsite(text: string): string | undefined {
  const [url] = text.split(/[,;]?\s|;(?=http)/);
  return urlSchema.safeParse(DOMAIN_PATTERN.test(url) ? `https://${url}` : url)
    .data;
}

const PARSERS = {phone: parsePhone, email: parseEmail, website: parseWebsite};

/** An invalid value drops the field with a warning, and keeps the site. */
export function parseContactField(
  field: keyof typeof PARSERS,
  text: string,
  context: RowContext,
): string | undefined {
  return text === ''
    ? undefined
    : (PARSERS[field](text) ?? warnOfDroppedField(context, field, text));
}

function parseLanguage(name: string): string {
  const [code] = name.toLowerCase().split('-');
  if (languageCodes.validate(code) && /^\w\w(-[a-z]{2,4})?$/i.test(name)) {
    return code + name.slice(code.length);
  }
  return LANGUAGE_TAGS.get(name.toLowerCase()) ?? languageCodes.getCode(name);
}

/** BCP 47 tags for the language names and codes in `text`. */
export function parseLanguages(text: string): string[] {
  const tags = text
    .split(/[,;/|&()\n]|\b(?:and|y)\b/i)
    .map(name => name.trim())
    .filter(name => name !== '' && !/^no$/i.test(name))
    .map(parseLanguage)
    .filter(Boolean);
  return [...new Set(tags)].slice(0, FIELD_LIMITS.languageCount);
}
