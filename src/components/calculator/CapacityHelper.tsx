import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { parseNumberInput, suggestCapacityKw } from '../../engine';
import { formatInputValue } from '../../i18n';
import AppText from '../ui/AppText';
import Button from '../ui/Button';
import ErrorText from '../ui/ErrorText';
import Sheet from '../ui/Sheet';
import TextButton from '../ui/TextButton';
import TextField from '../ui/TextField';
import type { FieldProps } from './fieldProps';

function CapacitySheet({ form, scheme, input, onClose }: FieldProps & { onClose: () => void }) {
  const { t } = useTranslation();
  const [text, setText] = useState('');
  const parsed = parseNumberInput(text);
  const capacityKw = 'value' in parsed ? suggestCapacityKw(scheme, input, parsed.value) : null;
  const size = capacityKw === null ? null : formatInputValue(t, scheme, input, capacityKw);
  const parseError = 'error' in parsed ? parsed.error : null;

  const applySuggestion = () => {
    if (capacityKw === null) return;
    form.getState().applyInputs({ [input.key]: capacityKw });
    onClose();
  };

  return (
    <Sheet title={t('calculator.monthlyUnits')} onClose={onClose}>
      <TextField
        variant="heading"
        keyboardType="decimal-pad"
        returnKeyType="done"
        label={t('calculator.monthlyUnits')}
        value={text}
        hasError={parseError !== null && parseError !== 'empty'}
        onChangeText={setText}
        onSubmitEditing={applySuggestion}
      />
      {parseError === 'invalid' && <ErrorText text={t('calculator.invalidError')} />}
      {parseError === 'ambiguous' && <ErrorText text={t('calculator.ambiguousError')} />}
      <AppText variant="caption" color="textSecondary">
        {t('calculator.monthlyUnitsHelp', { units: scheme.params.monthlyUnitsPerKw })}
      </AppText>
      <Button
        title={size === null ? t('calculator.useSuggestedSize') : t('calculator.useSize', { size })}
        disabled={size === null}
        onPress={applySuggestion}
      />
      <Button variant="secondary" title={t('common.cancel')} onPress={onClose} />
    </Sheet>
  );
}

/** Suggests a solar plant's size from the units on the electricity bill. */
export default function CapacityHelper(fieldProps: FieldProps) {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <TextButton
        color="primary"
        icon="flash-outline"
        title={t('calculator.notSureOfSize')}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && <CapacitySheet {...fieldProps} onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}
