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

/** Groups `estimates`, which is newest first, by person key. Unlabelled ones belong to no one. */
export function groupByPerson(estimates: readonly SavedEstimate[]): Map<string, Person> {
  const peopleByKey = new Map<string, Person>();
  for (const estimate of estimates) {
    const { label, updatedAt } = estimate;
    if (label === null) continue;
    const personKey = getPersonKey(label);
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
