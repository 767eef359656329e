import {
  useBottomSheet,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
} from '@gorhom/bottom-sheet';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';
import Animated, { Extrapolation, interpolate, useAnimatedStyle } from 'react-native-reanimated';

import { colors, outlines, radii, spacing } from '../../theme';
import { useIsTapGuardActive } from './useIsTapGuardActive';

// These replace the library's parts, whose accessibility labels are fixed English text.

const BACKDROP_OPACITY = 0.55;

export function SheetBackdrop({ animatedIndex, style }: BottomSheetBackdropProps) {
  const { t } = useTranslation();
  const { close } = useBottomSheet();
  const isTapGuardActive = useIsTapGuardActive();
  const fadeStyle = useAnimatedStyle(() => ({
    opacity: interpolate(animatedIndex.get(), [-1, 0], [0, BACKDROP_OPACITY], Extrapolation.CLAMP),
  }));
  // The second tap of a double tap lands here while the sheet is still opening.
  const closeIfOpened = () => {
    if (!isTapGuardActive) close();
  };
  return (
    <Animated.View style={[style, styles.backdrop, fadeStyle]}>
      <Pressable
        role="button"
        aria-label={t('common.close')}
        onPress={closeIfOpened}
        style={StyleSheet.absoluteFill}
      />
    </Animated.View>
  );
}

export function SheetBackground({ style }: BottomSheetBackgroundProps) {
  return <View style={[style, styles.background]} />;
}

export function SheetHandle() {
  return <View style={styles.handle} />;
}

const styles = StyleSheet.create({
  backdrop: { backgroundColor: colors.text },
  background: {
    ...outlines.regular,
    borderBottomWidth: 0,
    borderTopLeftRadius: radii.featured,
    borderTopRightRadius: radii.featured,
    backgroundColor: colors.surface,
    pointerEvents: 'none',
  },
  handle: {
    alignSelf: 'center',
    width: 44,
    height: 5,
    marginVertical: spacing.md,
    borderRadius: radii.full,
    backgroundColor: colors.textSecondary,
  },
});
