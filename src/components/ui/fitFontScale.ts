import { MAX_CONTENT_WIDTH } from '../../theme';

/** The screen padding, a card's padding and a leading icon, on both sides. */
const LINE_INSET = 100;
/** Measured on the bundled bold fonts: nine in ten long words are narrower than this per letter. */
const TAMIL_LETTER_WIDTH_EM = 1.2;
const OTHER_LETTER_WIDTH_EM = 0.62;
/** Most Tamil sentences hold a word this wide. Assuming one gives neighbouring texts one size. */
const MIN_TAMIL_WORD_WIDTH_EM = 9.5;
const TAMIL_CHARACTER = /[\u0B80-\u0BFF]/;
/** Tamil signs that sit above or below their letter. */
const NON_SPACING_TAMIL_SIGNS = /[\u0BBF-\u0BC2\u0BCD]/g;

function estimateWordWidthEm(word: string): number {
  if (!TAMIL_CHARACTER.test(word)) return word.length * OTHER_LETTER_WIDTH_EM;
  const letterCount = word.replace(NON_SPACING_TAMIL_SIGNS, '').length;
  return Math.max(MIN_TAMIL_WORD_WIDTH_EM, letterCount * TAMIL_LETTER_WIDTH_EM);
}

/** Returns the largest text scale, at least 1, at which the longest word of `text` fits a line. */
export function fitFontScale(text: string, fontSize: number, windowWidth: number): number {
  const longestWordEm = Math.max(...text.split(' ').map(estimateWordWidthEm));
  const lineWidth = Math.min(windowWidth, MAX_CONTENT_WIDTH) - LINE_INSET;
  return Math.max(1, lineWidth / (longestWordEm * fontSize));
}
