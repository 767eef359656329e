import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { flattenText } from '../../test/rules/packText';
import { DEFAULT_LANGUAGE, LANGUAGES } from './languages';

const PLACEHOLDER = /{{.+?}}/g;
/** Search words, which each language chooses freely. */
const KEYWORD_KEY = /keywords\.\d+$/i;
/** Abbreviations, names of sites and products, and addresses, which stay in Latin letters. */
const UNTRANSLATED_TERM =
  /[\w-]+(\.[a-z]{2,})+\S*|\b[\w-]*[A-Z][\w-]*[A-Z\d][\w-]*|\b(kWp?|Kitna|Android|iPhone|iOS|Google|Apple)\b/g;

function listTextEntries(resources) {
  return flattenText(resources)
    .filter((entry) => !KEYWORD_KEY.test(entry.path))
    .map((entry) => [entry.path, entry.text]);
}

function findDistinct(text, pattern) {
  return [...new Set(text.match(pattern))].sort();
}

function findNumbers(text) {
  return findDistinct(text.replace(PLACEHOLDER, ' '), /\p{Nd}+/gu);
}

function findEnglishWords(text) {
  return findDistinct(
    text.replace(PLACEHOLDER, ' ').replace(UNTRANSLATED_TERM, ' '),
    /[A-Za-z]{3,}/g,
  );
}

function readSourceText() {
  const sourceDirectory = path.join(__dirname, '..');
  return readdirSync(sourceDirectory, { recursive: true })
    .filter((file) => /\.tsx?$/.test(file) && !/\.(test|perf)\.tsx?$/.test(file))
    .map((file) => readFileSync(path.join(sourceDirectory, file), 'utf8'))
    .join('\n');
}

const englishByKey = new Map(listTextEntries(DEFAULT_LANGUAGE.loadResources()));

describe.each(LANGUAGES)('$code', ({ loadResources }) => {
  test('has no empty string', () => {
    expect(listTextEntries(loadResources()).filter(([, text]) => !text.trim())).toEqual([]);
  });

  test('has search keywords for every scheme', () => {
    const schemeTexts = Object.entries(loadResources().pack);
    expect(schemeTexts.filter(([, text]) => !text.keywords?.length).map(([id]) => id)).toEqual([]);
  });
});

describe.each(LANGUAGES.filter((language) => language !== DEFAULT_LANGUAGE))(
  '$code',
  (language) => {
    const textByKey = new Map(listTextEntries(language.loadResources()));
    const translations = [...textByKey]
      .filter(([key]) => englishByKey.has(key))
      .map(([key, text]) => ({ key, text, english: englishByKey.get(key) }));

    test('has every English key', () => {
      expect([...englishByKey.keys()].filter((key) => !textByKey.has(key))).toEqual([]);
    });

    test('has no key that English lacks', () => {
      expect([...textByKey.keys()].filter((key) => !englishByKey.has(key))).toEqual([]);
    });

    test('has the placeholders of the English text', () => {
      const mismatches = translations.filter(
        ({ text, english }) =>
          findDistinct(text, PLACEHOLDER).join() !== findDistinct(english, PLACEHOLDER).join(),
      );
      expect(mismatches).toEqual([]);
    });

    test('has no number that the English text lacks', () => {
      const mismatches = translations.filter(({ text, english }) =>
        findNumbers(text).some((number) => !findNumbers(english).includes(number)),
      );
      expect(mismatches).toEqual([]);
    });

    test('has no text left in English', () => {
      // A translation may quote a Latin name, such as a menu item of an English site.
      const untranslated = translations.filter(({ text }) => {
        const nativeWordCount = text
          .split(' ')
          .filter((word) => language.script?.test(word)).length;
        return language.script && findEnglishWords(text).length > nativeWordCount;
      });
      expect(untranslated).toEqual([]);
    });
  },
);

test('every UI key is used by a source file', () => {
  const sourceText = readSourceText();
  const literals = new Set(sourceText.match(/(?<=['"`])\w+(\.[\w-]+)+(?=['"`])/g));
  const templatePrefixes = sourceText.match(/(?<=`)\w+\.[\w.-]*(?=\${)/g) ?? [];
  const unusedKeys = [...englishByKey.keys()]
    .filter((key) => !/^(pack|states)\./.test(key))
    .map((key) => key.replace(/_(zero|one|other)$/, ''))
    .filter(
      (key) => !literals.has(key) && !templatePrefixes.some((prefix) => key.startsWith(prefix)),
    );
  expect(unusedKeys).toEqual([]);
});
