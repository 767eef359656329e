import type { SavedEstimate } from '../../store';
import { getEstimatePersonKey, groupByPerson, type Person } from '../person/groupByPerson';
import { searchEstimates } from './searchEstimates';

export type ListView = 'newest' | 'byPerson';

export type ListItem =
  | { type: 'estimate'; key: string; savedEstimate: SavedEstimate }
  | { type: 'person'; key: string; person: Person }
  | { type: 'unlabelledHeading'; key: string };

const UNLABELLED_HEADING: ListItem = { type: 'unlabelledHeading', key: 'unlabelledHeading' };

function createEstimateItem(savedEstimate: SavedEstimate): ListItem {
  return { type: 'estimate', key: savedEstimate.id, savedEstimate };
}

function createPersonItem(person: Person): ListItem {
  return { type: 'person', key: `person:${person.personKey}`, person };
}

/** The `byPerson` view has each person with a match, and then each unlabelled match by itself. */
export function buildListItems(
  estimates: SavedEstimate[],
  view: ListView,
  query: string,
): ListItem[] {
  const matches = searchEstimates(estimates, query);
  if (view === 'newest') return matches.map(createEstimateItem);

  const matchingKeys = new Set(matches.map(getEstimatePersonKey));
  const personItems = [...groupByPerson(estimates).values()]
    .filter(({ personKey }) => matchingKeys.has(personKey))
    .map(createPersonItem);
  const unlabelledItems = matches.filter(({ label }) => label === null).map(createEstimateItem);
  if (unlabelledItems.length === 0) return personItems;
  return [...personItems, UNLABELLED_HEADING, ...unlabelledItems];
}
