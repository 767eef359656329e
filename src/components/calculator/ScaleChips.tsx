import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { RUPEE_SCALES } from '../../i18n';
import type { InputDef } from '../../rules';
import { isUnscaledAmount } from '../../store/calculatorDrafts';
import { formatNumber } from '../../text/numbers';
import { spacing } from '../../theme';
import Chip from '../ui/Chip';

interface ScaleChipsProps {
  /** Its range decides which scales are offered. */
  input: InputDef;
  /** The rupees typed so far. */
  value: number;
  /** Receives the scaled amount as the field's new text. */
  onSelect: (text: string) => void;
}

/** Offers "2.5 lakh" for a typed 2.5, since the number keypad has no letters. */
export default function ScaleChips({ input, value, onSelect }: ScaleChipsProps) {
  const { t } = useTranslation();
  const { min = 0, max = Infinity } = input;
  const scales = RUPEE_SCALES.filter(
    ({ sizeInr }) => value * sizeInr >= min && value * sizeInr <= max,
  );
  if (!isUnscaledAmount(value) || scales.length === 0) return null;
  return (
    <View style={styles.row}>
      {scales.map(({ name, sizeInr }) => (
        <Chip
          key={name}
          title={t(`format.scale.${name}`, { value })}
          onPress={() => onSelect(formatNumber(value * sizeInr))}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
});
