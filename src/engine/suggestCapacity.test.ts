import { getScheme } from '../rules';
import { suggestCapacityKw } from './suggestCapacity';

const scheme = getScheme('rooftop-solar');
const capacityInput = scheme.inputs.find(({ key }) => key === 'capacityKw');

test.each([
  ['suggests the exact size on a step', 240, 2],
  ['rounds up to the next step', 241, 2.5],
  ['suggests at least the minimum', 0, 0.5],
  ['suggests at most the maximum', 5000, 10],
])('%s', (_name, monthlyUnits, expectedKw) => {
  expect(suggestCapacityKw(scheme, capacityInput, monthlyUnits)).toBe(expectedKw);
});
