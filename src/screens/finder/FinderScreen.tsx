import { useLayoutEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import SituationOption from '../../components/finder/SituationOption';
import StepHeader from '../../components/finder/StepHeader';
import PageTitle from '../../components/layout/PageTitle';
import Screen from '../../components/layout/Screen';
import StateChip from '../../components/state/StateChip';
import Button from '../../components/ui/Button';
import { SITUATIONS } from '../../rules';
import { useFinder } from '../../store/finderContext';
import { useFinderStep } from './useFinderStep';

/** The first step: the situations and the State. The session lasts while this screen is mounted. */
export default function FinderScreen() {
  const { t } = useTranslation();
  const { sessionNumber, situationIds, form, toggleSituation, restartSession } = useFinder(
    (state) => state,
  );
  const stateCode = useStore(form, (state) => state.stateCode);
  const { stepNumber, fraction, openNextStep } = useFinderStep(null);
  const hasSituation = situationIds.length > 0;

  // Mounting takes the user's current State. Unmounting discards this person's answers.
  useLayoutEffect(() => {
    restartSession();
    return restartSession;
  }, [restartSession]);

  return (
    <Screen
      key={sessionNumber}
      header={<StepHeader stepNumber={stepNumber} fraction={fraction} />}
      footer={
        <Button
          title={hasSituation ? t('common.continue') : t('finder.pickOne')}
          trailingIcon={hasSituation ? 'arrow-forward' : undefined}
          disabled={!hasSituation}
          onPress={openNextStep}
        />
      }
    >
      <PageTitle title={t('finder.situationsTitle')} subtitle={t('finder.situationsHint')} />
      <StateChip isForOneEstimate stateCode={stateCode} onChange={form.getState().setStateCode} />
      {SITUATIONS.map((situation) => (
        <SituationOption
          key={situation.id}
          situation={situation}
          isSelected={situationIds.includes(situation.id)}
          onPress={() => toggleSituation(situation.id)}
        />
      ))}
    </Screen>
  );
}
