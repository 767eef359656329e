import { useIsFocused } from '@react-navigation/native';
import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';

import DeferredAnswersCard from '../../components/finder/DeferredAnswersCard';
import { createBenefitItems } from '../../components/finder/finderText';
import { buildMatchesShareText } from '../../components/finder/matchesShareText';
import MatchList from '../../components/finder/MatchList';
import UnlikelyCard from '../../components/finder/UnlikelyCard';
import Footnote from '../../components/layout/Footnote';
import Header from '../../components/layout/Header';
import PageTitle from '../../components/layout/PageTitle';
import Screen from '../../components/layout/Screen';
import SectionHeading from '../../components/layout/SectionHeading';
import { getStateText } from '../../components/result/resultText';
import ShareButton from '../../components/result/ShareButton';
import SaveButton from '../../components/saved/SaveButton';
import TotalsCard from '../../components/schemes/TotalsCard';
import UpdateNotice from '../../components/schemes/UpdateNotice';
import Button from '../../components/ui/Button';
import ButtonRow from '../../components/ui/ButtonRow';
import Chip from '../../components/ui/Chip';
import EmptyState from '../../components/ui/EmptyState';
import Notice from '../../components/ui/Notice';
import { useAnnouncement } from '../../components/ui/useAnnouncement';
import { useCurrentDate } from '../../components/useCurrentDate';
import { findMatches, hasEstimate, type EstimatedMatch, type Match } from '../../engine/finder';
import { createEstimateSnapshot, getSchemeName } from '../../i18n';
import type { ScreenProps } from '../../navigation/types';
import type { Scheme } from '../../rules';
import { useIsUpdateAvailable } from '../../store';
import { useFinder, useFinderRequest, useFinderSchemes } from '../../store/finderContext';

function getTitle(t: TFunction, candidates: Match[]): string {
  const count = candidates.filter(hasEstimate).length;
  if (count > 0) return t('finder.matchCount', { count });
  return candidates.length > 0 ? t('finder.answersNeeded') : t('finder.noMatch');
}

export default function FinderMatchesScreen({ navigation }: ScreenProps<'FinderMatches'>) {
  const { t } = useTranslation();
  const currentDate = useCurrentDate();
  const isUpdateAvailable = useIsUpdateAvailable();
  const restartSession = useFinder((finder) => finder.restartSession);
  const { unavailableSchemes } = useFinderSchemes();
  const isFocused = useIsFocused();
  // Under a follow-up screen, each keystroke would otherwise recalculate every match.
  const request = useFinderRequest(isFocused);
  const { state } = request;
  const stateCode = state?.code ?? null;

  const matches = findMatches(request, currentDate);
  const { inputs, open, ended, unlikely } = matches;
  const candidates = [...open, ...ended];
  const estimatedMatches = candidates.filter(hasEstimate);
  const pendingMatches = open.filter((match) => !hasEstimate(match));
  const createSnapshot = ({ scheme, estimate }: EstimatedMatch) =>
    createEstimateSnapshot(t, { scheme, state, inputs, currentDate }, estimate);
  const snapshots = estimatedMatches.map(createSnapshot);
  const title = getTitle(t, candidates);
  useAnnouncement(isFocused ? title : null);

  // The Result receives every answer, so that its related schemes are not ones already ruled out.
  const openResult = (scheme: Scheme) =>
    navigation.navigate('Result', { schemeId: scheme.id, inputs, stateCode, isFromFinder: true });
  const editAnswers = () => navigation.popTo('Finder');
  const restartFinder = () => {
    editAnswers();
    restartSession();
  };
  const getShareText = () =>
    buildMatchesShareText(t, matches, {
      stateCode,
      currentDate,
      unavailableSchemes,
      isUpdateAvailable,
    });

  return (
    <Screen
      header={
        <Header>
          <Chip icon="create-outline" title={t('finder.editAnswers')} onPress={editAnswers} />
        </Header>
      }
      footer={
        snapshots.length > 0 && (
          <ButtonRow>
            <SaveButton
              title={t('finder.saveAll')}
              snapshots={snapshots}
              getUnlikelySnapshots={() => unlikely.map(createSnapshot)}
            />
            <ShareButton getText={getShareText} />
          </ButtonRow>
        )
      }
    >
      <PageTitle title={title} subtitle={getStateText(t, stateCode)} />
      <UpdateNotice />
      {candidates.length === 0 && (
        <EmptyState icon="search" title={t('finder.noMatchTitle')} body={t('finder.noMatchBody')}>
          <Button title={t('schemes.browseAll')} onPress={() => navigation.popTo('Home')} />
        </EmptyState>
      )}
      <TotalsCard items={createBenefitItems(t, estimatedMatches)} />
      <MatchList matches={open.filter(hasEstimate)} onOpenResult={openResult} />
      {snapshots.length > 0 && pendingMatches.length > 0 && (
        <SectionHeading title={t('finder.pendingHeading')} />
      )}
      <MatchList matches={pendingMatches} onOpenResult={openResult} />
      {ended.length > 0 && <SectionHeading title={t('finder.endedHeading')} />}
      <MatchList matches={ended} onOpenResult={openResult} />
      <UnlikelyCard
        matches={unlikely}
        isExpandedByDefault={candidates.length === 0}
        onOpenResult={openResult}
      />
      <DeferredAnswersCard request={request} />
      {unavailableSchemes.length > 0 && (
        <Notice
          tone="warning"
          icon="pause-circle-outline"
          title={t('schemes.unavailable')}
          body={unavailableSchemes.map((scheme) => getSchemeName(t, scheme)).join('\n')}
        />
      )}
      <Button
        variant="secondary"
        icon="refresh"
        title={t('finder.startAgain')}
        onPress={restartFinder}
      />
      <Footnote text={t('common.unofficialEstimate')} />
    </Screen>
  );
}
