import { Buffer } from 'node:buffer';
import { setFlagsFromString } from 'node:v8';
import { runInNewContext } from 'node:vm';

import { launchStores } from '../../test/fakes/launchStores';
import { createFakeServices, createMemoryStorage } from '../../test/fakes/services';
import { createCaseSnapshots } from '../../test/fixtures/snapshots';
import { createStores, MAX_SAVED_ESTIMATES } from '.';

const SNAPSHOTS = createCaseSnapshots('hi');
const [SNAPSHOT] = SNAPSHOTS;

/** Fills storage with records that count towards the limit and need no parsing. */
function createStorageWithKeys(keyCount) {
  const entries = Array.from({ length: keyCount }, (_, index) => [`estimate:${index}`, '']);
  return createMemoryStorage(Object.fromEntries(entries));
}

async function launchWith5000Estimates() {
  const app = await launchStores();
  const snapshots = Array.from({ length: 5000 }, (_, index) => SNAPSHOTS[index % SNAPSHOTS.length]);
  for (let index = 0; index < snapshots.length; index += 50) {
    const label = `खेती के लिए कुआँ ${index}`;
    await app.getSaved().saveEstimates(snapshots.slice(index, index + 50), label);
  }
  return app;
}

function measureHeapBytes() {
  setFlagsFromString('--expose-gc');
  runInNewContext('gc')();
  return process.memoryUsage().heapUsed;
}

describe('with 5,000 estimates in Hindi', () => {
  let app;
  beforeAll(async () => {
    app = await launchWith5000Estimates();
  });

  it('reloads them all', async () => {
    const { estimates } = (await launchStores(app.storage)).getSaved();
    expect(estimates).toHaveLength(5000);
    expect(estimates).toEqual(app.getSaved().estimates);
  });

  it('holds them in under 50 MB of heap', async () => {
    const initialBytes = measureHeapBytes();
    const { getSaved } = await launchStores(app.storage);
    expect(measureHeapBytes() - initialBytes).toBeLessThan(50e6);
    expect(getSaved().estimates).toHaveLength(5000);
  });
});

// SQLite stores a record of up to 12 KB in three 4 KB pages: 74 MB at the limit, of 100 allowed.
it.each(['hi', 'ta'])('stores every kind of estimate in %s in under 12 KB', async (language) => {
  const { storage, getSaved } = await launchStores();
  await getSaved().saveEstimates(createCaseSnapshots(language), 'खेती के लिए कुआँ');
  const byteCounts = [...storage.entries.values()].map((text) => Buffer.byteLength(text));
  expect(Math.max(...byteCounts)).toBeLessThan(12_000);
});

it('keeps every field of every kind of estimate', async () => {
  const { storage, getSaved } = await launchStores();
  await getSaved().saveEstimates(SNAPSHOTS, null);
  const { estimates } = (await launchStores(storage)).getSaved();
  expect(estimates).toMatchObject(JSON.parse(JSON.stringify(SNAPSHOTS)));
});

describe('one below the limit', () => {
  const launchBelowLimit = () => launchStores(createStorageWithKeys(MAX_SAVED_ESTIMATES - 1));

  it('accepts one estimate and refuses the next', async () => {
    const { getSaved } = await launchBelowLimit();
    const outcomes = ['A', 'B'].map((label) => getSaved().saveEstimates([SNAPSHOT], label));
    expect(await Promise.all(outcomes)).toEqual(['written', 'limitReached']);
  });

  it('saves neither of two estimates', async () => {
    const { getSaved } = await launchBelowLimit();
    expect(await getSaved().saveEstimates([SNAPSHOT, SNAPSHOT], null)).toBe('limitReached');
    expect(getSaved().estimates).toEqual([]);
  });

  it('accepts an estimate again after a delete', async () => {
    const { getSaved } = await launchBelowLimit();
    await getSaved().saveEstimates([SNAPSHOT], 'A');
    await getSaved().deleteEstimate(getSaved().estimates[0].id);
    expect(await getSaved().saveEstimates([SNAPSHOT], 'B')).toBe('written');
  });
});

it('counts the records that are still loading towards the limit', async () => {
  const storage = createStorageWithKeys(MAX_SAVED_ESTIMATES);
  const { savedEstimates } = createStores(createFakeServices({ storage }));
  const hydration = savedEstimates.getState().hydrate();
  expect(await savedEstimates.getState().saveEstimates([SNAPSHOT], null)).toBe('limitReached');
  await hydration;
});
