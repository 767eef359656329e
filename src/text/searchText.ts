import { foldCharacters } from '../engine/characters';

const LATIN_DIACRITICS_AND_APOSTROPHES = /[\u0300-\u036f]|['‘’]/g;
/** White space, ASCII punctuation, dashes, curly quotes, the middle dot and the danda. */
const WORD_SEPARATORS = /[\s!-/:-@[-`{-~\u2010-\u2015“”·।]+/;

/** Splits `text` into words without case, nukta, accents or punctuation. "&" becomes "and". */
export function splitSearchWords(text: string): string[] {
  return foldCharacters(text)
    .replace(LATIN_DIACRITICS_AND_APOSTROPHES, '')
    .replace(/\u0901/g, '\u0902') // Candrabindu is commonly typed as anusvara.
    .replace(/&/g, ' and ')
    .split(WORD_SEPARATORS)
    .filter((word) => word !== '');
}

/** Joins the words of `splitSearchWords`, so that "PM-Kisan" and "pm kisan" are both "pmkisan". */
export function normalizeSearchText(text: string): string {
  return splitSearchWords(text).join('');
}
