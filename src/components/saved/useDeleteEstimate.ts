import { useTranslation } from 'react-i18next';

import { useServices } from '../../services/ServicesContext';
import { UNDO_WINDOW_MS, useStores } from '../../store';
import { hideToast, showToast } from '../ui/ToastHost';

/** Returns a function that deletes an estimate, offers undo, and resolves to whether it worked. */
export function useDeleteEstimate() {
  const { t } = useTranslation();
  const { haptics } = useServices();
  const { savedEstimates } = useStores();

  function showUndoToast(text: string) {
    showToast({ text, action: { title: t('result.undo'), onPress: undoDeletes } }, UNDO_WINDOW_MS);
  }

  async function undoDeletes() {
    hideToast();
    const outcome = await savedEstimates.getState().undoDeletes();
    if (outcome !== 'written') showUndoToast(t('result.undoFailed'));
  }

  return async (id: string): Promise<boolean> => {
    if ((await savedEstimates.getState().deleteEstimate(id)) !== 'written') {
      showToast({ text: t('result.deleteFailed') });
      return false;
    }
    haptics.playLightImpact();
    showUndoToast(t('result.deletedCount', { count: savedEstimates.getState().undoableCount }));
    return true;
  };
}
