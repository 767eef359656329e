import { FlatList, StyleSheet, View, type FlatListProps } from 'react-native';

import { spacing } from '../../theme';
import { useScrollContentStyle } from '../layout/Screen';

interface CardListProps<Item> extends Pick<
  FlatListProps<Item>,
  'data' | 'keyExtractor' | 'renderItem' | 'ListHeaderComponent' | 'ListFooterComponent'
> {
  /** Whether the screen has a fixed footer, which already clears the safe area. */
  hasScreenFooter?: boolean;
}

/** In viewport heights. The default of 21 mounts too many swipeable rows for a slow phone. */
const WINDOW_SIZE = 7;

function Separator() {
  return <View style={styles.separator} />;
}

/** A virtualised column of cards that fills a `Screen` with `isList`. */
export default function CardList<Item>({
  hasScreenFooter = false,
  ...listProps
}: CardListProps<Item>) {
  const contentStyle = useScrollContentStyle(hasScreenFooter);
  return (
    <FlatList
      {...listProps}
      windowSize={WINDOW_SIZE}
      keyboardShouldPersistTaps="handled"
      ItemSeparatorComponent={Separator}
      contentContainerStyle={[contentStyle, styles.content]}
      ListHeaderComponentStyle={styles.header}
      ListFooterComponentStyle={listProps.data?.length ? styles.footerAfterItems : undefined}
    />
  );
}

const styles = StyleSheet.create({
  // The list leaves `gap` out of the height of unmounted rows, which would make scrolling jump.
  content: { gap: 0 },
  header: { gap: spacing.md, marginBottom: spacing.md },
  separator: { height: spacing.md },
  footerAfterItems: { marginTop: spacing.lg },
});
