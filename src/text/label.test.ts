import { countGraphemes, getPersonKey, limitLabelInput, normalizeLabel } from './label';

describe.each(['a', '👨‍👩‍👧', '🇮🇳', 'क्षि', 'கொ'])('the grapheme %s', (grapheme) => {
  test('counts once', () => {
    expect(countGraphemes(grapheme)).toBe(1);
  });

  test('is kept whole at the limit', () => {
    expect(limitLabelInput(grapheme.repeat(41))).toBe(grapheme.repeat(40));
  });
});

test('each line break becomes one space', () => {
  expect(limitLabelInput('a\nb\r\nc\u2028d')).toBe('a b c d');
});

test('a trailing space stays during typing', () => {
  expect(limitLabelInput('Uncle ')).toBe('Uncle ');
});

test('normalizeLabel trims the label', () => {
  expect(normalizeLabel('  Uncle farm\n')).toBe('Uncle farm');
});

test.each(['', ' \n', '\u200b'])('normalizeLabel(%j) is null', (text) => {
  expect(normalizeLabel(text)).toBeNull();
});

test.each(['<b>x</b>', '{{amount}}', '$t(x)', 'खेती के लिए कुआँ'])(
  'normalizeLabel keeps %s',
  (text) => {
    expect(normalizeLabel(text)).toBe(text);
  },
);

test.each([
  ['Ram Lal', ' ramlal '],
  ['Jos\u00e9', 'Jose\u0301'],
  ['\u095bोया', 'ज\u093cोया'],
])('%j and %j are one person', (left, right) => {
  expect(getPersonKey(left)).toBe(getPersonKey(right));
});

test('labels that differ in a vowel sign are two people', () => {
  expect(getPersonKey('राम')).not.toBe(getPersonKey('रमा'));
});
