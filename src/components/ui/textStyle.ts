import type { TextStyle } from 'react-native';

import { DEFAULT_LANGUAGE, LANGUAGES } from '../../i18n';
import { INDIC_LINE_HEIGHT_RATIO, textVariants, type TextVariant } from '../../theme/typography';

/** Arabic to Sinhala, Ol Chiki and Meetei Mayek: the non-Latin scripts of India's languages. */
const INDIC_SCRIPT = /[\u0600-\u0DFF\u1C50-\u1C7F\uABC0-\uABFF]/;

/**
 * Chooses the font from the script of `text` instead of the app's language, so that a label typed
 * in any script has its own font and line height. Each weight is a separate family, because
 * Android ignores a custom family when `fontWeight` is set.
 */
export function getTextStyle(variant: TextVariant, text: string) {
  const { fontSize, lineHeight, letterSpacing, indicFontSize, weight } = textVariants[variant];
  if (!INDIC_SCRIPT.test(text)) {
    const fontFamily = DEFAULT_LANGUAGE.fontFamilies[weight];
    return { fontFamily, fontSize, lineHeight, letterSpacing } satisfies TextStyle;
  }
  const language = LANGUAGES.find(({ script }) => script?.test(text)) ?? DEFAULT_LANGUAGE;
  return {
    fontFamily: language.fontFamilies[weight],
    fontSize: indicFontSize,
    lineHeight: Math.ceil(indicFontSize * INDIC_LINE_HEIGHT_RATIO),
    letterSpacing: 0,
  } satisfies TextStyle;
}
