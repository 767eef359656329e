import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';

import { getOfficialName, getSchemeName, getSchemeText } from '../../i18n';
import type { Scheme } from '../../rules';
import { useIsSchemeAvailable } from '../../store';
import { pressedStyles, spacing } from '../../theme';
import AppText from '../ui/AppText';
import Badge, { BadgeRow } from '../ui/Badge';
import { cardStyle } from '../ui/Card';
import Icon from '../ui/Icon';
import PeriodBadge from './PeriodBadge';

/** A scheme in a list. A screen reader reads all of its text as the button's name. */
export default function SchemeCard({ scheme }: { scheme: Scheme }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isAvailable = useIsSchemeAvailable(scheme);
  return (
    <Pressable
      role="button"
      onPress={() => navigation.navigate('SchemeDetail', { schemeId: scheme.id })}
      style={({ pressed }) => [cardStyle, pressed && pressedStyles.flat]}
    >
      <View style={styles.titleRow}>
        <View style={styles.names}>
          <AppText variant="heading">{getSchemeName(t, scheme)}</AppText>
          <AppText variant="caption" color="textSecondary">
            {getOfficialName(t, scheme)}
          </AppText>
        </View>
        <Icon name="chevron-forward" size={22} />
      </View>
      <AppText>{getSchemeText(t, scheme, 'summary')}</AppText>
      {isAvailable ? (
        <BadgeRow>
          <Badge tone="positive" text={getSchemeText(t, scheme, 'headline')} />
          {scheme.stateDependent && (
            <Badge tone="info" icon="location-outline" text={t('schemes.stateVaries')} />
          )}
          <PeriodBadge scheme={scheme} />
        </BadgeRow>
      ) : (
        <Badge tone="negative" icon="pause-circle-outline" text={t('schemes.unavailable')} />
      )}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  titleRow: { flexDirection: 'row', gap: spacing.xs },
  names: { flex: 1, gap: 2 },
});
