import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme';
import AppText from '../ui/AppText';
import Card from '../ui/Card';
import { describeTotals, type NamedBenefitItem } from './describeTotals';

export default function TotalsCard({ items }: { items: readonly NamedBenefitItem[] }) {
  const { t } = useTranslation();
  const { totals, omissions } = describeTotals(t, items);
  if (totals.length === 0 && omissions.length === 0) return null;
  return (
    <Card variant="dark">
      {totals.length > 0 && (
        <View style={styles.totals}>
          {totals.map(({ label, amount }) => (
            <View key={label} accessible style={styles.total}>
              <AppText variant="caption" color="surface">
                {label}
              </AppText>
              <AppText variant="subtitle" color="accent">
                {amount}
              </AppText>
            </View>
          ))}
        </View>
      )}
      {omissions.map((text) => (
        <AppText key={text} variant="caption" color="divider">
          {text}
        </AppText>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  totals: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.xl, rowGap: spacing.sm },
  total: { maxWidth: '100%' },
});
