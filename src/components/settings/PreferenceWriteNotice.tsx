import { useTranslation } from 'react-i18next';

import { usePreferences } from '../../store';
import Notice from '../ui/Notice';

/** Shown while the latest change to the preferences is not in storage. */
export default function PreferenceWriteNotice() {
  const { t } = useTranslation();
  const hasWriteFailed = usePreferences((state) => state.hasWriteFailed);
  if (!hasWriteFailed) return null;
  return (
    <Notice
      tone="negative"
      icon="alert-circle"
      title={t('settings.writeFailedTitle')}
      body={t('settings.writeFailedBody')}
    />
  );
}
