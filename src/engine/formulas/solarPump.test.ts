import { getMessageIds, runEstimate } from '../../../test/rules/runEstimate';

function estimatePump(inputs, options) {
  return runEstimate('solar-pump', { pumpHorsepower: '5', ...inputs }, options);
}

describe('subsidy', () => {
  test.each([
    ['1', 63_300, 91_920],
    ['2', 80_820, 117_440],
    ['3', 108_660, 157_840],
    ['5', 153_300, 222_720],
    ['7.5', 213_060, 309_600],
    ['10', 213_060, 309_600],
  ])('pays %s HP %i in general and %i in special-category States', (size, general, special) => {
    const amounts = ['UP', 'AS'].map(
      (stateCode) => estimatePump({ pumpHorsepower: size }, { stateCode }).amountInr,
    );

    expect(amounts).toEqual([general, special]);
  });

  test.each([
    ['splits 30% and 30% in a general State', 'UP', 76_650, 76_650],
    ['splits 50% and 30% in a hill State', 'HP', 139_200, 83_520],
    ['splits 50% and 30% in an island UT', 'AN', 139_200, 83_520],
    ['uses the general values without a State', null, 76_650, 76_650],
  ])('%s', (_, stateCode, centreInr, stateInr) => {
    expect(estimatePump({}, { stateCode }).breakdown).toMatchObject([
      { label: { key: 'pack.solar-pump.messages.centreShare' }, amountInr: centreInr },
      { label: { key: 'pack.solar-pump.messages.stateShare' }, amountInr: stateInr },
    ]);
  });

  test.each([
    ['reports no cap at 7.5 HP', '7.5', []],
    ['reports the cap at 10 HP', '10', ['horsepowerCap']],
  ])('%s', (_, pumpHorsepower, expected) => {
    expect(getMessageIds(estimatePump({ pumpHorsepower }).capsApplied)).toEqual(expected);
  });

  test('throws for a size that has no benchmark', () => {
    expect(() => estimatePump({ pumpHorsepower: '4' })).toThrow('pumpHorsepower "4"');
  });
});

describe('cost', () => {
  test('leaves the rest of the benchmark to the farmer', () => {
    expect(estimatePump()).toMatchObject({
      ownCostInr: 102_200,
      supplementaryAmounts: [{ amountInr: 255_500 }, { amountInr: 102_200 }],
    });
  });

  test('has no ownCostInr above 7.5 HP', () => {
    expect(estimatePump({ pumpHorsepower: '10' }).ownCostInr).toBeUndefined();
  });

  test.each([
    ['has no extra-cost warning at 7.5 HP', '7.5', false],
    ['warns of the extra cost at 10 HP', '10', true],
  ])('%s', (_, pumpHorsepower, expected) => {
    const { warnings } = estimatePump({ pumpHorsepower });

    expect(getMessageIds(warnings).includes('largerPump')).toBe(expected);
  });
});

describe('eligibility', () => {
  test.each([
    ['excludes a family without farm land', { ownsFarmLand: false }, ['noFarmLand']],
    ['excludes a grid-connected pump', { hasGridPumpConnection: true }, ['gridPumpConnection']],
  ])('%s', (_, inputs, expected) => {
    expect(getMessageIds(estimatePump(inputs).exclusionReasons)).toEqual(expected);
  });

  test.each([
    ['is possible on the last approved day', '2026-03-31', false],
    ['has ended on the next day', '2026-04-01', true],
  ])('%s', (_, currentDate, hasPeriodEnded) => {
    expect(estimatePump({}, { currentDate })).toMatchObject({
      eligibility: 'possible',
      hasPeriodEnded,
    });
  });
});

test.each([
  ['UP', ['general']],
  ['LD', ['special']],
  ['HR', ['general', 'note']],
  ['KA', ['general', 'note']],
  ['MH', ['general', 'note']],
  ['MP', ['general', 'note']],
])('gives %s the State notes %j', (stateCode, expected) => {
  expect(getMessageIds(estimatePump({}, { stateCode }).stateNotes)).toEqual(expected);
});
