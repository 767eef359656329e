import { getLocalDate } from './dates';

test('00:30 in India has the local date, not the UTC date', () => {
  expect(getLocalDate(new Date('2027-01-01T00:30:00+05:30'))).toBe('2027-01-01');
});

test('23:59 in India is still the same day', () => {
  expect(getLocalDate(new Date('2026-12-31T23:59:00+05:30'))).toBe('2026-12-31');
});
