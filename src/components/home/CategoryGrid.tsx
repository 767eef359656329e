import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';

import { CATEGORIES, getCategorySchemes } from '../../rules';
import { categoryColors, pressedStyles, spacing } from '../../theme';
import AppText from '../ui/AppText';
import { cardStyle } from '../ui/Card';
import Illustration from '../ui/Illustration';
import { useIsNarrowLayout } from '../ui/useIsNarrowLayout';

/** Below this width, a half-width tile needs smaller type for a long name. */
const MIN_WIDTH_FOR_BODY_TYPE = 360;

export default function CategoryGrid() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isNarrow = useIsNarrowLayout();
  const isCompact = useIsNarrowLayout(MIN_WIDTH_FOR_BODY_TYPE) && !isNarrow;
  return (
    <View style={styles.grid}>
      {CATEGORIES.map((category) => {
        const name = t(`schemes.category.${category}`);
        const countText = t('schemes.schemeCount', { count: getCategorySchemes(category).length });
        return (
          <Pressable
            key={category}
            role="button"
            aria-label={`${name}, ${countText}`}
            onPress={() => navigation.navigate('Category', { category })}
            style={({ pressed }) => [
              styles.tile,
              { backgroundColor: categoryColors[category], flexBasis: isNarrow ? '100%' : '40%' },
              pressed && pressedStyles.flat,
            ]}
          >
            <Illustration name={category} size={54} />
            <AppText variant={isCompact ? 'captionBold' : 'bodyBold'}>{name}</AppText>
            <AppText variant="caption" color="textSecondary">
              {countText}
            </AppText>
          </Pressable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
  tile: { ...cardStyle, flexGrow: 1, padding: spacing.md, gap: 2 },
});
