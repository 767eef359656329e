import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { hasPresetBigha, LAND_UNITS, parseNumberInput, type LandUnit } from '../../engine';
import { usePreferences } from '../../store';
import type { CalculatorForm } from '../../store/calculatorForm';
import { formatNumber } from '../../text/numbers';
import AppText from '../ui/AppText';
import Dropdown from '../ui/Dropdown';
import ErrorText from '../ui/ErrorText';
import TextField from '../ui/TextField';
import type { FieldProps } from './fieldProps';

/** Wide enough for every local bigha, and narrow enough to catch a typed area. */
const BIGHAS_PER_ACRE_RANGE = { min: 0.5, max: 20 };

function parseBighasPerAcre(text: string): number | null {
  const parsed = parseNumberInput(text);
  const { min, max } = BIGHAS_PER_ACRE_RANGE;
  return 'value' in parsed && parsed.value >= min && parsed.value <= max ? parsed.value : null;
}

interface BighaSizeFieldProps {
  /** The form that holds the bigha size. */
  form: CalculatorForm;
  /** Reports the focus of the bigha size field. */
  onFocusChange: (isFocused: boolean) => void;
}

function BighaSizeField({ form, onFocusChange }: BighaSizeFieldProps) {
  const { t } = useTranslation();
  const bighasPerAcre = useStore(form, (state) => state.bighasPerAcre);
  const [typedText, setTypedText] = useState('');
  // A form's hectare fields share one bigha size, which another of them may have changed.
  const isTypedTextCurrent =
    bighasPerAcre === null || parseBighasPerAcre(typedText) === bighasPerAcre;
  const text = isTypedTextCurrent ? typedText : formatNumber(bighasPerAcre);
  const hasError = text !== '' && bighasPerAcre === null;

  const changeText = (newText: string) => {
    setTypedText(newText);
    form.getState().setBighasPerAcre(parseBighasPerAcre(newText));
  };

  return (
    <>
      <AppText variant="bodyBold">{t('calculator.bighasPerAcre')}</AppText>
      <TextField
        variant="heading"
        keyboardType="decimal-pad"
        returnKeyType="done"
        label={t('calculator.bighasPerAcre')}
        value={text}
        hasError={hasError}
        onChangeText={changeText}
        onFocus={() => onFocusChange(true)}
        onBlur={() => onFocusChange(false)}
      />
      {hasError && <ErrorText text={t('calculator.rangeError', BIGHAS_PER_ACRE_RANGE)} />}
    </>
  );
}

interface LandUnitControlsProps extends FieldProps, BighaSizeFieldProps {
  /** The area as typed, in `landUnit`. */
  text: string;
  /** The selected unit. */
  landUnit: LandUnit;
}

/** The unit of a hectare input, and the local size of a bigha where it is needed. */
export default function LandUnitControls({
  form,
  input,
  text,
  landUnit,
  onFocusChange,
}: LandUnitControlsProps) {
  const { t } = useTranslation();
  const updatePreferences = usePreferences((state) => state.updatePreferences);
  const stateCode = useStore(form, (state) => state.stateCode);

  const changeUnit = (newUnit: LandUnit) => {
    form.getState().setDraft(input.key, { text, landUnit: newUnit });
    updatePreferences({ landUnit: newUnit });
  };

  return (
    <>
      <Dropdown
        label={t('calculator.landUnit')}
        options={LAND_UNITS.map((value) => ({ value, label: t(`calculator.landUnits.${value}`) }))}
        value={landUnit}
        onChange={changeUnit}
      />
      {landUnit === 'bigha' && !hasPresetBigha(stateCode) && (
        <BighaSizeField key={stateCode} form={form} onFocusChange={onFocusChange} />
      )}
    </>
  );
}
