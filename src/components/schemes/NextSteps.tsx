import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import type { Scheme } from '../../rules';
import OfficialLinks from '../links/OfficialLinks';
import Card from '../ui/Card';
import Divider from '../ui/Divider';
import ListRow from '../ui/ListRow';

/** The ways onward from a scheme: its documents, its sources and its official sites. */
export default function NextSteps({ scheme }: { scheme: Scheme }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <>
      <Card variant="list">
        <ListRow
          icon="document-text-outline"
          title={t('schemes.howToApply')}
          onPress={() => navigation.navigate('HowToApply', { schemeId: scheme.id })}
        />
        <Divider />
        <ListRow
          icon="library-outline"
          title={t('schemes.sources')}
          onPress={() => navigation.navigate('Sources', { schemeId: scheme.id })}
        />
      </Card>
      <OfficialLinks scheme={scheme} />
    </>
  );
}
