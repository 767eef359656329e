import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useServices } from '../../services/ServicesContext';
import { useSavedEstimates } from '../../store';
import AppText from '../ui/AppText';
import Button from '../ui/Button';
import ErrorText from '../ui/ErrorText';
import Sheet from '../ui/Sheet';
import { showToast } from '../ui/ToastHost';

interface DeleteAllSheetProps {
  /** The number of records that would be deleted, unreadable ones included. */
  recordCount: number;
  /** Called on a dismissal, and after a successful delete. */
  onClose: () => void;
}

export default function DeleteAllSheet({ recordCount, onClose }: DeleteAllSheetProps) {
  const { t } = useTranslation();
  const { haptics } = useServices();
  const deleteAllEstimates = useSavedEstimates((state) => state.deleteAllEstimates);
  const [status, setStatus] = useState<'confirming' | 'deleting' | 'failed'>('confirming');
  // Keeps the question unchanged while the records disappear.
  const [count] = useState(recordCount);

  const deleteRecords = async () => {
    setStatus('deleting');
    if ((await deleteAllEstimates()) !== 'written') {
      setStatus('failed');
      return;
    }
    haptics.playLightImpact();
    showToast({ text: t('settings.deletedAll') });
    onClose();
  };

  return (
    <Sheet title={t('settings.deleteAllQuestion', { count })} onClose={onClose}>
      <AppText color="textSecondary">{t('settings.deleteAllBody')}</AppText>
      {status === 'failed' && <ErrorText text={t('settings.deleteAllFailed')} />}
      <Button
        variant="danger"
        icon="trash-outline"
        title={t('settings.deleteAllConfirm')}
        disabled={status === 'deleting'}
        onPress={deleteRecords}
      />
      <Button variant="secondary" title={t('common.cancel')} onPress={onClose} />
    </Sheet>
  );
}
