import { fireEvent, screen } from '@testing-library/react-native';

import { pressButton, pressRadio, queryButton, typeText } from '../appActions';
import { createDefaultSnapshot, createSolarSnapshot } from '../fixtures/snapshots';
import { advanceTime, renderApp, restartApp } from '../renderApp';
import { installRenderRecorder } from '../renderRecorder';
import { createNumberedEstimates } from '../renderScenarios';
import { swipeRow } from '../savedActions';

const SOLAR = createSolarSnapshot();
const HOUSING = createDefaultSnapshot('rural-housing');
const ESTIMATES = [
  { snapshot: SOLAR, label: 'Asha' },
  { snapshot: HOUSING, label: 'Babu' },
  { snapshot: SOLAR, label: 'Chitra' },
];

async function openList(estimates = ESTIMATES) {
  const services = await renderApp({ estimates });
  await pressButton('See all');
  return services;
}

const getLabels = () =>
  screen.queryAllByText(/^(Asha|Babu|Chitra)$/).map(({ props }) => props.children);
const typeQuery = (query) => typeText('Search label or scheme', query);
const getEstimateKeys = ({ entries }) =>
  [...entries.keys()].filter((key) => key.startsWith('estimate:'));

afterEach(() => jest.restoreAllMocks());

describe('the list', () => {
  it('is newest first', async () => {
    await openList();
    expect(getLabels()).toEqual(['Chitra', 'Babu', 'Asha']);
  });

  it('opens the read-only result', async () => {
    await openList();
    await pressButton(/Babu/);
    expect(queryButton('Recalculate with current rules')).toBeOnTheScreen();
  });

  it('mounts only the first rows of many', async () => {
    await openList(createNumberedEstimates(200));
    expect(screen.getAllByText(/^Person \d+$/)).toHaveLength(10);
  });

  it('leads to the schemes when it is empty', async () => {
    await openList([]);
    await pressButton('Pick a scheme');
    expect(screen.getByText('Browse schemes')).toBeOnTheScreen();
  });

  it('shows that it is loading until storage answers', async () => {
    const services = await renderApp({ estimates: ESTIMATES });
    services.storage.getAllKeys = () => new Promise(() => {});
    await restartApp(services);
    await pressButton('See all');
    expect(screen.getByText('Opening your estimates…')).toBeOnTheScreen();
  });

  it('shows the readable estimates and counts a damaged one', async () => {
    const services = await renderApp({ estimates: ESTIMATES });
    services.storage.entries.set(getEstimateKeys(services.storage)[0], '{"state":');
    await restartApp(services);
    await pressButton('See all');
    expect(getLabels()).toEqual(['Chitra', 'Babu']);
    expect(screen.getByText('1 saved estimate could not be read')).toBeOnTheScreen();
  });

  it('does not call unreadable storage empty', async () => {
    const services = await renderApp({ estimates: ESTIMATES });
    services.storage.failures.listKeys = () => true;
    await restartApp(services);
    await pressButton('See all');
    expect(screen.getByText('Your saved estimates could not be read')).toBeOnTheScreen();
    expect(screen.queryByText(/No saved estimates yet/)).toBeNull();
  });
});

describe('search', () => {
  it.each([
    ['part of a label', 'CHIT', ['Chitra']],
    ['a scheme', 'solar', ['Chitra', 'Asha']],
    ["a scheme's Hindi name", 'ग्रामीण आवास', ['Babu']],
    ["a scheme's Tamil name", 'கிராமப்புற வீட்டு', ['Babu']],
    ['a label and a scheme together', 'chitra solar', ['Chitra']],
  ])('finds %s', async (_name, query, expectedLabels) => {
    await openList();
    await typeQuery(query);
    expect(getLabels()).toEqual(expectedLabels);
  });

  it('finds a scheme that has left the pack by its stored name', async () => {
    const snapshot = { ...SOLAR, schemeId: 'removed', schemeName: 'Biogas plant' };
    await openList([{ snapshot, label: 'Asha' }]);
    await typeQuery('biogas');
    expect(getLabels()).toEqual(['Asha']);
  });

  it('says when nothing matches', async () => {
    await openList();
    await typeQuery('zzz');
    expect(screen.getByText('No estimate matches')).toBeOnTheScreen();
  });
});

describe('deleting', () => {
  it('ignores a short swipe', async () => {
    await openList();
    await swipeRow(/Babu/, 80);
    expect(getLabels()).toEqual(['Chitra', 'Babu', 'Asha']);
  });

  it('restores several quick deletes with one undo', async () => {
    await openList();
    await swipeRow(/Chitra/);
    await swipeRow(/Asha/);
    expect(screen.getByText('2 estimates deleted')).toBeOnTheScreen();
    await pressButton('Undo');
    expect(getLabels()).toEqual(['Chitra', 'Babu', 'Asha']);
  });

  it('is a screen-reader action', async () => {
    await openList();
    const row = queryButton(/Babu/);
    expect(row).toHaveProp('accessibilityActions', [{ name: 'delete', label: 'Delete' }]);
    fireEvent(row, 'accessibilityAction', { nativeEvent: { actionName: 'delete' } });
    await advanceTime();
    expect(getLabels()).toEqual(['Chitra', 'Asha']);
  });

  it('keeps the row and says so when storage fails', async () => {
    const { storage } = await openList();
    storage.failures.remove = () => true;
    await swipeRow(/Babu/);
    expect(screen.getByText('Not deleted. Try again.')).toBeOnTheScreen();
    expect(getLabels()).toEqual(['Chitra', 'Babu', 'Asha']);
  });

  it('renders no other row when one is removed and added', async () => {
    const countRerenders = installRenderRecorder();
    await openList();

    const rerenderCounts = await countRerenders(async () => {
      await swipeRow(/Babu/);
      await pressButton('Undo');
    });

    expect(Object.keys(rerenderCounts)).toEqual([
      'SavedEstimateRow(Babu)',
      'SwipeableEstimateRow(Babu)',
    ]);
  });
});

describe('by person', () => {
  const ONE_PERSON = [
    { snapshot: SOLAR, label: 'ram  LAL' },
    { snapshot: HOUSING, label: 'Ramlal' },
  ];

  it('groups labels that differ in case and spaces', async () => {
    await openList(ONE_PERSON);
    await pressRadio('By person, View');
    expect(queryButton('Ramlal')).toHaveTextContent(/Ramlal2 estimates · Today/);
  });

  it('counts all the estimates of a person whom a search finds', async () => {
    await openList([...ONE_PERSON, { snapshot: HOUSING, label: 'Babu' }]);
    await pressRadio('By person, View');
    await typeQuery('solar');
    expect(queryButton('Ramlal')).toHaveTextContent(/Ramlal2 estimates · Today/);
    expect(queryButton(/Babu/)).toBeNull();
  });

  it('lists unlabelled estimates one by one, not as a person', async () => {
    await openList([{ snapshot: SOLAR }, { snapshot: HOUSING }]);
    await pressRadio('By person, View');
    expect(screen.getByText('Without a label')).toBeOnTheScreen();
    expect(screen.getAllByRole('button', { name: /₹/ })).toHaveLength(2);
    expect(queryButton(/2 estimates/)).toBeNull();
  });
});
