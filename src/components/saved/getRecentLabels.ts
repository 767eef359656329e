import { getPersonKey } from '../../text/label';

const MAX_RECENT_LABEL_COUNT = 4;

/** Returns the labels of the most recent people. `estimates` is newest first. */
export function getRecentLabels(estimates: readonly { label: string | null }[]): string[] {
  const labelsByPersonKey = new Map<string, string>();
  for (const { label } of estimates) {
    if (labelsByPersonKey.size === MAX_RECENT_LABEL_COUNT) break;
    if (label === null) continue;
    const personKey = getPersonKey(label);
    if (!labelsByPersonKey.has(personKey)) labelsByPersonKey.set(personKey, label);
  }
  return [...labelsByPersonKey.values()];
}
