import { getMessageIds, runEstimate } from '../../../test/rules/runEstimate';

function estimateLoan(inputs = {}, options = {}) {
  return runEstimate(
    'street-vendor-loan',
    {
      vendorLoanTranche: 'first',
      vendorLoanInr: 15_000,
      ageYears: 40,
      usesDigitalPayments: false,
      ...inputs,
    },
    options,
  );
}

describe('amount', () => {
  test.each([
    ['a first loan below its limit is prorated', 'first', 10_000, 402, []],
    ['a first loan at 15,000 gets the maximum', 'first', 15_000, 603, []],
    ['a first loan above 15,000 is capped', 'first', 15_001, 603, [15_000]],
    ['a second loan below its limit is prorated', 'second', 20_000, 1_126, []],
    ['a second loan at 25,000 gets the maximum', 'second', 25_000, 1_408, []],
    ['a second loan above 25,000 is capped', 'second', 25_001, 1_408, [25_000]],
    ['a third loan below its limit is prorated', 'third', 30_000, 3_347, []],
    ['a third loan at 50,000 gets the maximum', 'third', 50_000, 5_579, []],
  ])('%s', (_rule, vendorLoanTranche, vendorLoanInr, expectedInr, expectedCaps) => {
    const estimate = estimateLoan({ vendorLoanTranche, vendorLoanInr });

    expect(estimate.amountInr).toBe(expectedInr);
    expect(estimate.capsApplied.map((cap) => cap.values.loanLimitInr)).toEqual(expectedCaps);
  });

  test('digital payments add a cashback line that is not prorated', () => {
    const { breakdown } = estimateLoan({ vendorLoanInr: 5_000, usesDigitalPayments: true });

    expect(breakdown.map((line) => line.amountInr)).toEqual([201, 1_600]);
  });

  test.each([
    ['cashback comes with a warning about its conditions', true],
    ['no cashback means no such warning', false],
  ])('%s', (_rule, usesDigitalPayments) => {
    const warningIds = getMessageIds(estimateLoan({ usesDigitalPayments }).warnings);

    expect(warningIds.includes('cashbackConditions')).toBe(usesDigitalPayments);
  });

  test('the total is an upper bound', () => {
    expect(estimateLoan().isUpperBound).toBe(true);
  });

  test.each([
    ['first', 15_000, 12],
    ['second', 25_000, 18],
    ['third', 50_000, 36],
  ])('the %s loan is highlighted as %i over %i months', (tranche, amountInr, termMonths) => {
    const estimate = estimateLoan({ vendorLoanTranche: tranche, vendorLoanInr: 50_000 });

    expect(estimate.supplementaryAmounts).toMatchObject([
      { label: { values: { termMonths } }, amountInr, isHighlighted: true },
    ]);
  });

  test('an unknown tranche throws', () => {
    expect(() => estimateLoan({ vendorLoanTranche: 'fourth' })).toThrow(
      'Unknown vendorLoanTranche "fourth"',
    );
  });
});

describe('eligibility', () => {
  test.each([
    ['age 18 qualifies', { ageYears: 18 }, []],
    ['age 17 is excluded', { ageYears: 17 }, ['belowMinAge']],
    ['a non-vendor is excluded', { isStreetVendor: false }, ['notStreetVendor']],
  ])('%s', (_rule, inputs, expectedIds) => {
    expect(getMessageIds(estimateLoan(inputs).exclusionReasons)).toEqual(expectedIds);
  });

  test.each([
    ['is ignored for the first loan', 'first', []],
    ['excludes the second loan', 'second', ['earlierTrancheUnpaid']],
    ['excludes the third loan', 'third', ['earlierTrancheUnpaid']],
  ])('an unpaid earlier tranche %s', (_rule, vendorLoanTranche, expectedIds) => {
    const estimate = estimateLoan({ vendorLoanTranche, hasRepaidEarlierTranche: false });

    expect(getMessageIds(estimate.exclusionReasons)).toEqual(expectedIds);
  });

  test('a vendor without a certificate is possible and needs a recommendation letter', () => {
    const estimate = estimateLoan({ hasVendingCertificate: false });

    expect(estimate.eligibility).toBe('possible');
    expect(getMessageIds(estimate.unverifiedConditions)).toContain('recommendationLetter');
  });

  test.each([
    ['a vendor with a certificate is likely until 2030-03-31', '2030-03-31', 'likely'],
    ['a vendor with a certificate is possible after it', '2030-04-01', 'possible'],
  ])('%s', (_rule, currentDate, expectedEligibility) => {
    expect(estimateLoan({}, { currentDate }).eligibility).toBe(expectedEligibility);
  });
});
