import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import Footnote from '../../components/layout/Footnote';
import Header from '../../components/layout/Header';
import PageTitle from '../../components/layout/PageTitle';
import Screen from '../../components/layout/Screen';
import OfficialLinks from '../../components/links/OfficialLinks';
import AppText from '../../components/ui/AppText';
import Button from '../../components/ui/Button';
import Card from '../../components/ui/Card';
import IconListCard from '../../components/ui/IconListCard';
import { showToast } from '../../components/ui/ToastHost';
import { getSchemeName, getSchemeText, getSchemeTextList } from '../../i18n';
import type { ScreenProps } from '../../navigation/types';
import { getScheme } from '../../rules';
import { useServices } from '../../services/ServicesContext';
import { colors, outlines, radii, spacing } from '../../theme';

export default function HowToApplyScreen({ route }: ScreenProps<'HowToApply'>) {
  const { t } = useTranslation();
  const { linkOpener } = useServices();
  const scheme = getScheme(route.params.schemeId);
  const { helpline } = scheme;

  const callNumber = (number: string) =>
    linkOpener
      .openUrl(`tel:${number.replace(/\D/g, '')}`)
      .catch(() => showToast({ text: t('schemes.callFailed', { number }) }));

  return (
    <Screen header={<Header />}>
      <PageTitle title={t('schemes.howToApply')} subtitle={getSchemeName(t, scheme)} />
      <Card variant="featured" title={t('schemes.whereToGo')}>
        <AppText>{getSchemeText(t, scheme, 'whereToApply')}</AppText>
      </Card>
      <IconListCard
        title={t('schemes.whatToCarry')}
        icon="document-text-outline"
        items={scheme.documents.map(({ id }) => getSchemeText(t, scheme, `documents.${id}`))}
      />
      <Card title={t('schemes.steps')}>
        {getSchemeTextList(t, scheme, 'applicationSteps').map((step, index) => (
          <View key={index} accessible style={styles.step}>
            <View style={styles.stepNumber}>
              <AppText variant="badge" maxScale={1}>
                {String(index + 1)}
              </AppText>
            </View>
            <AppText style={styles.stepText}>{step}</AppText>
          </View>
        ))}
      </Card>
      {helpline && (
        <Card title={t('schemes.helpline')}>
          <AppText color="textSecondary">{getSchemeText(t, scheme, 'helplineLabel')}</AppText>
          <Button
            icon="call-outline"
            title={t('schemes.call', { number: helpline.number })}
            onPress={() => callNumber(helpline.number)}
          />
        </Card>
      )}
      <OfficialLinks scheme={scheme} />
      <Footnote text={t('schemes.nothingUploaded')} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  step: { flexDirection: 'row', gap: spacing.md, paddingVertical: 2 },
  stepNumber: {
    ...outlines.regular,
    width: 28,
    height: 28,
    borderRadius: radii.full,
    backgroundColor: colors.accent,
    alignItems: 'center',
    justifyContent: 'center',
  },
  stepText: { flex: 1, alignSelf: 'center' },
});
