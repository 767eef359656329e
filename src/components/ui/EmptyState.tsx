import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, outlines, radii, shadows, spacing } from '../../theme';
import AppText from './AppText';
import Card from './Card';
import Icon, { type IconName } from './Icon';

interface EmptyStateProps {
  /** Shown in a tile above the title. */
  icon: IconName;
  /** A level 2 heading. */
  title: string;
  /** Says what to do next. */
  body: string;
  /** Buttons for the next step. */
  children?: ReactNode;
}

export default function EmptyState({ icon, title, body, children }: EmptyStateProps) {
  return (
    <Card style={styles.card}>
      <View style={styles.tile}>
        <Icon name={icon} size={36} />
      </View>
      <AppText variant="heading" role="heading" aria-level={2} style={styles.text}>
        {title}
      </AppText>
      <AppText color="textSecondary" style={styles.text}>
        {body}
      </AppText>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: spacing.xl, gap: spacing.md },
  tile: {
    ...outlines.regular,
    ...shadows.button,
    width: 76,
    height: 76,
    marginBottom: spacing.xs,
    borderRadius: radii.card,
    backgroundColor: colors.accent,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    transform: [{ rotate: '-6deg' }],
  },
  text: { textAlign: 'center' },
});
