import { normalizeSearchText, splitSearchWords } from './searchText';

test.each([
  ['PM-Kisan', 'pmkisan'],
  ['p.m.\u00a0kisan', 'pmkisan'],
  ['ＫＣＣ', 'kcc'],
  ['फ़सल', 'फसल'],
  ['कुआँ', 'कुआं'],
  ['खेत २', 'खेत2'],
  ['J&K', 'jandk'],
  ['🐄 loan', '🐄loan'],
])('normalizeSearchText(%j) is %j', (text, expected) => {
  expect(normalizeSearchText(text)).toBe(expected);
});

test('splitSearchWords splits at punctuation but not at an apostrophe', () => {
  expect(splitSearchWords(' Girls’ (AICTE) farmer’s-loan ')).toEqual([
    'girls',
    'aicte',
    'farmers',
    'loan',
  ]);
});
