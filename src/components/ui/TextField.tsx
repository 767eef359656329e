import { useState, type ReactNode, type Ref } from 'react';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';

import { colors, outlines, radii, spacing } from '../../theme';
import { textVariants, type TextVariant } from '../../theme/typography';
import { getTextStyle } from './textStyle';

interface TextFieldProps extends Omit<TextInputProps, 'style'> {
  /** The accessible name. */
  label: string;
  value: string;
  /** Defaults to `body`. */
  variant?: TextVariant;
  /** Shown inside the field, before the text. */
  leading?: ReactNode;
  /** Shown inside the field, after the text. */
  trailing?: ReactNode;
  hasError?: boolean;
  /** Rounds the ends fully, for a search field. */
  isRound?: boolean;
  ref?: Ref<TextInput>;
}

export default function TextField({
  label,
  variant = 'body',
  leading,
  trailing,
  hasError = false,
  isRound = false,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps) {
  const [isFocused, setIsFocused] = useState(false);
  // `lineHeight` is left out because it moves the text of a single-line input off centre on iOS.
  const { fontFamily, fontSize } = getTextStyle(
    variant,
    inputProps.value || (inputProps.placeholder ?? ''),
  );
  return (
    <View
      style={[
        fieldStyle,
        isRound && styles.round,
        isFocused && styles.focused,
        hasError && styles.invalid,
      ]}
    >
      {leading}
      <TextInput
        aria-label={label}
        autoComplete="off"
        autoCorrect={false}
        maxFontSizeMultiplier={textVariants[variant].maxScale}
        placeholderTextColor={colors.textSecondary}
        cursorColor={colors.primary}
        onFocus={(event) => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        style={[styles.input, { fontFamily, fontSize }]}
        {...inputProps}
      />
      {trailing}
    </View>
  );
}

/** The frame of a text field or a dropdown. */
export const fieldStyle = {
  ...outlines.regular,
  minHeight: 56,
  borderRadius: radii.input,
  backgroundColor: colors.surfaceRaised,
  paddingHorizontal: spacing.md + 2,
  flexDirection: 'row',
  alignItems: 'center',
  gap: spacing.sm,
} as const;

const styles = StyleSheet.create({
  round: { borderRadius: radii.featured },
  focused: { borderColor: colors.primary },
  invalid: { borderColor: colors.error },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 52,
    paddingHorizontal: 0,
    paddingVertical: spacing.xs,
    color: colors.text,
  },
});
