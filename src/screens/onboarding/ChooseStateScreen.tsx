import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import Header from '../../components/layout/Header';
import PageTitle from '../../components/layout/PageTitle';
import Screen from '../../components/layout/Screen';
import { getStateOptions, matchesStateOption } from '../../components/state/stateOptions';
import Button from '../../components/ui/Button';
import Card from '../../components/ui/Card';
import Chip from '../../components/ui/Chip';
import OptionList from '../../components/ui/OptionList';
import SearchField from '../../components/ui/SearchField';
import { useServices } from '../../services/ServicesContext';
import { usePreferences } from '../../store';
import { spacing } from '../../theme';

export default function ChooseStateScreen() {
  const { t } = useTranslation();
  const { trackingPrompt } = useServices();
  const updatePreferences = usePreferences((state) => state.updatePreferences);
  const [query, setQuery] = useState('');
  const [selectedCode, setSelectedCode] = useState<string | null>(null);
  const options = getStateOptions(t).filter((option) => matchesStateOption(option, query));

  const finishOnboarding = async (stateCode: string | null) => {
    updatePreferences({ stateCode, disclaimerAcceptedAt: new Date().toISOString() });
    if (await trackingPrompt.requestConsent()) updatePreferences({ analyticsConsent: true });
  };

  return (
    <Screen
      header={
        <Header>
          <Chip title={t('onboarding.skip')} onPress={() => finishOnboarding(null)} />
        </Header>
      }
      footer={
        <Button
          trailingIcon="arrow-forward"
          title={t('common.continue')}
          disabled={selectedCode === null}
          onPress={() => finishOnboarding(selectedCode)}
        />
      }
    >
      <PageTitle title={t('onboarding.stateTitle')} subtitle={t('onboarding.stateBody')} />
      <SearchField label={t('onboarding.searchState')} value={query} onChangeText={setQuery} />
      <Card style={styles.list}>
        <OptionList
          label={t('common.stateOrUt')}
          options={options}
          value={selectedCode}
          onSelect={setSelectedCode}
        />
      </Card>
    </Screen>
  );
}

const styles = StyleSheet.create({ list: { padding: spacing.xs } });
