import { screen } from '@testing-library/react-native';
import { FlatList } from 'react-native';

import { createStores } from '../../src/store';
import { pressButton } from '../appActions';
import { createFakeServices, createMemoryStorage } from '../fakes/services';
import { createSolarSnapshot } from '../fixtures/snapshots';
import { advanceTime, renderApp } from '../renderApp';
import { installRenderRecorder } from '../renderRecorder';
import {
  CALCULATOR_KEYSTROKE,
  createNumberedEstimates,
  DELETE_ESTIMATE,
  FINDER_KEYSTROKE,
  FOLLOW_UP_KEYSTROKE,
  SAVE_ESTIMATE,
} from '../renderScenarios';

afterEach(() => jest.restoreAllMocks());

async function runScenario({ navigate, act }, estimateCount = 0) {
  const countRerenders = installRenderRecorder();
  const estimates = createNumberedEstimates(estimateCount);
  const { storage } = await renderApp({ stateCode: 'UP', estimates });
  await navigate();
  storage.writeLog.length = 0;
  const rerenderCounts = await countRerenders(act);
  return { rerenderCounts, writeTypes: storage.writeLog.map(({ type }) => type) };
}

describe('a keystroke re-renders only its field and the footer', () => {
  test('in the calculator', async () => {
    const { rerenderCounts } = await runScenario(CALCULATOR_KEYSTROKE);
    expect(rerenderCounts).toEqual({ 'NumberField(annualFamilyIncomeInr)': 1, SubmitFooter: 1 });
  });

  test('on a finder screen', async () => {
    const { rerenderCounts } = await runScenario(FINDER_KEYSTROKE);
    expect(rerenderCounts).toEqual({
      'NumberField(cropLoanInr)': 1,
      'SubmitFooter(hasKisanCreditCard)': 1,
    });
  });

  test('on a follow-up screen, where the footer keeps its text', async () => {
    const { rerenderCounts } = await runScenario(FOLLOW_UP_KEYSTROKE);
    expect(rerenderCounts).toEqual({ 'NumberField(insuredAreaHectares)': 2 });
  });
});

describe.each([5, 50])('with %i estimates', (estimateCount) => {
  test('a save writes one key and re-renders no other row', async () => {
    const outcome = await runScenario(SAVE_ESTIMATE, estimateCount);
    expect(outcome).toEqual({ rerenderCounts: {}, writeTypes: ['set'] });
  });

  test('a delete removes one key and re-renders no other row', async () => {
    const outcome = await runScenario(DELETE_ESTIMATE, estimateCount);
    expect(outcome).toEqual({ rerenderCounts: {}, writeTypes: ['remove'] });
  });
});

describe('with 5,000 estimates', () => {
  const seededStorage = createMemoryStorage();
  const copyStorage = () => createMemoryStorage(Object.fromEntries(seededStorage.entries));

  beforeAll(async () => {
    const { savedEstimates } = createStores(createFakeServices({ storage: seededStorage }));
    await savedEstimates.getState().saveEstimates(Array(5000).fill(createSolarSnapshot()), 'Asha');
  });

  test('Home shows the newest three after 20 have been read', async () => {
    const storage = copyStorage();
    const { multiGet } = storage;
    const multiGetSpy = jest
      .spyOn(storage, 'multiGet')
      .mockImplementationOnce(multiGet)
      .mockImplementation(() => new Promise(() => {}));

    await renderApp({ services: createFakeServices({ storage }) });

    expect(multiGetSpy.mock.calls[0][0]).toHaveLength(20);
    expect(screen.getAllByText('Asha')).toHaveLength(3);
  });

  test('the list mounts ten rows', async () => {
    await renderApp({ services: createFakeServices({ storage: copyStorage() }) });
    await advanceTime(1000);

    await pressButton('See all');

    expect(screen.UNSAFE_getByType(FlatList).props.data).toHaveLength(5000);
    expect(screen.getAllByText('Asha')).toHaveLength(10);
  });
});
