import { foldCharacters } from './characters';
import { SCALE_WORDS, UNIT_WORDS } from './numberWords';

type NumberInputError = 'empty' | 'invalid' | 'ambiguous';
type ParsedNumber = { value: number } | { error: NumberInputError };

const INVALID: ParsedNumber = { error: 'invalid' };
const AMBIGUOUS: ParsedNumber = { error: 'ambiguous' };

const PLAIN_NUMBER = /^(\d+\.?\d*|\.\d+)$/;
/** Indian (12,34,567) or international (1,234,567) grouping, by commas or spaces. */
const GROUPED_NUMBER = /^([1-9]\d?((, ?| )\d\d)*(, ?| )\d{3}|[1-9]\d{0,2}((, ?| )\d{3})+)(\.\d*)?$/;
const DECIMAL_COMMA_NUMBER = /^(\d+,\d*|,\d+)$/;
/** Digits with separators that fit none of the patterns above. */
const MISGROUPED_NUMBER = /^\d+((, ?| |\.)\d+)*,?$/;
/** A numeral and the scale word after it, if any. */
const TERM = /^([\d.,][\d., ]*)(?:([^\d., ]+)\.?(?: |$|(?=\d)))?/;

function splitWords(words: string): string[] {
  return foldCharacters(words).split(' ');
}

function createUnitPattern(words: string): string {
  return `(?:${splitWords(words)
    .sort((left, right) => right.length - left.length)
    .join('|')})[.॰]?`;
}

function removeUnit(text: string, unit: string | undefined): string {
  const words = unit === undefined ? undefined : UNIT_WORDS[unit];
  if (words === undefined) return text;
  const pattern = createUnitPattern(words);
  // The first group keeps "crs" and "crore" from losing a trailing "rs" or "re".
  const unitSuffix = new RegExp(`([\\d., ])${pattern}$`);
  if (unit !== '₹') return text.replace(unitSuffix, '$1').trim();
  return text
    .replace(new RegExp(`^${pattern} ?`), '')
    .replace(/ only$/, '')
    .replace(/ ?\/[-–=]?( (?=\D+$)|$)/, '$1')
    .replace(unitSuffix, '$1')
    .trim();
}

/** Shifts the decimal point by `exponent` in the text, so that "1.1 lakh" is exact. */
function parseDigits(digits: string, exponent = 0): ParsedNumber {
  const value = Number(`${digits}e${exponent}`);
  return value <= Number.MAX_SAFE_INTEGER ? { value } : INVALID;
}

function parseNumeral(numeral: string, exponent = 0): ParsedNumber {
  if (PLAIN_NUMBER.test(numeral)) return parseDigits(numeral, exponent);
  if (GROUPED_NUMBER.test(numeral)) return parseDigits(numeral.replace(/[, ]/g, ''), exponent);
  return MISGROUPED_NUMBER.test(numeral) ? AMBIGUOUS : INVALID;
}

function parseQuantity(numeral: string): ParsedNumber {
  if (!DECIMAL_COMMA_NUMBER.test(numeral)) return parseNumeral(numeral);
  // "2,500" is either 2.5 or 2500.
  return GROUPED_NUMBER.test(numeral) ? AMBIGUOUS : parseDigits(numeral.replace(',', '.'));
}

function parseRupeeTerm(numeral: string, exponent: number): ParsedNumber {
  // "2,5 lakh" cannot be grouping. "1.500" has more decimals than paise, so it may be.
  if (exponent > 0 && /^\d+,\d$/.test(numeral)) {
    return parseDigits(numeral.replace(',', '.'), exponent);
  }
  const parsed = parseNumeral(numeral, exponent);
  return 'value' in parsed && exponent === 0 && /\.\d{3}/.test(numeral) ? AMBIGUOUS : parsed;
}

function findExponent(scaleWord: string | undefined): number | undefined {
  if (scaleWord === undefined) return 0;
  return SCALE_WORDS.find(({ words }) => splitWords(words).includes(scaleWord))?.exponent;
}

/** Parses a sum of terms in descending scale, such as "1 lakh 20 thousand 500". */
function parseRupees(text: string, previousExponent = Infinity): ParsedNumber {
  const [term, paddedNumeral, scaleWord] = TERM.exec(text) ?? [];
  const exponent = findExponent(scaleWord);
  if (!term || !paddedNumeral || exponent === undefined) return INVALID;
  const numeral = paddedNumeral.trim();
  const remainingText = text.slice(term.length);
  if (exponent >= previousExponent || (exponent === 0 && remainingText !== '')) return INVALID;

  // In speech, "2 lakh 50" means 2,50,000 and "2k5" means 2,500.
  const isShortRemainder = previousExponent < Infinity && exponent === 0 && numeral.length < 3;
  const parsed = isShortRemainder ? AMBIGUOUS : parseRupeeTerm(numeral, exponent);
  if ('error' in parsed || remainingText === '') return parsed;

  const remainder = parseRupees(remainingText, exponent);
  if ('error' in remainder) return remainder;
  const scale = 10 ** exponent;
  const areTermsDisjoint = parsed.value % scale === 0 && remainder.value < scale;
  return areTermsDisjoint ? { value: parsed.value + remainder.value } : AMBIGUOUS;
}

/**
 * Parses the text of a number field. `unit` is an `InputDef` unit or a `LandUnit`, and its name
 * may follow the number. Only `'₹'` takes scale words such as "lakh".
 * Text with two plausible values is `ambiguous`.
 */
export function parseNumberInput(text: string, unit?: string): ParsedNumber {
  const foldedText = foldCharacters(text).replace(/\s+/g, ' ').trim();
  if (foldedText === '') return { error: 'empty' };
  const numberText = removeUnit(foldedText, unit);
  return unit === '₹' ? parseRupees(numberText) : parseQuantity(numberText);
}
