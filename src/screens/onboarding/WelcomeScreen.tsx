import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import Header from '../../components/layout/Header';
import PageTitle from '../../components/layout/PageTitle';
import Screen from '../../components/layout/Screen';
import Wordmark from '../../components/layout/Wordmark';
import CategoryThumbnail from '../../components/schemes/CategoryThumbnail';
import DisclaimerCard from '../../components/settings/DisclaimerCard';
import LanguageSheet from '../../components/settings/LanguageSheet';
import { useLanguageName } from '../../components/settings/useLanguageName';
import AppText from '../../components/ui/AppText';
import Button from '../../components/ui/Button';
import Chip from '../../components/ui/Chip';
import type { ScreenProps } from '../../navigation/types';
import { spacing } from '../../theme';

const MAX_TILE_SIZE = 150;
const TILE_WIDTH_RATIO = 0.29;
/** On a short screen the tiles shrink, so that the disclaimer starts above the footer. */
const TILE_HEIGHT_RATIO = 0.135;

export default function WelcomeScreen({ navigation }: ScreenProps<'Welcome'>) {
  const { t } = useTranslation();
  const { width, height } = useWindowDimensions();
  const languageName = useLanguageName();
  const [isLanguageSheetOpen, setIsLanguageSheetOpen] = useState(false);
  const tileSize = Math.min(MAX_TILE_SIZE, width * TILE_WIDTH_RATIO, height * TILE_HEIGHT_RATIO);
  return (
    <Screen
      header={
        <Header leading={<Wordmark />}>
          <Chip
            hasMenu
            icon="language"
            title={languageName}
            label={`${t('settings.language')}, ${languageName}`}
            onPress={() => setIsLanguageSheetOpen(true)}
          />
        </Header>
      }
      footer={
        <Button
          title={t('onboarding.understand')}
          onPress={() => navigation.navigate('ChooseState')}
        />
      }
    >
      <View style={styles.tiles}>
        <CategoryThumbnail category="solar" size={tileSize} tiltDegrees={-9} />
        <View style={styles.raisedTile}>
          <CategoryThumbnail category="housing" size={tileSize} tiltDegrees={3} />
        </View>
        <CategoryThumbnail category="agriculture" size={tileSize} tiltDegrees={9} />
      </View>
      <PageTitle title={t('onboarding.tagline')} />
      <AppText variant="bodyBold">{t('onboarding.intro')}</AppText>
      <DisclaimerCard />
      {isLanguageSheetOpen && <LanguageSheet onClose={() => setIsLanguageSheetOpen(false)} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  tiles: {
    flexDirection: 'row',
    justifyContent: 'center',
    alignItems: 'flex-end',
    paddingVertical: spacing.sm,
  },
  raisedTile: { marginBottom: spacing.xxl },
});
