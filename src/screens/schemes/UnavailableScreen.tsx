import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import Header from '../../components/layout/Header';
import Screen from '../../components/layout/Screen';
import OfficialLinks from '../../components/links/OfficialLinks';
import SchemeTitle from '../../components/schemes/SchemeTitle';
import Button from '../../components/ui/Button';
import EmptyState from '../../components/ui/EmptyState';
import type { Scheme } from '../../rules';

/** Replaces every screen that would show a disabled scheme's figures. */
export default function UnavailableScreen({ scheme }: { scheme: Scheme }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Screen header={<Header />}>
      <SchemeTitle scheme={scheme} />
      <EmptyState
        icon="pause-circle-outline"
        title={t('schemes.unavailable')}
        body={t('schemes.unavailableBody')}
      >
        <Button
          variant="secondary"
          icon="bookmark-outline"
          title={t('common.savedEstimates')}
          onPress={() => navigation.navigate('SavedEstimates')}
        />
      </EmptyState>
      <OfficialLinks scheme={scheme} />
    </Screen>
  );
}
