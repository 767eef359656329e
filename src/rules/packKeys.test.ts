import { findState, SCHEMES } from '.';

const ALL_INPUTS = SCHEMES.flatMap((scheme) => scheme.inputs);

function getChoices({ type, options = [] }) {
  return type === 'boolean' ? [true, false] : options.map((option) => option.value);
}

/** Whether `condition` names one of `inputs`, with choices or a parameter that fit its type. */
function isConditionResolved({ key, values, param }, inputs, params) {
  const input = inputs.find((candidate) => candidate.key === key);
  if (!input) return false;
  if (!values) return input.type === 'number' && param in params;
  return values.length > 0 && values.every((value) => getChoices(input).includes(value));
}

describe.each(SCHEMES)('$id', (scheme) => {
  const { inputs, params } = scheme;

  test('each condition names its own input, and existing choices or parameters', () => {
    const conditions = [
      ...scheme.exclusions.flatMap(({ when }) => when),
      ...scheme.officialChecks.flatMap(({ when = [] }) => when),
      ...(scheme.likelyWhen ?? []),
      ...(scheme.amountPeriodOverride?.when ?? []),
    ];

    expect(
      conditions.filter((condition) => !isConditionResolved(condition, inputs, params)),
    ).toEqual([]);
  });

  test('each impliedWhen names an input of the pack', () => {
    const conditions = inputs.flatMap(({ impliedWhen = [] }) => impliedWhen);

    expect(
      conditions.filter((condition) => !isConditionResolved(condition, ALL_INPUTS, params)),
    ).toEqual([]);
  });

  test('each visibleWhen names choices of an earlier input', () => {
    const unresolvedInputs = inputs.filter(
      ({ visibleWhen }, index) =>
        visibleWhen && !isConditionResolved(visibleWhen, inputs.slice(0, index), params),
    );

    expect(unresolvedInputs).toEqual([]);
  });

  test('chartInputKey and each maxInput name a number input', () => {
    const numberKeys = inputs.filter(({ type }) => type === 'number').map(({ key }) => key);
    const keys = [scheme.chartInputKey, ...inputs.map(({ maxInput }) => maxInput?.key)];

    expect(keys.filter((key) => key !== undefined && !numberKeys.includes(key))).toEqual([]);
  });

  test('each assumedParam and top-up amount names a parameter', () => {
    const names = [
      ...inputs.flatMap(({ assumedParam }) => assumedParam ?? []),
      ...Object.values(scheme.stateRules).flatMap(({ topUp }) => topUp?.amountParams ?? []),
    ];

    expect(names.filter((name) => !(name in params))).toEqual([]);
  });

  test('each key of stateRules is a State code', () => {
    expect(Object.keys(scheme.stateRules).filter((code) => !findState(code))).toEqual([]);
  });
});
