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
import { getOfficialName, getSchemeName } from '../../i18n';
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
    const { stateCode } = preferences.getState();
    const initial = prefill ?? { inputs: getDefaultInputs(scheme), stateCode };
    return createCalculatorForm(scheme.inputs, initial.inputs, initial.stateCode);
  });
  const stateCode = useStore(form, (state) => state.stateCode);

  // "Edit inputs" returns here with the answers of the Result, which may have changed there.
  useEffect(() => {
    if (!prefill) return;
    const { setStateCode, applyInputs, revealField } = form.getState();
    setStateCode(prefill.stateCode);
    applyInputs(prefill.inputs);
    if (revealedInputKey) revealField(revealedInputKey);
  }, [form, prefill, revealedInputKey]);

  if (!isAvailable) return <UnavailableScreen scheme={scheme} />;

  const showResult = () => {
    Keyboard.dismiss();
    haptics.playLightImpact();
    // Answers to other schemes' questions go along, so that a related scheme remembers them.
    const otherEntries = Object.entries(prefill?.inputs ?? {}).filter(
      ([key]) => !scheme.inputs.some((input) => input.key === key),
    );
    const inputs = { ...Object.fromEntries(otherEntries), ...form.getState().inputs };
    navigation.navigate('Result', { schemeId, inputs, stateCode, previousEstimateId });
  };

  return (
    <Screen
      header={
        <Header>
          <StateChip
            isForOneEstimate
            stateCode={stateCode}
            onChange={form.getState().setStateCode}
          />
        </Header>
      }
      footer={<SubmitFooter form={form} title={t('calculator.estimate')} onSubmit={showResult} />}
    >
      <PageTitle title={getSchemeName(t, scheme)} subtitle={getOfficialName(t, scheme)} />
      <FieldList form={form} scheme={scheme} />
    </Screen>
  );
}
