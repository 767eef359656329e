import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useServices } from '../../services/ServicesContext';
import { useSavedEstimates, type EstimateSnapshot } from '../../store';
import Button from '../ui/Button';
import ErrorText from '../ui/ErrorText';
import { showToast } from '../ui/ToastHost';

interface ReplaceActionsProps {
  /** The saved estimate to overwrite. */
  estimateId: string;
  /** The new content of the saved estimate. */
  snapshot: EstimateSnapshot;
  /** Called after the write has finished, or when the user keeps the saved estimate. */
  onDone: () => void;
}

/** "Keep" comes last, where "Recalculate" was, so that a repeated tap overwrites nothing. */
export default function ReplaceActions({ estimateId, snapshot, onDone }: ReplaceActionsProps) {
  const { t } = useTranslation();
  const { haptics } = useServices();
  const replaceEstimate = useSavedEstimates((state) => state.replaceEstimate);
  const [status, setStatus] = useState<'idle' | 'pending' | 'failed'>('idle');

  const replaceRecord = async () => {
    setStatus('pending');
    if ((await replaceEstimate(estimateId, snapshot)) !== 'written') {
      setStatus('failed');
      return;
    }
    haptics.playLightImpact();
    showToast({ text: t('result.replaced') });
    onDone();
  };

  return (
    <>
      {status === 'failed' && <ErrorText text={t('result.writeFailed')} />}
      <Button title={t('result.replace')} disabled={status === 'pending'} onPress={replaceRecord} />
      <Button variant="secondary" title={t('result.keepSaved')} onPress={onDone} />
    </>
  );
}
