import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme';
import AppText from '../ui/AppText';
import Illustration from '../ui/Illustration';

export default function Wordmark() {
  const { t } = useTranslation();
  return (
    <View style={styles.row}>
      <Illustration name="logo" size={36} />
      <AppText variant="subtitle" maxScale={1}>
        {t('common.appName')}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
});
