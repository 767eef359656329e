import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { colors, MIN_TOUCH_SIZE, outlines, pressedStyles, spacing } from '../../theme';
import AppText from '../ui/AppText';
import Icon from '../ui/Icon';
import { useEntranceProgress } from '../ui/useEntranceProgress';

const MAX_COLUMN_HEIGHT = 80;

interface WhatIfBarProps {
  /** The input value with its unit. */
  valueText: string;
  /** The amount at that value. */
  amountText: string;
  /** The bar's length, from 0 to 1. */
  fraction: number;
  /** Stands the bar up. Otherwise it lies flat, which leaves room for any label. */
  isUpright: boolean;
  /** Marks the value of the result on screen. */
  isCurrent: boolean;
  /** Marks the value from which the amount stops growing. */
  isCapStart: boolean;
  /** The caller recalculates with this bar's value. */
  onPress: () => void;
}

export default function WhatIfBar({
  valueText,
  amountText,
  fraction,
  isUpright,
  isCurrent,
  isCapStart,
  onPress,
}: WhatIfBarProps) {
  const { t } = useTranslation();
  const progress = useEntranceProgress();
  const growStyle = useAnimatedStyle(() => ({
    transform: [isUpright ? { scaleY: progress.get() } : { scaleX: progress.get() }],
  }));
  const description = `${valueText}: ${amountText}`;

  const valueLabel = <AppText variant={isCurrent ? 'captionBold' : 'caption'}>{valueText}</AppText>;
  const amountLabel = <AppText variant={isUpright ? 'badge' : 'captionBold'}>{amountText}</AppText>;
  const bar = (
    <Animated.View
      style={[
        styles.bar,
        isUpright
          ? [styles.uprightBar, { height: fraction * MAX_COLUMN_HEIGHT }]
          : [styles.flatBar, { width: `${fraction * 100}%` }],
        isCapStart && styles.capBar,
        isCurrent && styles.currentBar,
        growStyle,
      ]}
    >
      {isCapStart && <Icon name="cut-outline" size={16} color={isCurrent ? 'surface' : 'text'} />}
    </Animated.View>
  );

  return (
    <Pressable
      role="radio"
      aria-label={
        isCapStart
          ? `${description}. ${t('result.capStartsAt', { value: valueText })}`
          : description
      }
      aria-checked={isCurrent}
      onPress={onPress}
      style={({ pressed }) => [
        isUpright ? styles.column : styles.row,
        pressed && pressedStyles.flat,
      ]}
    >
      {isUpright ? (
        amountLabel
      ) : (
        <View style={styles.rowLabels}>
          {valueLabel}
          {amountLabel}
        </View>
      )}
      {bar}
      {isUpright && valueLabel}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  column: { flex: 1, alignItems: 'center', justifyContent: 'flex-end', gap: spacing.xs },
  row: { minHeight: MIN_TOUCH_SIZE, paddingVertical: spacing.xs, gap: spacing.xs },
  rowLabels: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
  bar: {
    ...outlines.regular,
    backgroundColor: colors.surfaceDisabled,
    alignItems: 'center',
    justifyContent: 'center',
  },
  uprightBar: {
    width: '88%',
    borderTopLeftRadius: spacing.sm,
    borderTopRightRadius: spacing.sm,
    transformOrigin: 'bottom',
  },
  flatBar: { height: 24, borderRadius: spacing.sm, transformOrigin: 'left' },
  capBar: { backgroundColor: colors.warningFill },
  currentBar: { backgroundColor: colors.primary },
});
