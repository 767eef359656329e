import type { TFunction } from 'i18next';

import { getPeriodStatus } from '../../engine';
import type { Scheme } from '../../rules';

/** Returns the end-date notice, or null while the end is far off. */
export function getPeriodText(t: TFunction, scheme: Scheme, currentDate: string): string | null {
  const status = getPeriodStatus(scheme, currentDate);
  if (status === 'open') return null;
  const date = scheme.approvedUntil;
  return status === 'ended' ? t('schemes.periodEnded', { date }) : t('schemes.endsOn', { date });
}
