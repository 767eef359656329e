import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';

import { canSuggestCapacity } from '../../engine';
import { formatInputValue, formatRupeesInWords, getInputLabel, getUnitLabel } from '../../i18n';
import { usePreferences } from '../../store';
import { isNumberDraft } from '../../store/calculatorDrafts';
import { formatNumber } from '../../text/numbers';
import AppText from '../ui/AppText';
import ErrorText from '../ui/ErrorText';
import TextField from '../ui/TextField';
import CapacityHelper from './CapacityHelper';
import FieldCard from './FieldCard';
import type { FieldProps } from './fieldProps';
import LandUnitControls from './LandUnitControls';
import ScaleChips from './ScaleChips';
import { useFieldError } from './useFieldError';
import { useIsSettled } from './useIsSettled';

/** The text of a field cannot wrap, so it stops growing before a ten-digit amount is cut off. */
const MAX_FONT_SCALE = 1.4;

interface NumberFieldProps extends FieldProps {
  /** A further control, under the field and its error. */
  children?: ReactNode;
}

export default function NumberField({ children, ...fieldProps }: NumberFieldProps) {
  const { form, scheme, input } = fieldProps;
  const { key, unit } = input;
  const { t } = useTranslation();
  const storedDraft = useStore(form, (state) => state.drafts[key]);
  const value = useStore(form, (state) => state.inputs[key]);
  const preferredLandUnit = usePreferences((state) => state.landUnit);
  const [isFocused, setIsFocused] = useState(false);

  const draft = isNumberDraft(storedDraft)
    ? storedDraft
    : { text: '', landUnit: unit === 'hectares' ? preferredLandUnit : undefined };
  const { text, landUnit } = draft;
  const setText = (newText: string) => form.getState().setDraft(key, { ...draft, text: newText });

  // The first digits of an amount are below its minimum, so errors wait for a pause in typing.
  const isSettled = useIsSettled(text);
  const fieldError = useFieldError(fieldProps);
  const errorText = isFocused && !isSettled ? null : fieldError;

  const isMoney = unit === '₹';
  const isConverted = landUnit !== undefined && landUnit !== 'hectare';
  const hasValue = typeof value === 'number';
  const unitLabel = unit && !isMoney && !landUnit ? getUnitLabel(t, unit) : null;

  const handleBlur = () => {
    setIsFocused(false);
    if (isMoney && hasValue) setText(formatNumber(value));
  };

  return (
    <FieldCard
      {...fieldProps}
      isFocused={isFocused}
      footer={canSuggestCapacity(scheme, input) && <CapacityHelper {...fieldProps} />}
    >
      <TextField
        variant="heading"
        keyboardType="decimal-pad"
        returnKeyType="done"
        label={getInputLabel(t, scheme, key)}
        accessibilityHint={errorText ?? unitLabel ?? undefined}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        value={text}
        hasError={errorText !== null}
        onChangeText={setText}
        onFocus={() => setIsFocused(true)}
        onBlur={handleBlur}
        leading={
          isMoney && (
            <AppText variant="heading" maxScale={MAX_FONT_SCALE} style={styles.unit}>
              {unit}
            </AppText>
          )
        }
        trailing={
          unitLabel && (
            <AppText
              variant="bodyBold"
              color="textSecondary"
              maxScale={MAX_FONT_SCALE}
              style={styles.unit}
            >
              {unitLabel}
            </AppText>
          )
        }
      />
      {landUnit && (
        <LandUnitControls
          {...fieldProps}
          text={text}
          landUnit={landUnit}
          onFocusChange={setIsFocused}
        />
      )}
      {hasValue && (isMoney || isConverted) && (
        <AppText variant="captionBold" color={errorText ? 'textSecondary' : 'primary'}>
          {isMoney
            ? formatRupeesInWords(t, value)
            : `= ${formatInputValue(t, scheme, input, value)}`}
        </AppText>
      )}
      {errorText && <ErrorText text={errorText} />}
      {isMoney && hasValue && <ScaleChips input={input} value={value} onSelect={setText} />}
      {children}
    </FieldCard>
  );
}

const styles = StyleSheet.create({ unit: { flexShrink: 0 } });
