import type { Ref } from 'react';
import { Text, type TextProps } from 'react-native';

import { colors, type ColorName } from '../../theme';
import { textVariants, type TextVariant } from '../../theme/typography';
import { getTextStyle } from './textStyle';

interface AppTextProps extends Omit<TextProps, 'children'> {
  children: string;
  /** The type style. Defaults to `body`. */
  variant?: TextVariant;
  /** Defaults to `text`. */
  color?: ColorName;
  ref?: Ref<Text>;
}

export default function AppText({
  children,
  variant = 'body',
  color = 'text',
  style,
  ...textProps
}: AppTextProps) {
  return (
    <Text
      maxFontSizeMultiplier={textVariants[variant].maxScale}
      style={[getTextStyle(variant, children), { color: colors[color], flexShrink: 1 }, style]}
      {...textProps}
    >
      {children}
    </Text>
  );
}
