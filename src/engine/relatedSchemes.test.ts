import { createRequest } from '../../test/rules/runEstimate';
import { getScheme } from '../rules';
import { findRelatedSchemes, getRelatedSchemeInputs } from '.';

test('related schemes leave out one that an implied answer excludes', () => {
  const findIds = (cropLoanInr) =>
    findRelatedSchemes(
      createRequest('urban-housing', { isRuralArea: true, hasKisanCreditCard: true, cropLoanInr }),
    ).map(({ id }) => id);

  expect(findIds(49_999)).toEqual(['rural-housing']);
  expect(findIds(50_000)).toEqual([]);
});

test("a related scheme's form gives an unknown input no default", () => {
  const request = createRequest('urban-housing', { isRuralArea: true });
  const inputs = getRelatedSchemeInputs(getScheme('rural-housing'), request);

  expect(inputs).not.toHaveProperty('ownsPuccaHouse');
  expect(inputs.ownsMotorVehicle).toBe(false);
});
