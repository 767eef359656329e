import { createContext, useContext, useState, type ReactNode } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig, type ToastConfigParams } from 'react-native-toast-message';

import { colors, contentColumn, radii, spacing } from '../../theme';
import AppText from './AppText';
import TextButton from './TextButton';

const TOAST_TYPE = 'message';
const DEFAULT_DURATION_MS = 3000;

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

const SetFooterHeightContext = createContext<(height: number) => void>(() => {
  throw new Error('Footer must be rendered inside ToastHost');
});

/** Lets the focused screen keep toasts clear of its footer. */
export function useSetFooterHeight() {
  return useContext(SetFooterHeightContext);
}

/** Draws toasts above `children`. */
export default function ToastHost({ children }: { children: ReactNode }) {
  const insets = useSafeAreaInsets();
  const [footerHeight, setFooterHeight] = useState(0);
  // The library fixes its offset when a toast is shown, but a toast can outlast its screen.
  const bottom = Math.max(footerHeight, insets.bottom) + spacing.md;
  return (
    <SetFooterHeightContext value={setFooterHeight}>
      {children}
      <View style={[styles.anchor, { bottom }]}>
        <Toast
          config={TOAST_CONFIG}
          position="bottom"
          bottomOffset={0}
          avoidKeyboard={false}
          swipeable={false}
        />
      </View>
    </SetFooterHeightContext>
  );
}

const styles = StyleSheet.create({
  anchor: { position: 'absolute', top: 0, left: 0, right: 0, pointerEvents: 'box-none' },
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
