import type { TFunction } from 'i18next';

import { hasEstimate, type EstimatedMatch, type FinderMatches } from '../../engine/finder';
import { getSchemeName, localizeEstimate, translateMessage } from '../../i18n';
import type { Scheme } from '../../rules';
import { formatBulletList, formatNoticeLines, joinParagraphs } from '../../text/chatMessage';
import {
  getAmountLine,
  getExtraLines,
  getPeriodLine,
  getSourceLine,
  getStatusLine,
  getTitleLine,
} from '../result/estimateLines';
import { getStateText } from '../result/resultText';
import { describeTotals } from '../schemes/describeTotals';
import { createBenefitItems } from './finderText';

interface ShareContext {
  stateCode: string | null;
  currentDate: string;
  unavailableSchemes: Scheme[];
  isUpdateAvailable: boolean;
}

function describeMatch(t: TFunction, { scheme, estimate }: EstimatedMatch, currentDate: string) {
  const result = localizeEstimate(t, estimate);
  return [
    getTitleLine(t, scheme),
    getAmountLine(t, result),
    ...getExtraLines(result),
    getStatusLine(t, result),
    ...formatNoticeLines([result.warnings[0], getPeriodLine(t, scheme, result, currentDate)]),
    getSourceLine(t, scheme),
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
  const { totals, omissions } = describeTotals(t, createBenefitItems(t, estimatedMatches));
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
    [...formatBulletList(t('result.total'), totalLines), ...omissions],
    formatBulletList(t('finder.pendingHeading'), pendingNames),
    formatBulletList(
      t('result.eligibility.unlikely'),
      unlikely.map((match) => describeUnlikelyMatch(t, match)),
    ),
    formatBulletList(
      t('schemes.unavailable'),
      unavailableSchemes.map((scheme) => getSchemeName(t, scheme)),
    ),
    formatNoticeLines([isUpdateAvailable && t('result.rulesChanged')]),
    [t('common.unofficialEstimate')],
  ]);
}
