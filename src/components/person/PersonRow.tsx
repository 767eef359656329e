import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { formatRelativeDate } from '../../i18n';
import { spacing } from '../../theme';
import Card from '../ui/Card';
import ListRow from '../ui/ListRow';
import { useCurrentDate } from '../useCurrentDate';
import PersonAvatar from './PersonAvatar';

/** Only primitives, since each change to the estimates rebuilds every `Person`. */
interface PersonRowProps {
  /** The result of `getPersonKey(label)`. */
  personKey: string;
  /** As typed on the person's newest estimate. */
  label: string;
  /** Includes earlier estimates of the same scheme. */
  estimateCount: number;
  /** The latest `updatedAt` of the person's estimates. */
  updatedAt: string;
}

function PersonRow({ personKey, label, estimateCount, updatedAt }: PersonRowProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const date = formatRelativeDate(t, updatedAt, useCurrentDate());
  return (
    <Card variant="list" style={styles.card}>
      <ListRow
        leading={<PersonAvatar label={label} />}
        title={label}
        caption={`${t('saved.estimateCount', { count: estimateCount })} · ${date}`}
        onPress={() => navigation.navigate('Person', { personKey })}
      />
    </Card>
  );
}

export default memo(PersonRow);

const styles = StyleSheet.create({ card: { paddingVertical: spacing.sm } });
