import { useTranslation } from 'react-i18next';

import PersonRow from '../person/PersonRow';
import type { ListItem } from './buildListItems';
import ListSectionHeading from './ListSectionHeading';
import SwipeableEstimateRow from './SwipeableEstimateRow';

export default function SavedListItem({ item }: { item: ListItem }) {
  const { t } = useTranslation();
  switch (item.type) {
    case 'estimate':
      return <SwipeableEstimateRow savedEstimate={item.savedEstimate} />;
    case 'person': {
      const { estimates, ...person } = item.person;
      return <PersonRow {...person} estimateCount={estimates.length} />;
    }
    case 'unlabelledHeading':
      return <ListSectionHeading title={t('saved.noLabel')} caption={t('saved.noLabelBody')} />;
  }
}
