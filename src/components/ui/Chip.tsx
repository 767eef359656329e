import { Pressable, StyleSheet } from 'react-native';

import { colors, MIN_TOUCH_SIZE, outlines, pressedStyles, spacing } from '../../theme';
import AppText from './AppText';
import Icon, { type IconName } from './Icon';

/** Chips sit in the fixed header, which must leave room for the content at large text sizes. */
const MAX_FONT_SCALE = 1.3;

interface ChipProps {
  /** The visible text. */
  title: string;
  /** Called on a tap. */
  onPress: () => void;
  /** Shown before the title. */
  icon?: IconName;
  /** Shows a chevron, for a chip that opens a picker. */
  hasMenu?: boolean;
  /** The accessible name. Defaults to `title`. */
  label?: string;
}

export default function Chip({ title, onPress, icon, hasMenu = false, label = title }: ChipProps) {
  return (
    <Pressable
      role="button"
      aria-label={label}
      onPress={onPress}
      style={({ pressed }) => [styles.chip, pressed && pressedStyles.flat]}
    >
      {icon && <Icon name={icon} size={18} />}
      <AppText variant="captionBold" maxScale={MAX_FONT_SCALE}>
        {title}
      </AppText>
      {hasMenu && <Icon name="chevron-down" size={16} />}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  chip: {
    ...outlines.regular,
    minHeight: MIN_TOUCH_SIZE,
    minWidth: MIN_TOUCH_SIZE,
    maxWidth: '100%',
    flexShrink: 1,
    alignSelf: 'flex-start',
    borderRadius: MIN_TOUCH_SIZE / 2,
    backgroundColor: colors.surface,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm - 2,
  },
});
