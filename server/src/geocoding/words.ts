export type Word = {
  /** Lower case, without accents and apostrophes. */
  text: string;
  /** Offsets into the original text. */
  start: number;
  end: number;
  /** True for the first word, and after a comma or a line break. */
  startsSegment: boolean;
};

/** The first alternative splits "OH45402". */
const WORD_PATTERN =
  /\b[A-Za-z]{2}(?=\d{5})|[\p{L}\p{N}][\p{L}\p{N}\p{M}'’‘`]*|#/gu;
const ASCII_WORD_PATTERN = /^[a-z\d]*$/;
const SEGMENT_SEPARATOR_PATTERN = /[,;\r\n]/;

const NAME_ABBREVIATIONS = new Map(
  Object.entries({
    st: 'saint',
    ste: 'sainte',
    ft: 'fort',
    mt: 'mount',
    mtn: 'mountain',
    n: 'north',
    s: 'south',
    so: 'south',
    e: 'east',
    w: 'west',
    hts: 'heights',
    spgs: 'springs',
    bch: 'beach',
    jct: 'junction',
    twp: 'township',
    afb: 'airforcebase',
  }),
);

function normalizeWord(word: string): string {
  const lowerCase = word.toLowerCase();
  return ASCII_WORD_PATTERN.test(lowerCase)
    ? lowerCase
    : lowerCase.normalize('NFKD').replace(/[\p{M}'’‘`ʻ]/gu, '');
}

export function splitWords(text: string): Word[] {
  const words: Word[] = [];
  let previousEnd = 0;
  for (const match of text.matchAll(WORD_PATTERN)) {
    const gap = text.slice(previousEnd, match.index);
    previousEnd = match.index + match[0].length;
    words.push({
      text: normalizeWord(match[0]),
      start: match.index,
      end: previousEnd,
      startsSegment: words.length === 0 || SEGMENT_SEPARATOR_PATTERN.test(gap),
    });
  }
  return words;
}

export function joinWords(words: Word[]): string {
  return words.map(word => word.text).join('');
}

/**
 * One key for every spelling of a locality name: "St. Louis" and "saint louis",
 * "Mc Allen" and "McAllen".
 */
export function buildNameKey(words: Word[]): string {
  return words.map(({text}) => NAME_ABBREVIATIONS.get(text) ?? text).join('');
}
