// Writes the subset fonts in assets/fonts and the icon glyph map in src/theme.
// To add an icon, append its Ionicons name to iconNames.json and run `npm run build:fonts`.
import ioniconsGlyphMap from '@expo/vector-icons/build/vendor/react-native-vector-icons/glyphmaps/Ionicons.json';
import { copyFile, readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import subsetFont from 'subset-font';

import iconNames from './iconNames.json';

const OUTPUT_DIRECTORY = 'assets/fonts';
const GLYPH_MAP_PATH = 'src/theme/iconGlyphs.json';
const ICON_FONT_PATH =
  'node_modules/@expo/vector-icons/build/vendor/react-native-vector-icons/Fonts/Ionicons.ttf';

function getCharacterRange(firstCodePoint: number, lastCodePoint: number): string {
  const length = lastCodePoint - firstCodePoint + 1;
  return String.fromCodePoint(...Array.from({ length }, (_, index) => firstCodePoint + index));
}

const BASIC_CHARACTERS = `${getCharacterRange(0x20, 0x7e)}\u00a0₹‐‑–—‘’“”×÷·•…−`;
// ZWSP, ZWNJ, ZWJ, the dotted circle that a shaper puts under a lone vowel sign, and the dandas.
const INDIC_CHARACTERS = `${BASIC_CHARACTERS}\u200b\u200c\u200d\u25cc\u0964\u0965`;

// The OpenType features that shapers apply by default, plus tabular figures.
const LATIN_FEATURES = 'calt ccmp kern liga locl mark mkmk tnum'.split(' ');
const INDIC_FEATURES = [
  ...LATIN_FEATURES,
  ...'abvf abvm abvs akhn blwf blwm blws cjct dist half haln nukt'.split(' '),
  ...'pref pres pstf psts rclt rkrf rlig rphf vatu'.split(' '),
];

const WEIGHTS = { Medium: 500, Bold: 700, Black: 900 };

interface FontFamily {
  name: string;
  packageName: string;
  weightNames: (keyof typeof WEIGHTS)[];
  characters: string;
  features: string[];
}

// Users type their own labels, so each Noto family keeps its whole Unicode block.
const FONT_FAMILIES: FontFamily[] = [
  {
    name: 'Inter',
    packageName: 'inter',
    weightNames: ['Medium', 'Bold', 'Black'],
    characters: BASIC_CHARACTERS + getCharacterRange(0xa0, 0xff),
    features: LATIN_FEATURES,
  },
  {
    name: 'NotoSansDevanagari',
    packageName: 'noto-sans-devanagari',
    weightNames: ['Medium', 'Bold'],
    characters: INDIC_CHARACTERS + getCharacterRange(0x900, 0x97f),
    features: INDIC_FEATURES,
  },
  {
    name: 'NotoSansTamil',
    packageName: 'noto-sans-tamil',
    weightNames: ['Medium', 'Bold'],
    characters: INDIC_CHARACTERS + getCharacterRange(0xb80, 0xbff),
    features: INDIC_FEATURES,
  },
];

async function writeSubset(
  sourcePath: string,
  fileName: string,
  { characters, features }: Pick<FontFamily, 'characters' | 'features'>,
) {
  const subset = await subsetFont(await readFile(sourcePath), characters, {
    targetFormat: 'truetype',
    keepFeatures: features,
    noHinting: true,
    notdefOutline: true,
  });
  await writeFile(path.join(OUTPUT_DIRECTORY, fileName), subset);
  console.log(`${fileName}: ${subset.length} bytes`);
}

async function buildFontFamily(family: FontFamily) {
  const packageDirectory = path.join('node_modules/@expo-google-fonts', family.packageName);
  for (const weightName of family.weightNames) {
    const variant = `${WEIGHTS[weightName]}${weightName}`;
    const sourcePath = path.join(packageDirectory, variant, `${family.name}_${variant}.ttf`);
    await writeSubset(sourcePath, `${family.name}-${weightName}.ttf`, family);
  }
  await copyFile(
    path.join(packageDirectory, 'LICENSE_FONT'),
    path.join(OUTPUT_DIRECTORY, `${family.name}-LICENSE.txt`),
  );
}

function getIconCodePoint(iconName: string): number {
  const codePoints: Record<string, number> = ioniconsGlyphMap;
  const codePoint = codePoints[iconName];
  if (codePoint === undefined) throw new Error(`Unknown Ionicons name "${iconName}"`);
  return codePoint;
}

async function buildIconFont() {
  const glyphMap = Object.fromEntries(
    [...iconNames].sort().map((iconName) => [iconName, getIconCodePoint(iconName)]),
  );
  const characters = String.fromCodePoint(...Object.values(glyphMap));
  await writeSubset(ICON_FONT_PATH, 'Ionicons-Subset.ttf', { characters, features: [] });
  await writeFile(GLYPH_MAP_PATH, `${JSON.stringify(glyphMap, null, 2)}\n`);
}

void Promise.all([...FONT_FAMILIES.map(buildFontFamily), buildIconFont()]);
