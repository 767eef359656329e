import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';

import { colors, pressedStyles, radii, spacing } from '../../theme';
import AppText from './AppText';
import Icon from './Icon';
import type { Option } from './option';

interface OptionListProps<Value> {
  /** The accessible name of the group. */
  label: string;
  /** An empty list shows that nothing matches the search. */
  options: Option<Value>[];
  /** Undefined selects nothing. */
  value: Value | undefined;
  /** Also called for the option that is already selected. */
  onSelect: (value: Value) => void;
}

/** Radio options, one per line, each a separate stop for a screen reader. */
export default function OptionList<Value>({
  label,
  options,
  value,
  onSelect,
}: OptionListProps<Value>) {
  const { t } = useTranslation();
  if (options.length === 0) {
    return (
      <AppText color="textSecondary" style={styles.emptyText}>
        {t('common.noOptionMatch')}
      </AppText>
    );
  }
  return (
    <View collapsable={false} role="radiogroup" aria-label={label}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Pressable
            key={option.label}
            role="radio"
            aria-label={option.label}
            aria-checked={isSelected}
            onPress={() => onSelect(option.value)}
            style={({ pressed }) => [
              styles.option,
              isSelected && styles.selected,
              pressed && pressedStyles.flat,
            ]}
          >
            <AppText variant={isSelected ? 'bodyBold' : 'body'} style={styles.label}>
              {option.label}
            </AppText>
            <Icon
              name={isSelected ? 'checkmark-circle' : 'radio-button-off'}
              size={24}
              color={isSelected ? 'primary' : 'textSecondary'}
            />
          </Pressable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  option: {
    minHeight: 52,
    borderRadius: radii.input,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
  },
  selected: { backgroundColor: colors.positiveFill },
  label: { flex: 1 },
  emptyText: { padding: spacing.md },
});
