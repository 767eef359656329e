import { View } from 'react-native';

import type { Category } from '../../rules';
import { categoryColors, colors, outlines, shadows } from '../../theme';
import Illustration, { type IllustrationName } from '../ui/Illustration';

const RADIUS_RATIO = 0.26;
const DRAWING_RATIO = 0.72;

interface CategoryThumbnailProps {
  /** Undefined shows the logo, for a saved estimate whose scheme has left the pack. */
  category: Category | undefined;
  /** Replaces the category's drawing. */
  illustration?: IllustrationName;
  /** The width and height in dp. Defaults to 52. */
  size?: number;
  /** Tilts the tile and gives it a shadow, as a decoration. */
  tiltDegrees?: number;
}

export default function CategoryThumbnail({
  category,
  illustration = category ?? 'logo',
  size = 52,
  tiltDegrees,
}: CategoryThumbnailProps) {
  return (
    <View
      style={[
        outlines.regular,
        {
          width: size,
          height: size,
          borderRadius: size * RADIUS_RATIO,
          backgroundColor: category ? categoryColors[category] : colors.surfaceRaised,
          alignItems: 'center',
          justifyContent: 'center',
        },
        tiltDegrees !== undefined && {
          ...shadows.button,
          transform: [{ rotate: `${tiltDegrees}deg` }],
        },
      ]}
    >
      <Illustration name={illustration} size={size * DRAWING_RATIO} />
    </View>
  );
}
