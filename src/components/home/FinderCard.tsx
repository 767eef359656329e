import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { spacing } from '../../theme';
import AppText from '../ui/AppText';
import Button from '../ui/Button';
import Card from '../ui/Card';

export default function FinderCard() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Card variant="dark">
      <AppText variant="subtitle" color="surface" role="heading" aria-level={2}>
        {t('schemes.finderTitle')}
      </AppText>
      <AppText variant="caption" color="divider">
        {t('schemes.finderBody')}
      </AppText>
      <Button
        variant="accent"
        trailingIcon="arrow-forward"
        title={t('schemes.findMySchemes')}
        onPress={() => navigation.navigate('Finder')}
        style={styles.button}
      />
    </Card>
  );
}

const styles = StyleSheet.create({ button: { marginTop: spacing.xs } });
