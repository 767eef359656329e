import { FARMER_SCREENS } from '../../../test/fixtures/finderAnswers';
import { getMessageIds, TEST_DATE } from '../../../test/rules/runEstimate';
import { getScheme, getState, SCHEMES } from '../../rules';
import {
  filterSchemesBySituations,
  findMatches,
  getFollowUpQuestions,
  getPlannedTopics,
  planQuestions,
} from '.';

const FARMER_ANSWERS = Object.assign({}, ...FARMER_SCREENS);

function createRequest(situationIds, answers, { stateCode = 'UP', pack = SCHEMES } = {}) {
  return {
    schemes: filterSchemesBySituations(pack, situationIds),
    state: getState(stateCode),
    answers,
  };
}

const getKeys = (questions) => questions.map(({ input }) => input.key);
const getAskedKeys = (...args) => getKeys(planQuestions(createRequest(...args)).questions);
const getSchemeIds = (matches) => matches.map(({ scheme }) => scheme.id);
const findMatch = (matches, schemeId) => matches.find(({ scheme }) => scheme.id === schemeId);
const findFarmerMatches = (changes = {}) =>
  findMatches(createRequest(['farming', 'housing'], { ...FARMER_ANSWERS, ...changes }), TEST_DATE);

describe('questions', () => {
  test('a fact that two schemes need is asked once', () => {
    const keys = getAskedKeys(['farming', 'housing'], {});

    expect(keys.filter((key) => key === 'paysIncomeTax')).toHaveLength(1);
  });

  test('nothing follows the answer that rules out the last scheme', () => {
    expect(getAskedKeys(['housing'], { isRuralArea: true, ownsPuccaHouse: true })).toEqual([
      'isRuralArea',
      'ownsPuccaHouse',
    ]);
  });

  test('a scheme that the State does not offer is not asked about', () => {
    expect(getAskedKeys(['newBaby'], {}, { stateCode: 'TS' })).toEqual([]);
  });

  test('a shared question takes the wording of a scheme that is not ruled out', () => {
    const { questions } = planQuestions(createRequest(['housing'], { isRuralArea: false }));

    expect(questions[1]).toMatchObject({
      input: { key: 'ownsPuccaHouse' },
      scheme: { id: 'urban-housing' },
    });
  });

  test('an optional input is not asked', () => {
    expect(getAskedKeys(['farming'], {})).not.toContain('actuarialRatePercent');
  });

  test('an answer to a question that is no longer asked is dropped', () => {
    const { inputs } = planQuestions(
      createRequest(['housing'], { isRuralArea: true, houseCostInr: 900_000 }),
    );

    expect(inputs).toEqual({ isRuralArea: true });
  });

  test('an implied answer is not asked', () => {
    const answers = { ...FARMER_ANSWERS, cropLoanInr: 50_000 };

    expect(getAskedKeys(['farming', 'housing'], answers)).not.toContain('exceedsFarmAssetLimit');
  });

  test('a follow-up adds the question that an answer reveals', () => {
    const plan = planQuestions(createRequest(['farming'], { livestockType: 'sheep_goat' }));
    const questions = getFollowUpQuestions(plan, getScheme('livestock-enterprise'), [
      'livestockType',
    ]);

    expect(getKeys(questions)).toEqual(['livestockType', 'femaleAnimalCount']);
  });
});

describe('matches', () => {
  test('are ranked by amount, then those without an amount', () => {
    expect(getSchemeIds(findFarmerMatches().open)).toEqual([
      'rural-housing',
      'farmer-income-support',
      'crop-loan-interest',
      'crop-insurance',
      'micro-irrigation',
      'livestock-enterprise',
    ]);
  });

  test('a scheme whose period has ended is listed apart, whatever its amount', () => {
    const { ended } = findFarmerMatches({ pumpHorsepower: '5', hasGridPumpConnection: false });

    expect(ended[0]).toMatchObject({
      scheme: { id: 'solar-pump' },
      estimate: { amountInr: 153_300 },
    });
  });

  test('a "Not sure" number is pending', () => {
    expect(findMatch(findFarmerMatches().open, 'crop-insurance').pendingKeys).toEqual([
      'insuredAreaHectares',
    ]);
  });

  test('a condition that was never asked is pending, and takes no default', () => {
    const { ended } = findFarmerMatches({ pumpHorsepower: '5' });

    expect(findMatch(ended, 'solar-pump').pendingKeys).toEqual(['hasGridPumpConnection']);
  });

  test('a "Not sure" condition is not pending', () => {
    const { open } = findFarmerMatches({ paysIncomeTax: null });

    expect(findMatch(open, 'farmer-income-support').estimate.eligibility).toBe('possible');
  });

  test.each([
    { cropLoanInr: 49_999, hasKisanCreditCard: true, isExcluded: false },
    { cropLoanInr: 50_000, hasKisanCreditCard: true, isExcluded: true },
    { cropLoanInr: 50_000, hasKisanCreditCard: false, isExcluded: false },
    { cropLoanInr: 50_000, hasKisanCreditCard: null, isExcluded: false },
  ])(
    'a crop loan of $cropLoanInr with card $hasKisanCreditCard excludes rural housing: $isExcluded',
    ({ isExcluded, ...changes }) => {
      expect(getSchemeIds(findFarmerMatches(changes).unlikely).includes('rural-housing')).toBe(
        isExcluded,
      );
    },
  );
});

describe('a scheme that exists only as data', () => {
  const scheme = {
    ...getScheme('school-merit-scholarship'),
    id: 'beehive-grant',
    situations: ['farming'],
    formulaId: getScheme('girls-technical-scholarship').formulaId,
    params: { amountInr: 9_000 },
    inputs: [
      getScheme('farmer-income-support').inputs.find(({ key }) => key === 'paysIncomeTax'),
      {
        key: 'keepsBees',
        label: 'Do you keep bees?',
        help: 'Any hive.',
        type: 'boolean',
        required: true,
        defaultValue: true,
      },
    ],
    exclusions: [
      {
        id: 'noBees',
        when: [{ key: 'keepsBees', operator: 'in', values: [false] }],
        reason: 'No bees.',
      },
    ],
    officialChecks: [],
    warnings: ['Invented.'],
    messages: { amount: 'Grant' },
  };
  const createBeeRequest = (answers) =>
    createRequest(
      ['farming'],
      { paysIncomeTax: false, ...answers },
      { pack: [...SCHEMES, scheme] },
    );

  test('adds no question screen', () => {
    expect(getPlannedTopics(planQuestions(createBeeRequest()))).toEqual(
      getPlannedTopics(planQuestions(createRequest(['farming'], {}))),
    );
  });

  test('reuses a shared answer and defers its own question', () => {
    const { open } = findMatches(createBeeRequest(), TEST_DATE);

    expect(findMatch(open, scheme.id).pendingKeys).toEqual(['keepsBees']);
  });

  test('gets its amount', () => {
    const { open } = findMatches(createBeeRequest({ keepsBees: true }), TEST_DATE);

    expect(findMatch(open, scheme.id).estimate.amountInr).toBe(9_000);
  });

  test('is ruled out by its own exclusion', () => {
    const { unlikely } = findMatches(createBeeRequest({ keepsBees: false }), TEST_DATE);

    expect(getMessageIds(findMatch(unlikely, scheme.id).estimate.exclusionReasons)).toEqual([
      'noBees',
    ]);
  });
});
