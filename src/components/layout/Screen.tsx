import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, contentColumn, spacing } from '../../theme';
import ScrollColumn from '../ui/ScrollColumn';
import { useIsTapGuardActive } from '../ui/useIsTapGuardActive';
import Footer from './Footer';

interface ScreenProps {
  /** Fixed at the top, usually a `Header`. */
  header?: ReactNode;
  /** The main action, fixed above the keyboard and the safe area. It needs the navigator. */
  footer?: ReactNode;
  /** The content is a list that scrolls by itself, with `useScrollContentStyle`. */
  isList?: boolean;
  /** The content between the header and the footer. */
  children: ReactNode;
}

/** The container style of a screen's scrolling content. */
export function useScrollContentStyle(hasFooter: boolean) {
  const insets = useSafeAreaInsets();
  return [styles.content, { paddingBottom: spacing.xl + (hasFooter ? 0 : insets.bottom) }];
}

export default function Screen({ header, footer, isList = false, children }: ScreenProps) {
  const insets = useSafeAreaInsets();
  const isTapGuardActive = useIsTapGuardActive();
  const contentStyle = useScrollContentStyle(Boolean(footer));
  const insetStyle = {
    paddingTop: insets.top,
    paddingLeft: insets.left,
    paddingRight: insets.right,
  };
  return (
    <View
      pointerEvents={isTapGuardActive ? 'box-only' : 'auto'}
      style={[styles.screen, insetStyle]}
    >
      {header}
      {isList ? children : <ScrollColumn style={contentStyle}>{children}</ScrollColumn>}
      {footer && <Footer>{footer}</Footer>}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.canvas },
  content: { ...contentColumn, paddingTop: spacing.xs, gap: spacing.md },
});
