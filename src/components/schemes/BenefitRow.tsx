import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Pressable,
  StyleSheet,
  useWindowDimensions,
  View,
  type PressableProps,
} from 'react-native';

import type { AmountPeriod, Category } from '../../rules';
import { formatRupees } from '../../text/numbers';
import { pressedStyles, spacing } from '../../theme';
import AppText from '../ui/AppText';
import { useIsNarrowLayout } from '../ui/useIsNarrowLayout';
import CategoryThumbnail from './CategoryThumbnail';

/** Below this width, a thumbnail would push the amount under the names. */
export const MIN_WIDTH_FOR_THUMBNAIL = 340;
/** In dp at normal text size. A narrower column would break a Tamil word. */
const NAMES_BASIS = 136;

interface BenefitRowProps extends Pick<
  PressableProps,
  'onPress' | 'accessibilityActions' | 'onAccessibilityAction'
> {
  /** Selects the thumbnail. Undefined for a scheme that has left the pack. */
  category: Category | undefined;
  /** The scheme's name or the estimate's label. */
  title: string;
  /** A line under the title. */
  caption: string;
  /** Shown at the end of the row. */
  amountInr: number;
  /** Shown under the amount. */
  amountPeriod: AmountPeriod;
  /** Badges under the row. */
  children?: ReactNode;
}

/** A scheme with its amount, as a row of a `list` card. Its text is its accessible name. */
export default function BenefitRow({
  category,
  title,
  caption,
  amountInr,
  amountPeriod,
  children,
  ...pressableProps
}: BenefitRowProps) {
  const { t } = useTranslation();
  const { fontScale } = useWindowDimensions();
  const isNarrow = useIsNarrowLayout(MIN_WIDTH_FOR_THUMBNAIL);
  return (
    <Pressable
      role="button"
      style={({ pressed }) => [styles.container, pressed && pressedStyles.flat]}
      {...pressableProps}
    >
      <View style={styles.row}>
        {!isNarrow && <CategoryThumbnail category={category} />}
        <View style={styles.text}>
          <View style={[styles.names, { flexBasis: NAMES_BASIS * fontScale }]}>
            <AppText variant="label">{title}</AppText>
            <AppText variant="caption" color="textSecondary">
              {caption}
            </AppText>
          </View>
          <View style={styles.amount}>
            <AppText variant="figure">{formatRupees(amountInr)}</AppText>
            <AppText variant="caption" color="textSecondary">
              {t(`common.period.${amountPeriod}`)}
            </AppText>
          </View>
        </View>
      </View>
      {children}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  container: { paddingVertical: spacing.md, gap: spacing.sm },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  // The amount wraps under the names when it would leave them less than their basis.
  text: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: spacing.sm,
  },
  names: { flexGrow: 1, flexShrink: 1, gap: 2 },
  amount: { maxWidth: '100%', alignItems: 'flex-end' },
});
