import { createContext, useContext, useRef, useState, type ReactNode } from 'react';
import { ScrollView, View, type StyleProp, type ViewStyle } from 'react-native';

import { spacing } from '../../theme';

/** When a card is taller than the viewport, its focused input decides which part shows. */
type PinRole = 'card' | 'input';

/**
 * Scrolls `view` into sight, and again after each change of layout, until the user scrolls or the
 * returned function is called.
 */
type PinView = (role: PinRole, view: View) => () => void;

const PinViewContext = createContext<PinView | null>(null);

/** Lets a focused field stay visible while the keyboard opens. Null outside a `ScrollColumn`. */
export function usePinView(): PinView | null {
  return useContext(PinViewContext);
}

function measureView(view: View, ancestor: View): Promise<{ top: number; height: number }> {
  return new Promise((resolve) =>
    view.measureLayout(ancestor, (_left, top, _width, height) => resolve({ top, height })),
  );
}

interface ScrollColumnProps {
  /** Applies to the scrolling content. */
  style: StyleProp<ViewStyle>;
  /** Can call `usePinView`. */
  children: ReactNode;
}

export default function ScrollColumn({ style, children }: ScrollColumnProps) {
  const scrollRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const pinnedViewsRef = useRef<Partial<Record<PinRole, View>>>({});
  const viewportRef = useRef({ offset: 0, height: 0 });

  const revealPinnedViews = async () => {
    const content = contentRef.current;
    const viewport = viewportRef.current;
    if (!content || viewport.height === 0) return;
    const { card, input } = pinnedViewsRef.current;
    let { offset } = viewport;
    for (const view of [card, input]) {
      if (!view) continue;
      const { top, height } = await measureView(view, content);
      const offsetShowingBottom = top + height + spacing.sm - viewport.height;
      offset = Math.min(top - spacing.sm, Math.max(offset, offsetShowingBottom));
    }
    if (offset !== viewport.offset) scrollRef.current?.scrollTo({ y: offset });
  };

  const [pinView] = useState<PinView>(() => (role: PinRole, view: View) => {
    pinnedViewsRef.current[role] = view;
    void revealPinnedViews();
    return () => {
      if (pinnedViewsRef.current[role] === view) pinnedViewsRef.current[role] = undefined;
    };
  });

  return (
    <ScrollView
      ref={scrollRef}
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      scrollEventThrottle={50}
      onScroll={({ nativeEvent }) => {
        viewportRef.current.offset = nativeEvent.contentOffset.y;
      }}
      onLayout={({ nativeEvent }) => {
        viewportRef.current.height = nativeEvent.layout.height;
        void revealPinnedViews();
      }}
      onContentSizeChange={revealPinnedViews}
      onScrollBeginDrag={() => {
        pinnedViewsRef.current = {};
      }}
    >
      <View ref={contentRef} collapsable={false} style={style}>
        <PinViewContext value={pinView}>{children}</PinViewContext>
      </View>
    </ScrollView>
  );
}
