import { useEffect } from 'react';
import { useSharedValue, withTiming } from 'react-native-reanimated';

import { ANIMATION_DURATION_MS } from '../../theme';

/** Runs from 0 to 1 once, on mount. With reduced motion on, Reanimated jumps to 1. */
export function useEntranceProgress() {
  const progress = useSharedValue(0);
  useEffect(() => {
    progress.set(withTiming(1, { duration: ANIMATION_DURATION_MS }));
  }, [progress]);
  return progress;
}
