import { useTranslation } from 'react-i18next';

import { useStores, type SavedEstimate, type WriteOutcome } from '../../store';
import { getPersonKey } from '../../text/label';
import { showToast } from '../ui/ToastHost';
import { groupByPerson } from './groupByPerson';

/** Relabels `estimates`, which share one label. Ticks follow when their person keeps no estimate. */
export function useRelabeling(estimates: readonly SavedEstimate[]) {
  const { t } = useTranslation();
  const { savedEstimates, checklists } = useStores();
  const oldKey = getPersonKey(estimates[0]?.label ?? '');
  const findPerson = (personKey: string) =>
    groupByPerson(savedEstimates.getState().estimates).get(personKey);

  const getMergeWarning = (label: string) => {
    const newKey = getPersonKey(label);
    const isWholePerson = findPerson(oldKey)?.estimates.length === estimates.length;
    const isMerge = isWholePerson && newKey !== oldKey && findPerson(newKey) !== undefined;
    return isMerge ? t('saved.mergeWarning') : null;
  };

  /** Calls `onRelabeled` once the labels are written, before the ticks move. */
  const relabel = async (label: string | null, onRelabeled?: () => void): Promise<WriteOutcome> => {
    const ids = estimates.map(({ id }) => id);
    const outcome = await savedEstimates.getState().relabelEstimates(ids, label);
    if (outcome !== 'written') return outcome;
    onRelabeled?.();

    const isPersonGone = savedEstimates.getState().status === 'ready' && !findPerson(oldKey);
    if (label !== null && isPersonGone) {
      const moveOutcome = await checklists.getState().movePerson(oldKey, getPersonKey(label));
      if (moveOutcome !== 'written') showToast({ text: t('saved.ticksNotMoved') });
    }
    return outcome;
  };

  return { getMergeWarning, relabel };
}
