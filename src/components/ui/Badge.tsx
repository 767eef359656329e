import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, outlines, radii, spacing } from '../../theme';
import AppText from './AppText';
import Icon, { type IconName } from './Icon';

export const TONE_FILLS = {
  positive: colors.positiveFill,
  warning: colors.warningFill,
  negative: colors.negativeFill,
  info: colors.infoFill,
  neutral: colors.surfaceRaised,
};

export type Tone = keyof typeof TONE_FILLS;

interface BadgeProps {
  /** Wraps when it is wider than the row. */
  text: string;
  /** The fill. The text and icon must carry the meaning without it. */
  tone: Tone;
  /** Shown before the text. */
  icon?: IconName;
}

export default function Badge({ text, tone, icon }: BadgeProps) {
  return (
    <View style={[styles.badge, { backgroundColor: TONE_FILLS[tone] }]}>
      {icon && <Icon name={icon} size={14} />}
      <AppText variant="badge">{text}</AppText>
    </View>
  );
}

export function BadgeRow({ children }: { children: ReactNode }) {
  return <View style={styles.row}>{children}</View>;
}

const styles = StyleSheet.create({
  badge: {
    ...outlines.thin,
    maxWidth: '100%',
    alignSelf: 'flex-start',
    borderRadius: radii.input,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
  },
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm - 2 },
});
