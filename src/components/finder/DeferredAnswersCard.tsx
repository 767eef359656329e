import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { getDeferredKeys, type FinderRequest } from '../../engine/finder';
import { getSchemeName } from '../../i18n';
import Card from '../ui/Card';
import DividedList from '../ui/DividedList';
import ListRow from '../ui/ListRow';

/** Reopens the deferred questions that were answered, since no topic's screen shows them. */
export default function DeferredAnswersCard({ request }: { request: FinderRequest }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const schemes = request.schemes.filter((scheme) =>
    getDeferredKeys(scheme).some((key) => request.answers[key] !== undefined),
  );
  if (schemes.length === 0) return null;
  return (
    <Card variant="list">
      <DividedList>
        {schemes.map((scheme) => (
          <ListRow
            key={scheme.id}
            icon="create-outline"
            title={t('finder.editAnswers')}
            caption={getSchemeName(t, scheme)}
            onPress={() =>
              navigation.navigate('FinderFollowUp', {
                schemeId: scheme.id,
                pendingKeys: getDeferredKeys(scheme),
              })
            }
          />
        ))}
      </DividedList>
    </Card>
  );
}
