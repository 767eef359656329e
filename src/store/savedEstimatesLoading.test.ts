import { launchStores } from '../../test/fakes/launchStores';
import { createFakeServices } from '../../test/fakes/services';
import { createSolarSnapshot } from '../../test/fixtures/snapshots';
import { createStores } from '.';
import { getEstimateKey, serializeEstimate } from './estimateStorage';

const SNAPSHOT = createSolarSnapshot();
const RECORD_COUNT = 250;

async function createFilledStorage(recordCount = RECORD_COUNT) {
  const { storage, getSaved } = await launchStores();
  await getSaved().saveEstimates(Array(recordCount).fill(SNAPSHOT), 'Ramu');
  return { storage, estimates: getSaved().estimates };
}

/** Starts hydration, and returns once the first batch is in the store. */
async function loadFirstBatch(storage) {
  const { savedEstimates } = createStores(createFakeServices({ storage }));
  const firstChange = new Promise((resolve) => savedEstimates.subscribe(resolve));
  const hydration = savedEstimates.getState().hydrate();
  await firstChange;
  return { getSaved: savedEstimates.getState, hydration };
}

describe('while older records are loading', () => {
  it('lists the newest records', async () => {
    const { storage, estimates } = await createFilledStorage();
    const { getSaved, hydration } = await loadFirstBatch(storage);
    expect(getSaved()).toMatchObject({ status: 'partial', estimates: estimates.slice(0, 20) });
    await hydration;
  });

  it('keeps a new record, once', async () => {
    const { getSaved, hydration } = await loadFirstBatch((await createFilledStorage()).storage);
    await getSaved().saveEstimates([SNAPSHOT], 'New');
    await hydration;
    expect(getSaved().estimates).toHaveLength(RECORD_COUNT + 1);
    expect(getSaved().estimates.filter(({ label }) => label === 'New')).toHaveLength(1);
  });

  it('does not reload a deleted record', async () => {
    const { storage, estimates } = await createFilledStorage();
    const { getSaved, hydration } = await loadFirstBatch(storage);
    await getSaved().deleteEstimate(estimates[0].id);
    await hydration;
    expect(getSaved().estimates).toEqual(estimates.slice(1));
  });

  it('deletes the unloaded records with all the others', async () => {
    const { storage } = await createFilledStorage();
    const { getSaved, hydration } = await loadFirstBatch(storage);
    await getSaved().deleteAllEstimates();
    await hydration;
    expect(getSaved()).toMatchObject({ status: 'ready', estimates: [], unreadableCount: 0 });
    expect([...storage.entries.keys()]).toEqual(['preferences']);
  });

  it('loads each record once when hydrate is called again', async () => {
    const { storage, estimates } = await createFilledStorage();
    const { getSaved, hydration } = await loadFirstBatch(storage);
    await Promise.all([hydration, getSaved().hydrate()]);
    expect(getSaved()).toMatchObject({ status: 'ready', estimates });
  });
});

it('keeps the stored records when a save precedes hydration', async () => {
  const { storage } = await createFilledStorage(2);
  const { savedEstimates } = createStores(createFakeServices({ storage }));
  await savedEstimates.getState().saveEstimates([SNAPSHOT], 'Early');
  await savedEstimates.getState().hydrate();
  expect(savedEstimates.getState().estimates).toHaveLength(3);
});

it.each([
  ['truncated', (text) => text.slice(0, 100)],
  ['empty', () => ''],
  ['of a newer format', (text) => text.replace(/"version":1}$/, '"version":2}')],
  ['of the wrong shape', (text) => text.replace('"amountInr":60000', '"amountInr":"60000"')],
  ['stored under the key of another', (text) => text.replace('"id":"', '"id":"other-')],
])('counts a record that is %s, and leaves its bytes in place', async (_name, corruptText) => {
  const { storage, estimates } = await createFilledStorage(3);
  const key = getEstimateKey(estimates[0]);
  const damagedText = corruptText(storage.entries.get(key));
  storage.entries.set(key, damagedText);
  const { getSaved } = await launchStores(storage);
  expect(getSaved()).toMatchObject({ estimates: estimates.slice(1), unreadableCount: 1 });
  expect(storage.entries.get(key)).toBe(damagedText);
});

it('loads the rest of a batch whose read is rejected', async () => {
  const { storage, estimates } = await createFilledStorage(3);
  storage.failures.read = (key) => key === getEstimateKey(estimates[0]);
  const { getSaved } = await launchStores(storage);
  expect(getSaved()).toMatchObject({ estimates: estimates.slice(1), unreadableCount: 1 });
});

it('is unreadable when the keys cannot be listed', async () => {
  const { storage } = await createFilledStorage(3);
  storage.failures.listKeys = () => true;
  expect((await launchStores(storage)).getSaved().status).toBe('unreadable');
});

it.each(['read', 'listKeys'])('loads everything on a retry after a %s failure', async (name) => {
  const { storage, estimates } = await createFilledStorage(3);
  storage.failures[name] = () => true;
  const { getSaved } = await launchStores(storage);
  storage.failures = {};
  await getSaved().hydrate();
  expect(getSaved()).toMatchObject({ status: 'ready', estimates, unreadableCount: 0 });
});

it('opens a record whose scheme, State and inputs are not in the pack', async () => {
  const { storage, estimates } = await createFilledStorage(1);
  const retired = { ...estimates[0], schemeId: 'retired', stateCode: 'ZZ', inputs: { old: 1 } };
  storage.entries.set(...serializeEstimate(retired));
  expect((await launchStores(storage)).getSaved().estimates).toEqual([retired]);
});
