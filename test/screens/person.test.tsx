import { fireEvent, screen } from '@testing-library/react-native';

import { pressButton, queryButton, typeText } from '../appActions';
import { createDefaultSnapshot, createSolarSnapshot } from '../fixtures/snapshots';
import { advanceTime, renderApp, restartApp } from '../renderApp';
import { openPerson, swipeRow } from '../savedActions';

const HOUSING = createDefaultSnapshot('rural-housing');
const FARMING = createDefaultSnapshot('farmer-income-support');

async function openSummary(snapshots = [HOUSING, FARMING], { label = 'Ramu', others = [] } = {}) {
  const estimates = [...others, ...snapshots.map((snapshot) => ({ snapshot, label }))];
  const services = await renderApp({ estimates });
  await openPerson(label);
  return services;
}

const getTotal = (period) => screen.getByText(period).parent.parent.parent;
const getDocument = (name) => screen.getByRole('checkbox', { name });

async function toggleDocument(name) {
  fireEvent.press(getDocument(name));
  await advanceTime();
}

async function renamePerson(label) {
  await pressButton('Rename');
  await typeText('Label', label);
  await pressButton('Save label');
}

describe('totals', () => {
  it('are kept apart by period', async () => {
    await openSummary();
    expect(getTotal('One time')).toHaveTextContent(/₹1,20,000$/);
    expect(getTotal('Every year')).toHaveTextContent(/₹6,000$/);
  });

  it('count only the newest estimate of a scheme', async () => {
    await openSummary([createSolarSnapshot(3), createSolarSnapshot(2)]);
    expect(getTotal('One time')).toHaveTextContent(/₹60,000$/);
    expect(screen.getByText('Earlier estimates')).toBeOnTheScreen();
  });

  it('still leave out an earlier estimate after it is recalculated', async () => {
    await openSummary([createSolarSnapshot(3), createSolarSnapshot(2)]);
    await pressButton(/₹78,000/);
    await pressButton('Recalculate with current rules');
    await pressButton('Replace saved estimate');
    while (!queryButton('Print or PDF')) await pressButton('Back');
    expect(getTotal('One time')).toHaveTextContent(/₹60,000$/);
  });

  it('omit a scheme whose period has ended since saving', async () => {
    const services = await openSummary([createSolarSnapshot(), HOUSING]);
    jest.setSystemTime(new Date('2027-04-01T10:00:00+05:30'));
    await restartApp(services);
    await openPerson('Ramu');
    expect(getTotal('One time')).toHaveTextContent(/₹1,20,000$/);
    expect(screen.getByText(/^Not counted: Rooftop solar/)).toBeOnTheScreen();
  });

  it('include a scheme that has left the pack', async () => {
    await openSummary([{ ...HOUSING, schemeId: 'removed', schemeName: 'Biogas plant' }]);
    expect(queryButton(/Biogas plant/)).toBeOnTheScreen();
    expect(getTotal('One time')).toHaveTextContent(/₹1,20,000$/);
  });
});

it('comes back when the delete of the last estimate is undone', async () => {
  await openSummary([HOUSING]);
  await swipeRow(/Rural housing/);
  expect(screen.getByText('No estimates under this label')).toBeOnTheScreen();
  await pressButton('Undo');
  expect(getTotal('One time')).toHaveTextContent(/₹1,20,000$/);
});

describe('the checklist', () => {
  it('lists a document of two schemes once', async () => {
    await openSummary();
    expect(getDocument(/Aadhaar card/)).toHaveTextContent(/PM-KISAN · PMAY-G/);
  });

  it('leaves out the documents of an unlikely scheme', async () => {
    const unlikely = createDefaultSnapshot('farmer-income-support', { paysIncomeTax: true });
    await openSummary([HOUSING, unlikely]);
    expect(screen.getByText('0 of 5 ready')).toBeOnTheScreen();
  });

  it('keeps a tick after a restart', async () => {
    const services = await openSummary();
    await toggleDocument(/Job card/);
    await restartApp(services);
    await openPerson('Ramu');
    expect(getDocument(/Job card/)).toBeChecked();
  });

  it('shows no tick, and says so, when the write fails', async () => {
    const { storage } = await openSummary();
    storage.failures.set = () => true;
    await toggleDocument(/Job card/);
    expect(getDocument(/Job card/)).not.toBeChecked();
    expect(screen.getByText(/^Tick not saved/)).toBeOnTheScreen();
  });
});

