import { Pressable, StyleSheet, View } from 'react-native';

import { colors, MIN_TOUCH_SIZE, outlines, pressedStyles, radii, spacing } from '../../theme';
import AppText from './AppText';
import Icon from './Icon';
import type { Option } from './option';

const ICON_SIZE = 16;

interface SegmentedControlProps<Value> {
  /** The question. A screen reader reads it with each option. */
  label: string;
  /** They wrap when they do not fit one row. */
  options: Option<Value>[];
  /** Undefined selects nothing. */
  value: Value | undefined;
  /** Also called for the option that is already selected. */
  onChange: (value: Value) => void;
  /** Outlines each segment, so that they look pressable while none is selected. */
  isSeparated?: boolean;
}

export default function SegmentedControl<Value>({
  label,
  options,
  value,
  onChange,
  isSeparated = false,
}: SegmentedControlProps<Value>) {
  return (
    <View
      collapsable={false}
      role="radiogroup"
      aria-label={label}
      style={isSeparated ? styles.separatedGroup : styles.group}
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Pressable
            key={option.label}
            role="radio"
            aria-label={`${option.label}, ${label}`}
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={({ pressed }) => [
              styles.segment,
              isSeparated && styles.separatedSegment,
              isSelected && styles.selected,
              pressed && pressedStyles.flat,
            ]}
          >
            {isSelected && <Icon name="checkmark" size={ICON_SIZE} color="surfaceRaised" />}
            <AppText
              variant="bodyBold"
              color={isSelected ? 'surfaceRaised' : 'text'}
              style={[styles.label, !isSelected && styles.unselectedLabel]}
            >
              {option.label}
            </AppText>
          </Pressable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  group: {
    ...outlines.regular,
    borderRadius: radii.input,
    backgroundColor: colors.surfaceRaised,
    padding: 3,
    flexDirection: 'row',
    flexWrap: 'wrap',
  },
  segment: {
    flexGrow: 1,
    maxWidth: '100%',
    minWidth: MIN_TOUCH_SIZE,
    minHeight: MIN_TOUCH_SIZE,
    borderRadius: radii.input - 5,
    padding: spacing.xs,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
  },
  separatedGroup: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm - 2 },
  separatedSegment: {
    ...outlines.regular,
    borderRadius: radii.input,
    backgroundColor: colors.surfaceRaised,
  },
  selected: { backgroundColor: colors.primary },
  label: { textAlign: 'center' },
  // Reserves the width of the check mark, so that selecting a segment moves no other.
  unselectedLabel: { marginHorizontal: (ICON_SIZE + spacing.xs) / 2 },
});
