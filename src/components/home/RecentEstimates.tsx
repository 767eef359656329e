import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useShallow } from 'zustand/react/shallow';

import { useSavedEstimates } from '../../store';
import SectionHeading from '../layout/SectionHeading';
import SavedEstimateRow from '../saved/SavedEstimateRow';
import UnreadableEstimatesNotice from '../saved/UnreadableEstimatesNotice';
import Card from '../ui/Card';
import DividedList from '../ui/DividedList';
import IconText from '../ui/IconText';
import TextButton from '../ui/TextButton';

const RECENT_ESTIMATE_COUNT = 3;

export default function RecentEstimates() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const recentEstimates = useSavedEstimates(
    useShallow((state) => state.estimates.slice(0, RECENT_ESTIMATE_COUNT)),
  );
  const isEmpty = useSavedEstimates(
    (state) => state.status === 'ready' && state.estimates.length + state.unreadableCount === 0,
  );
  return (
    <>
      <SectionHeading title={t('schemes.recentEstimates')}>
        <TextButton
          title={t('schemes.seeAll')}
          trailingIcon="chevron-forward"
          onPress={() => navigation.navigate('SavedEstimates')}
        />
      </SectionHeading>
      <UnreadableEstimatesNotice />
      {isEmpty && (
        <Card>
          <IconText icon="bookmark-outline" text={t('common.noSavedEstimates')} />
        </Card>
      )}
      {recentEstimates.length > 0 && (
        <Card variant="list">
          <DividedList>
            {recentEstimates.map((savedEstimate) => (
              <SavedEstimateRow key={savedEstimate.id} savedEstimate={savedEstimate} />
            ))}
          </DividedList>
        </Card>
      )}
    </>
  );
}
