const spyOnFunction = (path) => jest.spyOn(jest.requireActual(`../src/${path}`), 'default');
const spyOnMemo = (path) => jest.spyOn(jest.requireActual(`../src/${path}`).default, 'type');

const FUNCTION_COMPONENT_PATHS = [
  'screens/estimate/CalculatorScreen',
  'screens/finder/FinderScreen',
  'screens/finder/FinderTopicScreen',
  'screens/finder/FinderMatchesScreen',
  'screens/finder/FinderFollowUpScreen',
  'components/calculator/FieldList',
  'components/calculator/ChoiceField',
  'components/calculator/NumberField',
  'components/calculator/SubmitFooter',
  'components/finder/QuestionList',
  'components/finder/ChoiceQuestion',
  'components/finder/NumberQuestion',
];
const MEMO_COMPONENT_PATHS = [
  'components/saved/SavedEstimateRow',
  'components/saved/SwipeableEstimateRow',
];

/** Identifies a field by its input key, a footer by its first input key and a row by its label. */
function getInstanceName(componentName, { input, inputKeys, savedEstimate }) {
  const qualifier = input?.key ?? inputKeys?.[0] ?? savedEstimate?.label;
  return qualifier ? `${componentName}(${qualifier})` : componentName;
}

/**
 * Spies on the real screens, forms, fields, footers and rows. Call it before the app launches, and
 * `jest.restoreAllMocks` afterwards. Returns a function that counts the re-renders of an action.
 */
export function installRenderRecorder() {
  const nameSpy = (spy, path) =>
    Object.defineProperty(spy, 'name', { value: path.split('/').pop() });
  const spies = [
    ...FUNCTION_COMPONENT_PATHS.map((path) => nameSpy(spyOnFunction(path), path)),
    ...MEMO_COMPONENT_PATHS.map((path) => nameSpy(spyOnMemo(path), path)),
  ];
  const listRenders = () =>
    spies.flatMap((spy) => spy.mock.calls.map(([props]) => getInstanceName(spy.name, props)));

  return async function countRerenders(action) {
    const renderedNames = new Set(listRenders());
    if (renderedNames.size === 0) throw new Error('No render was recorded before the action');
    spies.forEach((spy) => spy.mockClear());
    await action();
    const countByName = {};
    for (const name of listRenders().filter((name) => renderedNames.has(name))) {
      countByName[name] = (countByName[name] ?? 0) + 1;
    }
    return countByName;
  };
}
