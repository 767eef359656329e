import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { EstimateResult } from '../../engine';
import { formatAmountWithPeriod } from '../../i18n';
import { formatRupees } from '../../text/numbers';
import { spacing } from '../../theme';
import AppText from '../ui/AppText';
import Badge from '../ui/Badge';
import Card from '../ui/Card';
import DividedList from '../ui/DividedList';
import Divider from '../ui/Divider';
import IconListCard from '../ui/IconListCard';
import IconText from '../ui/IconText';
import ValueRow from '../ui/ValueRow';

interface ResultProps {
  /** In the language to show. */
  result: EstimateResult;
}

function BreakdownCard({ result }: ResultProps) {
  const { t } = useTranslation();
  if (result.breakdown.length === 0) return null;
  return (
    <Card title={t('result.breakdown')}>
      {result.breakdown.map(({ label, amountInr }, index) => (
        <ValueRow key={index} label={label} value={formatRupees(amountInr)} />
      ))}
      <Divider />
      <ValueRow isTotal label={t('result.total')} value={formatRupees(result.amountInr)} />
      {result.capsApplied.map((text) => (
        <Badge key={text} tone="warning" icon="cut-outline" text={text} />
      ))}
      {result.stateNotes.map((text) => (
        <IconText
          key={text}
          icon="location-outline"
          variant="caption"
          color="textSecondary"
          text={text}
        />
      ))}
    </Card>
  );
}

function DetailsCard({ result }: ResultProps) {
  const { t } = useTranslation();
  const details = result.supplementaryAmounts.filter(({ isHighlighted }) => !isHighlighted);
  if (details.length === 0) return null;
  return (
    <Card title={t('result.details')}>
      {details.map(({ label, amountInr }) => (
        <ValueRow key={label} label={label} value={formatRupees(amountInr)} />
      ))}
    </Card>
  );
}

function AdditionalBenefitsCard({ result }: ResultProps) {
  const { t } = useTranslation();
  const benefits = result.additionalBenefits.filter(({ isHighlighted }) => !isHighlighted);
  if (benefits.length === 0) return null;
  return (
    <Card title={t('result.mayAlsoGet')}>
      <DividedList>
        {benefits.map(({ label, note, amountInr, amountPeriod }) => (
          <View key={label} style={styles.benefit}>
            {amountInr === undefined ? (
              <AppText variant="bodyBold">{label}</AppText>
            ) : (
              <ValueRow
                label={label}
                value={`+ ${formatAmountWithPeriod(t, {
                  amountInr,
                  amountPeriod: amountPeriod === 'one_time' ? undefined : amountPeriod,
                })}`}
              />
            )}
            {note !== undefined && (
              <AppText variant="caption" color="textSecondary">
                {note}
              </AppText>
            )}
          </View>
        ))}
      </DividedList>
      <AppText variant="captionBold" color="textSecondary">
        {t('result.notCounted')}
      </AppText>
    </Card>
  );
}

/** Why the amount is what it is, and what to check. A card with nothing to say is left out. */
export default function ExplanationCards({ result }: ResultProps) {
  const { t } = useTranslation();
  return (
    <>
      <BreakdownCard result={result} />
      <IconListCard
        variant="warning"
        title={result.eligibility === 'unlikely' ? undefined : t('result.warnings')}
        icon="warning-outline"
        items={result.warnings}
      />
      <AdditionalBenefitsCard result={result} />
      <DetailsCard result={result} />
      <IconListCard
        title={t('result.officialsCheck')}
        icon="help-circle-outline"
        items={result.unverifiedConditions}
      />
    </>
  );
}

const styles = StyleSheet.create({ benefit: { gap: spacing.xs } });
