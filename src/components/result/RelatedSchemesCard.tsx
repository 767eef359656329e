import { useNavigation } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { findRelatedSchemes, getRelatedSchemeInputs, type EstimateRequest } from '../../engine';
import { getSchemeName, getSchemeText } from '../../i18n';
import type { StackParamList } from '../../navigation/types';
import type { Scheme } from '../../rules';
import { isSchemeAvailable, useRulesFlags } from '../../store';
import { spacing } from '../../theme';
import CategoryThumbnail from '../schemes/CategoryThumbnail';
import Card from '../ui/Card';
import DividedList from '../ui/DividedList';
import ListRow from '../ui/ListRow';

const MAX_RELATED_SCHEME_COUNT = 3;

/** Schemes that the answers of an unlikely result do not rule out. Each opens with those answers. */
export default function RelatedSchemesCard({ request }: { request: EstimateRequest }) {
  const { t } = useTranslation();
  const navigation = useNavigation<NativeStackNavigationProp<StackParamList>>();
  const disabledSchemeIds = useRulesFlags((state) => state.disabledSchemeIds);
  const schemes = findRelatedSchemes(request)
    .filter((scheme) => isSchemeAvailable(scheme, disabledSchemeIds))
    .slice(0, MAX_RELATED_SCHEME_COUNT);
  if (schemes.length === 0) return null;

  const openCalculator = (scheme: Scheme) =>
    navigation.push('Calculator', {
      schemeId: scheme.id,
      prefill: {
        inputs: getRelatedSchemeInputs(scheme, request),
        stateCode: request.state?.code ?? null,
      },
    });

  return (
    <Card title={t('result.mayStillFit')} style={styles.card}>
      <DividedList>
        {schemes.map((scheme) => (
          <ListRow
            key={scheme.id}
            leading={<CategoryThumbnail category={scheme.category} />}
            title={getSchemeName(t, scheme)}
            caption={getSchemeText(t, scheme, 'headline')}
            onPress={() => openCalculator(scheme)}
          />
        ))}
      </DividedList>
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: 0, paddingBottom: spacing.sm } });
