import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import type { EstimateResult } from '../../engine';
import { formatRupees } from '../../text/numbers';
import { spacing } from '../../theme';
import AppText from '../ui/AppText';
import Badge, { BadgeRow } from '../ui/Badge';
import Card from '../ui/Card';
import Divider from '../ui/Divider';
import FittedAmount from '../ui/FittedAmount';
import { useEntranceProgress } from '../ui/useEntranceProgress';
import ValueRow from '../ui/ValueRow';
import CostBar from './CostBar';
import EligibilityBadge from './EligibilityBadge';
import { getAmountCaption } from './resultText';

export default function AmountCard({ result }: { result: EstimateResult }) {
  const { t } = useTranslation();
  const progress = useEntranceProgress();
  const entranceStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: (1 - progress.get()) * spacing.lg }],
  }));
  const { amountInr, amountPeriod, ownCostInr, exclusionReasons } = result;
  const extras = result.additionalBenefits.filter(({ isHighlighted }) => isHighlighted);
  const details = result.supplementaryAmounts.filter(({ isHighlighted }) => isHighlighted);
  const combinedInr = extras.reduce((total, extra) => total + (extra.amountInr ?? 0), amountInr);
  const hasCostBar = ownCostInr !== undefined && amountInr > 0;
  const hasLowerPart = hasCostBar || extras.length + details.length + exclusionReasons.length > 0;

  return (
    <Animated.View style={entranceStyle}>
      <Card variant="featured">
        <View accessible>
          <AppText variant="captionBold" color="textSecondary">
            {getAmountCaption(t, result)}
          </AppText>
          <FittedAmount text={formatRupees(amountInr)} color={amountInr > 0 ? 'primary' : 'text'} />
          {amountInr > 0 && (
            <AppText variant="bodyBold">{t(`common.period.${amountPeriod}`)}</AppText>
          )}
        </View>
        <BadgeRow>
          <EligibilityBadge eligibility={result.eligibility} />
          <Badge
            tone="neutral"
            icon="cellular"
            text={t(`result.confidence.${result.confidence}`)}
          />
        </BadgeRow>
        {hasLowerPart && <Divider />}
        {exclusionReasons.length > 0 && (
          <AppText variant="label" role="heading" aria-level={2}>
            {t('result.why')}
          </AppText>
        )}
        {exclusionReasons.map((reason) => (
          <AppText key={reason}>{reason}</AppText>
        ))}
        {extras.map(({ label, amountInr: extraInr = 0 }) => (
          <ValueRow key={label} label={label} value={`+ ${formatRupees(extraInr)}`} />
        ))}
        {extras.length > 0 && (
          <ValueRow isTotal label={t('result.together')} value={formatRupees(combinedInr)} />
        )}
        {details.map((detail) => (
          <ValueRow
            key={detail.label}
            label={detail.label}
            value={formatRupees(detail.amountInr)}
          />
        ))}
        {hasCostBar && <CostBar subsidyInr={combinedInr} ownCostInr={ownCostInr} />}
      </Card>
    </Animated.View>
  );
}
