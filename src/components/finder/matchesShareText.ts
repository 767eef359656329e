import type { TFunction } from 'i18next';

import { hasEstimate, type EstimatedMatch, type FinderMatches } from '../../engine/finder';
import { getSchemeText, translateMessage } from '../../i18n';
import type { Scheme } from '../../rules';
import { formatAmountWithPeriod, getAmountCaption, getStateText } from '../result/resultText';
import { joinParagraphs, listLines } from '../result/shareText';
import { describeTotals } from '../schemes/describeTotals';
import { getPeriodText } from '../schemes/getPeriodText';
import { getSchemeName } from './finderText';

interface ShareContext {
  stateCode: string | null;
  currentDate: string;
  unavailableSchemes: Scheme[];
  isUpdateAvailable: boolean;
}

function describeMatch(t: TFunction, { scheme, estimate }: EstimatedMatch, currentDate: string) {
  const periodText = getPeriodText(t, scheme, currentDate);
  return [
    `${getSchemeName(t, scheme)} (${getSchemeText(t, scheme, 'shortName')})`,
    `${getAmountCaption(t, estimate)}: ${formatAmountWithPeriod(t, estimate)}`,
    `${t(`result.eligibility.${estimate.eligibility}`)} · ${t(`result.confidence.${estimate.confidence}`)}`,
    ...(periodText ? [`⚠️ ${periodText}`] : []),
    `${t('schemes.officialSource')}: ${scheme.sourceUrl}`,
  ];
}

function describeUnlikelyMatch(t: TFunction, { scheme, estimate }: EstimatedMatch): string {
  const reasons = estimate.exclusionReasons.map((reason) => translateMessage(t, reason));
  return `${getSchemeName(t, scheme)}: ${reasons.join(' ')}`;
}

/** Plain text, with short lines for a chat message. It leaves out the answers. */
export function buildMatchesShareText(
  t: TFunction,
  { open, ended, unlikely }: FinderMatches,
  { stateCode, currentDate, unavailableSchemes, isUpdateAvailable }: ShareContext,
): string {
  const matches = [...open, ...ended];
  const estimatedMatches = matches.filter(hasEstimate);
  const { totals, omissions } = describeTotals(
    t,
    estimatedMatches.map((match) => ({ ...match, schemeName: getSchemeName(t, match.scheme) })),
  );
  const totalLines = totals.map(({ label, amount }) => `${label}: ${amount}`);
  const pendingNames = matches
    .filter((match) => !hasEstimate(match))
    .map(({ scheme }) => getSchemeName(t, scheme));

  return joinParagraphs([
    [
      t('finder.matchCount', { count: estimatedMatches.length }),
      t('result.shareState', { state: getStateText(t, stateCode) }),
    ],
    ...estimatedMatches.map((match) => describeMatch(t, match, currentDate)),
    [...listLines(t('result.total'), totalLines), ...omissions],
    listLines(t('finder.pendingHeading'), pendingNames),
    listLines(
      t('result.eligibility.unlikely'),
      unlikely.map((match) => describeUnlikelyMatch(t, match)),
    ),
    listLines(
      t('schemes.unavailable'),
      unavailableSchemes.map((scheme) => getSchemeName(t, scheme)),
    ),
    isUpdateAvailable ? [`⚠️ ${t('result.rulesChanged')}`] : [],
    [t('common.unofficialEstimate')],
  ]);
}
