import { StyleSheet, View } from 'react-native';

import { spacing, type ColorName } from '../../theme';
import type { TextVariant } from '../../theme/typography';
import AppText from './AppText';
import Icon, { type IconName } from './Icon';
import { useIsNarrowLayout } from './useIsNarrowLayout';

interface IconTextProps {
  /** Hidden from screen readers. */
  icon: IconName;
  /** Wraps beside the icon. */
  text: string;
  /** Defaults to `color`. */
  iconColor?: ColorName;
  /** Defaults to `text`. */
  color?: ColorName;
  /** Defaults to `body`. */
  variant?: TextVariant;
}

/** A line of text with an icon as its bullet. At large text sizes the icon sits above it. */
export default function IconText({ icon, text, color, iconColor = color, variant }: IconTextProps) {
  const isNarrow = useIsNarrowLayout();
  return (
    <View style={!isNarrow && styles.row}>
      <View style={styles.icon}>
        <Icon name={icon} color={iconColor} />
      </View>
      <AppText variant={variant} color={color} style={!isNarrow && styles.text}>
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm + 2 },
  icon: { paddingTop: 1 },
  text: { flex: 1, alignSelf: 'center' },
});
