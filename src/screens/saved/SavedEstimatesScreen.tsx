import { useDeferredValue, useState } from 'react';
import { useTranslation } from 'react-i18next';

import Footnote from '../../components/layout/Footnote';
import Header from '../../components/layout/Header';
import PageTitle from '../../components/layout/PageTitle';
import Screen from '../../components/layout/Screen';
import { buildListItems, type ListView } from '../../components/saved/buildListItems';
import CardList from '../../components/saved/CardList';
import LoadingCard from '../../components/saved/LoadingCard';
import SavedListItem from '../../components/saved/SavedListItem';
import UnreadableEstimatesNotice from '../../components/saved/UnreadableEstimatesNotice';
import Button from '../../components/ui/Button';
import EmptyState from '../../components/ui/EmptyState';
import SearchField from '../../components/ui/SearchField';
import SegmentedControl from '../../components/ui/SegmentedControl';
import { loadSchemeIndex } from '../../i18n';
import type { ScreenProps } from '../../navigation/types';
import { useSavedEstimates } from '../../store';

export default function SavedEstimatesScreen({ navigation }: ScreenProps<'SavedEstimates'>) {
  const { t } = useTranslation();
  const estimates = useSavedEstimates((state) => state.estimates);
  const isLoading = useSavedEstimates(({ status }) => status === 'loading' || status === 'partial');
  const hasUnreadableRecords = useSavedEstimates(
    (state) => state.status === 'unreadable' || state.unreadableCount > 0,
  );
  const [view, setView] = useState<ListView>('newest');
  const [query, setQuery] = useState('');
  const deferredQuery = useDeferredValue(query);
  const items = buildListItems(estimates, view, deferredQuery);

  const renderListFooter = () => {
    if (isLoading) return <LoadingCard />;
    if (items.length > 0) {
      return view === 'newest' ? <Footnote text={t('saved.swipeHint')} /> : null;
    }
    if (estimates.length > 0) {
      return <EmptyState icon="search" title={t('saved.noMatch')} body={t('saved.noMatchBody')} />;
    }
    if (hasUnreadableRecords) return null;
    return (
      <EmptyState
        icon="bookmark-outline"
        title={t('saved.emptyTitle')}
        body={t('common.noSavedEstimates')}
      >
        <Button title={t('saved.pickScheme')} onPress={() => navigation.popTo('Home')} />
      </EmptyState>
    );
  };

  return (
    <Screen isList header={<Header />}>
      <CardList
        data={items}
        keyExtractor={({ key }) => key}
        renderItem={({ item }) => <SavedListItem item={item} />}
        ListHeaderComponent={
          <>
            <PageTitle title={t('common.savedEstimates')} />
            {estimates.length > 0 && (
              <>
                <SegmentedControl<ListView>
                  label={t('saved.view')}
                  options={[
                    { value: 'newest', label: t('saved.newest') },
                    { value: 'byPerson', label: t('saved.byPerson') },
                  ]}
                  value={view}
                  onChange={setView}
                />
                <SearchField
                  label={t('saved.search')}
                  value={query}
                  onChangeText={setQuery}
                  onFocus={loadSchemeIndex}
                />
              </>
            )}
            <UnreadableEstimatesNotice />
          </>
        }
        ListFooterComponent={renderListFooter()}
      />
    </Screen>
  );
}
