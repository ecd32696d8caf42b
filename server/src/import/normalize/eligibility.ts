import {parseFlag} from '../columns/cell-text.js';
import {listTexts, type MappedRow} from '../columns/map-row.js';
import {removeContactDetails, splitSentences} from './text.js';

const CONDITION_PATTERN =
  /\b(referrals?|id|identification|proof of|eligib\w+|residents?|must (live|reside|be (a|over|under|\d+))|zips?|serves (only )?\d{5}|only (for|serves?))\b/i;
const GROUP_PATTERN =
  /\b((seniors|kids|children|students|youth|men|women|veterans|clients|members|patients) only|for (seniors|kids|children|students|youth|women|veterans|persons with)|ages? \d+)\b|\b[56]\d ?\+/i;
const NO_CONDITION_PATTERN = /^(any|all|unknown)$/i;

/** The eligibility columns, and the sentences of the notes that say who can come or what to bring. */
export function composeEligibility(row: MappedRow): string {
  const statements = listTexts(row, 'eligibility').filter(
    text => parseFlag(text) === undefined && !NO_CONDITION_PATTERN.test(text),
  );
  const requirements = listTexts(row, 'notes')
    .flatMap(splitSentences)
    .filter(text => CONDITION_PATTERN.test(text) || GROUP_PATTERN.test(text))
    .map(text => text.replace(/^[-*•] /, ''));
  const lines = new Set([...statements, ...requirements]);
  return removeContactDetails([...lines].join('\n'));
}
