import createIconSet from '@expo/vector-icons/createIconSet';

import { colors, type ColorName } from '../../theme';
import iconGlyphs from '../../theme/iconGlyphs.json';

const Ionicons = createIconSet(
  iconGlyphs,
  'Ionicons-Subset',
  require('../../../assets/fonts/Ionicons-Subset.ttf'),
);

export const ICON_FONT_SOURCES = Ionicons.font;

/** To add a name, list it in scripts/iconNames.json and run `npm run build:fonts`. */
export type IconName = keyof typeof iconGlyphs;

interface IconProps {
  /** A glyph of the subset font. */
  name: IconName;
  /** In dp. Defaults to 20. */
  size?: number;
  /** Defaults to `text`. */
  color?: ColorName;
}

/** A decorative icon. The control or text beside it carries the accessible name. */
export default function Icon({ name, size = 20, color = 'text' }: IconProps) {
  return <Ionicons name={name} size={size} color={colors[color]} aria-hidden />;
}
