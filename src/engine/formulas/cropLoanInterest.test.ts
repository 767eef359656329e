import { getMessageIds, runEstimate } from '../../../test/rules/runEstimate';
import { getScheme } from '../../rules';

const SCHEME_ID = 'crop-loan-interest';

test.each([
  ['4.5% just below the loan limit', 299_000, 13_455, []],
  ['4.5% without a cap at the loan limit', 300_000, 13_500, []],
  ['on 3,00,000 only above the loan limit', 300_001, 13_500, ['loanCap']],
])('pays %s', (_name, cropLoanInr, amountInr, capIds) => {
  const estimate = runEstimate(SCHEME_ID, { cropLoanInr });

  expect(estimate.amountInr).toBe(amountInr);
  expect(getMessageIds(estimate.capsApplied)).toEqual(capIds);
});

test.each([
  ["is the farmer's interest at the loan limit", 300_000, 12_000],
  ['is absent above the loan limit', 300_001, undefined],
])('ownCostInr %s', (_name, cropLoanInr, ownCostInr) => {
  expect(runEstimate(SCHEME_ID, { cropLoanInr }).ownCostInr).toBe(ownCostInr);
});

test('reads the loan limit from params', () => {
  const params = { maxLoanInr: 500_000 };

  expect(runEstimate(SCHEME_ID, { cropLoanInr: 600_000 }, { params }).amountInr).toBe(22_500);
});

test.each([
  [
    "the bank's 1.5% and the farmer's 3% for prompt repayment",
    true,
    ['bankSubvention', 'promptRepayment'],
    [4500, 9000],
  ],
  ["only the bank's 1.5% for late repayment", false, ['bankSubvention'], [4500]],
])('lists %s', (_name, expectsPromptRepayment, labelIds, expectedAmounts) => {
  const { breakdown } = runEstimate(SCHEME_ID, { cropLoanInr: 300_000, expectsPromptRepayment });

  expect(getMessageIds(breakdown.map((line) => line.label))).toEqual(labelIds);
  expect(breakdown.map((line) => line.amountInr)).toEqual(expectedAmounts);
});

test.each([
  ['4% with prompt repayment', true, 12_000],
  ['7% with late repayment', false, 21_000],
])(
  "shows the farmer's interest on the capped loan at %s",
  (_name, expectsPromptRepayment, interestInr) => {
    expect(runEstimate(SCHEME_ID, { cropLoanInr: 500_000, expectsPromptRepayment })).toMatchObject({
      supplementaryAmounts: [
        { label: { values: { eligibleLoanInr: 300_000 } }, amountInr: interestInr },
      ],
    });
  },
);

test('charges the published promptLendingRateBps for prompt repayment', () => {
  const [interest] = runEstimate(SCHEME_ID, { cropLoanInr: 100_000 }).supplementaryAmounts;

  expect(interest.label.values.farmerRateBps).toBe(
    getScheme(SCHEME_ID).params.promptLendingRateBps,
  );
});

test.each([
  ['likely with a card', true, 'likely', []],
  ['possible without a card', false, 'possible', ['cardApproval']],
])('is %s', (_name, hasKisanCreditCard, eligibility, checkIds) => {
  const estimate = runEstimate(SCHEME_ID, { cropLoanInr: 100_000, hasKisanCreditCard });

  expect(estimate.eligibility).toBe(eligibility);
  expect(getMessageIds(estimate.unverifiedConditions)).toEqual(checkIds);
});
