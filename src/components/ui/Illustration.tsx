import { View } from 'react-native';
import Svg, { Circle, G, Path } from 'react-native-svg';

import { colors, illustrationColors } from '../../theme';

const SHAPES = {
  logo: (
    <>
      <Path
        d="M30 8h36a22 22 0 0122 22v24a22 22 0 01-22 22H40L18 92V72A22 22 0 018 54V30A22 22 0 0130 8z"
        fill={colors.text}
      />
      <Path
        d="M33 24h30M33 35h30M38 24h4c16 0 16 22 0 22h-7l21 17"
        stroke={colors.surface}
        strokeWidth="6"
      />
    </>
  ),
  solar: (
    <>
      <Circle cx="68" cy="26" r="12" fill={colors.accent} />
      <Path d="M68 6v2M88 26h2M82 12l2-2M54 12l-2-2M83 40l2 2" />
      <Path d="M42 74v12M28 87h28" />
      <Path d="M18 40h48l10 34H8z" fill={illustrationColors.glass} />
      <Path d="M13 57h58M34 40l-3 34M50 40l3 34" />
    </>
  ),
  housing: (
    <>
      <Path d="M20 46h56v40H20z" fill={colors.surfaceRaised} />
      <Path d="M64 18h9v18l-9-8z" fill={colors.surfaceRaised} />
      <Path d="M8 48L48 12l40 36z" fill={colors.canvas} />
      <Path d="M29 86V68a8 8 0 0116 0v18z" fill={colors.accent} />
      <Path d="M54 59h14v14H54z" fill={illustrationColors.glass} />
      <Path d="M10 86h76" />
    </>
  ),
  agriculture: (
    <>
      <Path d="M48 72V34" />
      <Path d="M48 56C30 58 18 48 16 30c19-1 31 8 32 26z" fill={illustrationColors.leaf} />
      <Path d="M48 42C48 22 60 10 82 10c0 21-13 33-34 32z" fill={illustrationColors.leaf} />
      <Path d="M48 56L30 41M48 42l19-18" />
      <Path d="M12 87c5-13 19-19 36-19s31 6 36 19z" fill={illustrationColors.soil} />
      <Path d="M36 79h3M56 78h3" />
    </>
  ),
  business: (
    <>
      <Path d="M66 22h13v34H66z" fill={colors.canvas} />
      <Path d="M72 14c0-5 8-3 10-8" />
      <Path d="M12 86V52l22-14v14l22-14v14h28v34z" fill={colors.surfaceRaised} />
      <Path d="M22 63h10v10H22zM41 63h10v10H41z" fill={illustrationColors.glass} />
      <Path d="M61 86V63h14v23z" fill={colors.accent} />
      <Path d="M6 86h84" />
    </>
  ),
  education: (
    <>
      <Path d="M14 70h62v16H14a8 8 0 010-16z" fill={colors.surfaceRaised} />
      <Path d="M20 78h46" />
      <Path d="M26 38v17c10 9 34 9 44 0V38z" fill={colors.surfaceRaised} />
      <Path d="M48 12l42 18-42 18L6 30z" fill={illustrationColors.cap} />
      <Path d="M48 30l33 4v18" />
      <Circle cx="81" cy="57" r="5" fill={colors.accent} />
    </>
  ),
  livelihood: (
    <>
      <Path d="M20 32v26M76 32v26" />
      <Path
        d="M18 12h60l8 18a9.5 7 0 01-19 0 9.5 7 0 01-19 0 9.5 7 0 01-19 0 9.5 7 0 01-19 0z"
        fill={colors.canvas}
      />
      <Path d="M33 12l-4 18M48 12v18M63 12l4 18" />
      <Circle cx="35" cy="53" r="7" fill={colors.accent} />
      <Circle cx="61" cy="53" r="7" fill={illustrationColors.leaf} />
      <Circle cx="48" cy="52" r="7" fill={colors.canvas} />
      <Path d="M12 57h72v16H12z" fill={colors.surfaceRaised} />
      <Circle cx="29" cy="79" r="9" fill={colors.accent} />
      <Circle cx="67" cy="79" r="9" fill={colors.accent} />
      <Path d="M29 79h0M67 79h0" strokeWidth="4" />
    </>
  ),
  baby: (
    <>
      <Path d="M46 46V12C26 12 12 26 12 46z" fill={illustrationColors.cap} />
      <Path d="M46 46L23 22M78 46V32c0-5 4-8 10-8" />
      <Path d="M12 46h66c0 16-11 26-25 26H37c-14 0-25-10-25-26z" fill={colors.surfaceRaised} />
      <Circle cx="28" cy="79" r="9" fill={colors.accent} />
      <Circle cx="62" cy="79" r="9" fill={colors.accent} />
      <Path d="M28 79h0M62 79h0" strokeWidth="4" />
    </>
  ),
  briefcase: (
    <>
      <Path d="M34 30v-8a6 6 0 016-6h16a6 6 0 016 6v8" />
      <Path d="M13 44h70v32a6 6 0 01-6 6H19a6 6 0 01-6-6z" fill={illustrationColors.soil} />
      <Path d="M15 30h66a5 5 0 015 5v15L48 60 10 50V35a5 5 0 015-5z" fill={colors.canvas} />
      <Path d="M41 51h14v15H41z" fill={colors.accent} />
    </>
  ),
};

export type IllustrationName = keyof typeof SHAPES;

interface IllustrationProps {
  /** Selects the drawing. */
  name: IllustrationName;
  /** The width and height in dp. */
  size: number;
}

/** A decorative drawing: the logo, a category or a situation. */
export default function Illustration({ name, size }: IllustrationProps) {
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 96 96">
        <G
          fill="none"
          stroke={colors.text}
          strokeWidth={3}
          strokeLinecap="round"
          strokeLinejoin="round"
        >
          {SHAPES[name]}
        </G>
      </Svg>
    </View>
  );
}
