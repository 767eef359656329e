import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { colors, outlines, spacing } from '../../theme';
import AppText from '../ui/AppText';
import { useEntranceProgress } from '../ui/useEntranceProgress';

interface CostBarProps {
  /** Includes the highlighted additional benefits. */
  subsidyInr: number;
  /** What the applicant pays or borrows. */
  ownCostInr: number;
}

/** The subsidy against the applicant's own cost. The line under the bar is its text equivalent. */
export default function CostBar({ subsidyInr, ownCostInr }: CostBarProps) {
  const { t } = useTranslation();
  const progress = useEntranceProgress();
  const growStyle = useAnimatedStyle(() => ({ transform: [{ scaleX: progress.get() }] }));
  return (
    <View accessible style={styles.container}>
      <View style={styles.track}>
        <Animated.View style={[styles.subsidy, { flexGrow: subsidyInr }, growStyle]} />
        <View style={{ flexGrow: ownCostInr }} />
      </View>
      <View style={styles.legend}>
        <AppText variant="captionBold" color="primary">
          {t('result.subsidyPart', { amount: subsidyInr })}
        </AppText>
        <AppText variant="captionBold">{t('result.ownPart', { amount: ownCostInr })}</AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.sm, paddingTop: spacing.xs },
  track: {
    ...outlines.regular,
    height: 22,
    borderRadius: spacing.sm,
    backgroundColor: colors.surfaceDisabled,
    flexDirection: 'row',
    overflow: 'hidden',
  },
  subsidy: {
    backgroundColor: colors.primary,
    borderRightWidth: outlines.regular.borderWidth,
    borderRightColor: colors.text,
    transformOrigin: 'left',
  },
  legend: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
});
