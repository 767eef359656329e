import { useTranslation } from 'react-i18next';

import Footnote from '../../components/layout/Footnote';
import Header from '../../components/layout/Header';
import PageTitle from '../../components/layout/PageTitle';
import Screen from '../../components/layout/Screen';
import AmountCard from '../../components/result/AmountCard';
import AnswersCard from '../../components/result/AnswersCard';
import ExplanationCards from '../../components/result/ExplanationCards';
import ReadAloudButton from '../../components/result/ReadAloudButton';
import { buildSpokenText, getSavedOnText, getStateText } from '../../components/result/resultText';
import ShareButton from '../../components/result/ShareButton';
import { buildShareText } from '../../components/result/shareText';
import SavedEstimateActions from '../../components/saved/SavedEstimateActions';
import NextSteps from '../../components/schemes/NextSteps';
import PeriodBadge from '../../components/schemes/PeriodBadge';
import Button from '../../components/ui/Button';
import EmptyState from '../../components/ui/EmptyState';
import Notice from '../../components/ui/Notice';
import { useCurrentDate } from '../../components/useCurrentDate';
import { areInputsValid, pickVisibleInputs } from '../../engine';
import { localizeSnapshot } from '../../i18n';
import type { ScreenProps } from '../../navigation/types';
import { findScheme, type Scheme } from '../../rules';
import {
  useHaveRulesChanged,
  useIsSchemeAvailable,
  useIsUpdateAvailable,
  useSavedEstimates,
  type SavedEstimate,
} from '../../store';

interface SavedResultProps extends Pick<ScreenProps<'SavedEstimate'>, 'navigation'> {
  /** The record to show. */
  savedEstimate: SavedEstimate;
}

/** The read-only Result. It shows the stored figures and never recomputes them. */
function SavedResult({ navigation, savedEstimate }: SavedResultProps) {
  const { t } = useTranslation();
  const { id, schemeId, label, stateCode, rulesVersion } = savedEstimate;
  const currentDate = useCurrentDate();
  const scheme = findScheme(schemeId);
  const isAvailable = useIsSchemeAvailable(scheme);
  const haveRulesChanged = useHaveRulesChanged(rulesVersion);
  const isUpdateAvailable = useIsUpdateAvailable();
  const { schemeName, result, answers } = localizeSnapshot(t, savedEstimate);
  const savedOn = getSavedOnText(t, savedEstimate);

  const recalculateEstimate = (currentScheme: Scheme) => {
    const inputs = pickVisibleInputs(currentScheme, savedEstimate.inputs);
    const params = { schemeId, previousEstimateId: id };
    if (areInputsValid(currentScheme, inputs)) {
      navigation.navigate('Result', { ...params, inputs, stateCode });
    } else {
      navigation.navigate('Calculator', { ...params, prefill: { inputs, stateCode } });
    }
  };

  return (
    <Screen
      header={
        <Header>
          <ShareButton
            isIconOnly
            getText={() => buildShareText(t, savedEstimate, { currentDate, haveRulesChanged })}
          />
          <ReadAloudButton text={buildSpokenText(t, schemeName, result)} />
        </Header>
      }
      footer={
        scheme &&
        isAvailable && (
          <Button title={t('result.recalculate')} onPress={() => recalculateEstimate(scheme)} />
        )
      }
    >
      <PageTitle
        title={label ?? schemeName}
        subtitle={[label && schemeName, getStateText(t, stateCode), savedOn]
          .filter(Boolean)
          .join(' · ')}
      />
      {!isAvailable && (
        <Notice
          tone="negative"
          icon="pause-circle-outline"
          title={scheme ? t('schemes.unavailable') : t('result.schemeRemoved')}
          body={t('result.cannotRecalculate')}
        />
      )}
      {haveRulesChanged && (
        <Notice
          tone="warning"
          icon="refresh"
          title={t('result.rulesChanged')}
          body={isUpdateAvailable ? t('common.newerRulesBody') : undefined}
        />
      )}
      <AmountCard result={result} />
      {scheme && !result.hasPeriodEnded && <PeriodBadge scheme={scheme} />}
      <ExplanationCards result={result} />
      <AnswersCard answers={answers} />
      {scheme && <NextSteps scheme={scheme} />}
      <SavedEstimateActions savedEstimate={savedEstimate} onDeleted={navigation.goBack} />
      <Footnote text={t('common.unofficialEstimate')} />
    </Screen>
  );
}

export default function SavedEstimateScreen({ navigation, route }: ScreenProps<'SavedEstimate'>) {
  const { t } = useTranslation();
  const savedEstimate = useSavedEstimates((state) =>
    state.estimates.find(({ id }) => id === route.params.estimateId),
  );
  if (savedEstimate) return <SavedResult navigation={navigation} savedEstimate={savedEstimate} />;
  return (
    <Screen header={<Header />}>
      <EmptyState icon="trash-outline" title={t('result.deleted')} body={t('result.deletedBody')} />
    </Screen>
  );
}
