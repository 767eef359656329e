import { useTranslation } from 'react-i18next';

import Header from '../../components/layout/Header';
import PageTitle from '../../components/layout/PageTitle';
import Screen from '../../components/layout/Screen';
import AppText from '../../components/ui/AppText';
import Card from '../../components/ui/Card';
import IconText from '../../components/ui/IconText';

/** Keep this page in step with docs/privacy.md. */
export default function PrivacyScreen() {
  const { t } = useTranslation();
  return (
    <Screen header={<Header />}>
      <PageTitle title={t('settings.privacy')} />
      <Card variant="featured" title={t('onboarding.answersStayLocal')}>
        <AppText>{t('settings.neverAsked')}</AppText>
      </Card>
      <Card title={t('settings.storedTitle')}>
        <IconText icon="bookmark-outline" text={t('settings.storedEstimates')} />
        <IconText icon="settings-outline" text={t('settings.storedSettings')} />
        <IconText icon="phone-portrait-outline" text={t('settings.storedBackup')} />
      </Card>
      <Card title={t('settings.sentTitle')}>
        <IconText icon="cloud-download-outline" text={t('settings.sentFlags')} />
        <IconText icon="stats-chart-outline" text={t('settings.sentUsage')} />
        <IconText icon="information-circle-outline" text={t('settings.sentAddress')} />
        <IconText icon="share-social-outline" text={t('settings.sentByUser')} />
      </Card>
    </Screen>
  );
}
