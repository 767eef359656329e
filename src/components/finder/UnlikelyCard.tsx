import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';

import type { EstimatedMatch } from '../../engine/finder';
import { getSchemeName, translateMessage } from '../../i18n';
import type { Scheme } from '../../rules';
import { pressedStyles, spacing } from '../../theme';
import AppText from '../ui/AppText';
import Card from '../ui/Card';
import DividedList from '../ui/DividedList';
import Icon from '../ui/Icon';
import IconText from '../ui/IconText';
import ListRow from '../ui/ListRow';

function UnlikelyRow({ scheme, estimate, onPress }: EstimatedMatch & { onPress: () => void }) {
  const { t } = useTranslation();
  return (
    <Pressable
      role="button"
      onPress={onPress}
      style={({ pressed }) => [styles.row, pressed && pressedStyles.flat]}
    >
      <View style={styles.text}>
        <AppText variant="label">{getSchemeName(t, scheme)}</AppText>
        {estimate.exclusionReasons.map((reason) => (
          <IconText
            key={reason.key}
            icon="close-circle"
            iconColor="error"
            variant="caption"
            text={translateMessage(t, reason)}
          />
        ))}
      </View>
      <Icon name="chevron-forward" />
    </Pressable>
  );
}

interface UnlikelyCardProps {
  /** Nothing is rendered when this is empty. */
  matches: EstimatedMatch[];
  /** Whether the reasons show before the user opens or closes the card. */
  isExpandedByDefault: boolean;
  /** Receives the scheme of the pressed row. */
  onOpenResult: (scheme: Scheme) => void;
}

/** The schemes that the answers rule out, each with its failed conditions. */
export default function UnlikelyCard({
  matches,
  isExpandedByDefault,
  onOpenResult,
}: UnlikelyCardProps) {
  const { t } = useTranslation();
  const [isExpandedByUser, setIsExpandedByUser] = useState<boolean | null>(null);
  const isExpanded = isExpandedByUser ?? isExpandedByDefault;
  if (matches.length === 0) return null;
  return (
    <Card variant="list">
      <DividedList>
        <ListRow
          title={t('finder.unlikelyCount', { count: matches.length })}
          trailingIcon={isExpanded ? 'chevron-up' : 'chevron-down'}
          isExpanded={isExpanded}
          onPress={() => setIsExpandedByUser(!isExpanded)}
        />
        {isExpanded &&
          matches.map((match) => (
            <UnlikelyRow
              key={match.scheme.id}
              {...match}
              onPress={() => onOpenResult(match.scheme)}
            />
          ))}
      </DividedList>
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: spacing.md, flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flex: 1, gap: spacing.xs },
});
