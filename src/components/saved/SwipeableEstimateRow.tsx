import { memo, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';

import type { SavedEstimate } from '../../store';
import { colors, outlines, radii, spacing } from '../../theme';
import AppText from '../ui/AppText';
import Icon from '../ui/Icon';
import SavedEstimateRow from './SavedEstimateRow';
import { useDeleteEstimate } from './useDeleteEstimate';

/** In dp. A shorter swipe springs back. */
const DELETE_THRESHOLD = 140;
/** The delete action's text must fit the height of the row. */
const MAX_FONT_SCALE = 1.3;
const BORDER_WIDTH = outlines.regular.borderWidth;

interface SwipeableEstimateRowProps {
  /** The estimate that a press opens and a swipe deletes. */
  savedEstimate: SavedEstimate;
  /** Titles the row with the scheme, for a list of one person's estimates. */
  isLabelHidden?: boolean;
}

/** A saved estimate's card. A long swipe to the left, or a screen reader's action, deletes it. */
function SwipeableEstimateRow({ savedEstimate, isLabelHidden }: SwipeableEstimateRowProps) {
  const { t } = useTranslation();
  const { width: windowWidth } = useWindowDimensions();
  const swipeableRef = useRef<SwipeableMethods>(null);
  const deleteEstimate = useDeleteEstimate();

  const deleteRow = async () => {
    if (!(await deleteEstimate(savedEstimate.id))) swipeableRef.current?.close();
  };

  const renderDeleteAction = () => (
    <View aria-hidden style={styles.action}>
      <View style={styles.actionContent}>
        <Icon name="trash-outline" size={24} color="surfaceRaised" />
        <AppText variant="captionBold" color="surfaceRaised" maxScale={MAX_FONT_SCALE}>
          {t('saved.delete')}
        </AppText>
      </View>
    </View>
  );

  return (
    <Swipeable
      ref={swipeableRef}
      rightThreshold={DELETE_THRESHOLD}
      overshootRight={false}
      // The row must never claim a drag to the right, which is the back gesture on iOS.
      dragOffsetFromLeftEdge={windowWidth}
      renderRightActions={renderDeleteAction}
      onSwipeableWillOpen={deleteRow}
      containerStyle={styles.container}
      childrenContainerStyle={styles.card}
    >
      <SavedEstimateRow
        savedEstimate={savedEstimate}
        isLabelHidden={isLabelHidden}
        accessibilityActions={[{ name: 'delete', label: t('saved.delete') }]}
        onAccessibilityAction={({ nativeEvent }) => {
          if (nativeEvent.actionName === 'delete') void deleteRow();
        }}
      />
    </Swipeable>
  );
}

// A list renders all its cells again when its data changes.
export default memo(SwipeableEstimateRow);

const styles = StyleSheet.create({
  container: { ...outlines.regular, borderRadius: radii.card, backgroundColor: colors.surface },
  // The card's outline lies under the container's until the card slides.
  card: {
    ...outlines.regular,
    margin: -BORDER_WIDTH,
    borderRadius: radii.card,
    backgroundColor: colors.surface,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
  },
  action: {
    flex: 1,
    backgroundColor: colors.error,
    paddingRight: spacing.xl,
    alignItems: 'flex-end',
    justifyContent: 'center',
  },
  actionContent: { alignItems: 'center', gap: 2 },
});
