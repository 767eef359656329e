import { launchStores } from '../../test/fakes/launchStores';
import { createFakeServices, createMemoryStorage } from '../../test/fakes/services';
import storageFormat1 from '../../test/fixtures/storageFormat1.json';
import { createStores } from '.';

// The fixture holds the bytes on users' phones. Never regenerate it to make a test pass.
describe('format 1', () => {
  const launchFixture = () => launchStores(createMemoryStorage(storageFormat1));

  it('opens the preferences', async () => {
    expect((await launchFixture()).getPreferences()).toMatchObject({
      stateCode: 'UP',
      disclaimerAcceptedAt: '2027-01-10T04:00:00.000Z',
      analyticsConsent: true,
      installId: '5d5a09ed-33c0-42df-8484-7b494ae2fe46',
      language: 'hi',
      landUnit: 'bigha',
    });
  });

  it('opens the estimates, newest first', async () => {
    const { estimates } = (await launchFixture()).getSaved();
    expect(estimates).toMatchObject([
      { label: 'रामू', schemeName: 'शहरी आवास', result: { amountInr: 250000 } },
      { label: 'खेती के लिए कुआँ', schemeName: 'छत पर सोलर', result: { amountInr: 78000 } },
      { label: null, schemeName: 'விவசாயி வருமான உதவி', result: { amountInr: 0 } },
      { label: 'Uncle farm', schemeName: 'Rooftop solar', result: { amountInr: 78000 } },
    ]);
  });

  it('keeps every stored field of each estimate', async () => {
    const storedEstimates = Object.entries(storageFormat1)
      .filter(([key]) => key.startsWith('estimate:'))
      .map(([, text]) => JSON.parse(text).state);
    expect((await launchFixture()).getSaved().estimates).toMatchObject(storedEstimates.reverse());
  });

  it('opens the checklists', async () => {
    expect((await launchFixture()).getChecklists().tickedIdsByPerson).toEqual({
      unclefarm: ['addressProof'],
      रामू: ['identityProof'],
    });
  });

  it('opens the cached flags', async () => {
    const services = createFakeServices({ storage: createMemoryStorage(storageFormat1) });
    services.rulesFlagsSource.flags = null;
    const { rulesFlags } = createStores(services);
    await rulesFlags.getState().refreshFlags();
    expect(rulesFlags.getState()).toMatchObject({
      remoteRulesVersion: '2027-01-10',
      disabledSchemeIds: ['solar-pump'],
    });
  });
});
