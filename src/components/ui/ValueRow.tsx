import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme';
import AppText from './AppText';
import { useIsNarrowLayout } from './useIsNarrowLayout';

interface ValueRowProps {
  /** Shown at the start of the line. */
  label: string;
  /** The formatted figure. */
  value: string;
  /** Emphasises the row as the sum of the rows above it. */
  isTotal?: boolean;
}

/** A label with its figure at the end of the line. A screen reader reads them together. */
export default function ValueRow({ label, value, isTotal = false }: ValueRowProps) {
  const isNarrow = useIsNarrowLayout();
  return (
    <View accessible style={!isNarrow && styles.row}>
      <AppText variant={isTotal ? 'label' : 'body'} style={!isNarrow && styles.label}>
        {label}
      </AppText>
      <AppText variant="figure" color={isTotal ? 'primary' : 'text'} style={styles.value}>
        {value}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  // A value too long to leave the label its basis wraps onto a line of its own.
  row: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.md, paddingVertical: 1 },
  label: { flexGrow: 1, flexBasis: 132 },
  value: { maxWidth: '100%' },
});
