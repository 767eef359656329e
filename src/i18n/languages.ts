/* eslint-disable @typescript-eslint/no-require-imports -- Metro bundles fonts through `require`,
   and an inline `require` defers the evaluation of a language until it is used. */
import type english from './locales/en';

/** Every language has the keys of English, which `locales.test.ts` enforces. */
export type LanguageResources = typeof english;

export interface Language {
  /** The ISO 639 code. */
  code: string;
  nativeName: string;
  /** Matches text that needs this language's fonts. Absent for the Latin script. */
  script?: RegExp;
  fontFamilies: { medium: string; bold: string; black: string };
  /** The font asset of each family, for expo-font. */
  fontSources: Record<string, number>;
  loadResources(): LanguageResources;
}

export const DEFAULT_LANGUAGE: Language = {
  code: 'en',
  nativeName: 'English',
  fontFamilies: { medium: 'Inter-Medium', bold: 'Inter-Bold', black: 'Inter-Black' },
  fontSources: {
    'Inter-Medium': require('../../assets/fonts/Inter-Medium.ttf'),
    'Inter-Bold': require('../../assets/fonts/Inter-Bold.ttf'),
    'Inter-Black': require('../../assets/fonts/Inter-Black.ttf'),
  },
  loadResources: () => require('./locales/en').default,
};

export const LANGUAGES: readonly Language[] = [
  DEFAULT_LANGUAGE,
  {
    code: 'hi',
    nativeName: 'हिन्दी',
    script: /[\u0900-\u097f]/,
    fontFamilies: {
      medium: 'NotoSansDevanagari-Medium',
      bold: 'NotoSansDevanagari-Bold',
      black: 'NotoSansDevanagari-Bold',
    },
    fontSources: {
      'NotoSansDevanagari-Medium': require('../../assets/fonts/NotoSansDevanagari-Medium.ttf'),
      'NotoSansDevanagari-Bold': require('../../assets/fonts/NotoSansDevanagari-Bold.ttf'),
    },
    loadResources: () => require('./locales/hi').default,
  },
  {
    code: 'ta',
    nativeName: 'தமிழ்',
    script: /[\u0b80-\u0bff]/,
    fontFamilies: {
      medium: 'NotoSansTamil-Medium',
      bold: 'NotoSansTamil-Bold',
      black: 'NotoSansTamil-Bold',
    },
    fontSources: {
      'NotoSansTamil-Medium': require('../../assets/fonts/NotoSansTamil-Medium.ttf'),
      'NotoSansTamil-Bold': require('../../assets/fonts/NotoSansTamil-Bold.ttf'),
    },
    loadResources: () => require('./locales/ta').default,
  },
];

/** Takes a language code or a tag such as "hi-IN". */
function findLanguage(tag: string | null): Language | undefined {
  const code = tag?.toLowerCase().split(/[-_]/)[0];
  return LANGUAGES.find((language) => language.code === code);
}

/** Returns `DEFAULT_LANGUAGE` for a code that is not registered. */
export function getLanguage(code: string): Language {
  return findLanguage(code) ?? DEFAULT_LANGUAGE;
}

/** Returns the first registered code of `preferredCode` and `deviceCodes`, or the default. */
export function resolveLanguageCode(preferredCode: string | null, deviceCodes: string[]): string {
  const language = [preferredCode, ...deviceCodes].map(findLanguage).find(Boolean);
  return (language ?? DEFAULT_LANGUAGE).code;
}
