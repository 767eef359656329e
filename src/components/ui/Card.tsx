import type { Ref } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { colors, outlines, radii, shadows, spacing } from '../../theme';
import AppText from './AppText';

interface CardProps extends ViewProps {
  /** A screen has at most one `featured` card. `list` holds rows that bring their own padding. */
  variant?: keyof typeof variantStyles;
  /** A heading above the content. */
  title?: string;
  /** For measuring the card. */
  ref?: Ref<View>;
}

export default function Card({
  variant = 'plain',
  title,
  style,
  children,
  ...viewProps
}: CardProps) {
  return (
    <View style={[styles.card, variantStyles[variant], style]} {...viewProps}>
      {title !== undefined && (
        <AppText variant="heading" role="heading" aria-level={2}>
          {title}
        </AppText>
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    ...outlines.regular,
    borderRadius: radii.card,
    backgroundColor: colors.surface,
    padding: spacing.lg,
    gap: spacing.sm,
  },
});

/** For a pressable that looks like a plain card. */
export const cardStyle = styles.card;

const variantStyles = StyleSheet.create({
  plain: {},
  list: { paddingVertical: spacing.xs, gap: 0 },
  warning: { backgroundColor: colors.warningFill },
  featured: {
    ...outlines.featured,
    ...shadows.featured,
    borderRadius: radii.featured,
    padding: 20,
  },
  dark: { backgroundColor: colors.text, borderRadius: radii.featured, padding: 20 },
});
