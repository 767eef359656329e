import { convertToHectares, getHectaresPerUnit, hasPresetBigha } from './landUnits';

test.each([
  ['hectare', 1, 1],
  ['acre', 5, 2.0234],
  ['guntha', 40, 0.4047],
  ['cent', 100, 0.4047],
  ['kanal', 8, 0.4047],
])('converts %s: %d is %d hectares', (unit, value, expected) => {
  const hectaresPerUnit = getHectaresPerUnit(unit, { stateCode: null, bighasPerAcre: null });
  expect(convertToHectares(value, hectaresPerUnit)).toBe(expected);
});

test('only Assam and West Bengal have a preset bigha', () => {
  expect(['AS', 'WB', 'UP', 'RJ', null].filter(hasPresetBigha)).toEqual(['AS', 'WB']);
});

test('a preset bigha overrides a size entered for another State', () => {
  expect(getHectaresPerUnit('bigha', { stateCode: 'WB', bighasPerAcre: 1.6 })).toBe(0.13378);
});

test('a bigha without a preset follows bighasPerAcre', () => {
  const hectaresPerUnit = getHectaresPerUnit('bigha', { stateCode: 'UP', bighasPerAcre: 1.6 });
  expect(convertToHectares(1.6, hectaresPerUnit)).toBe(0.4047);
});

test.each([null, 0])('a bigha has no size when bighasPerAcre is %s', (bighasPerAcre) => {
  expect(getHectaresPerUnit('bigha', { stateCode: 'UP', bighasPerAcre })).toBeNull();
});
