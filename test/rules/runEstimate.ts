import { calculateEstimate, getDefaultInputs } from '../../src/engine';
import { findState, getScheme } from '../../src/rules';

export const TEST_DATE = '2027-01-10';

/** Returns a request with no State and exactly `inputs`. */
export function createRequest(schemeId, inputs) {
  return { scheme: getScheme(schemeId), state: null, inputs, currentDate: TEST_DATE };
}

/** Runs a scheme with its default yes/no answers, overridden by `inputs`. */
export function runEstimate(
  schemeId,
  inputs = {},
  { stateCode = null, currentDate = TEST_DATE, params = {} } = {},
) {
  const bundledScheme = getScheme(schemeId);
  const scheme = { ...bundledScheme, params: { ...bundledScheme.params, ...params } };
  return calculateEstimate({
    scheme,
    state: findState(stateCode),
    inputs: { ...getDefaultInputs(scheme), ...inputs },
    currentDate,
  });
}

/** Returns the last segment of each message's key, such as an exclusion's id. */
export function getMessageIds(messages) {
  return messages.map((message) => message.key.split('.').at(-1));
}
