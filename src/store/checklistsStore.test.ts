import { launchStores } from '../../test/fakes/launchStores';
import { createSolarSnapshot } from '../../test/fixtures/snapshots';
import { UNDO_WINDOW_MS } from '.';

const SNAPSHOT = createSolarSnapshot();

/** Launches with one estimate and one tick, "land", for Ramu. */
async function launchWithRamu() {
  const app = await launchStores();
  await app.getSaved().saveEstimates([SNAPSHOT], 'Ramu');
  await app.getChecklists().setTicked('ramu', 'land', true);
  const getTicks = () => app.getChecklists().tickedIdsByPerson;
  const deleteNewestEstimate = () => app.getSaved().deleteEstimate(app.getSaved().estimates[0].id);
  return { ...app, getTicks, deleteNewestEstimate };
}

async function readTicksAfterRestart(storage) {
  return (await launchStores(storage)).getChecklists().tickedIdsByPerson;
}

beforeEach(() => jest.useFakeTimers());

it('keeps several quick ticks after a restart', async () => {
  const { storage, getChecklists } = await launchWithRamu();
  await Promise.all(['bank', 'photo'].map((id) => getChecklists().setTicked('ramu', id, true)));
  expect(await readTicksAfterRestart(storage)).toEqual({ ramu: ['land', 'bank', 'photo'] });
});

it('removes the storage key with the last tick', async () => {
  const { storage, getChecklists, getTicks } = await launchWithRamu();
  await getChecklists().setTicked('ramu', 'land', false);
  expect(getTicks()).toEqual({});
  expect(storage.entries.has('checklist:ramu')).toBe(false);
});

it.each(['read', 'set'])('keeps the stored ticks after a %s failure', async (operation) => {
  const { storage, getChecklists, getTicks } = await launchWithRamu();
  storage.failures[operation] = () => true;
  expect(await getChecklists().setTicked('ramu', 'bank', true)).toBe('writeFailed');
  expect(getTicks()).toEqual({ ramu: ['land'] });
});

it('keeps the stored ticks when a tick follows a failed hydration', async () => {
  const { storage } = await launchWithRamu();
  storage.failures.read = (key) => key === 'checklist:ramu';
  const { getChecklists } = await launchStores(storage);
  storage.failures = {};
  await getChecklists().setTicked('ramu', 'bank', true);
  expect(getChecklists().tickedIdsByPerson).toEqual({ ramu: ['land', 'bank'] });
});

it.each(['__proto__', 'constructor'])('treats "%s" as an ordinary person', async (personKey) => {
  const { storage, getSaved, getChecklists } = await launchStores();
  expect(getChecklists().tickedIdsByPerson[personKey]).toBeUndefined();
  await getSaved().saveEstimates([SNAPSHOT], personKey);
  await getChecklists().setTicked(personKey, 'land', true);
  expect(Object.entries(await readTicksAfterRestart(storage))).toEqual([[personKey, ['land']]]);
});

describe('movePerson', () => {
  it('merges both checklists without duplicates', async () => {
    const { getChecklists, getTicks } = await launchWithRamu();
    await getChecklists().setTicked('ramesh', 'bank', true);
    await getChecklists().setTicked('ramu', 'bank', true);
    await getChecklists().movePerson('ramu', 'ramesh');
    expect(getTicks()).toEqual({ ramesh: ['bank', 'land'] });
  });

  it('keeps the ticks when both keys are equal', async () => {
    const { getChecklists, getTicks } = await launchWithRamu();
    await getChecklists().movePerson('ramu', 'ramu');
    expect(getTicks()).toEqual({ ramu: ['land'] });
  });

  it('keeps the source when the destination cannot be written', async () => {
    const { storage, getChecklists } = await launchWithRamu();
    storage.failures.set = () => true;
    expect(await getChecklists().movePerson('ramu', 'ramesh')).toBe('writeFailed');
    expect(await readTicksAfterRestart(storage)).toEqual({ ramu: ['land'] });
  });
});

describe("a person's ticks", () => {
  it('are removed when the undo window of their last estimate closes', async () => {
    const { storage, getTicks, deleteNewestEstimate } = await launchWithRamu();
    await deleteNewestEstimate();
    await jest.advanceTimersByTimeAsync(UNDO_WINDOW_MS);
    expect(getTicks()).toEqual({});
    expect(storage.entries.has('checklist:ramu')).toBe(false);
  });

  it('are removed on a restart during the undo window', async () => {
    const { storage, deleteNewestEstimate } = await launchWithRamu();
    await deleteNewestEstimate();
    expect(await readTicksAfterRestart(storage)).toEqual({});
  });

  it('are removed by deleting all estimates', async () => {
    const { getSaved, getTicks } = await launchWithRamu();
    await getSaved().deleteAllEstimates();
    expect(getTicks()).toEqual({});
  });

  it('survive an undone delete', async () => {
    const { getSaved, getTicks, deleteNewestEstimate } = await launchWithRamu();
    await deleteNewestEstimate();
    await getSaved().undoDeletes();
    await jest.advanceTimersByTimeAsync(UNDO_WINDOW_MS);
    expect(getTicks()).toEqual({ ramu: ['land'] });
  });

  it('survive while another of their estimates remains', async () => {
    const { getSaved, getTicks, deleteNewestEstimate } = await launchWithRamu();
    await getSaved().saveEstimates([SNAPSHOT], 'RAMU');
    await deleteNewestEstimate();
    await jest.advanceTimersByTimeAsync(UNDO_WINDOW_MS);
    expect(getTicks()).toEqual({ ramu: ['land'] });
  });

  it('survive a launch on which their estimate is unreadable', async () => {
    const { storage } = await launchWithRamu();
    storage.failures.read = (key) => key.startsWith('estimate:');
    expect(await readTicksAfterRestart(storage)).toEqual({ ramu: ['land'] });
  });
});
