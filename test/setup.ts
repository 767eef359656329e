import { setUpTests } from 'react-native-reanimated';

setUpTests();

jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

// The test renderer has no native view handles, which the bottom sheet reports on each opening.
const logWarning = console.warn;
console.warn = (...args) => {
  if (args[0] !== "Couldn't find the scrollable node handle id!") logWarning(...args);
};

// Jest has no layout. With every view at the origin, a swipeable row's action is as wide as the row.
jest.mock('react-native-reanimated', () => ({
  __esModule: true,
  ...jest.requireActual('react-native-reanimated'),
  measure: () => ({ x: 0, y: 0, width: 0, height: 0, pageX: 0, pageY: 0 }),
}));
