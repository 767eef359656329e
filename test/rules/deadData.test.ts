import * as fc from 'fast-check';
import { isDeepStrictEqual } from 'node:util';

import { calculateEstimate, mapEstimateMessages } from '../../src/engine';
import { SCHEMES, STATES } from '../../src/rules';
import { createInputsArbitrary, createRequestArbitrary, PROPERTY_OPTIONS } from './arbitraries';
import { listStaticPlaceholders } from './packText';
import { TEST_DATE } from './runEstimate';

/** The form reads these parameters to suggest an input value. */
const FORM_PARAMS_BY_SCHEME_ID = { 'rooftop-solar': ['monthlyUnitsPerKw'] };
/** The rarest messages, such as the home loan caps, appear in under 1% of generated requests. */
const MESSAGE_SAMPLE_COUNT = 3_000;

describe.each(SCHEMES)('$id', (scheme) => {
  const requests = fc
    .sample(createInputsArbitrary(scheme), PROPERTY_OPTIONS)
    .flatMap((inputs) =>
      [null, ...STATES].map((state) => ({ scheme, state, inputs, currentDate: TEST_DATE })),
    );
  const interpolatedNames = listStaticPlaceholders(scheme).map(({ name }) => name);

  function doesParamChangeResult(name) {
    const changedSchemes = [0, scheme.params[name] * 2 + 1].map((value) => ({
      ...scheme,
      params: { ...scheme.params, [name]: value },
    }));
    return requests.some((request) => {
      const estimate = calculateEstimate(request);
      return changedSchemes.some(
        (changedScheme) =>
          !isDeepStrictEqual(calculateEstimate({ ...request, scheme: changedScheme }), estimate),
      );
    });
  }

  test('every parameter changes a result or a text that interpolates it', () => {
    const formParams = FORM_PARAMS_BY_SCHEME_ID[scheme.id] ?? [];
    const deadParams = Object.keys(scheme.params)
      .filter((name) => !formParams.includes(name) && !interpolatedNames.includes(name))
      .filter((name) => !doesParamChangeResult(name));

    expect(deadParams).toEqual([]);
  });

  test('every message, exclusion and official check appears in some result', () => {
    const usedKeys = new Set();
    const options = { ...PROPERTY_OPTIONS, numRuns: MESSAGE_SAMPLE_COUNT };
    for (const request of fc.sample(createRequestArbitrary(scheme), options)) {
      mapEstimateMessages(calculateEstimate(request), ({ key }) => usedKeys.add(key));
    }
    const paths = [
      ...Object.keys(scheme.messages).map((key) => `messages.${key}`),
      ...scheme.exclusions.map(({ id }) => `exclusions.${id}`),
      ...scheme.officialChecks.map(({ id }) => `officialChecks.${id}`),
    ];

    expect(paths.filter((path) => !usedKeys.has(`pack.${scheme.id}.${path}`))).toEqual([]);
  });
});
