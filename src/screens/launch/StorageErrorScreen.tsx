import { useTranslation } from 'react-i18next';

import Header from '../../components/layout/Header';
import Screen from '../../components/layout/Screen';
import Wordmark from '../../components/layout/Wordmark';
import Button from '../../components/ui/Button';
import EmptyState from '../../components/ui/EmptyState';
import { hydrateStores, usePreferences, useStores } from '../../store';

export default function StorageErrorScreen() {
  const { t } = useTranslation();
  const stores = useStores();
  const continueWithDefaults = usePreferences((state) => state.continueWithDefaults);
  return (
    <Screen header={<Header leading={<Wordmark />} />}>
      <EmptyState
        icon="phone-portrait-outline"
        title={t('onboarding.storageErrorTitle')}
        body={t('onboarding.storageErrorBody')}
      >
        <Button icon="refresh" title={t('common.tryAgain')} onPress={() => hydrateStores(stores)} />
        <Button
          variant="secondary"
          title={t('onboarding.continueAnyway')}
          onPress={continueWithDefaults}
        />
      </EmptyState>
    </Screen>
  );
}
