import { getMessageIds, runEstimate } from '../../../test/rules/runEstimate';
import { getScheme } from '../../rules';
import { areConditionsMet } from '../conditions';

function estimateHousing(inputs, stateCode = 'BR') {
  return runEstimate('rural-housing', inputs, { stateCode });
}

describe('grant', () => {
  test.each([
    ['pays the general rate in the plains', 'BR', 'plainsGrant', 120_000],
    ['pays the higher rate in a hill State', 'HP', 'hillGrant', 130_000],
    ['pays the higher rate in the north-east', 'AS', 'hillGrant', 130_000],
    ['pays the general rate in an island UT', 'AN', 'plainsGrant', 120_000],
    ['pays the general rate without a State', null, 'plainsGrant', 120_000],
  ])('%s', (_, stateCode, messageId, amountInr) => {
    expect(estimateHousing({}, stateCode).breakdown).toMatchObject([
      { label: { key: `pack.rural-housing.messages.${messageId}` }, amountInr },
    ]);
  });

  test('keeps the toilet grant outside amountInr', () => {
    expect(estimateHousing()).toMatchObject({
      amountInr: 120_000,
      additionalBenefits: [{ amountInr: 12_000, amountPeriod: 'one_time' }],
    });
  });

  test.each([
    ['has high confidence in a hill State', 'HP', 'high'],
    ['has medium confidence in the plains', 'BR', 'medium'],
    ['has low confidence without a State', null, 'low'],
  ])('%s', (_, stateCode, expected) => {
    expect(estimateHousing({}, stateCode).confidence).toBe(expected);
  });

  test.each([
    ['HP', ['hill']],
    ['BR', ['general']],
    ['AN', ['general', 'note']],
    ['LD', ['general', 'note']],
  ])('gives %s the State notes %j', (stateCode, expected) => {
    expect(getMessageIds(estimateHousing({}, stateCode).stateNotes)).toEqual(expected);
  });
});

describe('eligibility', () => {
  test.each([
    ['a town resident', { isRuralArea: false }, 'notRural'],
    ['a pucca house owner', { ownsPuccaHouse: true }, 'puccaHouse'],
    ['an income-tax payer', { paysIncomeTax: true }, 'incomeTax'],
    ['a government employee', { hasGovernmentEmployee: true }, 'governmentEmployee'],
    ['an income above the limit', { exceedsRuralIncomeLimit: true }, 'incomeLimit'],
    ['a motor vehicle owner', { ownsMotorVehicle: true }, 'motorVehicle'],
    ['farm assets above the limit', { exceedsFarmAssetLimit: true }, 'farmAssetLimit'],
  ])('excludes %s', (_, inputs, expected) => {
    expect(getMessageIds(estimateHousing(inputs).exclusionReasons)).toEqual([expected]);
  });

  test.each(['DL', 'CH'])('is not offered in %s', (stateCode) => {
    const { exclusionReasons } = estimateHousing({}, stateCode);

    expect(getMessageIds(exclusionReasons)).toEqual(['notOfferedReason']);
  });

  test('is likely on the wait list', () => {
    expect(estimateHousing({ isOnHousingWaitList: true }).eligibility).toBe('likely');
  });

  test('leaves the wait list for officials to check', () => {
    const { unverifiedConditions } = estimateHousing({ isOnHousingWaitList: false });

    expect(getMessageIds(unverifiedConditions)).toEqual(['waitList', 'gramSabhaApproval']);
  });
});

describe('exceedsFarmAssetLimit', () => {
  test.each([
    ['is implied by a card loan of 50,000', true, 50_000, true],
    ['is not implied by a card loan of 49,999', true, 49_999, false],
    ['is not implied by a loan without a card', false, 50_000, false],
  ])('%s', (_, hasKisanCreditCard, cropLoanInr, expected) => {
    const scheme = getScheme('rural-housing');
    const { impliedWhen } = scheme.inputs.find((input) => input.key === 'exceedsFarmAssetLimit');

    const isImplied = areConditionsMet(scheme, impliedWhen, { hasKisanCreditCard, cropLoanInr });

    expect(isImplied).toBe(expected);
  });
});
