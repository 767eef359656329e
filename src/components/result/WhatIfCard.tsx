import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { buildWhatIfSeries, type EstimateRequest, type Inputs } from '../../engine';
import { formatInputValue, getSchemeText } from '../../i18n';
import { formatRupees } from '../../text/numbers';
import { colors, MIN_TOUCH_SIZE, outlines, pressedStyles, spacing } from '../../theme';
import AppText from '../ui/AppText';
import Badge from '../ui/Badge';
import Card from '../ui/Card';
import { useEntranceProgress } from '../ui/useEntranceProgress';

interface WhatIfBarProps {
  valueText: string;
  amountInr: number;
  /** The bar's length, from 0 to 1. */
  fraction: number;
  isCurrent: boolean;
  /** Marks the value from which the amount stops growing. */
  isCapStart: boolean;
  onPress: () => void;
}

function WhatIfBar({
  valueText,
  amountInr,
  fraction,
  isCurrent,
  isCapStart,
  onPress,
}: WhatIfBarProps) {
  const { t } = useTranslation();
  const progress = useEntranceProgress();
  const growStyle = useAnimatedStyle(() => ({ transform: [{ scaleX: progress.get() }] }));
  const amountText = formatRupees(amountInr);
  const capText = isCapStart ? t('result.capStartsHere') : null;
  return (
    <Pressable
      role="radio"
      aria-label={[`${valueText}: ${amountText}`, capText].filter(Boolean).join(', ')}
      aria-checked={isCurrent}
      onPress={onPress}
      style={({ pressed }) => [styles.point, pressed && pressedStyles.flat]}
    >
      <View style={styles.labels}>
        <AppText variant={isCurrent ? 'captionBold' : 'caption'}>{valueText}</AppText>
        <AppText variant="captionBold" color={isCurrent ? 'primary' : 'text'}>
          {amountText}
        </AppText>
      </View>
      <Animated.View
        style={[
          styles.bar,
          isCurrent && styles.currentBar,
          { width: `${fraction * 100}%` },
          growStyle,
        ]}
      />
      {capText && <Badge tone="warning" icon="cut-outline" text={capText} />}
    </Pressable>
  );
}

interface WhatIfCardProps {
  request: EstimateRequest;
  /** Receives the answers with the tapped value. */
  onTryInputs: (inputs: Inputs) => void;
}

/** The amount over the scheme's main number. Bars lie flat, so that any label fits any screen. */
export default function WhatIfCard({ request, onTryInputs }: WhatIfCardProps) {
  const { t } = useTranslation();
  const { scheme, inputs } = request;
  const series = buildWhatIfSeries(request);
  const input = scheme.inputs.find(({ key }) => key === series?.inputKey);
  if (!series || !input) return null;

  const question = getSchemeText(t, scheme, `inputs.${input.key}.label`);
  const maxAmountInr = Math.max(...series.points.map(({ amountInr }) => amountInr));
  return (
    <Card title={t('result.whatIf')}>
      <AppText variant="caption" color="textSecondary">
        {`${question} ${t('result.tapToTry')}`}
      </AppText>
      <View role="radiogroup" aria-label={question}>
        {series.points.map(({ value, amountInr, isCurrent }, index) => (
          <WhatIfBar
            key={index}
            valueText={formatInputValue(t, scheme, input, value)}
            amountInr={amountInr}
            fraction={amountInr / maxAmountInr}
            isCurrent={isCurrent}
            isCapStart={value === series.capValue}
            onPress={() => onTryInputs({ ...inputs, [input.key]: value })}
          />
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  point: { minHeight: MIN_TOUCH_SIZE, paddingVertical: spacing.xs, gap: spacing.xs },
  labels: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
  bar: {
    ...outlines.regular,
    height: 20,
    borderRadius: spacing.sm - 2,
    backgroundColor: colors.surfaceDisabled,
    transformOrigin: 'left',
  },
  currentBar: { backgroundColor: colors.primary },
});
