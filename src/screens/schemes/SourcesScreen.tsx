import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import Footnote from '../../components/layout/Footnote';
import Header from '../../components/layout/Header';
import PageTitle from '../../components/layout/PageTitle';
import Screen from '../../components/layout/Screen';
import LinkSheet from '../../components/links/LinkSheet';
import AppText from '../../components/ui/AppText';
import Badge from '../../components/ui/Badge';
import Card from '../../components/ui/Card';
import TextButton from '../../components/ui/TextButton';
import { getSchemeName, getSchemeText } from '../../i18n';
import type { ScreenProps } from '../../navigation/types';
import { getScheme, RULES_VERSION, type Reference, type Scheme } from '../../rules';

const EVIDENCE_BADGES = {
  official: { tone: 'positive', icon: 'shield-checkmark-outline' },
  secondary: { tone: 'info', icon: 'information-circle-outline' },
  assumption: { tone: 'warning', icon: 'help-circle-outline' },
} as const;

function ReferenceCard({ scheme, reference }: { scheme: Scheme; reference: Reference }) {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { id, url, evidence, checkedOn } = reference;
  return (
    <Card>
      <Badge {...EVIDENCE_BADGES[evidence]} text={t(`schemes.evidence.${evidence}`)} />
      <AppText variant="bodyBold">{getSchemeText(t, scheme, `references.${id}`)}</AppText>
      <AppText variant="caption" color="textSecondary">
        {`${t(`schemes.evidenceBody.${evidence}`)} ${t('schemes.checkedOn', { date: checkedOn })}`}
      </AppText>
      {url && (
        <TextButton
          color="primary"
          trailingIcon="open-outline"
          title={new URL(url).hostname}
          onPress={() => setIsSheetOpen(true)}
        />
      )}
      {url && isSheetOpen && (
        <LinkSheet
          url={url}
          isOfficial={evidence === 'official'}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </Card>
  );
}

export default function SourcesScreen({ route }: ScreenProps<'Sources'>) {
  const { t } = useTranslation();
  const scheme = getScheme(route.params.schemeId);
  return (
    <Screen header={<Header />}>
      <PageTitle title={t('schemes.sources')} subtitle={getSchemeName(t, scheme)} />
      {scheme.references.map((reference) => (
        <ReferenceCard key={reference.id} scheme={scheme} reference={reference} />
      ))}
      <Footnote text={t('schemes.packDate', { date: RULES_VERSION })} />
    </Screen>
  );
}
