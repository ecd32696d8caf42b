import {createTokenRule, type Label, type TokenRule} from './tokens.js';

const LABEL_SOURCES: [Label, string][] = [
  ['breakfast', 'breakfasts?|desayunos?'],
  ['lunch', 'lunch(?:es)?|almuerzos?'],
  ['dinner', 'dinners?|suppers?|cenas?'],
  ['snacks', '(?:[ap]m )?snacks?|meriendas?'],
  ['meals', 'soup kitchen|meals?'],
  ['groceries', 'pantry|groceries|grocery|food box(?:es)?|despensa'],
  ['morning', 'mornings?|por la manana'],
  ['afternoon', 'afternoons?|por la tarde'],
  ['evening', 'evenings?|nights?|por la noche'],
];

const CLOSED_SOURCE = [
  'closed|close on|off|cerrad[oa]s?|not open',
  'will not (?:be open|be serving|serve)(?: meals)?',
  '(?:no|not be any) (?:(?:meals?|food) )?(?:service|distribution|pantry|meals?(?: served)?)',
  'meals are not available',
].join('|');

/** Words that carry no meaning of their own. */
const FILLER_SOURCE = [
  'hours?(?: of(?: operation)?)?|hrs|times?|open|every week|each week|every|each|weekly|only|also',
  'the|on|at|from|in|for|is|are|will|be|we|there|this|during|occurs|held|year[ -]round',
  'de|del|el|la|las|los|en|abierto|abre|horarios?|solo|solamente|cada',
].join('|');

/**
 * Text that cannot restrict a schedule in any combination. That rules out single
 * words such as "call", "office", "donations", "seniors", "or" and "no".
 */
const REMARK_SOURCE = [
  'no (?:appointments?|appts?\\.?|id|registration|referrals?|documents?|documentation)(?: is| are)? (?:needed|necessary|required)',
  'no questions asked|sin cita(?: previa)?|no se (?:necesita|requiere) (?:cita|identificacion)',
  'first[ -]come[ ,/-]{1,2}first[ -]served?(?: basis)?|rain or shine|while supplies last|(?:including|incl\\.?) holidays',
  '(?:call )?for more info(?:rmation)?(?:,? (?:please )?call)?',
  // "July 4th holiday", unlike "Christmas holiday", is one day.
  String.raw`(?<=\d(?:th)?[ ,-]{1,3})(?:(?:for|due to) (?:the )?)?holiday`,
  // OpenStreetMap's "17:00-18:00+" is open at least until 18:00.
  String.raw`(?<=-\d\d:\d\d)\+`,
  'open to (?:all|everyone|anyone|the public|the community)',
  '(?:all(?: ages)?|everyone|anyone)(?: are| is)? welcome|todos son bienvenidos',
  '(?:walk|drive|pick|take|dine|carry)[ -]?(?:ins?|ups?|thru|through|out)|grab[ -](?:and|&|n)[ -]go|to[ -]go',
  '(?:proof of|piece of) (?:address|residence|residency|income|mail)',
  'food bank|food|free|fresh|hot|community|distributions?|served|serving|serves?|service|program',
  'site|location|available|offered|provided|produce|bread|market|mobile|curbside|outdoors?|indoors?',
  'please|bring|your|own|a|an|reusable|bags?|sack|box|boxes|carts?|valid|photo|id|identification|required|welcome',
  'enter(?: through)?|(?:side|back|rear|front|main) (?:doors?|entrance)|use|with|basement|parking lot|church|hall|gym',
  'comida|alimentos|gratis|gratuita|traiga(?: sus?)?|propias?|bolsas?|identificacion|por favor',
].join('|');

export const WORD_RULES: TokenRule[] = [
  createTokenRule(CLOSED_SOURCE, () => [{kind: 'closed'}]),
  createTokenRule('except|excluding|but not|excepto|menos', () => [
    {kind: 'except'},
  ]),
  ...LABEL_SOURCES.map(([label, source]) =>
    createTokenRule(source, () => [{kind: 'label', label}]),
  ),
  createTokenRule(REMARK_SOURCE, () => [{kind: 'remark'}]),
];

/** These match the first word or character of phrases in other rules. */
export const FALLBACK_RULES: TokenRule[] = [
  createTokenRule(FILLER_SOURCE, () => []),
  createTokenRule('[()"]', () => [{kind: 'bracket'}]),
];

export const PUNCTUATION_RULES: TokenRule[] = [
  createTokenRule('[ :@=-]', () => []),
  createTokenRule('[,&/]|and|y', () => [{kind: 'comma'}]),
  createTokenRule(String.raw`[;.!*\n•]|\|(?!\|)`, () => [{kind: 'break'}]),
];
