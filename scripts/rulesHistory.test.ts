import { getScheme, RULES_VERSION, SCHEMES, STATES } from '../src/rules';
import history from './recordedRulesVersions.json';
import { appendRulesVersion, computeRulesChecksum } from './rulesHistory';

test('changed rules have a new rulesVersion, recorded by `npm run record:rules-version`', () => {
  expect(Object.entries(history).at(-1)).toEqual([
    RULES_VERSION,
    computeRulesChecksum(SCHEMES, STATES),
  ]);
});

describe('computeRulesChecksum', () => {
  const scheme = getScheme('rooftop-solar');
  const computeChangedChecksum = (changes) =>
    computeRulesChecksum([{ ...scheme, ...changes }], STATES);
  const originalChecksum = computeChangedChecksum({});

  test.each([
    ['a parameter', { params: { ...scheme.params, addedInr: 1 } }],
    ['a date', { dates: { addedDate: '2030-01-01' } }],
    ['the approval period', { approvedUntil: '2099-03-31' }],
    ['an exclusion', { exclusions: [] }],
    ['an input limit', { inputs: scheme.inputs.map((input) => ({ ...input, max: 999 })) }],
    ['a State rule', { stateRules: { KL: { notOfferedReason: 'Not offered' } } }],
  ])('changes with %s', (_description, changes) => {
    expect(computeChangedChecksum(changes)).not.toBe(originalChecksum);
  });

  test("changes with a State's flag", () => {
    const states = STATES.map((state) => ({ ...state, isHillyOrNE: true }));

    expect(computeRulesChecksum([scheme], states)).not.toBe(originalChecksum);
  });

  test('ignores reworded text', () => {
    const exclusions = scheme.exclusions.map((exclusion) => ({ ...exclusion, reason: 'Reworded' }));

    expect(computeChangedChecksum({ summary: 'Reworded', exclusions })).toBe(originalChecksum);
  });

  test('ignores the order of parameters', () => {
    const params = Object.fromEntries(Object.entries(scheme.params).reverse());

    expect(computeChangedChecksum({ params })).toBe(originalChecksum);
  });
});

describe('appendRulesVersion', () => {
  test('appends a later version', () => {
    expect(appendRulesVersion({ '2027-01-10': 'a' }, '2027-02-01', 'b')).toEqual({
      '2027-01-10': 'a',
      '2027-02-01': 'b',
    });
  });

  test.each(['2027-01-10', '2027-01-09'])('rejects %s after 2027-01-10', (rulesVersion) => {
    expect(() => appendRulesVersion({ '2027-01-10': 'a' }, rulesVersion, 'b')).toThrow('not later');
  });
});
