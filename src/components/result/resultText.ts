import type { TFunction } from 'i18next';

import type { EstimateRequest, EstimateResult } from '../../engine';
import { formatInputValue, formatSpokenRupees, getStateName } from '../../i18n';
import type { SavedEstimate } from '../../store';
import { getLocalDate } from '../../text/dates';

/** The words before the amount. */
export function getAmountCaption(
  t: TFunction,
  result: Pick<EstimateResult, 'amountInr' | 'isUpperBound'>,
): string {
  if (result.amountInr === 0) return t('result.estimatedBenefit');
  return result.isUpperBound ? t('result.couldGetUpTo') : t('result.couldGetAbout');
}

export function getStateText(t: TFunction, stateCode: string | null): string {
  return stateCode ? getStateName(t, stateCode) : t('result.noStateChosen');
}

/** The State and the main number, such as "Uttar Pradesh · 5 kW". */
export function getRequestSummary(
  t: TFunction,
  { scheme, state, inputs }: EstimateRequest,
): string {
  const stateText = getStateText(t, state?.code ?? null);
  const mainInput = scheme.inputs.find(({ key }) => key === scheme.chartInputKey);
  const value = mainInput && inputs[mainInput.key];
  // A rupee input beside the title would read as the benefit.
  if (!mainInput || mainInput.unit === '₹' || value === undefined) return stateText;
  return `${stateText} · ${formatInputValue(t, scheme, mainInput, value)}`;
}

/** What "Read aloud" says and a screen reader announces. */
export function buildSpokenText(t: TFunction, schemeName: string, result: EstimateResult): string {
  const eligibility = t(`result.eligibility.${result.eligibility}`);
  const amount = formatSpokenRupees(t, result.amountInr);
  const period = result.amountInr > 0 ? `, ${t(`common.period.${result.amountPeriod}`)}` : '';
  const sentences = [
    schemeName,
    `${getAmountCaption(t, result)} ${amount}${period}`,
    eligibility,
    ...result.exclusionReasons.slice(0, 1),
    ...result.warnings.slice(0, 1),
  ];
  return sentences.map((sentence) => sentence.replace(/[.।]$/, '')).join('. ');
}

export function getSavedOnText(t: TFunction, { updatedAt }: SavedEstimate): string {
  return t('result.savedOn', { date: getLocalDate(new Date(updatedAt)) });
}
