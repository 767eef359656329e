import * as fc from 'fast-check';

import { createRequestArbitrary, PROPERTY_OPTIONS } from '../../test/rules/arbitraries';
import { TEST_DATE } from '../../test/rules/runEstimate';
import { getScheme, SCHEMES } from '../rules';
import {
  buildWhatIfSeries,
  calculateEstimate,
  calculatePartialEstimate,
  findRelatedSchemes,
  getDefaultInputs,
  getRelatedSchemeInputs,
  getUnknownInputDefs,
} from '.';

const createRequest = (schemeId, inputs) => ({
  scheme: getScheme(schemeId),
  state: null,
  inputs,
  currentDate: TEST_DATE,
});
const runPartialEstimate = (schemeId, inputs) =>
  calculatePartialEstimate(createRequest(schemeId, inputs));

const omitKeys = (inputs, keys) =>
  Object.fromEntries(Object.entries(inputs).filter(([key]) => !keys.includes(key)));

describe('an unknown condition', () => {
  const inputs = omitKeys(getDefaultInputs(getScheme('farmer-income-support')), ['paysIncomeTax']);

  test('keeps the amount and the confidence, and lowers likely to possible', () => {
    expect(runPartialEstimate('farmer-income-support', inputs).estimate).toMatchObject({
      amountInr: 6_000,
      eligibility: 'possible',
      confidence: 'high',
    });
  });

  test('is listed first among the unverified conditions', () => {
    const { estimate } = runPartialEstimate('farmer-income-support', inputs);

    expect(estimate.unverifiedConditions[0].key).toBe(
      'pack.farmer-income-support.inputs.paysIncomeTax.label',
    );
  });

  test('leaves the what-if series intact', () => {
    const request = createRequest('rooftop-solar', {
      capacityKw: 2,
      hasEarlierSolarSubsidy: false,
    });

    expect(buildWhatIfSeries(request).capValue).toBe(3);
  });
});

test('the missing keys are the unknown numbers and the choices that the formula reads', () => {
  expect(runPartialEstimate('crop-loan-interest', {})).toEqual({
    missingKeys: ['cropLoanInr', 'expectsPromptRepayment'],
  });
});

test('a hidden input is not missing', () => {
  expect(runPartialEstimate('rooftop-solar', { capacityKw: 2 })).toEqual({
    missingKeys: ['hasEarlierSolarSubsidy'],
  });
});

test('an absent optional input takes its assumed value, with low confidence', () => {
  const { estimate } = runPartialEstimate('crop-insurance', {
    cropType: 'kharif',
    insuredAreaHectares: 1,
  });

  expect(estimate).toMatchObject({ amountInr: 2_500, confidence: 'low' });
});

test('an exclusion needs no other input', () => {
  const { estimate } = runPartialEstimate('urban-housing', { isRuralArea: true });

  expect(estimate.eligibility).toBe('unlikely');
});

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

describe.each(SCHEMES)('$id', (scheme) => {
  const requiredKeys = scheme.inputs.filter((input) => input.required).map(({ key }) => key);

  function assertForPartialInputs(assertResult) {
    fc.assert(
      fc.property(createRequestArbitrary(scheme), fc.subarray(requiredKeys), (request, keys) => {
        const inputs = omitKeys(request.inputs, keys);
        assertResult(
          calculatePartialEstimate({ ...request, inputs }),
          inputs,
          calculateEstimate(request),
        );
      }),
      PROPERTY_OPTIONS,
    );
  }

  test('equals calculateEstimate on complete inputs', () => {
    fc.assert(
      fc.property(createRequestArbitrary(scheme), (request) => {
        expect(calculatePartialEstimate(request)).toEqual({ estimate: calculateEstimate(request) });
      }),
      PROPERTY_OPTIONS,
    );
  });

  test('is never likely with an unknown input', () => {
    assertForPartialInputs(({ estimate }, inputs) => {
      if (estimate?.eligibility === 'likely')
        expect(getUnknownInputDefs(scheme, inputs)).toEqual([]);
    });
  });

  test('is unlikely only when the complete inputs are', () => {
    assertForPartialInputs(({ estimate }, _inputs, completeEstimate) => {
      if (estimate?.eligibility === 'unlikely')
        expect(completeEstimate.eligibility).toBe('unlikely');
    });
  });

  test('gives no amount other than that of the complete, eligible inputs', () => {
    assertForPartialInputs(({ estimate }, _inputs, completeEstimate) => {
      if (estimate && completeEstimate.eligibility !== 'unlikely') {
        expect(estimate.amountInr).toBe(completeEstimate.amountInr);
      }
    });
  });
});
