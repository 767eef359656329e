import { countDaysBetween, getPeriodStatus, hasPeriodEnded, isPackOutdated } from './period';

const SCHEME = { approvedUntil: '2027-03-31' };

test.each([
  ['the same date', '2027-01-10', '2027-01-10', 0],
  ['a new year', '2026-12-31', '2027-01-01', 1],
  ['a leap day', '2028-02-28', '2028-03-01', 2],
  ['an earlier end date', '2027-01-10', '2027-01-07', -3],
])('countDaysBetween handles %s', (_name, startDate, endDate, dayCount) => {
  expect(countDaysBetween(startDate, endDate)).toBe(dayCount);
});

test.each([
  ['false on approvedUntil', SCHEME, '2027-03-31', false],
  ['true on the next day', SCHEME, '2027-04-01', true],
  ['false without approvedUntil', {}, '2099-01-01', false],
])('hasPeriodEnded is %s', (_name, scheme, currentDate, expected) => {
  expect(hasPeriodEnded(scheme, currentDate)).toBe(expected);
});

test.each([
  ['open', 'before the last 90 days', SCHEME, '2026-12-31'],
  ['endingSoon', 'on the first of the last 90 days', SCHEME, '2027-01-01'],
  ['endingSoon', 'on approvedUntil', SCHEME, '2027-03-31'],
  ['ended', 'on the day after approvedUntil', SCHEME, '2027-04-01'],
  ['open', 'without approvedUntil', {}, '2099-01-01'],
])('getPeriodStatus is %s %s', (status, _name, scheme, currentDate) => {
  expect(getPeriodStatus(scheme, currentDate)).toBe(status);
});

test.each([
  ['false after exactly one year', '2027-01-10', '2028-01-10', false],
  ['true one day later', '2027-01-10', '2028-01-11', true],
  ['false when the clock is before rulesVersion', '2027-01-10', '2020-01-01', false],
  ['false on 28 February after a leap day', '2028-02-29', '2029-02-28', false],
  ['true on 1 March after a leap day', '2028-02-29', '2029-03-01', true],
])('isPackOutdated is %s', (_name, rulesVersion, currentDate, expected) => {
  expect(isPackOutdated(rulesVersion, currentDate)).toBe(expected);
});
