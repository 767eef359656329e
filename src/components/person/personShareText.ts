import type { TFunction } from 'i18next';

import { formatBulletList, formatNoticeLines, joinParagraphs } from '../../text/chatMessage';
import type { PersonReport } from './personReport';

/** Plain text, with short lines for a chat message. */
export function buildPersonShareText(t: TFunction, report: PersonReport): string {
  const documentLines = report.documents.map(
    ({ text, isTicked }) => `${isTicked ? '✅' : '⬜'} ${text}`,
  );
  return joinParagraphs([
    [report.label, report.preparedOn],
    formatBulletList(t('saved.totals'), [
      ...report.totals.map(({ label, amount }) => `${label}: ${amount}`),
      ...report.omissions,
    ]),
    ...report.estimates.map(
      ({ title, origin, amountCaption, amount, extras, status, notices, source }) => [
        title,
        origin,
        `${amountCaption}: ${amount}`,
        ...extras,
        status,
        ...formatNoticeLines(notices),
        ...(source ? [source] : []),
      ],
    ),
    documentLines.length > 0 ? [t('saved.documents'), ...documentLines] : [],
    [t('common.unofficialEstimate')],
  ]);
}
