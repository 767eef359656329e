import * as fc from 'fast-check';

import { launchStores } from '../../test/fakes/launchStores';
import { createMemoryStorage } from '../../test/fakes/services';
import { createSolarSnapshot } from '../../test/fixtures/snapshots';
import { UNDO_WINDOW_MS } from '.';

const SNAPSHOT = createSolarSnapshot();
const STEP_TYPES = ['save', 'save', 'delete', 'undo', 'expire', 'restart', 'killDuringSave'];

const stepArbitrary = fc.record({
  type: fc.constantFrom(...STEP_TYPES),
  index: fc.nat(),
  shouldFail: fc.constantFrom(false, false, true),
});

const sortNewestFirst = (labels) => [...labels].sort().reverse();

/** Each step acts on the stores in `system` and on `model`, which holds labels only. */
const STEPS = {
  async save(system, model, { label, shouldFail }) {
    const outcome = await system.getSaved().saveEstimates([SNAPSHOT], label);
    expect(outcome).toBe(shouldFail ? 'writeFailed' : 'written');
    if (!shouldFail) model.saved.unshift(label);
  },

  async delete(system, model, { index, shouldFail }) {
    if (model.saved.length === 0) return;
    const targetIndex = index % model.saved.length;
    const { id } = system.getSaved().estimates[targetIndex];
    expect(await system.getSaved().deleteEstimate(id)).toBe(shouldFail ? 'writeFailed' : 'written');
    if (!shouldFail) model.undoable.push(...model.saved.splice(targetIndex, 1));
  },

  async undo(system, model, { index, shouldFail }) {
    if (model.undoable.length === 0) return;
    // The failure comes after some of the records have been written back.
    let remainingWrites = index % model.undoable.length;
    system.storage.failures = { set: () => shouldFail && remainingWrites-- === 0 };
    expect(await system.getSaved().undoDeletes()).toBe(shouldFail ? 'writeFailed' : 'written');
    if (!shouldFail) model.saved = sortNewestFirst([...model.saved, ...model.undoable.splice(0)]);
  },

  async expire(_system, model) {
    await jest.advanceTimersByTimeAsync(UNDO_WINDOW_MS);
    model.undoable = [];
  },

  async restart(system, model, { shouldFail }) {
    jest.clearAllTimers();
    const storage = createMemoryStorage(Object.fromEntries(system.storage.entries));
    if (shouldFail) storage.multiGet = () => Promise.reject(new Error('Injected batch failure'));
    const launch = launchStores(storage);
    await jest.runAllTimersAsync();
    Object.assign(system, await launch);
    model.undoable = [];
  },

  async killDuringSave(system, model, { label, shouldFail }) {
    // The write never returns, whether or not its bytes have reached storage.
    const { multiSet } = system.storage;
    system.storage.multiSet = (entries) => new Promise(() => shouldFail || multiSet(entries));
    void system.getSaved().saveEstimates([SNAPSHOT], label);
    await jest.advanceTimersByTimeAsync(0);
    if (!shouldFail) model.saved.unshift(label);
    await STEPS.restart(system, model, { shouldFail: false });
  },
};

async function runSteps(steps) {
  const system = await launchStores();
  const model = { saved: [], undoable: [] };
  for (const [stepIndex, step] of [...steps, { type: 'restart' }].entries()) {
    // `jest.clearAllTimers` rewinds the fake clock, so each step sets an absolute time.
    jest.setSystemTime(Date.UTC(2027, 0, 10, 0, stepIndex));
    system.storage.failures = { set: () => step.shouldFail, remove: () => step.shouldFail };
    await STEPS[step.type](system, model, { ...step, label: String(stepIndex).padStart(3, '0') });
    expect(system.getLabels()).toEqual(model.saved);
    expect(system.getSaved()).toMatchObject({
      undoableCount: model.undoable.length,
      unreadableCount: 0,
    });
  }
}

it('matches the model over random saves, deletes, undos, restarts and failures', async () => {
  jest.useFakeTimers();
  const stepsArbitrary = fc.array(stepArbitrary, { maxLength: 60, size: 'max' });
  await fc.assert(fc.asyncProperty(stepsArbitrary, runSteps), { seed: 20270110, numRuns: 150 });
});
