import { LANGUAGES, resolveLanguageCode } from './languages';

test.each([
  ['the preference over the device', 'ta', ['hi'], 'ta'],
  ['the first registered device language', null, ['mr', 'hi', 'en'], 'hi'],
  ['the language of a regional tag', null, ['ta-IN'], 'ta'],
  ['the device over an unregistered preference', 'xx', ['hi'], 'hi'],
  ['English when nothing is registered', null, ['fr'], 'en'],
])('resolveLanguageCode selects %s', (_, preferredCode, deviceCodes, expected) => {
  expect(resolveLanguageCode(preferredCode, deviceCodes)).toBe(expected);
});

test.each(LANGUAGES)('$code has a source for each font family', ({ fontFamilies, fontSources }) => {
  expect(new Set(Object.keys(fontSources))).toEqual(new Set(Object.values(fontFamilies)));
});
