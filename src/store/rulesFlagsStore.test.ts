import { createFakeServices, createMemoryStorage } from '../../test/fakes/services';
import { createStores } from './createStores';

const FLAGS = { rulesVersion: '2027-03-01', disabledSchemeIds: ['solar-pump'] };
const FLAGGED_STATE = { remoteRulesVersion: '2027-03-01', disabledSchemeIds: ['solar-pump'] };
const EMPTY_STATE = { remoteRulesVersion: null, disabledSchemeIds: [] };
const workingSource = { fetchFlags: async () => FLAGS };
const failingSource = { fetchFlags: () => Promise.reject(new Error('Connection refused')) };

async function launchWithSource(rulesFlagsSource, storage = createMemoryStorage()) {
  const { rulesFlags } = createStores(createFakeServices({ storage, rulesFlagsSource }));
  await rulesFlags.getState().refreshFlags();
  return { storage, state: rulesFlags.getState() };
}

it('applies the fetched flags', async () => {
  expect((await launchWithSource(workingSource)).state).toMatchObject(FLAGGED_STATE);
});

it('disables nothing when the first request fails', async () => {
  expect((await launchWithSource(failingSource)).state).toMatchObject(EMPTY_STATE);
});

it('uses the cache when a later request fails', async () => {
  const { storage } = await launchWithSource(workingSource);
  expect((await launchWithSource(failingSource, storage)).state).toMatchObject(FLAGGED_STATE);
});

it('applies the cache while the request is pending', async () => {
  const { storage } = await launchWithSource(workingSource);
  const rulesFlagsSource = { fetchFlags: () => new Promise(() => undefined) };
  const { rulesFlags } = createStores(createFakeServices({ storage, rulesFlagsSource }));
  void rulesFlags.getState().refreshFlags();
  await new Promise(setImmediate);
  expect(rulesFlags.getState()).toMatchObject(FLAGGED_STATE);
});

it('enables a scheme again once its flag is lifted', async () => {
  const { storage } = await launchWithSource(workingSource);
  await launchWithSource(
    { fetchFlags: async () => ({ ...FLAGS, disabledSchemeIds: [] }) },
    storage,
  );
  expect((await launchWithSource(failingSource, storage)).state.disabledSchemeIds).toEqual([]);
});

it('ignores the cache when no source is configured', async () => {
  const { storage } = await launchWithSource(workingSource);
  expect((await launchWithSource(null, storage)).state).toMatchObject(EMPTY_STATE);
});

it('ignores a cache of the wrong shape', async () => {
  const storage = createMemoryStorage({
    rulesFlags: '{"state":{"remoteRulesVersion":null,"disabledSchemeIds":7},"version":1}',
  });
  expect((await launchWithSource(failingSource, storage)).state).toMatchObject(EMPTY_STATE);
});

it.each(['read', 'set'])('applies the fetched flags after a %s failure', async (operation) => {
  const storage = createMemoryStorage();
  storage.failures[operation] = () => true;
  expect((await launchWithSource(workingSource, storage)).state).toMatchObject(FLAGGED_STATE);
});
