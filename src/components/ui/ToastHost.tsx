import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig, type ToastConfigParams } from 'react-native-toast-message';

import { colors, contentColumn, radii, spacing } from '../../theme';
import AppText from './AppText';
import TextButton from './TextButton';

const TOAST_TYPE = 'message';
const DEFAULT_DURATION_MS = 3000;
/** Clears a screen's footer. */
const BOTTOM_OFFSET = 96;

interface ToastContent {
  text: string;
  action?: { title: string; onPress: () => void };
}

/** Replaces the current toast, and has the screen reader announce the new one. */
export function showToast(content: ToastContent, durationMs = DEFAULT_DURATION_MS) {
  Toast.show({ type: TOAST_TYPE, props: content, visibilityTime: durationMs });
  AccessibilityInfo.announceForAccessibility(content.text);
}

export function hideToast() {
  Toast.hide();
}

function renderToast({ props: { text, action }, isVisible }: ToastConfigParams<ToastContent>) {
  // The library only moves a hidden toast off screen, where a screen reader would still reach it.
  if (!isVisible) return null;
  return (
    <View style={contentColumn}>
      <View style={styles.toast}>
        <AppText variant="bodyBold" color="surface">
          {text}
        </AppText>
        {action && <TextButton title={action.title} color="accent" onPress={action.onPress} />}
      </View>
    </View>
  );
}

const TOAST_CONFIG: ToastConfig = { [TOAST_TYPE]: renderToast, success: () => null };

export default function ToastHost() {
  const insets = useSafeAreaInsets();
  return (
    <Toast
      config={TOAST_CONFIG}
      position="bottom"
      bottomOffset={insets.bottom + BOTTOM_OFFSET}
      avoidKeyboard={false}
      swipeable={false}
    />
  );
}

const styles = StyleSheet.create({
  toast: {
    minHeight: 56,
    borderRadius: radii.button,
    backgroundColor: colors.text,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.lg,
  },
});
