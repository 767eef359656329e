import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import type { PressableProps } from 'react-native';

import { formatRelativeDate, getSchemeText, getSnapshotSchemeName } from '../../i18n';
import { findScheme } from '../../rules';
import { useHaveRulesChanged, useIsSchemeAvailable, type SavedEstimate } from '../../store';
import EligibilityBadge from '../result/EligibilityBadge';
import BenefitRow from '../schemes/BenefitRow';
import Badge from '../ui/Badge';
import { useCurrentDate } from '../useCurrentDate';

interface SavedEstimateRowProps extends Pick<
  PressableProps,
  'accessibilityActions' | 'onAccessibilityAction'
> {
  /** The estimate that a press opens. */
  savedEstimate: SavedEstimate;
  /** Titles the row with the scheme, for a list of one person's estimates. */
  isLabelHidden?: boolean;
}

function SavedEstimateRow({
  savedEstimate,
  isLabelHidden = false,
  ...accessibilityProps
}: SavedEstimateRowProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { id, label, schemeId, result, rulesVersion, updatedAt } = savedEstimate;
  const haveRulesChanged = useHaveRulesChanged(rulesVersion);
  const scheme = findScheme(schemeId);
  const isAvailable = useIsSchemeAvailable(scheme);
  const schemeName = getSnapshotSchemeName(t, savedEstimate);
  const shortName = scheme ? getSchemeText(t, scheme, 'shortName') : schemeName;
  const date = formatRelativeDate(t, updatedAt, useCurrentDate());
  return (
    <BenefitRow
      category={scheme?.category}
      title={isLabelHidden ? schemeName : (label ?? schemeName)}
      caption={`${shortName} · ${date}`}
      amountInr={result.amountInr}
      amountPeriod={result.amountPeriod}
      onPress={() => navigation.navigate('SavedEstimate', { estimateId: id })}
      {...accessibilityProps}
    >
      {result.eligibility === 'unlikely' && <EligibilityBadge eligibility="unlikely" />}
      {haveRulesChanged && <Badge tone="warning" icon="refresh" text={t('result.rulesChanged')} />}
      {scheme && !isAvailable && (
        <Badge tone="negative" icon="pause-circle-outline" text={t('schemes.unavailable')} />
      )}
    </BenefitRow>
  );
}

export default memo(SavedEstimateRow);
