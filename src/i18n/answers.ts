import type { TFunction } from 'i18next';

import { getAssumedValue, getVisibleInputDefs, type Inputs, type InputValue } from '../engine';
import type { InputDef, Scheme } from '../rules';
import type { AnswerText } from '../store/types';
import { formatNumber, formatRupees } from '../text/numbers';
import { getInputLabel, getOptionLabel } from './translate';

type InputUnit = NonNullable<InputDef['unit']>;

/** Returns the plural name of `unit`, or `unit` itself for the symbols ₹ and %. */
export function getUnitLabel(t: TFunction, unit: InputUnit): string {
  return unit === '₹' || unit === '%' ? unit : t(`format.unit.${unit}`);
}

function formatQuantity(t: TFunction, value: number, unit: InputUnit | undefined): string {
  if (unit === undefined) return formatNumber(value);
  if (unit === '₹') return formatRupees(value);
  if (unit === '%') return `${formatNumber(value)}%`;
  return t(`format.quantity.${unit}`, { count: value });
}

export function formatInputValue(
  t: TFunction,
  scheme: Scheme,
  input: InputDef,
  value: InputValue,
): string {
  if (typeof value === 'boolean') return t(value ? 'format.yes' : 'format.no');
  if (typeof value === 'string') return getOptionLabel(t, scheme, input.key, value);
  return formatQuantity(t, value, input.unit);
}

function describeMissingValue(t: TFunction, scheme: Scheme, input: InputDef): string {
  if (input.assumedParam === undefined) return t('format.notSure');
  const value = formatQuantity(t, getAssumedValue(scheme, input.assumedParam), input.unit);
  return t('format.assumed', { value });
}

/** Returns the question and the answer of each visible input. */
export function describeAnswers(t: TFunction, scheme: Scheme, inputs: Inputs): AnswerText[] {
  return getVisibleInputDefs(scheme, inputs).map((input) => {
    const value = inputs[input.key];
    return {
      label: getInputLabel(t, scheme, input.key),
      value:
        value === undefined
          ? describeMissingValue(t, scheme, input)
          : formatInputValue(t, scheme, input, value),
    };
  });
}
