import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { buildWhatIfSeries, type EstimateRequest, type Inputs } from '../../engine';
import { formatInputValue, getInputLabel } from '../../i18n';
import { formatRupees } from '../../text/numbers';
import { spacing } from '../../theme';
import AppText from '../ui/AppText';
import Badge from '../ui/Badge';
import Card from '../ui/Card';
import { useIsNarrowLayout } from '../ui/useIsNarrowLayout';
import WhatIfBar from './WhatIfBar';

/** Five labels of this length fit side by side from `MIN_UPRIGHT_WIDTH` up. */
const MAX_UPRIGHT_LABEL_LENGTH = 7;
const MIN_UPRIGHT_WIDTH = 360;

interface WhatIfCardProps {
  /** The request of the result on screen. */
  request: EstimateRequest;
  /** Receives the answers with the tapped value. */
  onTryInputs: (inputs: Inputs) => void;
}

/** A chart of the amount over the scheme's main number. Each bar is labelled with its figures. */
export default function WhatIfCard({ request, onTryInputs }: WhatIfCardProps) {
  const { t } = useTranslation();
  const isNarrow = useIsNarrowLayout(MIN_UPRIGHT_WIDTH);
  const { scheme, inputs } = request;
  const series = buildWhatIfSeries(request);
  const input = scheme.inputs.find(({ key }) => key === series?.inputKey);
  if (!series || !input) return null;

  const question = getInputLabel(t, scheme, input.key);
  const maxAmountInr = Math.max(...series.points.map(({ amountInr }) => amountInr));
  const bars = series.points.map(({ value, amountInr, isCurrent }) => ({
    valueText: formatInputValue(t, scheme, input, value),
    amountText: formatRupees(amountInr),
    fraction: amountInr / maxAmountInr,
    isCurrent,
    isCapStart: value === series.capValue,
    onPress: () => onTryInputs({ ...inputs, [input.key]: value }),
  }));
  const labelLengths = bars.flatMap((bar) => [bar.valueText.length, bar.amountText.length]);
  const isUpright = !isNarrow && Math.max(...labelLengths) <= MAX_UPRIGHT_LABEL_LENGTH;
  const capBar = bars.find(({ isCapStart }) => isCapStart);

  return (
    <Card title={t('result.whatIf')}>
      <AppText variant="caption" color="textSecondary">
        {`${question} ${t('result.tapToTry')}`}
      </AppText>
      <View
        collapsable={false}
        role="radiogroup"
        aria-label={question}
        style={isUpright && styles.columns}
      >
        {bars.map((bar, index) => (
          <WhatIfBar key={index} isUpright={isUpright} {...bar} />
        ))}
      </View>
      {capBar && (
        <Badge
          tone="warning"
          icon="cut-outline"
          text={t('result.capStartsAt', { value: capBar.valueText })}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  columns: { flexDirection: 'row', marginHorizontal: -spacing.xs, paddingVertical: spacing.xs },
});
