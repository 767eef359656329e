import { useTranslation } from 'react-i18next';
import type { ListRenderItemInfo } from 'react-native';

import type { SavedEstimate } from '../../store';
import Footnote from '../layout/Footnote';
import PageTitle from '../layout/PageTitle';
import SectionHeading from '../layout/SectionHeading';
import CardList from '../saved/CardList';
import ListSectionHeading from '../saved/ListSectionHeading';
import SwipeableEstimateRow from '../saved/SwipeableEstimateRow';
import UnreadableEstimatesNotice from '../saved/UnreadableEstimatesNotice';
import TotalsCard from '../schemes/TotalsCard';
import DocumentChecklist from './DocumentChecklist';
import PersonAvatar from './PersonAvatar';
import type { PersonSummary } from './summarizePerson';

interface PersonSummaryListProps {
  /** The key that the ticks are stored under. */
  personKey: string;
  /** The result of `summarizePerson`. */
  summary: PersonSummary;
}

function renderEstimate({ item }: Pick<ListRenderItemInfo<SavedEstimate>, 'item'>) {
  return <SwipeableEstimateRow key={item.id} savedEstimate={item} isLabelHidden />;
}

/** Only the earlier estimates are virtualised. The current ones are at most one per scheme. */
export default function PersonSummaryList({ personKey, summary }: PersonSummaryListProps) {
  const { t } = useTranslation();
  const { label, currentEstimates, earlierEstimates, benefitItems, documents } = summary;
  const count = currentEstimates.length + earlierEstimates.length;
  return (
    <CardList
      hasScreenFooter
      data={earlierEstimates}
      keyExtractor={({ id }) => id}
      renderItem={renderEstimate}
      ListHeaderComponent={
        <>
          <PageTitle
            leading={<PersonAvatar label={label} />}
            title={label}
            subtitle={t('saved.estimateCount', { count })}
          />
          <UnreadableEstimatesNotice />
          <TotalsCard items={benefitItems} />
          <SectionHeading title={t('saved.estimates')} />
          {currentEstimates.map((item) => renderEstimate({ item }))}
          {documents.length > 0 && (
            <DocumentChecklist personKey={personKey} documents={documents} />
          )}
          {earlierEstimates.length > 0 && (
            <ListSectionHeading
              title={t('saved.earlierEstimates')}
              caption={t('saved.earlierEstimatesBody')}
            />
          )}
        </>
      }
      ListFooterComponent={<Footnote text={t('common.unofficialEstimate')} />}
    />
  );
}
