import { BottomSheetModal, BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { useEffect, useEffectEvent, useLayoutEffect, useRef, type ReactNode } from 'react';
import { AccessibilityInfo, BackHandler, Keyboard, StyleSheet, Text, View } from 'react-native';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';

import { ANIMATION_DURATION_MS, contentColumn, spacing } from '../../theme';
import AppText from './AppText';
import { useOpenSheetRegistration } from './SheetHost';
import { SheetBackdrop, SheetBackground, SheetHandle } from './SheetParts';

const FULL_HEIGHT_SNAP_POINTS = ['100%'];
const ANIMATION_CONFIG = { duration: ANIMATION_DURATION_MS };

interface SheetProps {
  /** The heading and the accessible name. */
  title: string;
  /** Called for a swipe down, the backdrop or Back. The owner must then unmount the sheet. */
  onClose: () => void;
  /** Fixed above the scrolling content, such as a search field. It makes the sheet full height. */
  toolbar?: ReactNode;
  /** Rendered outside the navigator, so it cannot call `useNavigation`. */
  children: ReactNode;
}

/**
 * A bottom sheet that is open while it is mounted. It stays above the keyboard because the whole
 * app shrinks to the space above it (see `AppFrame`).
 */
export default function Sheet({ title, onClose, toolbar, children }: SheetProps) {
  const modalRef = useRef<BottomSheetModal>(null);
  const titleRef = useRef<Text>(null);
  const isMountedRef = useRef(false);
  const insets = useSafeAreaInsets();
  const frame = useSafeAreaFrame();
  const topInset = insets.top + spacing.xxl;
  const closeOnBackPress = useEffectEvent(onClose);
  useOpenSheetRegistration();

  // Dismissing before the modal unmounts also removes a sheet that has not started to open.
  useLayoutEffect(() => {
    const modal = modalRef.current;
    isMountedRef.current = true;
    Keyboard.dismiss();
    modal?.present();
    return () => {
      isMountedRef.current = false;
      modal?.dismiss();
    };
  }, []);

  useEffect(() => {
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      closeOnBackPress();
      return true;
    });
    return () => subscription.remove();
  }, []);

  // The closing animation outlives this component. Its end must not close a newer sheet.
  const handleDismiss = () => {
    if (isMountedRef.current) onClose();
  };

  const focusTitle = (index: number) => {
    if (index === 0 && titleRef.current) {
      AccessibilityInfo.sendAccessibilityEvent(titleRef.current, 'focus');
    }
  };

  const heading = (
    <AppText ref={titleRef} variant="heading" role="heading" aria-level={2} style={styles.title}>
      {title}
    </AppText>
  );

  return (
    <BottomSheetModal
      ref={modalRef}
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
      topInset={topInset}
      enableDynamicSizing={!toolbar}
      // Without this, a tall sheet does not follow the container when the keyboard opens.
      maxDynamicContentSize={frame.height - topInset}
      snapPoints={toolbar ? FULL_HEIGHT_SNAP_POINTS : undefined}
      animationConfigs={ANIMATION_CONFIG}
      backdropComponent={SheetBackdrop}
      backgroundComponent={SheetBackground}
      handleComponent={SheetHandle}
      onChange={focusTitle}
      onDismiss={handleDismiss}
    >
      <View
        collapsable={false}
        role="dialog"
        aria-label={title}
        aria-modal
        onAccessibilityEscape={onClose}
        style={styles.dialog}
      >
        {toolbar && (
          <View style={[styles.column, styles.toolbar]}>
            {heading}
            {toolbar}
          </View>
        )}
        <BottomSheetScrollView keyboardShouldPersistTaps="handled">
          <View style={[styles.column, { paddingBottom: insets.bottom + spacing.lg }]}>
            {!toolbar && heading}
            {children}
          </View>
        </BottomSheetScrollView>
      </View>
    </BottomSheetModal>
  );
}

const styles = StyleSheet.create({
  dialog: { flex: 1 },
  column: { ...contentColumn, paddingHorizontal: 20, gap: spacing.md },
  toolbar: { paddingBottom: spacing.sm },
  title: { flexShrink: 0 },
});