describe('renaming', () => {
  const SITA = { snapshot: createSolarSnapshot(), label: 'Sita' };

  it('stays on the summary under the new label', async () => {
    await openSummary();
    await renamePerson('Ram Lal');
    expect(screen.getByRole('heading', { name: 'Ram Lal' })).toBeOnTheScreen();
  });

  it('stores the new label on every estimate, with the ticks', async () => {
    const services = await openSummary();
    await toggleDocument(/Job card/);
    await renamePerson('Ram Lal');
    await restartApp(services);
    await openPerson('Ram Lal');
    expect(screen.getByText('1 of 8 ready')).toBeOnTheScreen();
  });

  it('warns before it merges two people', async () => {
    await openSummary([HOUSING], { others: [SITA] });
    await pressButton('Rename');
    await typeText('Label', 'SITA');
    expect(screen.getByText(/^Someone already has this label/)).toBeOnTheScreen();
  });

  it('merges onto an existing person', async () => {
    await openSummary([HOUSING], { others: [SITA] });
    await renamePerson('Sita');
    expect(getTotal('One time')).toHaveTextContent(/₹1,80,000$/);
  });

  it('refuses a blank label', async () => {
    await openSummary();
    await pressButton('Rename');
    await typeText('Label', '  ');
    expect(screen.getByRole('button', { name: 'Save label' })).toBeDisabled();
    expect(screen.getByText(/^Enter a label/)).toBeOnTheScreen();
  });

  it('keeps the old label when the write fails', async () => {
    const { storage } = await openSummary();
    storage.failures.set = () => true;
    await renamePerson('Ram Lal');
    expect(screen.getByText(/^Not saved/)).toBeOnTheScreen();
    await pressButton('Cancel');
    expect(screen.getByRole('heading', { name: 'Ramu' })).toBeOnTheScreen();
  });

  it('says so when only the ticks could not be moved', async () => {
    const { storage } = await openSummary();
    await toggleDocument(/Job card/);
    storage.failures.set = (key) => key.startsWith('checklist:');
    await renamePerson('Ram Lal');
    expect(screen.getByText(/^Renamed, but the document ticks/)).toBeOnTheScreen();
  });
});

describe('sharing and printing', () => {
  it('shares the totals, the ticks and the disclaimer', async () => {
    const { textSharer } = await openSummary();
    await toggleDocument(/Job card/);
    await pressButton('Share');
    expect(textSharer.sharedTexts[0].split('\n')).toEqual(
      expect.arrayContaining([
        '• One time: ₹1,20,000',
        '• Every year: ₹6,000',
        '✅ Job card',
        '⬜ Land record',
        'Unofficial estimate – verify with official source.',
      ]),
    );
  });

  it('prints the disclaimer and loads nothing from the network', async () => {
    const { printer } = await openSummary();
    await pressButton('Print or PDF');
    expect(printer.printedHtml[0]).toContain('Kitna is not a government app');
    expect(printer.printedHtml[0]).not.toMatch(/src=|href=|url\(|@import/);
  });

  it('keeps a label as text', async () => {
    const label = '<b>x</b> {{amount}} $t(x)';
    const { printer, textSharer } = await openSummary([HOUSING], { label });
    await pressButton('Share');
    await pressButton('Print or PDF');
    expect(textSharer.sharedTexts[0].split('\n')[0]).toBe(label);
    expect(printer.printedHtml[0]).toContain('<h1>&lt;b&gt;x&lt;/b&gt; {{amount}} $t(x)</h1>');
  });

  it('says when printing cannot start', async () => {
    const { printer } = await openSummary();
    printer.printHtml = () => Promise.reject(new Error('No print service'));
    await pressButton('Print or PDF');
    expect(screen.getByText(/^Printing could not start/)).toBeOnTheScreen();
  });
});

describe('renaming from a saved estimate', () => {
  it("moves the ticks with a person's only estimate", async () => {
    const services = await openSummary([FARMING]);
    await toggleDocument(/Aadhaar/);
    await pressButton(/₹6,000/);
    await pressButton('Rename');
    await typeText('Label (optional)', 'Ramu Yadav');
    await pressButton('Save label');

    await restartApp(services);
    await openPerson('Ramu Yadav');

    expect(getDocument(/Aadhaar/)).toBeChecked();
  });
});

describe('the shared summary', () => {
  it('says when a scheme is unavailable', async () => {
    const services = await openSummary([HOUSING]);
    services.rulesFlagsSource.flags.disabledSchemeIds = ['rural-housing'];
    await restartApp(services);
    await openPerson('Ramu');

    await pressButton('Share');

    expect(services.textSharer.sharedTexts[0]).toContain('Temporarily unavailable');
  });
});
