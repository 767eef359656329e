/** Soft hyphen, zero-width marks, direction marks and the byte order mark. */
const INVISIBLE_CHARACTERS = /[\u00ad\u200b-\u200f\u202a-\u202e\u2060\u2066-\u2069\ufeff]/g;
const FULL_WIDTH_CHARACTERS = /[\uff01-\uff5e]/g;
const FULL_WIDTH_OFFSET = 0xfee0;
const NUKTA = /\u093c/g;

/**
 * The code point of zero in Arabic, Urdu, Devanagari, Bengali, Gurmukhi, Gujarati, Odia, Tamil,
 * Telugu, Kannada, Malayalam, Ol Chiki and Meetei Mayek.
 */
const ZERO_CODE_POINTS = [
  0x660, 0x6f0, 0x966, 0x9e6, 0xa66, 0xae6, 0xb66, 0xbe6, 0xc66, 0xce6, 0xd66, 0x1c50, 0xabf0,
];
const NATIVE_DIGITS = new RegExp(
  `[${ZERO_CODE_POINTS.map((zero) => `${String.fromCharCode(zero)}-${String.fromCharCode(zero + 9)}`).join('')}]`,
  'g',
);

function convertToAsciiDigit(digit: string): string {
  const codePoint = digit.charCodeAt(0);
  const zero = ZERO_CODE_POINTS.find((start) => codePoint >= start && codePoint <= start + 9);
  return zero === undefined ? digit : String(codePoint - zero);
}

export function removeInvisibleCharacters(text: string): string {
  return text.replace(INVISIBLE_CHARACTERS, '');
}

/**
 * Returns `text` in lower case and NFD, with ASCII digits and no nukta or invisible character.
 * NFKD is not used because it would turn "2²" into "22".
 */
export function foldCharacters(text: string): string {
  return removeInvisibleCharacters(text)
    .replace(FULL_WIDTH_CHARACTERS, (character) =>
      String.fromCharCode(character.charCodeAt(0) - FULL_WIDTH_OFFSET),
    )
    .replace(NATIVE_DIGITS, convertToAsciiDigit)
    .normalize('NFD')
    .replace(NUKTA, '')
    .toLowerCase();
}
