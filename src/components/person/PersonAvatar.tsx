import { StyleSheet, View } from 'react-native';
import { splitGraphemes } from 'unicode-segmenter/grapheme';

import { categoryColors, outlines, radii } from '../../theme';
import AppText from '../ui/AppText';

const FILLS = Object.values(categoryColors);
const SIZE = 52;

/** The label's first character in a circle, whose colour follows from that character. */
export default function PersonAvatar({ label }: { label: string }) {
  const [initial = ''] = splitGraphemes(label.toUpperCase());
  const backgroundColor = FILLS[initial.charCodeAt(0) % FILLS.length];
  return (
    <View aria-hidden style={[styles.avatar, { backgroundColor }]}>
      <AppText variant="heading" maxScale={1}>
        {initial}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  avatar: {
    ...outlines.regular,
    width: SIZE,
    height: SIZE,
    borderRadius: radii.full,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
