import { createContext, useContext, useRef, useState, type ReactNode } from 'react';
import { ScrollView, View, type StyleProp, type ViewStyle } from 'react-native';

import { spacing } from '../../theme';

/**
 * Scrolls `view` into sight, and again after each change of layout, until the user scrolls or the
 * returned function is called.
 */
type PinView = (view: View) => () => void;

const PinViewContext = createContext<PinView | null>(null);

/** Lets a focused field stay visible while the keyboard opens. Null outside a `ScrollColumn`. */
export function usePinView(): PinView | null {
  return useContext(PinViewContext);
}

interface ScrollColumnProps {
  style: StyleProp<ViewStyle>;
  children: ReactNode;
}

export default function ScrollColumn({ style, children }: ScrollColumnProps) {
  const scrollRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const pinnedViewRef = useRef<View | null>(null);
  const viewportRef = useRef({ offset: 0, height: 0 });

  const revealPinnedView = () => {
    if (!contentRef.current || viewportRef.current.height === 0) return;
    pinnedViewRef.current?.measureLayout(contentRef.current, (_left, top, _width, height) => {
      const viewport = viewportRef.current;
      const offsetShowingBottom = top + height + spacing.sm - viewport.height;
      const offset = Math.min(top - spacing.sm, Math.max(viewport.offset, offsetShowingBottom));
      if (offset !== viewport.offset) scrollRef.current?.scrollTo({ y: offset });
    });
  };

  const [pinView] = useState<PinView>(() => (view: View) => {
    pinnedViewRef.current = view;
    revealPinnedView();
    return () => {
      if (pinnedViewRef.current === view) pinnedViewRef.current = null;
    };
  });

  return (
    <ScrollView
      ref={scrollRef}
      keyboardShouldPersistTaps="handled"
      scrollEventThrottle={50}
      onScroll={({ nativeEvent }) => {
        viewportRef.current.offset = nativeEvent.contentOffset.y;
      }}
      onLayout={({ nativeEvent }) => {
        viewportRef.current.height = nativeEvent.layout.height;
        revealPinnedView();
      }}
      onContentSizeChange={revealPinnedView}
      onScrollBeginDrag={() => {
        pinnedViewRef.current = null;
      }}
    >
      <View ref={contentRef} collapsable={false} style={style}>
        <PinViewContext value={pinView}>{children}</PinViewContext>
      </View>
    </ScrollView>
  );
}
