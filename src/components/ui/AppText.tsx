import type { Ref } from 'react';
import { StyleSheet, Text, useWindowDimensions, type TextProps } from 'react-native';

import { colors, type ColorName } from '../../theme';
import { textVariants, type TextVariant } from '../../theme/typography';
import { fitFontScale } from './fitFontScale';
import { getTextStyle } from './textStyle';

interface AppTextProps extends Omit<TextProps, 'children' | 'maxFontSizeMultiplier'> {
  /** One string, whose script selects the font. */
  children: string;
  /** The type style. Defaults to `body`. */
  variant?: TextVariant;
  /** Defaults to `text`. */
  color?: ColorName;
  /** The limit on the phone's text scale. Defaults to the variant's. */
  maxScale?: number;
  /** For moving the screen reader's focus to the text. */
  ref?: Ref<Text>;
}

export default function AppText({
  children,
  variant = 'body',
  color = 'text',
  maxScale = textVariants[variant].maxScale,
  style,
  ...textProps
}: AppTextProps) {
  const { fontScale, width } = useWindowDimensions();
  const textStyle = getTextStyle(variant, children);
  const { fontSize, lineHeight } = textStyle;
  const scaleLimit =
    fontScale > 1 ? Math.min(maxScale, fitFontScale(children, fontSize, width)) : 1;
  // Android applies `maxFontSizeMultiplier` to the font size but not to the line height.
  const isLimited = fontScale > scaleLimit;
  return (
    <Text
      allowFontScaling={!isLimited}
      style={[
        styles.text,
        textStyle,
        isLimited && { fontSize: fontSize * scaleLimit, lineHeight: lineHeight * scaleLimit },
        { color: colors[color] },
        style,
      ]}
      {...textProps}
    >
      {children}
    </Text>
  );
}

const styles = StyleSheet.create({ text: { flexShrink: 1, minWidth: 0, maxWidth: '100%' } });
