// The lines that every shared message and the printout show for an estimate.
import type { TFunction } from 'i18next';

import type { EstimateResult } from '../../engine';
import { formatAmountWithPeriod, getSchemeName, getSchemeText } from '../../i18n';
import type { Scheme } from '../../rules';
import { formatRupees } from '../../text/numbers';
import { getPeriodText } from '../schemes/getPeriodText';
import { getAmountCaption } from './resultText';

/** Such as "Farmer income support (PM-KISAN)". */
export function getTitleLine(t: TFunction, scheme: Scheme): string {
  return `${getSchemeName(t, scheme)} (${getSchemeText(t, scheme, 'shortName')})`;
}

export function getAmountLine(
  t: TFunction,
  result: Pick<EstimateResult, 'amountInr' | 'amountPeriod' | 'isUpperBound'>,
): string {
  return `${getAmountCaption(t, result)}: ${formatAmountWithPeriod(t, result)}`;
}

/** The benefits that the amount card shows beside the amount, such as a State group's extra. */
export function getExtraLines({ additionalBenefits }: EstimateResult): string[] {
  return additionalBenefits
    .filter(({ isHighlighted }) => isHighlighted)
    .map(({ label, amountInr = 0 }) => `+ ${label}: ${formatRupees(amountInr)}`);
}

export function getStatusLine(
  t: TFunction,
  { eligibility, confidence }: Pick<EstimateResult, 'eligibility' | 'confidence'>,
): string {
  return `${t(`result.eligibility.${eligibility}`)} · ${t(`result.confidence.${confidence}`)}`;
}

/** Null for a result calculated after the end date, whose first warning is already this notice. */
export function getPeriodLine(
  t: TFunction,
  scheme: Scheme,
  result: EstimateResult,
  currentDate: string,
): string | null {
  return result.hasPeriodEnded ? null : getPeriodText(t, scheme, currentDate);
}

export function getSourceLine(t: TFunction, scheme: Scheme): string {
  return `${t('schemes.officialSource')}: ${scheme.sourceUrl}`;
}
