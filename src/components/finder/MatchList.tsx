import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';

import {
  hasEstimate,
  type EstimatedMatch,
  type Match,
  type PendingMatch,
} from '../../engine/finder';
import { getSchemeName, getSchemeText } from '../../i18n';
import type { Scheme } from '../../rules';
import { pressedStyles, spacing } from '../../theme';
import EligibilityBadge from '../result/EligibilityBadge';
import BenefitRow, { MIN_WIDTH_FOR_THUMBNAIL } from '../schemes/BenefitRow';
import CategoryThumbnail from '../schemes/CategoryThumbnail';
import PeriodBadge from '../schemes/PeriodBadge';
import AppText from '../ui/AppText';
import Badge, { BadgeRow } from '../ui/Badge';
import Card from '../ui/Card';
import DividedList from '../ui/DividedList';
import Icon from '../ui/Icon';
import { useIsNarrowLayout } from '../ui/useIsNarrowLayout';

function EstimatedRow({ scheme, estimate, onPress }: EstimatedMatch & { onPress: () => void }) {
  const { t } = useTranslation();
  return (
    <BenefitRow
      category={scheme.category}
      title={getSchemeName(t, scheme)}
      caption={getSchemeText(t, scheme, 'shortName')}
      amountInr={estimate.amountInr}
      amountPeriod={estimate.amountPeriod}
      onPress={onPress}
    >
      <BadgeRow>
        <EligibilityBadge eligibility={estimate.eligibility} />
        {estimate.confidence === 'low' && (
          <Badge tone="info" icon="cellular" text={t('result.confidence.low')} />
        )}
        <PeriodBadge scheme={scheme} />
      </BadgeRow>
    </BenefitRow>
  );
}

function PendingRow({ scheme, pendingKeys }: PendingMatch) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isNarrow = useIsNarrowLayout(MIN_WIDTH_FOR_THUMBNAIL);
  return (
    <Pressable
      role="button"
      onPress={() => navigation.navigate('FinderFollowUp', { schemeId: scheme.id, pendingKeys })}
      style={({ pressed }) => [styles.pending, pressed && pressedStyles.flat]}
    >
      <View style={styles.row}>
        {!isNarrow && <CategoryThumbnail category={scheme.category} />}
        <View style={styles.text}>
          <AppText variant="label">{getSchemeName(t, scheme)}</AppText>
          <AppText variant="captionBold" color="primary">
            {t('finder.answerMore', { count: pendingKeys.length })}
          </AppText>
        </View>
        <Icon name="chevron-forward" />
      </View>
      <PeriodBadge scheme={scheme} />
    </Pressable>
  );
}

interface MatchListProps {
  /** Nothing is rendered when this is empty. */
  matches: Match[];
  /** Called for a match with an estimate. A pending match opens its follow-up. */
  onOpenResult: (scheme: Scheme) => void;
}

export default function MatchList({ matches, onOpenResult }: MatchListProps) {
  if (matches.length === 0) return null;
  return (
    <Card variant="list">
      <DividedList>
        {matches.map((match) =>
          hasEstimate(match) ? (
            <EstimatedRow
              key={match.scheme.id}
              {...match}
              onPress={() => onOpenResult(match.scheme)}
            />
          ) : (
            <PendingRow key={match.scheme.id} {...match} />
          ),
        )}
      </DividedList>
    </Card>
  );
}

const styles = StyleSheet.create({
  pending: { paddingVertical: spacing.md, gap: spacing.sm },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flex: 1, gap: 2 },
});
