import { launchStores } from '../../test/fakes/launchStores';
import { createSolarSnapshot } from '../../test/fixtures/snapshots';
import { UNDO_WINDOW_MS } from '.';
import { getEstimateKey } from './estimateStorage';

const SNAPSHOT = createSolarSnapshot(2);
const LARGER_SNAPSHOT = createSolarSnapshot(3);

/** Launches with the estimates C, B and A, newest first. */
async function launchWithEstimates() {
  const app = await launchStores();
  for (const label of ['A', 'B', 'C']) await app.getSaved().saveEstimates([SNAPSHOT], label);
  const [estimateC, estimateB, estimateA] = app.getSaved().estimates;
  app.storage.writeLog.length = 0;
  return { ...app, estimateA, estimateB, estimateC };
}

const readLabelsAfterRestart = async (storage) => (await launchStores(storage)).getLabels();

function failSecondWrite(storage) {
  storage.failures.set = jest.fn().mockReturnValueOnce(false).mockReturnValueOnce(true);
}

beforeEach(() => jest.useFakeTimers({ now: new Date('2027-01-10T04:00:00Z') }));

describe('saveEstimates', () => {
  it('stores the whole snapshot with its label and timestamps', async () => {
    const { storage, getSaved } = await launchStores();
    expect(await getSaved().saveEstimates([SNAPSHOT], 'Uncle farm')).toBe('written');
    expect((await launchStores(storage)).getSaved().estimates).toEqual([
      {
        ...SNAPSHOT,
        id: expect.any(String),
        label: 'Uncle farm',
        createdAt: '2027-01-10T04:00:00.000Z',
        updatedAt: '2027-01-10T04:00:00.000Z',
      },
    ]);
  });

  it('orders saves within one millisecond newest first', async () => {
    const { storage } = await launchWithEstimates();
    expect(await readLabelsAfterRestart(storage)).toEqual(['C', 'B', 'A']);
  });

  it('lists the snapshots of one call in the given order', async () => {
    const { getSaved } = await launchStores();
    await getSaved().saveEstimates([LARGER_SNAPSHOT, SNAPSHOT], null);
    expect(getSaved().estimates.map(({ result }) => result.amountInr)).toEqual([78000, 60000]);
  });

  it('writes one key and keeps the identity of the other records', async () => {
    const { storage, getSaved, estimateC } = await launchWithEstimates();
    await getSaved().saveEstimates([SNAPSHOT], 'D');
    expect(storage.writeLog).toHaveLength(1);
    expect(getSaved().estimates[1]).toBe(estimateC);
  });

  it('lists a record only after its write has finished', async () => {
    const { storage, getSaved } = await launchStores();
    storage.multiSet = () => new Promise(() => undefined);
    void getSaved().saveEstimates([SNAPSHOT], 'A');
    await jest.advanceTimersByTimeAsync(1000);
    expect(getSaved().estimates).toEqual([]);
  });

  it('fails on a full disk and keeps the other records', async () => {
    const { storage, getSaved, getLabels } = await launchWithEstimates();
    storage.failures.set = () => true;
    expect(await getSaved().saveEstimates([SNAPSHOT], 'D')).toBe('writeFailed');
    expect(getLabels()).toEqual(['C', 'B', 'A']);
    expect(await readLabelsAfterRestart(storage)).toEqual(['C', 'B', 'A']);
  });

  it('stores none of the snapshots when one write fails', async () => {
    const { storage, getSaved } = await launchStores();
    failSecondWrite(storage);
    expect(await getSaved().saveEstimates([SNAPSHOT, SNAPSHOT], 'A')).toBe('writeFailed');
    expect(await readLabelsAfterRestart(storage)).toEqual([]);
  });

  it('refuses a snapshot that could not be read back', async () => {
    const { getSaved } = await launchStores();
    const snapshot = { ...SNAPSHOT, result: { ...SNAPSHOT.result, amountInr: Infinity } };
    expect(await getSaved().saveEstimates([snapshot], null)).toBe('writeFailed');
  });
});

