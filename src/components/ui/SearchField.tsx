import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet } from 'react-native';

import { MIN_TOUCH_SIZE, pressedStyles, spacing } from '../../theme';
import Icon from './Icon';
import TextField from './TextField';

/** A placeholder cannot wrap, so it stops growing before it would be cut off. */
const MAX_FONT_SCALE = 1.1;

interface SearchFieldProps {
  /** The accessible name. */
  label: string;
  /** Defaults to `label`. */
  placeholder?: string;
  /** The clear button shows while this is not empty. */
  value: string;
  /** Receives an empty string from the clear button. */
  onChangeText: (text: string) => void;
  /** For preparing a search before the first keystroke. */
  onFocus?: () => void;
}

export default function SearchField({
  label,
  placeholder = label,
  value,
  onChangeText,
  onFocus,
}: SearchFieldProps) {
  const { t } = useTranslation();
  const clearButton = (
    <Pressable
      role="button"
      aria-label={t('common.clearSearch')}
      onPress={() => onChangeText('')}
      style={({ pressed }) => [styles.clearButton, pressed && pressedStyles.flat]}
    >
      <Icon name="close-circle" size={22} color="textSecondary" />
    </Pressable>
  );
  return (
    <TextField
      isRound
      role="searchbox"
      label={label}
      placeholder={placeholder}
      value={value}
      onChangeText={onChangeText}
      onFocus={onFocus}
      autoCapitalize="none"
      returnKeyType="search"
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      leading={<Icon name="search" size={22} />}
      trailing={value !== '' && clearButton}
    />
  );
}

const styles = StyleSheet.create({
  clearButton: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    marginRight: -spacing.md,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
