import type { TFunction } from 'i18next';

import { getSchemeText, localizeSnapshot } from '../../i18n';
import { findScheme } from '../../rules';
import type { EstimateSnapshot } from '../../store';
import { formatRupees } from '../../text/numbers';
import { getPeriodText } from '../schemes/getPeriodText';
import { formatAmountWithPeriod, getAmountCaption, getStateText } from './resultText';

export function listLines(title: string, lines: string[]): string[] {
  return lines.length === 0 ? [] : [title, ...lines.map((line) => `• ${line}`)];
}

/** Joins groups of lines with an empty line between them, and drops the empty groups. */
export function joinParagraphs(paragraphs: string[][]): string {
  return paragraphs
    .filter((lines) => lines.length > 0)
    .map((lines) => lines.join('\n'))
    .join('\n\n');
}

/** Plain text, with short lines for a chat message. It leaves out the label and the answers. */
export function buildShareText(
  t: TFunction,
  snapshot: EstimateSnapshot,
  { currentDate, haveRulesChanged }: { currentDate: string; haveRulesChanged: boolean },
): string {
  const { schemeName, result } = localizeSnapshot(t, snapshot);
  const scheme = findScheme(snapshot.schemeId);
  // A result calculated after the end date already has the notice as its first warning.
  const periodText =
    scheme && !result.hasPeriodEnded ? getPeriodText(t, scheme, currentDate) : null;
  const notices = [result.warnings[0], periodText, haveRulesChanged && t('result.rulesChanged')];
  const highlightedBenefits = result.additionalBenefits.filter(
    ({ isHighlighted }) => isHighlighted,
  );

  return joinParagraphs([
    [
      scheme ? `${schemeName} (${getSchemeText(t, scheme, 'shortName')})` : schemeName,
      t('result.shareState', { state: getStateText(t, snapshot.stateCode) }),
    ],
    [
      `${getAmountCaption(t, result)}: ${formatAmountWithPeriod(t, result)}`,
      ...highlightedBenefits.map(
        ({ label, amountInr = 0 }) => `+ ${label}: ${formatRupees(amountInr)}`,
      ),
      `${t(`result.eligibility.${result.eligibility}`)} · ${t(`result.confidence.${result.confidence}`)}`,
    ],
    listLines(t('result.why'), result.exclusionReasons),
    listLines(
      t('result.breakdown'),
      result.breakdown.map(({ label, amountInr }) => `${label}: ${formatRupees(amountInr)}`),
    ),
    notices.flatMap((notice) => (notice ? [`⚠️ ${notice}`] : [])),
    scheme ? [`${t('schemes.officialSource')}: ${scheme.sourceUrl}`] : [],
    [t('common.unofficialEstimate')],
  ]);
}
