import type {ResourceFields} from '../../resources/resource-schemas.js';
import {listTexts, type MappedRow} from '../columns/map-row.js';
import {splitSentences} from './text.js';

type Audience = ResourceFields['audience'];
type Program = Pick<ResourceFields, 'name' | 'type'> & {eligibility: string};

const PUBLIC_PATTERN =
  /\b(general public|all ages|any age|(open to|serves?) (all|everyone|anyone|the public)([.,;]|$))|^(for: )?(everyone|anyone|community)$/im;
const SENIOR_AGE_PATTERN =
  /\b[56]\d ?(\+|(years? |yrs\.? )?(of age |old )?(and|or|&) (older|over|up|above))|\b(over|at least) (the )?(age )?(of )?[56]\d\b(?!%)/i;
const CHILD_AGE_PATTERN =
  /\b(1\d|2[0-5]) (years? )?(of age |old )?(and|or|&) (under|younger)|\b(under|up to|younger than) (the )?(age )?(of )?(1[89]|2[0-5])\b(?! ?(lb|pound|item))|\bage[sd]? \d\d? ?(-|–|to|through) ?(1?\d|2[0-5])\b/i;
const SENIORS_PATTERN =
  /\b(seniors?(?! high)|elderly|elders|older adults?|csfp|brown bag)\b/i;
const KIDS_PATTERN =
  /\b(kids?|child|childrens?|youth|teens?|teenagers|k-12|after.?school)\b/i;
const GENERAL_GROUP_PATTERN =
  /\b((?<!patient |military |their )famil(y|ies)(?! (with|of))|(?<!older |young |senior )adults(?!,? (ages? |aged |over )?[56]\d)|under ?privileged|impoverished|poor|unemployed|low.income(?=,|$))\b/i;
const RESTRICTED_GROUP_PATTERN =
  /\b(veterans?|military|students?|men|homeless|tribal|(?<!household |family |community )members|patients?|hiv|aids|disabled|disabilit\w+|diseased|abused|refugees?|university|wic)\b/i;
/** "Women and children" is not a program for children on their own. */
const GUARDIAN_PATTERN = /\b(wom[ae]n|(families|households) (with|of))\b/i;
const HOST_TYPE_PATTERN = /\b(shelter|campus|college)\b/i;
const CONDITION_PATTERN =
  /\b(residents?|must (live|reside)|living in|(?<!information and )referrals?|only (serves?|for)|(zips?|codes?|serves|only|area|served|restrictions?):? \d{5})\b|^(\d{5}\b|restricted$)/im;

/** Sentences about documents, extras or one weekday name groups without limiting the site to them. */
const ASIDE_PATTERN =
  /^(?!.*\b(only|must be)\b).*\b(bring|proof|ids?|cards?|certificates?|also|priority|preference)\b|\b(sun|mon|tues|wednes|thurs|fri|satur)days?\b/i;
const LIFTED_CONDITION_PATTERN =
  /\b(no|without|regardless of|accompanied by|number of)( \w+){1,3}|\b\w+ (is )?(preferred|not (required|needed))/gi;

function classifyGroups(text: string): Audience {
  const isForKids = CHILD_AGE_PATTERN.test(text) || KIDS_PATTERN.test(text);
  if (GENERAL_GROUP_PATTERN.test(text)) {
    return undefined;
  }
  if (SENIOR_AGE_PATTERN.test(text) || SENIORS_PATTERN.test(text)) {
    return isForKids ? 'restricted' : 'seniors';
  }
  if (GUARDIAN_PATTERN.test(text)) {
    return 'restricted';
  }
  if (isForKids) {
    return 'kids';
  }
  return RESTRICTED_GROUP_PATTERN.test(text) ? 'restricted' : undefined;
}

function classifyEligibility(eligibility: string): Audience {
  const text = splitSentences(eligibility.replace(LIFTED_CONDITION_PATTERN, ''))
    .flatMap(sentence =>
      sentence.split(/[;,] (?=(?:must |please )?(?:bring|photo|id|proof))/i),
    )
    .filter(sentence => !ASIDE_PATTERN.test(sentence))
    .join('\n');
  return (
    classifyGroups(text) ??
    (CONDITION_PATTERN.test(text) ? 'restricted' : undefined)
  );
}

/** The age group that every program in `texts` is for. */
function classifyPrograms(texts: string[]): Audience {
  const audiences = new Set(
    texts
      .flatMap(text => text.replaceAll('_', ' ').split(/[,;&/]| and /))
      .map(classifyGroups),
  );
  const [audience] = audiences;
  return audiences.size === 1 && audience !== 'restricted'
    ? audience
    : undefined;
}

/** A pantry in a senior center can be for everyone; a lunch there is not. */
function classifyName({name, type}: Program): Audience {
  const [restriction] = /\b\w+\+? only\b/i.exec(name) ?? [];
  if (restriction) {
    return classifyEligibility(restriction);
  }
  const isHostedPantry = type !== 'meal_site' && /\bcenter\b/i.test(name);
  return /\bseniors?\b(?! high)/i.test(name) && !isHostedPantry
    ? 'seniors'
    : undefined;
}

/** Who a site is limited to: by its eligibility, else its programs, else its name. */
export function findAudience(row: MappedRow, program: Program): Audience {
  const {eligibility, type} = program;
  if (PUBLIC_PATTERN.test(eligibility) && !/\bonly\b/i.test(eligibility)) {
    return undefined;
  }
  const audiences: Audience[] = [
    type === 'school_program' ? 'kids' : classifyEligibility(eligibility),
    ...listTexts(row, 'type').map(text => classifyPrograms([text])),
    row.texts.type ? undefined : classifyPrograms(listTexts(row, 'services')),
    classifyName(program),
    HOST_TYPE_PATTERN.test(listTexts(row, 'type').join())
      ? 'restricted'
      : undefined,
  ];
  // An age group says more than "restricted".
  return (
    audiences.find(audience => audience && audience !== 'restricted') ??
    audiences.find(Boolean)
  );
}
