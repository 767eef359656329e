import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme';
import AppText from '../ui/AppText';

interface SectionHeadingProps {
  /** A level 2 heading. */
  title: string;
  /** A text button at the end of the line. */
  children?: ReactNode;
}

/** A heading on the canvas, between groups of cards. */
export default function SectionHeading({ title, children }: SectionHeadingProps) {
  return (
    <View style={[styles.row, children ? styles.withButton : styles.withoutButton]}>
      <AppText variant="heading" role="heading" aria-level={2}>
        {title}
      </AppText>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
  withButton: { marginTop: -spacing.xs, marginBottom: -spacing.sm },
  withoutButton: { marginTop: spacing.xs },
});
