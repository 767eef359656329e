import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import Footnote from '../../components/layout/Footnote';
import Header from '../../components/layout/Header';
import PageTitle from '../../components/layout/PageTitle';
import Screen from '../../components/layout/Screen';
import DeleteAllSheet from '../../components/settings/DeleteAllSheet';
import LanguageSheet from '../../components/settings/LanguageSheet';
import PreferenceWriteNotice from '../../components/settings/PreferenceWriteNotice';
import { useLanguageName } from '../../components/settings/useLanguageName';
import StatePickerSheet from '../../components/state/StatePickerSheet';
import { useOwnState } from '../../components/state/useOwnState';
import Card from '../../components/ui/Card';
import DividedList from '../../components/ui/DividedList';
import ListRow from '../../components/ui/ListRow';
import SwitchRow from '../../components/ui/SwitchRow';
import { getStateName } from '../../i18n';
import type { ScreenProps } from '../../navigation/types';
import { RULES_VERSION } from '../../rules';
import { useServices } from '../../services/ServicesContext';
import { usePreferences, useSavedEstimates } from '../../store';

export default function SettingsScreen({ navigation }: ScreenProps<'Settings'>) {
  const { t } = useTranslation();
  const { device } = useServices();
  const ownState = useOwnState();
  const languageName = useLanguageName();
  const analyticsConsent = usePreferences((state) => state.analyticsConsent);
  const updatePreferences = usePreferences((state) => state.updatePreferences);
  const recordCount = useSavedEstimates((state) => state.estimates.length + state.unreadableCount);
  const [openSheet, setOpenSheet] = useState<'state' | 'language' | 'deleteAll' | null>(null);
  const closeSheet = () => setOpenSheet(null);
  const hasRecords = recordCount > 0;

  return (
    <Screen header={<Header />}>
      <PageTitle title={t('settings.title')} />
      <PreferenceWriteNotice />
      <Card variant="list">
        <DividedList>
          <ListRow
            icon="location-outline"
            title={t('common.stateOrUt')}
            value={ownState.stateCode ? getStateName(t, ownState.stateCode) : t('common.noState')}
            onPress={() => setOpenSheet('state')}
          />
          <ListRow
            icon="language"
            title={t('settings.language')}
            value={languageName}
            onPress={() => setOpenSheet('language')}
          />
        </DividedList>
      </Card>
      <Card variant="list">
        <DividedList>
          <SwitchRow
            icon="stats-chart-outline"
            title={t('settings.shareUsage')}
            description={t('settings.shareUsageBody')}
            isOn={analyticsConsent}
            onChange={(isOn) => updatePreferences({ analyticsConsent: isOn })}
          />
          <ListRow
            icon="trash-outline"
            trailingIcon={null}
            title={t('settings.deleteAll')}
            caption={hasRecords ? undefined : t('settings.nothingToDelete')}
            color={hasRecords ? 'error' : 'textSecondary'}
            onPress={hasRecords ? () => setOpenSheet('deleteAll') : undefined}
          />
        </DividedList>
      </Card>
      <Card variant="list">
        <DividedList>
          <ListRow
            icon="information-circle-outline"
            title={t('settings.showDisclaimer')}
            onPress={() => navigation.navigate('Disclaimer')}
          />
          <ListRow
            icon="lock-closed-outline"
            title={t('settings.privacy')}
            onPress={() => navigation.navigate('Privacy')}
          />
          <ListRow
            icon="document-text-outline"
            title={t('settings.rulesVersion')}
            value={RULES_VERSION}
          />
          <ListRow
            icon="phone-portrait-outline"
            title={t('settings.appVersion')}
            value={device.appVersion}
          />
        </DividedList>
      </Card>
      <Footnote text={t('common.unofficialTool')} />
      {openSheet === 'state' && <StatePickerSheet {...ownState} onClose={closeSheet} />}
      {openSheet === 'language' && <LanguageSheet onClose={closeSheet} />}
      {openSheet === 'deleteAll' && (
        <DeleteAllSheet recordCount={recordCount} onClose={closeSheet} />
      )}
    </Screen>
  );
}
