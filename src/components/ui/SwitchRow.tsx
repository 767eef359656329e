import { Pressable, StyleSheet, View } from 'react-native';

import { colors, outlines, pressedStyles, radii, spacing } from '../../theme';
import AppText from './AppText';
import Icon, { type IconName } from './Icon';
import { listRowStyle } from './ListRow';
import { useIsNarrowLayout } from './useIsNarrowLayout';

interface SwitchRowProps {
  /** The visible text and the accessible name. */
  title: string;
  /** Explains the setting, under the row. */
  description: string;
  /** Shown before the title, except in a narrow layout. */
  icon: IconName;
  /** The current value. */
  isOn: boolean;
  /** Receives the opposite of `isOn`. */
  onChange: (isOn: boolean) => void;
}

/** A row of a `list` card that is one switch. */
export default function SwitchRow({ title, description, icon, isOn, onChange }: SwitchRowProps) {
  const isNarrow = useIsNarrowLayout();
  return (
    <View style={styles.container}>
      <Pressable
        role="switch"
        aria-label={title}
        aria-checked={isOn}
        onPress={() => onChange(!isOn)}
        style={({ pressed }) => [
          listRowStyle,
          isNarrow && styles.stack,
          pressed && pressedStyles.flat,
        ]}
      >
        {!isNarrow && <Icon name={icon} size={24} />}
        <AppText variant="label" style={!isNarrow && styles.title}>
          {title}
        </AppText>
        <View style={[styles.track, isOn && styles.trackOn]}>
          <View style={styles.thumb}>{isOn && <Icon name="checkmark" size={16} />}</View>
        </View>
      </Pressable>
      <AppText variant="caption" color="textSecondary">
        {description}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { paddingBottom: spacing.md },
  stack: { flexDirection: 'column', alignItems: 'flex-start' },
  title: { flex: 1 },
  track: {
    ...outlines.regular,
    width: 52,
    padding: 2,
    borderRadius: radii.full,
    backgroundColor: colors.surfaceDisabled,
  },
  trackOn: { backgroundColor: colors.primary, alignItems: 'flex-end' },
  thumb: {
    ...outlines.regular,
    width: 24,
    height: 24,
    borderRadius: radii.full,
    backgroundColor: colors.surfaceRaised,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
