import { useDeferredValue, useState } from 'react';
import { useTranslation } from 'react-i18next';

import CategoryGrid from '../../components/home/CategoryGrid';
import FinderCard from '../../components/home/FinderCard';
import RecentEstimates from '../../components/home/RecentEstimates';
import SearchResults from '../../components/home/SearchResults';
import Footnote from '../../components/layout/Footnote';
import Header from '../../components/layout/Header';
import Screen from '../../components/layout/Screen';
import SectionHeading from '../../components/layout/SectionHeading';
import Wordmark from '../../components/layout/Wordmark';
import UpdateNotice from '../../components/schemes/UpdateNotice';
import PreferenceWriteNotice from '../../components/settings/PreferenceWriteNotice';
import StateChip from '../../components/state/StateChip';
import { useOwnState } from '../../components/state/useOwnState';
import IconButton from '../../components/ui/IconButton';
import SearchField from '../../components/ui/SearchField';
import { loadSchemeIndex } from '../../i18n';
import type { ScreenProps } from '../../navigation/types';

export default function HomeScreen({ navigation }: ScreenProps<'Home'>) {
  const { t } = useTranslation();
  const ownState = useOwnState();
  const [query, setQuery] = useState('');
  // The field updates first, so that typing never waits for the result cards.
  const resultsQuery = useDeferredValue(query.trim());
  return (
    <Screen
      header={
        <Header leading={<Wordmark />}>
          <IconButton
            icon="bookmark-outline"
            label={t('common.savedEstimates')}
            onPress={() => navigation.navigate('SavedEstimates')}
          />
          <IconButton
            icon="settings-outline"
            label={t('settings.title')}
            onPress={() => navigation.navigate('Settings')}
          />
        </Header>
      }
    >
      <StateChip {...ownState} />
      <SearchField
        label={t('schemes.searchLabel')}
        placeholder={t('schemes.searchPlaceholder')}
        value={query}
        onChangeText={setQuery}
        onFocus={loadSchemeIndex}
      />
      {resultsQuery !== '' ? (
        <SearchResults query={resultsQuery} onClearQuery={() => setQuery('')} />
      ) : (
        <>
          <PreferenceWriteNotice />
          <UpdateNotice />
          <FinderCard />
          <SectionHeading title={t('schemes.browse')} />
          <CategoryGrid />
          <RecentEstimates />
          <Footnote text={t('common.unofficialTool')} />
        </>
      )}
    </Screen>
  );
}
