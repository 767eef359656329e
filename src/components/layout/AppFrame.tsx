import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { KeyboardAvoidingView, StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { colors } from '../../theme';
import SheetHost from '../ui/SheetHost';
import ToastHost from '../ui/ToastHost';

/**
 * The root view. Neither iOS nor edge-to-edge Android resizes the window for the keyboard, so the
 * whole app shrinks here, once, for screens, sheets and toasts alike. The safe area is measured
 * inside it, so the bottom inset is zero while the keyboard covers the home bar.
 */
export default function AppFrame({ children }: { children: ReactNode }) {
  return (
    <GestureHandlerRootView style={styles.root}>
      <StatusBar style="dark" />
      <KeyboardAvoidingView behavior="padding" style={styles.root}>
        <SafeAreaProvider initialMetrics={initialWindowMetrics}>
          <ToastHost>
            <SheetHost>{children}</SheetHost>
          </ToastHost>
        </SafeAreaProvider>
      </KeyboardAvoidingView>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({ root: { flex: 1, backgroundColor: colors.canvas } });
