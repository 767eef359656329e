import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { getSchemeText } from '../../i18n';
import type { Scheme } from '../../rules';
import AppText from '../ui/AppText';
import Card from '../ui/Card';
import Divider from '../ui/Divider';
import FittedAmount from '../ui/FittedAmount';
import ValueRow from '../ui/ValueRow';

/** A scheme's benefit structure. */
export default function BenefitCard({ scheme }: { scheme: Scheme }) {
  const { t } = useTranslation();
  const getText = (path: string) => getSchemeText(t, scheme, path);
  return (
    <Card variant="featured">
      <View accessible>
        <AppText variant="captionBold" color="textSecondary">
          {getText('benefit.caption')}
        </AppText>
        <FittedAmount text={getText('benefit.amount')} />
      </View>
      <AppText variant="bodyBold">{getText('summary')}</AppText>
      <AppText>{getText('benefit.description')}</AppText>
      <Divider />
      {scheme.benefit.rows.map((_row, index) => (
        <ValueRow
          key={index}
          label={getText(`benefit.rows.${index}.label`)}
          value={getText(`benefit.rows.${index}.value`)}
        />
      ))}
    </Card>
  );
}
