import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet } from 'react-native';

import type { Situation } from '../../rules';
import { colors, pressedStyles, shadows, spacing } from '../../theme';
import CategoryThumbnail from '../schemes/CategoryThumbnail';
import AppText from '../ui/AppText';
import { cardStyle } from '../ui/Card';
import CheckboxIcon from '../ui/CheckboxIcon';
import { useIsNarrowLayout } from '../ui/useIsNarrowLayout';
import { getSituationLabel } from './finderText';

/** Above this, a long Tamil word pushes the checkbox out of a 320 dp row. */
const MAX_FONT_SCALE = 1.5;

interface SituationOptionProps {
  /** Gives the label and the thumbnail. */
  situation: Situation;
  /** Checks the box and highlights the row. */
  isSelected: boolean;
  /** The caller toggles the selection. */
  onPress: () => void;
}

export default function SituationOption({ situation, isSelected, onPress }: SituationOptionProps) {
  const { t } = useTranslation();
  const isNarrow = useIsNarrowLayout();
  const label = getSituationLabel(t, situation);
  return (
    <Pressable
      role="checkbox"
      aria-label={label}
      aria-checked={isSelected}
      onPress={onPress}
      style={({ pressed }) => [
        styles.option,
        isSelected && styles.selected,
        pressed && pressedStyles.flat,
      ]}
    >
      {!isNarrow && (
        <CategoryThumbnail category={situation.category} illustration={situation.illustration} />
      )}
      <AppText variant="label" maxScale={MAX_FONT_SCALE} style={styles.label}>
        {label}
      </AppText>
      <CheckboxIcon isChecked={isSelected} />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  option: {
    ...cardStyle,
    padding: spacing.sm + 2,
    paddingHorizontal: spacing.md,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
  selected: { ...shadows.button, backgroundColor: colors.positiveFill },
  label: { flex: 1 },
});
