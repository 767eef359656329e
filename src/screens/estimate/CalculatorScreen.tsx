import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { useStore } from 'zustand';

import FieldList from '../../components/calculator/FieldList';
import SubmitFooter from '../../components/calculator/SubmitFooter';
import Header from '../../components/layout/Header';
import PageTitle from '../../components/layout/PageTitle';
import Screen from '../../components/layout/Screen';
import StateChip from '../../components/state/StateChip';
import { getDefaultInputs } from '../../engine';
import { getSchemeName, getSchemeText } from '../../i18n';
import type { ScreenProps } from '../../navigation/types';
import { getScheme } from '../../rules';
import { useServices } from '../../services/ServicesContext';
import { useIsSchemeAvailable, useStores } from '../../store';
import { createCalculatorForm } from '../../store/calculatorForm';
import UnavailableScreen from '../schemes/UnavailableScreen';

export default function CalculatorScreen({ navigation, route }: ScreenProps<'Calculator'>) {
  const { t } = useTranslation();
  const { haptics } = useServices();
  const { preferences } = useStores();
  const { schemeId, prefill, revealedInputKey, previousEstimateId } = route.params;
  const scheme = getScheme(schemeId);
  const isAvailable = useIsSchemeAvailable(scheme);

  // A prefilled form takes no defaults: an answer that it lacks was "Not sure" or is a new question.
  const [form] = useState(() => {
    const { stateCode, bighasPerAcre } = preferences.getState();
    const initial = prefill ?? { inputs: getDefaultInputs(scheme), stateCode };
    const landContext = { stateCode: initial.stateCode, bighasPerAcre };
    return createCalculatorForm(scheme.inputs, initial.inputs, landContext);
  });
  const stateCode = useStore(form, (state) => state.stateCode);

  // "Edit inputs" returns here with the answers of the Result, which may have changed there.
  useEffect(() => {
    if (!prefill) return;
    const { setLandContext, applyInputs, revealField } = form.getState();
    setLandContext({ stateCode: prefill.stateCode });
    applyInputs(prefill.inputs);
    if (revealedInputKey) revealField(revealedInputKey);
  }, [form, prefill, revealedInputKey]);

  if (!isAvailable) return <UnavailableScreen scheme={scheme} />;

  const showResult = () => {
    Keyboard.dismiss();
    haptics.playLightImpact();
    const { inputs } = form.getState();
    navigation.navigate('Result', { schemeId, inputs, stateCode, previousEstimateId });
  };

  return (
    <Screen
      header={
        <Header>
          <StateChip
            isForOneEstimate
            stateCode={stateCode}
            onChange={(newCode) => form.getState().setLandContext({ stateCode: newCode })}
          />
        </Header>
      }
      footer={<SubmitFooter form={form} title={t('calculator.estimate')} onSubmit={showResult} />}
    >
      <PageTitle
        title={getSchemeName(t, scheme)}
        subtitle={getSchemeText(t, scheme, 'officialName')}
      />
      <FieldList form={form} scheme={scheme} />
    </Screen>
  );
}
