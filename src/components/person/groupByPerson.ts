import type { SavedEstimate } from '../../store';
import { getPersonKey } from '../../text/label';

export interface Person {
  personKey: string;
  /** The label as it was typed on the newest estimate. */
  label: string;
  /** Newest first. */
  estimates: SavedEstimate[];
  /** The latest `updatedAt` of `estimates`. */
  updatedAt: string;
}

/** Records are immutable, so each label is normalized once and not on every keystroke. */
const personKeyByEstimate = new WeakMap<SavedEstimate, string>();

/** Returns `getPersonKey` of the estimate's label, or an empty string without a label. */
export function getEstimatePersonKey(estimate: SavedEstimate): string {
  let personKey = personKeyByEstimate.get(estimate);
  if (personKey === undefined) {
    personKey = getPersonKey(estimate.label ?? '');
    personKeyByEstimate.set(estimate, personKey);
  }
  return personKey;
}

/** Groups `estimates`, which is newest first, by person key. Unlabelled ones belong to no one. */
export function groupByPerson(estimates: readonly SavedEstimate[]): Map<string, Person> {
  const peopleByKey = new Map<string, Person>();
  for (const estimate of estimates) {
    const { label, updatedAt } = estimate;
    if (label === null) continue;
    const personKey = getEstimatePersonKey(estimate);
    const person = peopleByKey.get(personKey);
    if (person) {
      person.estimates.push(estimate);
      if (updatedAt > person.updatedAt) person.updatedAt = updatedAt;
    } else {
      peopleByKey.set(personKey, { personKey, label, estimates: [estimate], updatedAt });
    }
  }
  return peopleByKey;
}

/** Returns one person's estimates without grouping the others. The empty key is no person. */
export function filterByPerson(estimates: readonly SavedEstimate[], personKey: string) {
  if (personKey === '') return [];
  return estimates.filter((estimate) => getEstimatePersonKey(estimate) === personKey);
}
