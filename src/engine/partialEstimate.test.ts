import * as fc from 'fast-check';

import { createRequestArbitrary, PROPERTY_OPTIONS } from '../../test/rules/arbitraries';
import { createRequest } from '../../test/rules/runEstimate';
import { getScheme, SCHEMES } from '../rules';
import {
  buildWhatIfSeries,
  calculateEstimate,
  calculatePartialEstimate,
  getDefaultInputs,
  getUnknownInputDefs,
} from '.';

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
  expect(runPartialEstimate('crop-insurance', {})).toEqual({
    missingKeys: ['cropType', 'insuredAreaHectares'],
  });
});

describe('an unknown yes/no input that changes the amount', () => {
  const { estimate } = runPartialEstimate('crop-loan-interest', {
    cropLoanInr: 100_000,
    hasKisanCreditCard: true,
  });

  test('gives the lower amount, as possible', () => {
    expect(estimate).toMatchObject({ amountInr: 1_500, eligibility: 'possible' });
  });

  test('says so in the first warning', () => {
    expect(estimate.warnings[0].key).toBe('engine.lowerAmount');
  });
});

test('a yes/no input is missing when one answer changes the amount and the other excludes', () => {
  const result = runPartialEstimate('education-loan-interest', {
    educationLoanInr: 500_000,
    studentFamilyIncomeInr: 300_000,
    courseYears: 4,
    isManagementQuota: true,
  });

  expect(result).toEqual({ missingKeys: ['isTechnicalCourse'] });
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
      if (estimate?.eligibility === 'likely') {
        expect(getUnknownInputDefs(scheme, inputs)).toEqual([]);
      }
    });
  });

  test('is unlikely only when the complete inputs are', () => {
    assertForPartialInputs(({ estimate }, _inputs, completeEstimate) => {
      if (estimate?.eligibility === 'unlikely') {
        expect(completeEstimate.eligibility).toBe('unlikely');
      }
    });
  });

  test('gives the amount of the complete, eligible inputs, or says that it is lower', () => {
    assertForPartialInputs(({ estimate }, _inputs, completeEstimate) => {
      if (!estimate || completeEstimate.eligibility === 'unlikely') return;
      if (estimate.warnings.some(({ key }) => key === 'engine.lowerAmount')) {
        expect(estimate.amountInr).toBeLessThanOrEqual(completeEstimate.amountInr);
      } else {
        expect(estimate.amountInr).toBe(completeEstimate.amountInr);
      }
    });
  });
});
