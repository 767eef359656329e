import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { colors, outlines, radii } from '../../theme';
import Header from '../layout/Header';
import AppText from '../ui/AppText';

/** The header is fixed, so it must leave room for the content at large text sizes. */
const MAX_FONT_SCALE = 1.3;

interface StepHeaderProps {
  /** From 1. */
  stepNumber: number;
  /** The length of the bar, from 0 to 1. */
  fraction: number;
  /** A control at the end of the row. */
  children?: ReactNode;
}

/** Shows no step count, because each answer can change it. */
export default function StepHeader({ stepNumber, fraction, children }: StepHeaderProps) {
  const { t } = useTranslation();
  return (
    <Header>
      <View aria-hidden style={styles.track}>
        <View style={[styles.bar, { width: `${fraction * 100}%` }]} />
      </View>
      <AppText variant="captionBold" maxScale={MAX_FONT_SCALE}>
        {t('finder.step', { stepNumber })}
      </AppText>
      {children}
    </Header>
  );
}

const styles = StyleSheet.create({
  track: {
    ...outlines.regular,
    flex: 1,
    height: 14,
    borderRadius: radii.full,
    backgroundColor: colors.surface,
    overflow: 'hidden',
  },
  bar: { height: '100%', backgroundColor: colors.text },
});
