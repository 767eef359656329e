import { Pressable, StyleSheet } from 'react-native';

import { MIN_TOUCH_SIZE, pressedStyles, spacing, type ColorName } from '../../theme';
import AppText from './AppText';
import Icon, { type IconName } from './Icon';

interface TextButtonProps {
  /** The visible text and the accessible name. */
  title: string;
  /** Called on a tap. */
  onPress: () => void;
  /** Shown before the title. */
  icon?: IconName;
  /** Shown after the title. */
  trailingIcon?: IconName;
  /** Defaults to `text`. */
  color?: ColorName;
}

export default function TextButton({ title, onPress, icon, trailingIcon, color }: TextButtonProps) {
  return (
    <Pressable
      role="button"
      aria-label={title}
      onPress={onPress}
      style={({ pressed }) => [styles.button, pressed && pressedStyles.flat]}
    >
      {icon && <Icon name={icon} size={18} color={color} />}
      <AppText variant="bodyBold" color={color}>
        {title}
      </AppText>
      {trailingIcon && <Icon name={trailingIcon} size={18} color={color} />}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: MIN_TOUCH_SIZE,
    minWidth: MIN_TOUCH_SIZE,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
  },
});
