import { getMessageIds, runEstimate } from '../../../test/rules/runEstimate';
import { getScheme } from '../../rules';

const estimateBenefit = (inputs = {}, stateCode = 'BR') =>
  runEstimate('maternity-benefit', { birthOrder: 'first', ...inputs }, { stateCode });

test('pays 3,000 in pregnancy and 2,000 after the birth of a first child', () => {
  expect(estimateBenefit()).toMatchObject({
    amountInr: 5_000,
    amountPeriod: 'one_time',
    eligibility: 'possible',
    breakdown: [
      { label: { key: 'pack.maternity-benefit.messages.pregnancyInstalment' }, amountInr: 3_000 },
      { label: { key: 'pack.maternity-benefit.messages.birthInstalment' }, amountInr: 2_000 },
    ],
  });
});

test('pays 6,000 in one instalment for a second child who is a girl', () => {
  expect(estimateBenefit({ birthOrder: 'second_girl' }).breakdown).toMatchObject([
    { label: { key: 'pack.maternity-benefit.messages.secondGirl' }, amountInr: 6_000 },
  ]);
});

test('never pays more than secondGirlAmountInr, which the headline shows as the maximum', () => {
  expect(estimateBenefit().amountInr).toBeLessThanOrEqual(
    getScheme('maternity-benefit').params.secondGirlAmountInr,
  );
});

test.each([
  ['a second child who is a boy', { birthOrder: 'second_boy' }, 'otherBirth'],
  ['a third or later child', { birthOrder: 'later' }, 'otherBirth'],
  ['a household in no priority group', { isPriorityHousehold: false }, 'notPriorityHousehold'],
  ['paid maternity leave', { hasPaidMaternityLeave: true }, 'paidLeave'],
  ['a late claim', { isWithinClaimPeriod: false }, 'claimPeriodEnded'],
])('excludes %s', (_name, inputs, exclusionId) => {
  expect(getMessageIds(estimateBenefit(inputs).exclusionReasons)).toEqual([exclusionId]);
});

test.each([
  ['is not offered in Telangana', 'TS', ['notOfferedReason']],
  ['is offered in Odisha', 'OD', []],
])('%s', (_name, stateCode, reasonIds) => {
  expect(getMessageIds(estimateBenefit({}, stateCode).exclusionReasons)).toEqual(reasonIds);
});
