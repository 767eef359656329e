import { useEffect, useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';

import { colors, outlines, radii, spacing } from '../../theme';
import { textVariants, type TextVariant } from '../../theme/typography';
import { usePinView } from './ScrollColumn';
import { getTextStyle } from './textStyle';

interface TextFieldProps extends Omit<TextInputProps, 'style'> {
  /** The accessible name. */
  label: string;
  /** Its script selects the font. */
  value: string;
  /** Defaults to `body`. */
  variant?: TextVariant;
  /** Shown inside the field, before the text. */
  leading?: ReactNode;
  /** Shown inside the field, after the text. */
  trailing?: ReactNode;
  /** Colours the outline. The caller shows the error text. */
  hasError?: boolean;
  /** Rounds the ends fully, for a search field. */
  isRound?: boolean;
}

/** Leaves `autoCorrect` on, because Android keyboards transliterate through their suggestions. */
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
  const { t } = useTranslation();
  const frameRef = useRef<View>(null);
  const pinView = usePinView();

  useEffect(() => {
    if (isFocused && frameRef.current) return pinView?.('input', frameRef.current);
  }, [isFocused, pinView]);

  // `lineHeight` is left out because it moves the text of a single-line input off centre on iOS.
  const { fontFamily, fontSize } = getTextStyle(
    variant,
    inputProps.value || (inputProps.placeholder ?? ''),
  );
  return (
    <View
      ref={frameRef}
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
        inputAccessoryViewButtonLabel={t('common.ok')}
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
