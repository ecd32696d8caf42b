import {parseFlag} from '../columns/cell-text.js';
import {listTexts, type MappedRow} from '../columns/map-row.js';
import type {SkipReason} from '../import-summary.js';
import {namesFreeFood} from './offering.js';
import {removeContactDetails, splitSentences} from './text.js';

const CLOSED_STATUS_PATTERN =
  /^(?!open\b).*\b(closed(?!.enrolled| (on )?\w+days?\b)|closure|inactive|defunct|suspended|terminated|cancell?ed|discontinued|deleted|archived|removed|ended|expired|paused|hold|hiatus|draft|pending|coming soon|not (\w+ )?(active|open|operating|published))\b/i;
const CLOSED_NAME_PATTERN =
  /(^|[-–(*[] ?)((permanently|temporarily|now) )?(closed|inactive)\b|\bclosed\W*$/i;
const CLOSED_NOTE_PATTERN =
  /\b(permanently closed|closed (permanently|indefinitely|until further notice)|no longer (open|operating|in operation))\b|^\W*((temporarily|currently) )?closed\W*$/i;

const PRIVATE_TYPE_PATTERN =
  /\b(private(?! non)|enrolled|confidential|hidden|not (\w+ ){0,3}public)\b|^camp$/i;
/** Food banks also supply programs for residents and clients, some at confidential addresses. */
const CLIENT_PROGRAM_PATTERN =
  /\b(residential|backpacks?|day ?care|rehab|treatment|transitional|group home|personal care|battered|domestic violence|meals on wheels)\b/i;
const WALK_IN_PROGRAM_PATTERN =
  /\b(pantry|soup kitchen|food bank|grocery|open)\b/i;
const PRIVATE_NOTE_PATTERN =
  /\b((not open|closed) to (the )?(general )?public|closed.enrolled|enroll(ed|ment)( \w+){0,2}.only)\b|^private$|\bonly (\w+ ){0,3}enrolled\b(?! in (snap|medicaid|wic))|\bmust be enrolled (in|at) (the|our|this)\b/i;
/** A note about one meal, day or room does not apply to the whole site. */
const PARTIAL_SCOPE_PATTERN =
  /\b(breakfast|lunch|snack|supper|dinner|\w+days?|office|lobby|building|inside|open site)\b/i;

const FREE_PATTERN =
  /(?<!not (is )?)\bfree\b|\b(no|without|donations?|suggested|voluntary|contributions?|optional)\b/i;
const FEE_CELL_PATTERN =
  /[1-9]|\b(not (is )?free|fees?|charges?|paid|pay|sliding|low.cost|reduced|nominal)\b/i;
const FEE_NOTE_PATTERN =
  /\$ ?\d[\d.]* ?(\/|per |a |each )(meal|box|bag|visit|share|plate|person)|\$ ?\d[\d.]* (\w+ )?fee\b|\b(small|nominal|membership|for a) (fee|charge)\b|\b(fee|costs?|charges?)( is| of|:)? \$ ?[1-9]/i;
/** Children's and seniors' meals are free although their companions pay. */
const COMPANION_PATTERN =
  /\b(adults?|parents?|guests?|under \d\d|others|delivery)\b/i;

const RETAIL_PATTERN =
  /\b(supermarkets?|stores?|retail(er)?s?|restaurants?|farmer'?s?'? markets?|vendors?)\b/i;
const OTHER_SERVICE_PATTERN =
  /\b(benefits|gardens?|clothing|clothes|diapers?|housing|legal|clinics?|medical|dental|showers?|employment|transportation|warehouse)\b/i;

function findClosure(row: MappedRow, name: string): string | undefined {
  const hoursTexts = row.scheduleCells
    .filter(({weekday, service}) => weekday === undefined && !service)
    .map(({text}) => text);
  return (
    listTexts(row, 'status', 'worksheet').find(
      text =>
        CLOSED_STATUS_PATTERN.test(text.replaceAll('_', ' ')) ||
        parseFlag(text) === false,
    ) ??
    [name].find(text => CLOSED_NAME_PATTERN.test(text)) ??
    [
      ...listTexts(row, 'notes').flatMap(splitSentences),
      hoursTexts.join(' '),
    ].find(text => CLOSED_NOTE_PATTERN.test(text))
  );
}

function findClientProgram(row: MappedRow): string | undefined {
  const typeText = listTexts(row, 'type').join(', ');
  return CLIENT_PROGRAM_PATTERN.test(typeText) &&
    !WALK_IN_PROGRAM_PATTERN.test(typeText)
    ? typeText
    : undefined;
}

function findAccessLimit(row: MappedRow, name: string): string | undefined {
  const [, nameRemark = ''] = /\(([^()]*)\)$/.exec(name) ?? [];
  return (
    listTexts(row, 'access', 'status', 'type').find(
      text => PRIVATE_TYPE_PATTERN.test(text) && !/[,;]/.test(text),
    ) ??
    [...listTexts(row, 'eligibility', 'notes'), nameRemark]
      .flatMap(splitSentences)
      .find(
        text =>
          PRIVATE_NOTE_PATTERN.test(text) && !PARTIAL_SCOPE_PATTERN.test(text),
      )
  );
}

function findFee(row: MappedRow): string | undefined {
  return [
    ...listTexts(row, 'fee').filter(
      text => parseFlag(text) ?? FEE_CELL_PATTERN.test(text),
    ),
    ...listTexts(row, 'eligibility', 'notes')
      .flatMap(splitSentences)
      .filter(text => FEE_NOTE_PATTERN.test(text)),
  ].find(text => !FREE_PATTERN.test(text) && !COMPANION_PATTERN.test(text));
}

function findOtherType(row: MappedRow, name: string): string | undefined {
  const typeText = listTexts(row, 'type').join(', ');
  const isForPets =
    /\bpet (food|pantry)\b/i.test(name) || /^pet /i.test(typeText);
  const isOther =
    (RETAIL_PATTERN.test(typeText) && !namesFreeFood(typeText)) ||
    (OTHER_SERVICE_PATTERN.test(typeText) &&
      !/\bfood\b/i.test(typeText) &&
      !namesFreeFood([typeText, name, ...listTexts(row, 'services')].join()));
  if (isForPets) {
    return 'pet food';
  }
  return isOther && !/\bfree\b/i.test(typeText) ? typeText : undefined;
}

const CHECKS = [
  {code: 'closed', label: 'Closed or inactive', findEvidence: findClosure},
  {
    code: 'not_food',
    label: 'Not a free food site',
    findEvidence: findOtherType,
  },
  {
    code: 'not_public',
    label: 'Private or enrollment-only',
    findEvidence: findAccessLimit,
  },
  {
    code: 'not_public',
    label: 'Only for its own clients',
    findEvidence: findClientProgram,
  },
  {code: 'not_free', label: 'Charges a fee', findEvidence: findFee},
] as const;

/** Why a person could not get free food at this site, in the row's own words. */
export function findExclusion(
  row: MappedRow,
  name: string,
): SkipReason | undefined {
  for (const {code, label, findEvidence} of CHECKS) {
    const evidence = findEvidence(row, name);
    if (evidence) {
      return {code, message: `${label}: "${removeContactDetails(evidence)}"`};
    }
  }
  return undefined;
}
