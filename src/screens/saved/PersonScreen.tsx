import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import Header from '../../components/layout/Header';
import Screen from '../../components/layout/Screen';
import { groupByPerson } from '../../components/person/groupByPerson';
import PersonSummaryList from '../../components/person/PersonSummaryList';
import RenamePersonSheet from '../../components/person/RenamePersonSheet';
import { summarizePerson } from '../../components/person/summarizePerson';
import SummaryActions from '../../components/person/SummaryActions';
import LoadingCard from '../../components/saved/LoadingCard';
import UnreadableEstimatesNotice from '../../components/saved/UnreadableEstimatesNotice';
import Chip from '../../components/ui/Chip';
import EmptyState from '../../components/ui/EmptyState';
import { useCurrentDate } from '../../components/useCurrentDate';
import type { ScreenProps } from '../../navigation/types';
import { useChecklists, useSavedEstimates } from '../../store';

export default function PersonScreen({ navigation, route }: ScreenProps<'Person'>) {
  const { t } = useTranslation();
  const { personKey } = route.params;
  const status = useSavedEstimates((state) => state.status);
  const estimates = useSavedEstimates((state) => state.estimates);
  const tickedIds = useChecklists((state) => state.tickedIdsByPerson[personKey]) ?? [];
  const currentDate = useCurrentDate();
  const [isRenaming, setIsRenaming] = useState(false);

  // Totals and a rename need all of the person's estimates, so both wait until the store is ready.
  if (status !== 'ready') {
    return (
      <Screen header={<Header />}>
        {status === 'unreadable' ? <UnreadableEstimatesNotice /> : <LoadingCard />}
      </Screen>
    );
  }

  const person = groupByPerson(estimates).get(personKey);
  if (!person) {
    return (
      <Screen header={<Header />}>
        <EmptyState
          icon="person-outline"
          title={t('saved.personEmpty')}
          body={t('result.deletedBody')}
        />
      </Screen>
    );
  }

  const summary = summarizePerson(t, person, { tickedIds, currentDate });

  const showRenamedPerson = (newKey: string) => {
    setIsRenaming(false);
    navigation.setParams({ personKey: newKey });
  };

  return (
    <Screen
      isList
      header={
        <Header>
          <Chip
            icon="create-outline"
            title={t('result.rename')}
            onPress={() => setIsRenaming(true)}
          />
        </Header>
      }
      footer={<SummaryActions summary={summary} />}
    >
      <PersonSummaryList personKey={personKey} summary={summary} />
      {isRenaming && (
        <RenamePersonSheet
          person={person}
          onRenamed={showRenamedPerson}
          onClose={() => setIsRenaming(false)}
        />
      )}
    </Screen>
  );
}
