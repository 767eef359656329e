import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, contentColumn, outlines, spacing } from '../../theme';
import { useSetFooterHeight } from '../ui/ToastHost';

/** The bar of a screen's main action. Toasts appear above it. */
export default function Footer({ children }: { children: ReactNode }) {
  const insets = useSafeAreaInsets();
  const setFooterHeight = useSetFooterHeight();
  const [height, setHeight] = useState(0);

  useFocusEffect(
    useCallback(() => {
      setFooterHeight(height);
      return () => setFooterHeight(0);
    }, [height, setFooterHeight]),
  );

  return (
    <View
      onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}
      style={[styles.footer, { paddingBottom: insets.bottom + spacing.lg }]}
    >
      <View style={styles.content}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  footer: {
    borderTopWidth: outlines.regular.borderWidth,
    borderTopColor: colors.text,
    backgroundColor: colors.surface,
    paddingTop: spacing.md,
  },
  content: { ...contentColumn, gap: spacing.md },
});
