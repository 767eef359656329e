import { Pressable, StyleSheet } from 'react-native';

import { colors, MIN_TOUCH_SIZE, outlines, pressedStyles, radii } from '../../theme';
import Icon, { type IconName } from './Icon';

interface IconButtonProps {
  /** The only visible content. */
  icon: IconName;
  /** The accessible name. */
  label: string;
  /** Called on a tap. */
  onPress: () => void;
}

export default function IconButton({ icon, label, onPress }: IconButtonProps) {
  return (
    <Pressable
      role="button"
      aria-label={label}
      onPress={onPress}
      style={({ pressed }) => [styles.button, pressed && pressedStyles.flat]}
    >
      <Icon name={icon} size={22} />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: {
    ...outlines.regular,
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    borderRadius: radii.full,
    backgroundColor: colors.surface,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
