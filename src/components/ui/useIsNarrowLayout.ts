import { useWindowDimensions } from 'react-native';

/** The line width, in dp at normal text size, below which side-by-side text no longer fits. */
const MIN_ROW_WIDTH = 300;

/** Whether large text leaves so little width that rows must stack. */
export function useIsNarrowLayout(minRowWidth = MIN_ROW_WIDTH): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < minRowWidth;
}
