import type { TFunction } from 'i18next';

import { getSchemeText, localizeSnapshot } from '../../i18n';
import { findScheme } from '../../rules';
import type { SavedEstimate } from '../../store';
import { getLocalDate } from '../../text/dates';
import { formatAmountWithPeriod, getAmountCaption, getStateText } from '../result/resultText';
import { joinParagraphs, listLines } from '../result/shareText';
import { describeTotals } from '../schemes/describeTotals';
import { getPeriodText } from '../schemes/getPeriodText';
import type { PersonSummary } from './summarizePerson';

interface ReportContext {
  currentDate: string;
  latestRulesVersion: string;
}

function describeEstimate(t: TFunction, saved: SavedEstimate, context: ReportContext) {
  const { schemeName, result } = localizeSnapshot(t, saved);
  const scheme = findScheme(saved.schemeId);
  const notices = [
    result.exclusionReasons[0] ?? result.warnings[0],
    // A result calculated after the end date already has the notice as its first warning.
    scheme && !result.hasPeriodEnded && getPeriodText(t, scheme, context.currentDate),
    !scheme && t('result.schemeRemoved'),
    saved.rulesVersion < context.latestRulesVersion && t('result.rulesChanged'),
  ];
  const savedOn = t('result.savedOn', { date: getLocalDate(new Date(saved.updatedAt)) });
  return {
    title: scheme ? `${schemeName} (${getSchemeText(t, scheme, 'shortName')})` : schemeName,
    origin: `${getStateText(t, saved.stateCode)} · ${savedOn}`,
    amountCaption: getAmountCaption(t, result),
    amount: formatAmountWithPeriod(t, result),
    status: `${t(`result.eligibility.${result.eligibility}`)} · ${t(`result.confidence.${result.confidence}`)}`,
    notices: notices.flatMap((notice) => notice || []),
    source: scheme && `${t('schemes.officialSource')}: ${scheme.sourceUrl}`,
  };
}

/** The finished text that the shared message and the printout have in common. */
export function createPersonReport(t: TFunction, summary: PersonSummary, context: ReportContext) {
  return {
    label: summary.label,
    preparedOn: t('saved.preparedOn', { date: context.currentDate }),
    ...describeTotals(t, summary.benefitItems),
    estimates: summary.currentEstimates.map((saved) => describeEstimate(t, saved, context)),
    documents: summary.documents,
  };
}

export type PersonReport = ReturnType<typeof createPersonReport>;

/** Plain text, with short lines for a chat message. */
export function buildPersonShareText(t: TFunction, report: PersonReport): string {
  const documentLines = report.documents.map(
    ({ text, isTicked }) => `${isTicked ? '✅' : '⬜'} ${text}`,
  );
  return joinParagraphs([
    [report.label, report.preparedOn],
    listLines(t('saved.totals'), [
      ...report.totals.map(({ label, amount }) => `${label}: ${amount}`),
      ...report.omissions,
    ]),
    ...report.estimates.map(({ title, origin, amountCaption, amount, status, notices, source }) => [
      title,
      origin,
      `${amountCaption}: ${amount}`,
      status,
      ...notices.map((notice) => `⚠️ ${notice}`),
      ...(source ? [source] : []),
    ]),
    documentLines.length > 0 ? [t('saved.documents'), ...documentLines] : [],
    [t('common.unofficialEstimate')],
  ]);
}
