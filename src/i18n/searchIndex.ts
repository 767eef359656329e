import { splitSearchWords } from '../text/searchText';

/** Each field lists its terms with a space on both sides, so a lookup is one `includes` call. */
export interface PhraseIndex {
  /** Each phrase without its spaces. */
  phrases: string;
  words: string;
  /** Each phrase from its second, third… word on, without spaces. */
  suffixes: string;
}

/** A shorter term would match across a word boundary by accident. */
const MIN_SUFFIX_TERM_LENGTH = 5;
/** A shorter folded spelling would match unrelated words: "fee" would find "first". */
const MIN_FOLDED_LENGTH = 3;

const SCORES = { phrase: 4, word: 3, prefix: 2, suffix: 1, none: 0 };

/** Folds English plurals and variants of spelling: aawas, awas, avas; beema, bima; बीमा, बिमा. */
function foldSpelling(term: string): string {
  return term
    .replace(/ee/g, 'i')
    .replace(/oo/g, 'u')
    .replace(/([aiu])\1+/g, '$1')
    .replace(/w/g, 'v')
    .replace(/([a-z]{4})s$/, '$1')
    .replace(/\u0940/g, '\u093f')
    .replace(/\u0942/g, '\u0941');
}

/** Returns `term` and, where it differs, its folded spelling. */
export function getSpellings(term: string): string[] {
  const folded = foldSpelling(term);
  return folded === term || folded.length < MIN_FOLDED_LENGTH ? [term] : [term, folded];
}

function joinTerms(terms: string[]): string {
  return ` ${[...new Set(terms)].flatMap(getSpellings).join(' ')} `;
}

export function createPhraseIndex(phrases: string[]): PhraseIndex {
  const wordLists = phrases.map(splitSearchWords);
  return {
    phrases: joinTerms(wordLists.map((words) => words.join(''))),
    words: joinTerms(wordLists.flat()),
    suffixes: joinTerms(
      wordLists.flatMap((words) =>
        words.slice(1, -1).map((_, index) => words.slice(index + 1).join('')),
      ),
    ),
  };
}

function scoreSpelling({ phrases, words, suffixes }: PhraseIndex, term: string): number {
  const prefix = ` ${term}`;
  if (phrases.includes(prefix) || words.includes(prefix)) {
    if (phrases.includes(`${prefix} `)) return SCORES.phrase;
    return words.includes(`${prefix} `) ? SCORES.word : SCORES.prefix;
  }
  const isSuffixMatch = term.length >= MIN_SUFFIX_TERM_LENGTH && suffixes.includes(prefix);
  return isSuffixMatch ? SCORES.suffix : SCORES.none;
}

/** Scores the result of `getSpellings`, or returns 0. A match always starts at the start of a word. */
export function scoreTerm(index: PhraseIndex, spellings: string[]): number {
  return Math.max(...spellings.map((spelling) => scoreSpelling(index, spelling)));
}
