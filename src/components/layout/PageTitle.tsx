import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme';
import AppText from '../ui/AppText';
import { useIsNarrowLayout } from '../ui/useIsNarrowLayout';

/** Below this width, a picture would leave too little room for a long word of the title. */
const MIN_WIDTH_FOR_PICTURE = 340;

interface PageTitleProps {
  /** The screen's level 1 heading. */
  title: string;
  /** A line under the title. */
  subtitle?: string;
  /** A picture before the title. The title is smaller beside it. */
  leading?: ReactNode;
  /** A picture after the title. */
  trailing?: ReactNode;
}

export default function PageTitle({ title, subtitle, leading, trailing }: PageTitleProps) {
  const isPictureVisible = !useIsNarrowLayout(MIN_WIDTH_FOR_PICTURE);
  return (
    <View style={styles.row}>
      {isPictureVisible && leading}
      <View style={styles.text}>
        <AppText variant={leading ? 'subtitle' : 'title'} role="heading" aria-level={1}>
          {title}
        </AppText>
        {subtitle ? <AppText variant="captionBold">{subtitle}</AppText> : null}
      </View>
      {isPictureVisible && trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flex: 1, gap: 2 },
});
