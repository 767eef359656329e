import { useTranslation } from 'react-i18next';

import Card from '../ui/Card';
import IconText from '../ui/IconText';

export default function DisclaimerCard() {
  const { t } = useTranslation();
  return (
    <Card variant="featured" title={t('onboarding.disclaimerTitle')}>
      <IconText icon="business-outline" text={t('onboarding.notAffiliated')} />
      <IconText icon="calculator-outline" text={t('onboarding.estimatesOnly')} />
      <IconText icon="lock-closed-outline" text={t('onboarding.answersStayLocal')} />
    </Card>
  );
}