describe('updates', () => {
  it('replaces the content and keeps the id, label and createdAt', async () => {
    const { storage, getSaved, estimateB } = await launchWithEstimates();
    jest.setSystemTime(new Date('2027-02-01T00:00:00Z'));
    await getSaved().replaceEstimate(estimateB.id, LARGER_SNAPSHOT);
    expect((await launchStores(storage)).getSaved().estimates[1]).toEqual({
      ...estimateB,
      ...LARGER_SNAPSHOT,
      updatedAt: '2027-02-01T00:00:00.000Z',
    });
  });

  it('fails to replace a deleted record', async () => {
    const { getSaved, estimateB } = await launchWithEstimates();
    await getSaved().deleteEstimate(estimateB.id);
    expect(await getSaved().replaceEstimate(estimateB.id, LARGER_SNAPSHOT)).toBe('writeFailed');
  });

  it('relabels only the given records', async () => {
    const { storage, getSaved, estimateA, estimateC } = await launchWithEstimates();
    await getSaved().relabelEstimates([estimateA.id, estimateC.id], 'Ramu');
    expect(await readLabelsAfterRestart(storage)).toEqual(['Ramu', 'B', 'Ramu']);
  });

  it('keeps updatedAt when it relabels', async () => {
    const { getSaved, estimateC } = await launchWithEstimates();
    const dateSpy = jest.spyOn(Date.prototype, 'toISOString');
    dateSpy.mockReturnValue('2099-01-01T00:00:00.000Z');
    await getSaved().relabelEstimates([estimateC.id], 'Ramu');
    dateSpy.mockRestore();
    expect(getSaved().estimates[0]).toMatchObject({
      label: 'Ramu',
      updatedAt: estimateC.updatedAt,
    });
  });

  it('restores the old labels when one write fails', async () => {
    const { storage, getSaved, estimateA, estimateC } = await launchWithEstimates();
    failSecondWrite(storage);
    expect(await getSaved().relabelEstimates([estimateA.id, estimateC.id], 'Ramu')).toBe(
      'writeFailed',
    );
    expect(await readLabelsAfterRestart(storage)).toEqual(['C', 'B', 'A']);
  });
});

describe('deleteEstimate and undoDeletes', () => {
  it('removes one key at once', async () => {
    const { storage, getSaved, estimateB } = await launchWithEstimates();
    await getSaved().deleteEstimate(estimateB.id);
    expect(storage.writeLog).toEqual([{ type: 'remove', key: getEstimateKey(estimateB) }]);
  });

  it('keeps the record listed when the removal fails', async () => {
    const { storage, getSaved, getLabels, estimateB } = await launchWithEstimates();
    storage.failures.remove = () => true;
    expect(await getSaved().deleteEstimate(estimateB.id)).toBe('writeFailed');
    expect(getLabels()).toEqual(['C', 'B', 'A']);
  });

  it('restores several quick deletes, each once, in their old order', async () => {
    const { storage, getSaved, getLabels, estimateA, estimateC } = await launchWithEstimates();
    for (const { id } of [estimateC, estimateA, estimateA]) void getSaved().deleteEstimate(id);
    await getSaved().undoDeletes();
    expect(getLabels()).toEqual(['C', 'B', 'A']);
    expect(await readLabelsAfterRestart(storage)).toEqual(['C', 'B', 'A']);
  });

  it('restores nothing after the undo window', async () => {
    const { getSaved, getLabels, estimateB } = await launchWithEstimates();
    await getSaved().deleteEstimate(estimateB.id);
    await jest.advanceTimersByTimeAsync(UNDO_WINDOW_MS);
    await getSaved().undoDeletes();
    expect(getLabels()).toEqual(['C', 'A']);
  });

  it('restarts the undo window with a delete that is in progress as it closes', async () => {
    const { getSaved, estimateA, estimateB } = await launchWithEstimates();
    await getSaved().deleteEstimate(estimateA.id);
    void getSaved().deleteEstimate(estimateB.id);
    jest.advanceTimersByTime(UNDO_WINDOW_MS);
    await jest.advanceTimersByTimeAsync(UNDO_WINDOW_MS - 1);
    expect(getSaved().undoableCount).toBe(2);
  });

  it('stays undoable for another window after a failed undo', async () => {
    const { storage, getSaved, estimateB } = await launchWithEstimates();
    await getSaved().deleteEstimate(estimateB.id);
    await jest.advanceTimersByTimeAsync(UNDO_WINDOW_MS - 1);
    storage.failures.set = jest.fn().mockReturnValueOnce(true);
    expect(await getSaved().undoDeletes()).toBe('writeFailed');
    await jest.advanceTimersByTimeAsync(UNDO_WINDOW_MS - 1);
    await getSaved().undoDeletes();
    expect(await readLabelsAfterRestart(storage)).toEqual(['C', 'B', 'A']);
  });
});

describe('deleteAllEstimates', () => {
  it('removes readable and unreadable records and keeps the preferences', async () => {
    const { storage, getSaved } = await launchWithEstimates();
    storage.entries.set('estimate:damaged', '{');
    await getSaved().deleteAllEstimates();
    expect([...storage.entries.keys()]).toEqual(['preferences']);
  });

  it('ends a pending undo', async () => {
    const { getSaved, estimateB } = await launchWithEstimates();
    await getSaved().deleteEstimate(estimateB.id);
    await getSaved().deleteAllEstimates();
    await getSaved().undoDeletes();
    expect(getSaved().estimates).toEqual([]);
  });
});
