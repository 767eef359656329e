import type { Scheme } from '../rules';

type PeriodStatus = 'open' | 'endingSoon' | 'ended';

const ENDING_SOON_DAYS = 90;
const MILLISECONDS_PER_DAY = 86_400_000;

export function countDaysBetween(startDate: string, endDate: string): number {
  return (Date.parse(endDate) - Date.parse(startDate)) / MILLISECONDS_PER_DAY;
}

export function hasPeriodEnded({ approvedUntil }: Scheme, currentDate: string): boolean {
  return approvedUntil !== undefined && currentDate > approvedUntil;
}

export function getPeriodStatus(scheme: Scheme, currentDate: string): PeriodStatus {
  if (scheme.approvedUntil === undefined) return 'open';
  if (hasPeriodEnded(scheme, currentDate)) return 'ended';
  const remainingDays = countDaysBetween(currentDate, scheme.approvedUntil);
  return remainingDays < ENDING_SOON_DAYS ? 'endingSoon' : 'open';
}

/** Whether `currentDate` is more than one year after `rulesVersion`. Both are YYYY-MM-DD. */
export function isPackOutdated(rulesVersion: string, currentDate: string): boolean {
  const nextYear = Number(rulesVersion.slice(0, 4)) + 1;
  return currentDate > `${nextYear}${rulesVersion.slice(4)}`;
}
