import type { TFunction } from 'i18next';

import { localizeSnapshot } from '../../i18n';
import { findScheme } from '../../rules';
import type { EstimateSnapshot } from '../../store';
import { formatBulletList, formatNoticeLines, joinParagraphs } from '../../text/chatMessage';
import { formatRupees } from '../../text/numbers';
import {
  getAmountLine,
  getExtraLines,
  getPeriodLine,
  getSourceLine,
  getStatusLine,
  getTitleLine,
} from './estimateLines';
import { getStateText } from './resultText';

/** Plain text, with short lines for a chat message. It leaves out the label and the answers. */
export function buildShareText(
  t: TFunction,
  snapshot: EstimateSnapshot,
  { currentDate, haveRulesChanged }: { currentDate: string; haveRulesChanged: boolean },
): string {
  const { schemeName, result } = localizeSnapshot(t, snapshot);
  const scheme = findScheme(snapshot.schemeId);
  const notices = [
    result.warnings[0],
    scheme && getPeriodLine(t, scheme, result, currentDate),
    haveRulesChanged && t('result.rulesChanged'),
  ];

  return joinParagraphs([
    [
      scheme ? getTitleLine(t, scheme) : schemeName,
      t('result.shareState', { state: getStateText(t, snapshot.stateCode) }),
    ],
    [getAmountLine(t, result), ...getExtraLines(result), getStatusLine(t, result)],
    formatBulletList(t('result.why'), result.exclusionReasons),
    formatBulletList(
      t('result.breakdown'),
      result.breakdown.map(({ label, amountInr }) => `${label}: ${formatRupees(amountInr)}`),
    ),
    formatNoticeLines(notices),
    scheme ? [getSourceLine(t, scheme)] : [],
    [t('common.unofficialEstimate')],
  ]);
}
