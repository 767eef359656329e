import { useTranslation } from 'react-i18next';

import Footnote from '../../components/layout/Footnote';
import Header from '../../components/layout/Header';
import Screen from '../../components/layout/Screen';
import BenefitCard from '../../components/schemes/BenefitCard';
import NextSteps from '../../components/schemes/NextSteps';
import PeriodBadge from '../../components/schemes/PeriodBadge';
import SchemeTitle from '../../components/schemes/SchemeTitle';
import StateNotice from '../../components/schemes/StateNotice';
import StateChip from '../../components/state/StateChip';
import { useOwnState } from '../../components/state/useOwnState';
import Button from '../../components/ui/Button';
import IconListCard from '../../components/ui/IconListCard';
import Notice from '../../components/ui/Notice';
import { useCurrentDate } from '../../components/useCurrentDate';
import { hasPeriodEnded } from '../../engine';
import { getSchemeTextList } from '../../i18n';
import type { ScreenProps } from '../../navigation/types';
import { findState, getScheme } from '../../rules';
import { useIsSchemeAvailable } from '../../store';
import UnavailableScreen from './UnavailableScreen';

export default function SchemeDetailScreen({ navigation, route }: ScreenProps<'SchemeDetail'>) {
  const { t } = useTranslation();
  const scheme = getScheme(route.params.schemeId);
  const isAvailable = useIsSchemeAvailable(scheme);
  const ownState = useOwnState();
  const currentDate = useCurrentDate();
  if (!isAvailable) return <UnavailableScreen scheme={scheme} />;

  return (
    <Screen
      header={
        <Header>
          <StateChip {...ownState} />
        </Header>
      }
      footer={
        <Button
          icon="calculator-outline"
          title={t('schemes.calculate')}
          onPress={() => navigation.navigate('Calculator', { schemeId: scheme.id })}
        />
      }
    >
      <SchemeTitle scheme={scheme} />
      {hasPeriodEnded(scheme, currentDate) ? (
        <Notice
          tone="warning"
          icon="time-outline"
          title={t('engine.periodEnded', { date: scheme.approvedUntil })}
        />
      ) : (
        <PeriodBadge scheme={scheme} />
      )}
      <BenefitCard scheme={scheme} />
      <StateNotice scheme={scheme} state={findState(ownState.stateCode)} />
      <IconListCard
        title={t('schemes.whoCanApply')}
        icon="checkmark-circle"
        iconColor="primary"
        items={getSchemeTextList(t, scheme, 'eligibilityNotes')}
      />
      <IconListCard
        title={t('schemes.limits')}
        icon="cut-outline"
        items={getSchemeTextList(t, scheme, 'limits')}
      />
      <IconListCard
        variant="warning"
        title={t('schemes.beforeYouApply')}
        icon="warning-outline"
        items={getSchemeTextList(t, scheme, 'warnings')}
      />
      <NextSteps scheme={scheme} />
      <Footnote text={t('schemes.rulesEffective', { date: scheme.rulesEffectiveDate })} />
    </Screen>
  );
}
