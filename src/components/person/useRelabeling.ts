import { useTranslation } from 'react-i18next';

import { useStores, type SavedEstimate, type WriteOutcome } from '../../store';
import { getPersonKey } from '../../text/label';
import { showToast } from '../ui/ToastHost';
import { filterByPerson } from './groupByPerson';

/** Relabels `estimates`, which share one label. Ticks follow when their person keeps no estimate. */
export function useRelabeling(estimates: readonly SavedEstimate[]) {
  const { t } = useTranslation();
  const { savedEstimates, checklists } = useStores();
  const oldKey = getPersonKey(estimates[0]?.label ?? '');
  const countEstimates = (personKey: string) =>
    filterByPerson(savedEstimates.getState().estimates, personKey).length;

  const getMergeWarning = (label: string) => {
    const newKey = getPersonKey(label);
    const isWholePerson = countEstimates(oldKey) === estimates.length;
    const isMerge = isWholePerson && newKey !== oldKey && countEstimates(newKey) > 0;
    return isMerge ? t('saved.mergeWarning') : null;
  };

  /** Calls `onRelabeled` once the labels are written, before the ticks move. */
  const applyLabel = async (
    label: string | null,
    onRelabeled?: () => void,
  ): Promise<WriteOutcome> => {
    const ids = estimates.map(({ id }) => id);
    const outcome = await savedEstimates.getState().relabelEstimates(ids, label);
    if (outcome !== 'written') return outcome;
    onRelabeled?.();

    const isPersonGone =
      savedEstimates.getState().status === 'ready' && countEstimates(oldKey) === 0;
    if (label !== null && isPersonGone) {
      const moveOutcome = await checklists.getState().movePerson(oldKey, getPersonKey(label));
      if (moveOutcome !== 'written') showToast({ text: t('saved.ticksNotMoved') });
    }
    return outcome;
  };

  return { getMergeWarning, applyLabel };
}
