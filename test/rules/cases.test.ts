import { areInputsValid, calculateEstimate } from '../../src/engine';
import { findState, getScheme } from '../../src/rules';
import cases from './cases.json';

test.each(cases)('$schemeId $name', ({ schemeId, stateCode, currentDate, inputs, expected }) => {
  const scheme = getScheme(schemeId);

  expect(areInputsValid(scheme, inputs)).toBe(true);
  expect(
    calculateEstimate({ scheme, state: findState(stateCode), inputs, currentDate }),
  ).toMatchObject(expected);
});
