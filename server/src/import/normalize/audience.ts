import type {ResourceFields} from '../../resources/resource-schemas.js';
import {parseFlag} from '../columns/cell-text.js';
import {listTexts, type MappedRow} from '../columns/map-row.js';
import type {Offering} from './offering.js';
import {removeContactDetails, splitSentences} from './text.js';

type Audience = ResourceFields['audience'];

/** Sentences of a notes column that say who can come, or what to bring. */
const REQUIREMENT_PATTERN =
  /\b(referrals?|id|identification|proof of|eligib\w+|residents?|must (live|reside|be (a|over|under|\d+))|zips?|serves (only )?\d{5}|only (for|serves?)|(seniors|kids|children|students|youth|men|women|veterans|clients|members|patients) only|for (seniors|kids|children|students|youth|women|veterans|persons with))\b/i;

const PUBLIC_PATTERN =
  /\b(general public|all ages|any age|(open to|serves?) (all|everyone|anyone|the public)(\.|,|;|$)|also|priority|preference)/im;
const SENIOR_AGE_PATTERN =
  /\b[56]\d ?(\+|(years? |yrs\.? )?(of age |old )?(and|or|&) (older|over|up|above))|\b(over|at least) (the )?(age )?(of )?[56]\d\b(?!%)/i;
const CHILD_AGE_PATTERN =
  /\b(1\d|2[0-5]) (years? )?(of age |old )?(and|or|&) (under|younger)|\b(under|up to|younger than) (the )?(age )?(of )?(1[89]|2[0-5])\b|\bage[sd]? \d\d? ?(-|–|to|through) ?(1?\d|2[0-5])\b/i;
const SENIORS_PATTERN =
  /\b(seniors?(?! high)|elderly|elders|older adults?|csfp|brown bag)\b/i;
const KIDS_PATTERN =
  /\b(kids?|child|childrens?|youth|teens?|teenagers|k-12|after.?school)\b/i;
const GENERAL_GROUP_PATTERN =
  /\b((?<!patient |military )famil(y|ies)(?! (with|of))|(?<!older |young |senior )adults|everyone|underprivileged|impoverished|poor|unemployed|low.income(?=,|$))\b/i;
const RESTRICTED_GROUP_PATTERN =
  /\b(veterans?|military|students?|wom[ae]n|men|homeless|tribal|(?<!household |family |community )members|patients?|hiv|aids|disabled|disabilit\w+|diseased|abused|refugees?|university|wic|families (with|of))\b/i;
const CONDITION_PATTERN =
  /\b(residents?|must (live|reside)|referrals?|(zips?|codes?|serves|only|area|served|restrictions?):? \d{5})\b|^\d{5}\b/im;
/** Clauses that lift a condition, or that list documents instead of people. */
const IRRELEVANT_CLAUSE_PATTERN =
  /\b(no|without|regardless of) [^.,;\n]*|\b\w+ (is )?(preferred|not (required|needed))|\b(ids?|identification|certificates?|cards?|proof)\b[^.;\n]{0,40} for [^.;\n]*|\b(accompanied|number of) [^.;\n]*/gi;

/** The eligibility columns, and the sentences of the notes that state a requirement. */
export function composeEligibility(row: MappedRow): string {
  const statements = listTexts(row, 'eligibility').filter(
    text => parseFlag(text) === undefined,
  );
  const requirements = listTexts(row, 'notes')
    .flatMap(splitSentences)
    .filter(sentence => REQUIREMENT_PATTERN.test(sentence));
  return removeContactDetails([...statements, ...requirements].join('\n'));
}

function classifyAudience(rawText: string): Audience {
  const text = rawText.replace(IRRELEVANT_CLAUSE_PATTERN, '');
  if (PUBLIC_PATTERN.test(text) && !/\bonly\b/i.test(text)) {
    return undefined;
  }
  const isForSeniors =
    SENIOR_AGE_PATTERN.test(text) || SENIORS_PATTERN.test(text);
  const hasChildAge = CHILD_AGE_PATTERN.test(text);
  const isForKids = hasChildAge || KIDS_PATTERN.test(text);
  const isForGroup = RESTRICTED_GROUP_PATTERN.test(text);
  if (
    GENERAL_GROUP_PATTERN.test(text) ||
    !(isForSeniors || isForKids || isForGroup)
  ) {
    return CONDITION_PATTERN.test(text) || /^restricted$/i.test(text)
      ? 'restricted'
      : undefined;
  }
  if (isForSeniors) {
    return isForKids ? 'restricted' : 'seniors';
  }
  // "Women and children" is not a program for children on their own.
  const needsAdult = /\b(wom[ae]n|(famil|household)\w+ (with|of))\b/i.test(
    text,
  );
  return isForKids && !needsAdult ? 'kids' : 'restricted';
}

/** A pantry in a senior center can be for everyone; a lunch there is not. */
function classifyName(name: string, {type}: Offering): Audience {
  const [restriction] = /\b\w+ only\b/i.exec(name) ?? [];
  if (restriction) {
    return classifyAudience(restriction);
  }
  const isHostedPantry = type !== 'meal_site' && /\bcenter\b/i.test(name);
  return /\bseniors?\b(?! high)/i.test(name) && !isHostedPantry
    ? 'seniors'
    : undefined;
}

/** The audience that all of a site's programs share. */
function classifyPrograms(row: MappedRow): Audience {
  const typeAudience = listTexts(row, 'type', 'program')
    .map(classifyProgramList)
    .find(Boolean);
  return (
    typeAudience ??
    classifyProgramList(listTexts(row, 'type', 'services').join())
  );
}

function classifyProgramList(text: string): Audience {
  const audiences = text
    .replaceAll('_', ' ')
    .split(/[,;&/]| and /)
    .map(classifyAudience);
  const [audience] = audiences;
  return audience !== 'restricted' && new Set(audiences).size === 1
    ? audience
    : undefined;
}

/** Who a site is limited to: by its eligibility, else its programs, else its name. */
export function findAudience(
  row: MappedRow,
  site: Offering & {name: string; eligibility: string},
): Audience {
  const statedAudience = classifyAudience(site.eligibility);
  if (site.type === 'school_program') {
    return 'kids';
  }
  if (/\b(general public|all ages|everyone|anyone)\b/i.test(site.eligibility)) {
    return statedAudience;
  }
  const impliedAudience =
    classifyPrograms(row) ?? classifyName(site.name, site);
  return statedAudience === 'restricted'
    ? (impliedAudience ?? statedAudience)
    : (statedAudience ?? impliedAudience);
}
