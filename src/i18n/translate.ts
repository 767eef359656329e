import type { TFunction } from 'i18next';

import { mapEstimateMessages, type Estimate, type EstimateResult, type Message } from '../engine';
import type { Scheme } from '../rules';
import { normalizeSearchText } from '../text/searchText';

type SchemeTextList = 'limits' | 'warnings' | 'eligibilityNotes' | 'applicationSteps';

/**
 * Returns the text of `key` without interpolating it. Formatters must use this: a nested
 * interpolation would reset the position of i18next's shared placeholder pattern.
 */
export function getRawText(t: TFunction, key: string, defaultValue: string): string {
  return t(key, { defaultValue, skipInterpolation: true });
}

export function translateMessage(t: TFunction, { key, values }: Message): string {
  // `replace` keeps a value named `count` or `context` from acting as an i18next option.
  return t(key, { defaultValue: key, replace: values });
}

export function localizeEstimate(t: TFunction, estimate: Estimate): EstimateResult {
  return mapEstimateMessages(estimate, (message) => translateMessage(t, message));
}

/** Returns the text at `path` in the tree of `extractSchemeText`, such as "benefit.rows.0.label". */
export function getSchemeText(t: TFunction, scheme: Scheme, path: string): string {
  const values = { ...scheme.dates, ...scheme.params };
  return translateMessage(t, { key: `pack.${scheme.id}.${path}`, values });
}

export function getSchemeName(t: TFunction, scheme: Scheme): string {
  return getSchemeText(t, scheme, 'name');
}

/** The official name, followed by its short name unless it already contains it. */
export function getOfficialName(t: TFunction, scheme: Scheme): string {
  const officialName = getSchemeText(t, scheme, 'officialName');
  const shortName = getSchemeText(t, scheme, 'shortName');
  const isRedundant = normalizeSearchText(officialName).includes(normalizeSearchText(shortName));
  return isRedundant ? officialName : `${officialName} (${shortName})`;
}

export function getInputLabel(t: TFunction, scheme: Scheme, inputKey: string): string {
  return getSchemeText(t, scheme, `inputs.${inputKey}.label`);
}

export function getSchemeTextList(t: TFunction, scheme: Scheme, list: SchemeTextList): string[] {
  return scheme[list].map((_, index) => getSchemeText(t, scheme, `${list}.${index}`));
}

export function getOptionLabel(
  t: TFunction,
  scheme: Scheme,
  inputKey: string,
  value: string,
): string {
  return getSchemeText(t, scheme, `inputs.${inputKey}.options.${value}`);
}

/** Returns `stateCode` itself for a stored code that the pack no longer has. */
export function getStateName(t: TFunction, stateCode: string): string {
  return getRawText(t, `states.${stateCode}`, stateCode);
}
