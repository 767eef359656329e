import * as fc from 'fast-check';

import {
  createRequestArbitrary,
  createValueArbitrary,
  PROPERTY_OPTIONS,
  stateArbitrary,
} from '../../../test/rules/arbitraries';
import { TEST_DATE } from '../../../test/rules/runEstimate';
import { SCHEMES, SITUATIONS } from '../../rules';
import { calculateEstimate } from '../calculateEstimate';
import {
  filterSchemesBySituations,
  findMatches,
  getFollowUpQuestions,
  getPlannedTopics,
  hasEstimate,
  planQuestions,
} from '.';

const listMatches = ({ open, ended, unlikely }) => [...open, ...ended, ...unlikely];

/** Each answer is a value, "Not sure" or absent. */
function createFinderRequestArbitrary(schemes) {
  const entries = schemes.flatMap((scheme) =>
    scheme.inputs.map((input) => [
      input.key,
      fc.option(createValueArbitrary(scheme, input), { freq: 3 }),
    ]),
  );
  return fc.record({
    schemes: fc.constant(schemes),
    state: stateArbitrary,
    answers: fc.record(Object.fromEntries(entries), { requiredKeys: [] }),
  });
}

describe.each([
  ...SITUATIONS.map(({ id }) => ({ situationIds: [id], maxScreenCount: 6 })),
  { situationIds: ['farming', 'housing'], maxScreenCount: 8 },
])('$situationIds', ({ situationIds, maxScreenCount }) => {
  const requestArbitrary = createFinderRequestArbitrary(
    filterSchemesBySituations(SCHEMES, situationIds),
  );

  test(`takes at most ${maxScreenCount} screens, the situations screen included`, () => {
    fc.assert(
      fc.property(requestArbitrary, (request) => {
        expect(1 + getPlannedTopics(planQuestions(request)).length).toBeLessThanOrEqual(
          maxScreenCount,
        );
      }),
      PROPERTY_OPTIONS,
    );
  });
});

describe('with every scheme', () => {
  const assertForRequests = (assertRequest) =>
    fc.assert(fc.property(createFinderRequestArbitrary(SCHEMES), assertRequest), PROPERTY_OPTIONS);

  test('answers to questions that are not asked change no match', () => {
    assertForRequests((request) => {
      const answers = Object.fromEntries(
        planQuestions(request).questions.map(({ input }) => [
          input.key,
          request.answers[input.key],
        ]),
      );

      expect(findMatches({ ...request, answers }, TEST_DATE)).toEqual(
        findMatches(request, TEST_DATE),
      );
    });
  });

  test('a follow-up asks exactly as many questions as its row says', () => {
    assertForRequests((request) => {
      const plan = planQuestions(request);
      const matches = listMatches(findMatches(request, TEST_DATE));
      for (const { scheme, pendingKeys } of matches.filter((match) => !hasEstimate(match))) {
        expect(getFollowUpQuestions(plan, scheme, pendingKeys)).toHaveLength(pendingKeys.length);
      }
    });
  });

  test('a match that is not unlikely never shows ₹0', () => {
    assertForRequests((request) => {
      const { open, ended } = findMatches(request, TEST_DATE);

      expect([...open, ...ended].filter(({ estimate }) => estimate?.amountInr === 0)).toEqual([]);
    });
  });
});

describe.each(SCHEMES)('$id', (scheme) => {
  const schemes = filterSchemesBySituations(SCHEMES, scheme.situations);
  const isRequired = ([key]) => scheme.inputs.some((input) => input.key === key && input.required);

  test('agrees with the calculator on the same answers', () => {
    fc.assert(
      fc.property(createRequestArbitrary(scheme), (request) => {
        const answers = Object.fromEntries(Object.entries(request.inputs).filter(isRequired));
        const expected = calculateEstimate({ ...request, inputs: answers });
        const matches = findMatches(
          { schemes, state: request.state, answers },
          request.currentDate,
        );
        const { estimate } = listMatches(matches).find((match) => match.scheme === scheme);

        if (expected.eligibility !== 'unlikely') return void expect(estimate).toEqual(expected);
        // The finder stops asking at the first failed condition, so it can have fewer reasons.
        expect(estimate.eligibility).toBe('unlikely');
        expect(expected.exclusionReasons).toEqual(
          expect.arrayContaining(estimate.exclusionReasons),
        );
      }),
      PROPERTY_OPTIONS,
    );
  });
});
