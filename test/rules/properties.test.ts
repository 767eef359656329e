import * as fc from 'fast-check';

import { areInputsValid, calculateEstimate, pickVisibleInputs } from '../../src/engine';
import { sumAmounts } from '../../src/engine/money';
import { SCHEMES, STATES } from '../../src/rules';
import {
  createInputsArbitrary,
  createInputsWithHiddenArbitrary,
  createRequestArbitrary,
  PROPERTY_OPTIONS,
  stateArbitrary,
} from './arbitraries';
import { TEST_DATE } from './runEstimate';

const isWholeRupees = (amountInr) => Number.isSafeInteger(amountInr) && amountInr >= 0;

describe.each(SCHEMES)('$id', (scheme) => {
  const requestArbitrary = createRequestArbitrary(scheme);

  function assertForEstimates(assertEstimate, eligibilities = ['likely', 'possible', 'unlikely']) {
    fc.assert(
      fc.property(requestArbitrary, (request) => {
        const estimate = calculateEstimate(request);
        fc.pre(eligibilities.includes(estimate.eligibility));
        assertEstimate(estimate);
      }),
      PROPERTY_OPTIONS,
    );
  }

  test('generated inputs are valid', () => {
    fc.assert(
      fc.property(createInputsArbitrary(scheme), (inputs) => areInputsValid(scheme, inputs)),
      PROPERTY_OPTIONS,
    );
  });

  test('every amount is a whole, finite, non-negative number', () => {
    assertForEstimates((estimate) => {
      const { breakdown, supplementaryAmounts, additionalBenefits, ownCostInr } = estimate;
      const amounts = [estimate, ...breakdown, ...supplementaryAmounts]
        .map((line) => line.amountInr)
        .concat(ownCostInr ?? [])
        .concat(additionalBenefits.flatMap((benefit) => benefit.amountInr ?? []));

      expect(amounts.filter((amountInr) => !isWholeRupees(amountInr))).toEqual([]);
    });
  });

  test('the breakdown lines sum to the amount', () => {
    assertForEstimates(({ breakdown, amountInr }) => expect(sumAmounts(breakdown)).toBe(amountInr));
  });

  test('there is a warning', () => {
    assertForEstimates(({ warnings }) => expect(warnings).not.toHaveLength(0));
  });

  if (scheme.exclusions.length > 0) {
    test('an unlikely result has amount 0, an empty breakdown and a reason', () => {
      assertForEstimates(
        (estimate) => {
          expect(estimate).toMatchObject({ amountInr: 0, breakdown: [] });
          expect(estimate.exclusionReasons).not.toHaveLength(0);
        },
        ['unlikely'],
      );
    });
  }

  test('an eligible result has a breakdown and no exclusion reason', () => {
    assertForEstimates(
      ({ breakdown, exclusionReasons }) => {
        expect(breakdown).not.toHaveLength(0);
        expect(exclusionReasons).toEqual([]);
      },
      ['likely', 'possible'],
    );
  });

  test('a possible result lists an official check', () => {
    assertForEstimates(
      ({ unverifiedConditions }) => expect(unverifiedConditions).not.toHaveLength(0),
      ['possible'],
    );
  });

  test('hidden inputs change nothing', () => {
    fc.assert(
      fc.property(createInputsWithHiddenArbitrary(scheme), stateArbitrary, (inputs, state) => {
        const request = { scheme, state, currentDate: TEST_DATE };

        expect(calculateEstimate({ ...request, inputs })).toEqual(
          calculateEstimate({ ...request, inputs: pickVisibleInputs(scheme, inputs) }),
        );
      }),
      PROPERTY_OPTIONS,
    );
  });

  test('gives an amount with no State and in every State that offers it', () => {
    const samples = fc.sample(createInputsArbitrary(scheme), PROPERTY_OPTIONS);
    const hasAmount = (state) =>
      samples
        .map((inputs) => calculateEstimate({ scheme, state, inputs, currentDate: TEST_DATE }))
        .some((estimate) => estimate.amountInr > 0);

    expect([null, ...STATES].filter((state) => !hasAmount(state))).toEqual(
      STATES.filter(({ code }) => scheme.stateRules[code]?.notOfferedReason),
    );
  });
});
