import { useTranslation } from 'react-i18next';

import Header from '../../components/layout/Header';
import Screen from '../../components/layout/Screen';
import Wordmark from '../../components/layout/Wordmark';
import Button from '../../components/ui/Button';
import EmptyState from '../../components/ui/EmptyState';

export default function CrashScreen({ onRetry }: { onRetry: () => void }) {
  const { t } = useTranslation();
  return (
    <Screen header={<Header leading={<Wordmark />} />}>
      <EmptyState
        icon="warning-outline"
        title={t('onboarding.crashTitle')}
        body={t('onboarding.crashBody')}
      >
        <Button icon="refresh" title={t('common.tryAgain')} onPress={onRetry} />
      </EmptyState>
    </Screen>
  );
}
