import type { ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import { pressedStyles, spacing, type ColorName } from '../../theme';
import AppText from './AppText';
import Icon, { type IconName } from './Icon';
import { useIsNarrowLayout } from './useIsNarrowLayout';

interface ListRowProps {
  /** The first line. */
  title: string;
  /** The current value, at the end of the row or under the title. */
  value?: string;
  /** A second line under the title. */
  caption?: string;
  /** Shown before the title, except in a narrow layout. */
  icon?: IconName;
  /** A thumbnail in place of `icon`. The row is then named by its content. */
  leading?: ReactNode;
  /** Defaults to a chevron when the row is pressable. Null shows none. */
  trailingIcon?: IconName | null;
  /** Applies to the title and `icon`. Defaults to `text`. */
  color?: ColorName;
  /** Without it, the row is plain text. */
  onPress?: () => void;
  /** For a row that shows and hides the content below it. */
  isExpanded?: boolean;
}

/** A row of a `list` card. */
export default function ListRow({
  title,
  value,
  caption,
  icon,
  leading,
  color,
  onPress,
  isExpanded,
  trailingIcon = onPress ? 'chevron-forward' : null,
}: ListRowProps) {
  const isNarrow = useIsNarrowLayout();
  const content = (
    <>
      {!isNarrow && (icon ? <Icon name={icon} size={24} color={color} /> : leading)}
      <View style={styles.text}>
        <View style={styles.titleLine}>
          <AppText variant="label" color={color}>
            {title}
          </AppText>
          {value !== undefined && <AppText color="textSecondary">{value}</AppText>}
        </View>
        {caption !== undefined && (
          <AppText variant="caption" color="textSecondary">
            {caption}
          </AppText>
        )}
      </View>
      {trailingIcon && <Icon name={trailingIcon} />}
    </>
  );
  if (!onPress) {
    return (
      <View accessible style={listRowStyle}>
        {content}
      </View>
    );
  }
  return (
    <Pressable
      role="button"
      aria-label={leading ? undefined : [title, value, caption].filter(Boolean).join(', ')}
      aria-expanded={isExpanded}
      onPress={onPress}
      style={({ pressed }) => [listRowStyle, pressed && pressedStyles.flat]}
    >
      {content}
    </Pressable>
  );
}

/** The layout of any row of a `list` card. */
export const listRowStyle = {
  minHeight: 56,
  paddingVertical: spacing.sm,
  flexDirection: 'row',
  alignItems: 'center',
  gap: spacing.md,
} as const;

const styles = StyleSheet.create({
  text: { flex: 1 },
  titleLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
});
