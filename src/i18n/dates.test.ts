import { createI18n, formatDate, formatRelativeDate } from './index';

test.each([
  ['en', '5 Jan 2027'],
  ['hi', '5 जनवरी 2027'],
  ['ta', '5 ஜனவரி 2027'],
])('formatDate in %s is %s', (code, expected) => {
  expect(formatDate(createI18n(code).t, '2027-01-05')).toBe(expected);
});

test.each([
  ['2027-01-09T19:00:00.000Z', 'Today'],
  ['2027-01-09T18:29:00.000Z', 'Yesterday'],
  ['2027-01-08T06:00:00.000Z', '8 Jan'],
  ['2026-11-02T06:00:00.000Z', '2 Nov 2026'],
  ['2027-01-11T06:00:00.000Z', '11 Jan'],
])('on 10 January 2027 in India, %s is %s', (isoDateTime, expected) => {
  expect(formatRelativeDate(createI18n('en').t, isoDateTime, '2027-01-10')).toBe(expected);
});
