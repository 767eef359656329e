import { launchStores } from '../../test/fakes/launchStores';
import { createFakeServices, createMemoryStorage } from '../../test/fakes/services';
import { createStores } from './createStores';

const STORED = {
  stateCode: 'UP',
  disclaimerAcceptedAt: '2027-01-10T04:00:00.000Z',
  analyticsConsent: true,
  installId: 'install-1',
  language: 'hi',
  landUnit: 'bigha',
};
const serializeState = (state, version = 1) => JSON.stringify({ state, version });
const createStorage = (text = serializeState(STORED)) => createMemoryStorage({ preferences: text });
const flushWrites = () => new Promise(setImmediate);

async function readAfterRestart(storage) {
  await flushWrites();
  return (await launchStores(storage)).getPreferences();
}

it('starts with consent off and the disclaimer unaccepted', async () => {
  const { getPreferences } = await launchStores();
  expect(getPreferences()).toMatchObject({
    status: 'ready',
    analyticsConsent: false,
    disclaimerAcceptedAt: null,
    stateCode: null,
    language: null,
    landUnit: 'hectare',
  });
});

it('touches neither storage nor the network on creation', async () => {
  const services = createFakeServices();
  services.storage.failures = { read: jest.fn(), set: jest.fn(), listKeys: jest.fn() };
  createStores(services);
  await flushWrites();
  Object.values(services.storage.failures).forEach((spy) => expect(spy).not.toHaveBeenCalled());
  expect(services.rulesFlagsSource.requestCount).toBe(0);
});

it('creates installId once', async () => {
  const { storage, getPreferences } = await launchStores();
  expect(getPreferences().installId).toMatch(/^[0-9a-f-]{36}$/);
  expect((await readAfterRestart(storage)).installId).toBe(getPreferences().installId);
});

it('writes nothing on a launch that changes nothing', async () => {
  const { storage } = await launchStores(createStorage());
  expect(storage.writeLog).toEqual([]);
});

it('keeps the last of several quick changes after a restart', async () => {
  const { storage, getPreferences } = await launchStores();
  for (const stateCode of ['UP', 'TN', 'UP']) getPreferences().updatePreferences({ stateCode });
  expect((await readAfterRestart(storage)).stateCode).toBe('UP');
});

it('applies a change made before hydration on top of the stored values', async () => {
  const storage = createStorage();
  const { preferences } = createStores(createFakeServices({ storage }));
  preferences.getState().updatePreferences({ language: 'ta' });
  await preferences.getState().hydrate();
  expect(await readAfterRestart(storage)).toMatchObject({ ...STORED, language: 'ta' });
});

it('clears the analytics queue when consent is turned off', async () => {
  const services = createFakeServices({ storage: createStorage() });
  const { preferences } = createStores(services);
  await preferences.getState().hydrate();
  preferences.getState().updatePreferences({ analyticsConsent: false });
  expect(services.analyticsSink.clearQueueCount).toBe(1);
});

describe('after a failed write', () => {
  async function launchAndFailWrite() {
    const app = await launchStores(createStorage());
    app.storage.failures.set = () => true;
    app.getPreferences().updatePreferences({ stateCode: 'TN' });
    await flushWrites();
    return app;
  }

  it('reports the failure and keeps the value in memory', async () => {
    const { getPreferences } = await launchAndFailWrite();
    expect(getPreferences()).toMatchObject({ hasWriteFailed: true, stateCode: 'TN' });
  });

  it('stores the value with the next successful write', async () => {
    const { storage, getPreferences } = await launchAndFailWrite();
    storage.failures = {};
    getPreferences().updatePreferences({ language: 'ta' });
    expect(await readAfterRestart(storage)).toMatchObject({ stateCode: 'TN', language: 'ta' });
    expect(getPreferences().hasWriteFailed).toBe(false);
  });
});

describe('after a rejected read', () => {
  async function launchAndFailRead() {
    const storage = createStorage();
    storage.failures.read = () => true;
    const app = await launchStores(storage);
    storage.failures = {};
    return app;
  }

  it('is unreadable, without an installId', async () => {
    const { getPreferences } = await launchAndFailRead();
    expect(getPreferences()).toMatchObject({ status: 'unreadable', installId: null });
  });

  it('loads the stored values on a retry', async () => {
    const { getPreferences } = await launchAndFailRead();
    await getPreferences().hydrate();
    expect(getPreferences()).toMatchObject({ ...STORED, status: 'ready' });
  });

  it('runs on defaults without overwriting the stored values', async () => {
    const { storage, getPreferences } = await launchAndFailRead();
    getPreferences().continueWithDefaults();
    getPreferences().updatePreferences({ stateCode: 'TN' });
    expect(getPreferences()).toMatchObject({ status: 'ready', hasWriteFailed: true });
    expect(await readAfterRestart(storage)).toMatchObject(STORED);
  });
});

describe.each([
  ['truncated JSON', serializeState(STORED).slice(0, 40)],
  ['a newer format', serializeState(STORED, 2)],
  ['a state that is not an object', serializeState('UP')],
  ['a consent that is not a boolean', serializeState({ ...STORED, analyticsConsent: 'false' })],
])('with %s', (_name, damagedText) => {
  it('is ready with consent off', async () => {
    const { getPreferences } = await launchStores(createStorage(damagedText));
    expect(getPreferences()).toMatchObject({ status: 'ready', analyticsConsent: false });
  });

  it('keeps a copy of the damaged bytes', async () => {
    const { storage } = await launchStores(createStorage(damagedText));
    await flushWrites();
    expect(storage.entries.get('preferences:damaged')).toBe(damagedText);
  });

  it('leaves the damaged bytes in place when the copy fails', async () => {
    const storage = createStorage(damagedText);
    storage.failures.set = (key) => key === 'preferences:damaged';
    await launchStores(storage);
    await flushWrites();
    expect(storage.entries.get('preferences')).toBe(damagedText);
  });
});

it('resets only the invalid field', async () => {
  const storage = createStorage(serializeState({ ...STORED, landUnit: 'furlong' }));
  expect(await readAfterRestart(storage)).toMatchObject({ ...STORED, landUnit: 'hectare' });
});
