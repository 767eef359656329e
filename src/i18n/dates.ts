import type { TFunction } from 'i18next';

import { countDaysBetween } from '../engine';
import { getLocalDate } from '../text/dates';
import { getRawText } from './translate';

function getYear(isoDate: string): string {
  return isoDate.slice(0, 4);
}

function formatDayAndMonth(t: TFunction, isoDate: string): string {
  const month = isoDate.slice(5, 7);
  return `${Number(isoDate.slice(8, 10))} ${getRawText(t, `format.months.${month}`, month)}`;
}

/** Formats a YYYY-MM-DD date as "10 Jan 2027". Pass a timestamp through `getLocalDate` first. */
export function formatDate(t: TFunction, isoDate: string): string {
  return `${formatDayAndMonth(t, isoDate)} ${getYear(isoDate)}`;
}

/** Formats the local date of `isoDateTime`, without the year when it is that of `currentDate`. */
export function formatRelativeDate(t: TFunction, isoDateTime: string, currentDate: string): string {
  const localDate = getLocalDate(new Date(isoDateTime));
  const elapsedDays = countDaysBetween(localDate, currentDate);
  if (elapsedDays === 0) return t('format.today');
  if (elapsedDays === 1) return t('format.yesterday');
  const isCurrentYear = getYear(localDate) === getYear(currentDate);
  return isCurrentYear ? formatDayAndMonth(t, localDate) : formatDate(t, localDate);
}
