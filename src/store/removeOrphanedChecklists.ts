import type { StoreApi } from 'zustand/vanilla';

import { getPersonKey } from '../text/label';
import type { ChecklistsState, SavedEstimate, SavedEstimatesState } from './types';

function getPersonKeys(estimates: SavedEstimate[]): Set<string> {
  const labels = new Set(estimates.flatMap(({ label }) => label ?? []));
  return new Set([...labels].map(getPersonKey));
}

/**
 * Removes the checklists of people who have no estimate left, so that their ticks do not pass to
 * a later person of the same name. `expired` holds the deletes whose undo window has just closed.
 */
export async function removeOrphanedChecklists(
  checklists: StoreApi<ChecklistsState>,
  { status, estimates, unreadableCount, undoableCount }: SavedEstimatesState,
  expired: SavedEstimate[],
): Promise<void> {
  if (status !== 'ready' || undoableCount > 0) return;
  const remainingKeys = getPersonKeys(estimates);
  const expiredKeys = getPersonKeys(expired);
  // An unreadable record could be anyone's, so with one present only `expired` counts as evidence.
  const isOrphaned = (personKey: string) =>
    !remainingKeys.has(personKey) && (unreadableCount === 0 || expiredKeys.has(personKey));
  await checklists.getState().removePeople(isOrphaned);
}
