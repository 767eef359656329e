import { createI18n, formatRupeesInWords, formatSpokenRupees } from './index';

const { t } = createI18n('en');

test.each([
  [0, '0 rupees'],
  [1, '1 rupee'],
  [13500, '13 thousand 500 rupees'],
  [1250000, '12.5 lakh rupees'],
  [163850, '1 lakh 63 thousand 850 rupees'],
  [12500000, '1.25 crore rupees'],
  [9999999, '99 lakh 99 thousand 999 rupees'],
  [10000001, '1 crore 1 rupees'],
])('formatRupeesInWords(%d) is %s', (amountInr, expected) => {
  expect(formatRupeesInWords(t, amountInr)).toBe(expected);
});

test.each([
  ['en', '1 lakh 20 thousand rupees'],
  ['hi', '1 लाख 20 हज़ार रुपये'],
  ['ta', '1 லட்சம் 20 ஆயிரம் ரூபாய்'],
])('formatSpokenRupees in %s has only whole parts', (code, expected) => {
  expect(formatSpokenRupees(createI18n(code).t, 120000)).toBe(expected);
});
