import { useTranslation } from 'react-i18next';

import { useIsUpdateAvailable } from '../../store';
import Notice from '../ui/Notice';

/** Shown while the remote rules are newer than the bundled pack. */
export default function UpdateNotice() {
  const { t } = useTranslation();
  const isUpdateAvailable = useIsUpdateAvailable();
  if (!isUpdateAvailable) return null;
  return (
    <Notice
      tone="info"
      icon="cloud-download-outline"
      title={t('common.newerRulesTitle')}
      body={t('common.newerRulesBody')}
    />
  );
}
