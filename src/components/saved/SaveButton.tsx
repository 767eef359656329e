import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useServices } from '../../services/ServicesContext';
import { useStores, type EstimateSnapshot } from '../../store';
import { getPersonKey } from '../../text/label';
import { filterByPerson } from '../person/groupByPerson';
import Button from '../ui/Button';
import { showToast } from '../ui/ToastHost';
import LabelSheet from './LabelSheet';

interface SaveButtonProps {
  /** Shown until the snapshots are saved. */
  title: string;
  /** Saved together under one label. */
  snapshots: EstimateSnapshot[];
  /** Unlikely results. Each is saved only to supersede the person's earlier estimate of its scheme. */
  getUnlikelySnapshots?: () => EstimateSnapshot[];
}

function serializeRequests(snapshots: EstimateSnapshot[]): string {
  return JSON.stringify(
    snapshots.map(({ schemeId, stateCode, inputs }) => [schemeId, stateCode, inputs]),
  );
}

/** Asks for a label and saves. It then reads "Saved" until the answers change. */
export default function SaveButton({ title, snapshots, getUnlikelySnapshots }: SaveButtonProps) {
  const { t } = useTranslation();
  const { haptics } = useServices();
  const { savedEstimates } = useStores();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const [savedRequests, setSavedRequests] = useState<string | null>(null);
  const requests = serializeRequests(snapshots);
  const isSaved = savedRequests === requests;

  const saveSnapshots = async (label: string | null) => {
    const { estimates, saveEstimates } = savedEstimates.getState();
    const personEstimates = filterByPerson(estimates, getPersonKey(label ?? ''));
    const unlikelySnapshots = getUnlikelySnapshots?.() ?? [];
    const supersedingSnapshots = unlikelySnapshots.filter(({ schemeId }) =>
      personEstimates.some((saved) => saved.schemeId === schemeId),
    );
    const outcome = await saveEstimates([...snapshots, ...supersedingSnapshots], label);
    if (outcome === 'written') {
      setSavedRequests(requests);
      haptics.playLightImpact();
      showToast({ text: t('result.savedOnPhone') });
    }
    return outcome;
  };

  return (
    <>
      <Button
        icon={isSaved ? 'checkmark-circle' : 'bookmark-outline'}
        title={isSaved ? t('result.saved') : title}
        disabled={isSaved}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <LabelSheet
          title={t('result.saveTitle', { count: snapshots.length })}
          actionTitle={t('result.saveConfirm', { count: snapshots.length })}
          onSubmit={saveSnapshots}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
