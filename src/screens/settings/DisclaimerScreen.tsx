import { useTranslation } from 'react-i18next';

import Header from '../../components/layout/Header';
import PageTitle from '../../components/layout/PageTitle';
import Screen from '../../components/layout/Screen';
import DisclaimerCard from '../../components/settings/DisclaimerCard';
import Button from '../../components/ui/Button';
import type { ScreenProps } from '../../navigation/types';

export default function DisclaimerScreen({ navigation }: ScreenProps<'Disclaimer'>) {
  const { t } = useTranslation();
  return (
    <Screen
      header={<Header />}
      footer={<Button title={t('onboarding.understand')} onPress={navigation.goBack} />}
    >
      <PageTitle title={t('settings.disclaimer')} />
      <DisclaimerCard />
    </Screen>
  );
}
