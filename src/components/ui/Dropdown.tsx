import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet } from 'react-native';

import { pressedStyles, spacing } from '../../theme';
import AppText from './AppText';
import Icon from './Icon';
import type { Option } from './option';
import PickerSheet from './PickerSheet';
import { fieldStyle } from './TextField';

interface DropdownProps<Value> {
  /** The question. It is the accessible name and the title of the list. */
  label: string;
  /** A long list gets a search field. */
  options: Option<Value>[];
  /** Undefined shows the placeholder. */
  value: Value | undefined;
  /** Called before the list closes. */
  onChange: (value: Value) => void;
}

export default function Dropdown<Value>({ label, options, value, onChange }: DropdownProps<Value>) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const selectedOption = options.find((option) => option.value === value);
  const text = selectedOption?.label ?? t('common.choose');
  return (
    <>
      <Pressable
        role="button"
        aria-label={`${label} ${text}`}
        aria-expanded={isOpen}
        onPress={() => setIsOpen(true)}
        style={({ pressed }) => [styles.field, pressed && pressedStyles.flat]}
      >
        <AppText
          variant={selectedOption ? 'bodyBold' : 'body'}
          color={selectedOption ? 'text' : 'textSecondary'}
          style={styles.text}
        >
          {text}
        </AppText>
        <Icon name="chevron-down" />
      </Pressable>
      {isOpen && (
        <PickerSheet
          title={label}
          options={options}
          value={value}
          onSelect={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  field: { ...fieldStyle, paddingVertical: spacing.sm },
  text: { flex: 1 },
});
