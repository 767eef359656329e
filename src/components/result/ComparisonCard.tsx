import { useTranslation } from 'react-i18next';

import type { EstimateResult } from '../../engine';
import { formatAmountWithPeriod } from '../../i18n';
import AppText from '../ui/AppText';
import Notice from '../ui/Notice';
import ValueRow from '../ui/ValueRow';

interface ComparisonCardProps {
  /** As stored. */
  savedResult: EstimateResult;
  /** Under the current rules. */
  newResult: EstimateResult;
  /** The difference may come from the user's edits and not from the rules. */
  haveAnswersChanged: boolean;
}

/** A saved amount beside its recalculation. */
export default function ComparisonCard({
  savedResult,
  newResult,
  haveAnswersChanged,
}: ComparisonCardProps) {
  const { t } = useTranslation();
  const savedAmount = formatAmountWithPeriod(t, savedResult);
  const newAmount = formatAmountWithPeriod(t, newResult);
  const title = savedAmount === newAmount ? t('result.amountUnchanged') : t('result.amountChanged');
  return (
    <Notice tone="info" icon="refresh" title={title}>
      <ValueRow label={t('result.savedAmount')} value={savedAmount} />
      <ValueRow
        label={haveAnswersChanged ? t('result.amountWithNewAnswers') : t('result.newAmount')}
        value={newAmount}
      />
      <AppText variant="caption">{t('result.keptUntilReplaced')}</AppText>
    </Notice>
  );
}
