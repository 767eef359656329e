import type { TFunction } from 'i18next';

import { getSchemeText } from '../../i18n';
import type { InputDef, Scheme } from '../../rules';
import type { FieldError } from '../../store/calculatorDrafts';

function describeRange(
  t: TFunction,
  { unit }: InputDef,
  { min, max }: { min: number; max: number },
) {
  const values = { min, max };
  if (unit === '₹') return t('calculator.rupeeRangeError', values);
  if (unit === 'hectares') return t('calculator.hectareRangeError', values);
  return t('calculator.rangeError', values);
}

export function describeFieldError(
  t: TFunction,
  scheme: Scheme,
  input: InputDef,
  error: FieldError,
): string {
  const isMoney = input.unit === '₹';
  switch (error.code) {
    case 'required':
      return t('calculator.requiredError');
    case 'invalid':
      if (input.unit === 'hectares') return t('calculator.invalidAreaError');
      return isMoney ? t('calculator.invalidRupeesError') : t('calculator.invalidError');
    case 'ambiguous':
      return isMoney ? t('calculator.ambiguousRupeesError') : t('calculator.ambiguousError');
    case 'unscaled':
      return t('calculator.unscaledError');
    case 'unknownBigha':
      return t('calculator.unknownBighaError');
    case 'range':
      return describeRange(t, input, error);
    case 'step':
      return t('calculator.stepError', { lower: error.lower, upper: error.upper });
    case 'maxInput':
      return getSchemeText(t, scheme, `inputs.${input.key}.maxInputError`);
  }
}
