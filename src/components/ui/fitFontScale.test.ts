import { fitFontScale } from './fitFontScale';

test('short words leave room for 200% text on a narrow screen', () => {
  expect(fitFontScale('Do you own a pucca house?', 16, 320)).toBeGreaterThan(2);
});

test('a long Tamil word limits the scale', () => {
  expect(fitFontScale('யார் விண்ணப்பிக்கலாம்', 15, 320)).toBeLessThan(2);
});

test('text is never made smaller than its normal size', () => {
  expect(fitFontScale('W'.repeat(40), 16, 320)).toBe(1);
});
