import { Pressable, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { colors, outlines, pressedStyles, radii, shadows, spacing } from '../../theme';
import AppText from './AppText';
import Icon, { type IconName } from './Icon';
import { useIsNarrowLayout } from './useIsNarrowLayout';

const VARIANTS = {
  primary: { fill: 'primary', content: 'surfaceRaised', hasShadow: true },
  secondary: { fill: 'surfaceRaised', content: 'text', hasShadow: false },
  accent: { fill: 'accent', content: 'text', hasShadow: false },
  danger: { fill: 'error', content: 'surfaceRaised', hasShadow: true },
  disabled: { fill: 'surfaceDisabled', content: 'textSecondary', hasShadow: false },
} as const;

interface ButtonProps {
  /** The visible text and the accessible name. */
  title: string;
  /** Not called while `disabled`. */
  onPress: () => void;
  /** `accent` is for a dark card. Defaults to `primary`. */
  variant?: Exclude<keyof typeof VARIANTS, 'disabled'>;
  /** Shown before the title. */
  icon?: IconName;
  /** Shown after the title. */
  trailingIcon?: IconName;
  /** Also replaces the colours of `variant`. */
  disabled?: boolean;
  /** Read by a screen reader after the title. */
  accessibilityHint?: string;
  /** Applied last, such as a margin. */
  style?: StyleProp<ViewStyle>;
}

export default function Button({
  title,
  onPress,
  variant = 'primary',
  icon,
  trailingIcon,
  disabled = false,
  accessibilityHint,
  style,
}: ButtonProps) {
  const { fill, content, hasShadow } = VARIANTS[disabled ? 'disabled' : variant];
  const areIconsVisible = !useIsNarrowLayout();
  return (
    <Pressable
      role="button"
      aria-label={title}
      accessibilityHint={accessibilityHint}
      disabled={disabled}
      onPress={onPress}
      style={({ pressed }) => [
        styles.button,
        { backgroundColor: colors[fill] },
        hasShadow && shadows.button,
        disabled && styles.disabled,
        pressed && (hasShadow ? pressedStyles.shadowed : pressedStyles.flat),
        style,
      ]}
    >
      {icon && areIconsVisible && <Icon name={icon} color={content} />}
      <AppText variant="label" color={content} style={styles.title}>
        {title}
      </AppText>
      {trailingIcon && areIconsVisible && <Icon name={trailingIcon} color={content} />}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: {
    ...outlines.regular,
    minHeight: 56,
    borderRadius: radii.button,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
  },
  disabled: { borderColor: colors.textSecondary },
  title: { textAlign: 'center' },
});
