import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { contentColumn, MIN_TOUCH_SIZE, spacing } from '../../theme';
import IconButton from '../ui/IconButton';

interface HeaderProps {
  /** Replaces the Back button. */
  leading?: ReactNode;
  /** Controls at the end of the row. */
  children?: ReactNode;
}

function BackButton() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return <IconButton icon="arrow-back" label={t('common.back')} onPress={navigation.goBack} />;
}

export default function Header({ leading, children }: HeaderProps) {
  return (
    <View style={styles.header}>
      {leading ?? <BackButton />}
      <View style={styles.actions}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    ...contentColumn,
    minHeight: spacing.md + MIN_TOUCH_SIZE + spacing.sm,
    paddingTop: spacing.md,
    paddingBottom: spacing.sm,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
  },
  actions: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: spacing.sm,
  },
});
