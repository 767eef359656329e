type FontWeight = 'medium' | 'bold' | 'black';

interface TextVariantSpec {
  fontSize: number;
  lineHeight: number;
  weight: FontWeight;
  letterSpacing: number;
  /** The size in Indian scripts, whose words are wider and have no break points. */
  indicFontSize: number;
  /** The limit on the phone's text scale. Large type grows less, as on Android 14 and later. */
  maxScale: number;
}

function defineVariant(
  [fontSize, lineHeight]: [number, number],
  weight: FontWeight,
  overrides: Partial<TextVariantSpec> = {},
): TextVariantSpec {
  const defaults = { letterSpacing: 0, indicFontSize: fontSize, maxScale: 2 };
  return { fontSize, lineHeight, weight, ...defaults, ...overrides };
}

export const textVariants = {
  amount: defineVariant([52, 56], 'black', { letterSpacing: -1.5, maxScale: 1 }),
  title: defineVariant([32, 36], 'black', { letterSpacing: -1, indicFontSize: 25, maxScale: 1.5 }),
  subtitle: defineVariant([26, 30], 'black', {
    letterSpacing: -0.7,
    indicFontSize: 21,
    maxScale: 1.6,
  }),
  heading: defineVariant([20, 26], 'black', {
    letterSpacing: -0.3,
    indicFontSize: 18,
    maxScale: 1.8,
  }),
  figure: defineVariant([17, 22], 'black', { indicFontSize: 16 }),
  label: defineVariant([17, 22], 'bold', { indicFontSize: 16 }),
  body: defineVariant([16, 22], 'medium', { indicFontSize: 15 }),
  bodyBold: defineVariant([16, 22], 'bold', { indicFontSize: 15 }),
  caption: defineVariant([14, 19], 'medium'),
  captionBold: defineVariant([14, 19], 'bold'),
  badge: defineVariant([13, 18], 'bold'),
};

export type TextVariant = keyof typeof textVariants;

/** Leaves room for the vowel marks above and below Indian scripts. */
export const INDIC_LINE_HEIGHT_RATIO = 1.5;
