import { useTranslation } from 'react-i18next';

import { useSavedEstimates } from '../../store';
import Button from '../ui/Button';
import Notice from '../ui/Notice';

/** Says how many saved estimates could not be read. Nothing when all of them could. */
export default function UnreadableEstimatesNotice() {
  const { t } = useTranslation();
  const isStorageUnreadable = useSavedEstimates((state) => state.status === 'unreadable');
  const count = useSavedEstimates((state) => state.unreadableCount);
  const hydrate = useSavedEstimates((state) => state.hydrate);
  if (!isStorageUnreadable && count === 0) return null;
  return (
    <Notice
      tone="negative"
      icon="alert-circle"
      title={
        isStorageUnreadable
          ? t('common.estimatesUnreadable')
          : t('common.unreadableCount', { count })
      }
      body={t('common.unreadableBody')}
    >
      <Button variant="secondary" title={t('common.tryAgain')} onPress={hydrate} />
    </Notice>
  );
}
