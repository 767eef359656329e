import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { colors, spacing } from '../../theme';
import AppText from '../ui/AppText';
import Card from '../ui/Card';

/** Shown while saved estimates are being read. */
export default function LoadingCard() {
  const { t } = useTranslation();
  return (
    <Card accessible aria-busy aria-label={t('saved.loading')} style={styles.card}>
      <ActivityIndicator aria-hidden color={colors.primary} />
      <AppText variant="bodyBold">{t('saved.loading')}</AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
});
