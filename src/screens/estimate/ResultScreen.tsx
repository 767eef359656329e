import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { shallow } from 'zustand/shallow';

import Footnote from '../../components/layout/Footnote';
import Header from '../../components/layout/Header';
import PageTitle from '../../components/layout/PageTitle';
import Screen from '../../components/layout/Screen';
import AmountCard from '../../components/result/AmountCard';
import AnswersCard from '../../components/result/AnswersCard';
import ComparisonCard from '../../components/result/ComparisonCard';
import ExplanationCards from '../../components/result/ExplanationCards';
import LowConfidenceNotice from '../../components/result/LowConfidenceNotice';
import ReadAloudButton from '../../components/result/ReadAloudButton';
import RelatedSchemesCard from '../../components/result/RelatedSchemesCard';
import ReplaceActions from '../../components/result/ReplaceActions';
import { buildSpokenText, getRequestSummary } from '../../components/result/resultText';
import ShareButton from '../../components/result/ShareButton';
import { buildShareText } from '../../components/result/shareText';
import WhatIfCard from '../../components/result/WhatIfCard';
import SaveButton from '../../components/saved/SaveButton';
import NextSteps from '../../components/schemes/NextSteps';
import PeriodBadge from '../../components/schemes/PeriodBadge';
import UpdateNotice from '../../components/schemes/UpdateNotice';
import ButtonRow from '../../components/ui/ButtonRow';
import Chip from '../../components/ui/Chip';
import { useAnnouncement } from '../../components/ui/useAnnouncement';
import { useCurrentDate } from '../../components/useCurrentDate';
import { getNotOfferedReason } from '../../engine';
import { createEstimateSnapshot } from '../../i18n';
import type { EstimateAnswers, ScreenProps } from '../../navigation/types';
import { findState, getScheme } from '../../rules';
import {
  useIsSchemeAvailable,
  useIsUpdateAvailable,
  useSavedEstimates,
  useTrackEstimate,
} from '../../store';
import UnavailableScreen from '../schemes/UnavailableScreen';

function haveAnswersChanged(saved: EstimateAnswers, current: EstimateAnswers): boolean {
  return saved.stateCode !== current.stateCode || !shallow(saved.inputs, current.inputs);
}

function CalculatedResult({ navigation, route }: ScreenProps<'Result'>) {
  const { t } = useTranslation();
  const { schemeId, inputs, stateCode, previousEstimateId, isFromFinder } = route.params;
  const scheme = getScheme(schemeId);
  const currentDate = useCurrentDate();
  const haveRulesChanged = useIsUpdateAvailable();
  const previousEstimate = useSavedEstimates((state) =>
    previousEstimateId ? state.estimates.find(({ id }) => id === previousEstimateId) : undefined,
  );

  const request = { scheme, state: findState(stateCode), inputs, currentDate };
  const snapshot = createEstimateSnapshot(t, request);
  const { schemeName, result, answers } = snapshot;
  const spokenText = buildSpokenText(t, schemeName, result);
  useAnnouncement(spokenText);

  const trackEstimate = useTrackEstimate();
  const trackThisEstimate = useEffectEvent(() => trackEstimate(scheme, stateCode));
  useEffect(() => trackThisEstimate(), []);

  // The finder asks nothing for a scheme that does not run in the State.
  const hasFinderQuestions = isFromFinder && !getNotOfferedReason(scheme, request.state);
  const editFinderAnswers = () =>
    navigation.replace('FinderFollowUp', {
      schemeId,
      pendingKeys: scheme.inputs.map(({ key }) => key),
    });
  const editInputs = (revealedInputKey?: string) =>
    navigation.popTo('Calculator', {
      schemeId,
      prefill: { inputs, stateCode },
      revealedInputKey,
      previousEstimateId,
    });

  return (
    <Screen
      header={
        <Header>
          <Chip
            icon="create-outline"
            title={t('result.editInputs')}
            onPress={hasFinderQuestions ? editFinderAnswers : () => editInputs()}
          />
          <ReadAloudButton text={spokenText} />
        </Header>
      }
      footer={
        previousEstimate ? (
          <ReplaceActions
            estimateId={previousEstimate.id}
            snapshot={snapshot}
            onDone={() => navigation.popTo('SavedEstimate', { estimateId: previousEstimate.id })}
          />
        ) : (
          <ButtonRow>
            <SaveButton title={t('result.save')} snapshots={[snapshot]} />
            <ShareButton
              getText={() => buildShareText(t, snapshot, { currentDate, haveRulesChanged })}
            />
          </ButtonRow>
        )
      }
    >
      <PageTitle title={schemeName} subtitle={getRequestSummary(t, request)} />
      {previousEstimate && (
        <ComparisonCard
          savedResult={previousEstimate.result}
          newResult={result}
          haveAnswersChanged={haveAnswersChanged(previousEstimate, snapshot)}
        />
      )}
      <AmountCard result={result} />
      {!result.hasPeriodEnded && <PeriodBadge scheme={scheme} />}
      <UpdateNotice />
      {result.eligibility === 'unlikely' ? (
        <RelatedSchemesCard request={request} />
      ) : (
        <LowConfidenceNotice
          request={request}
          onChangeState={(newCode) => navigation.setParams({ stateCode: newCode })}
          onEditInput={editInputs}
        />
      )}
      <ExplanationCards result={result} />
      <WhatIfCard
        request={request}
        onTryInputs={(newInputs) => navigation.setParams({ inputs: newInputs })}
      />
      <AnswersCard answers={answers} />
      <NextSteps scheme={scheme} />
      <Footnote text={t('common.unofficialEstimate')} />
    </Screen>
  );
}

export default function ResultScreen(screenProps: ScreenProps<'Result'>) {
  const scheme = getScheme(screenProps.route.params.schemeId);
  const isAvailable = useIsSchemeAvailable(scheme);
  return isAvailable ? (
    <CalculatedResult {...screenProps} />
  ) : (
    <UnavailableScreen scheme={scheme} />
  );
}
