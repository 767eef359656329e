import type { TFunction } from 'i18next';

import { formatAmountWithPeriod, localizeSnapshot } from '../../i18n';
import { findScheme } from '../../rules';
import { isSchemeAvailable, type SavedEstimate } from '../../store';
import {
  getExtraLines,
  getPeriodLine,
  getSourceLine,
  getStatusLine,
  getTitleLine,
} from '../result/estimateLines';
import { getAmountCaption, getSavedOnText, getStateText } from '../result/resultText';
import { describeTotals } from '../schemes/describeTotals';
import type { PersonSummary } from './summarizePerson';

interface ReportContext {
  currentDate: string;
  latestRulesVersion: string;
  disabledSchemeIds: string[];
}

function describeEstimate(t: TFunction, savedEstimate: SavedEstimate, context: ReportContext) {
  const { schemeName, result } = localizeSnapshot(t, savedEstimate);
  const scheme = findScheme(savedEstimate.schemeId);
  const notices = [
    result.exclusionReasons[0] ?? result.warnings[0],
    scheme && getPeriodLine(t, scheme, result, context.currentDate),
    scheme && !isSchemeAvailable(scheme, context.disabledSchemeIds) && t('schemes.unavailable'),
    !scheme && t('result.schemeRemoved'),
    savedEstimate.rulesVersion < context.latestRulesVersion && t('result.rulesChanged'),
  ];
  return {
    title: scheme ? getTitleLine(t, scheme) : schemeName,
    origin: `${getStateText(t, savedEstimate.stateCode)} · ${getSavedOnText(t, savedEstimate)}`,
    amountCaption: getAmountCaption(t, result),
    amount: formatAmountWithPeriod(t, result),
    extras: getExtraLines(result),
    status: getStatusLine(t, result),
    notices: notices.flatMap((notice) => notice || []),
    source: scheme && getSourceLine(t, scheme),
  };
}

/** The finished text that the shared message and the printout have in common. */
export function createPersonReport(t: TFunction, summary: PersonSummary, context: ReportContext) {
  return {
    label: summary.label,
    preparedOn: t('saved.preparedOn', { date: context.currentDate }),
    ...describeTotals(t, summary.benefitItems),
    estimates: summary.currentEstimates.map((savedEstimate) =>
      describeEstimate(t, savedEstimate, context),
    ),
    documents: summary.documents,
  };
}

export type PersonReport = ReturnType<typeof createPersonReport>;
