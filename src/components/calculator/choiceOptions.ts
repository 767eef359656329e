import type { TFunction } from 'i18next';

import { getOptionLabel } from '../../i18n';
import type { InputDef, Scheme } from '../../rules';
import type { Option } from '../ui/option';

/** Returns the options of a select or a yes/no input. */
export function getChoiceOptions(
  t: TFunction,
  scheme: Scheme,
  { key, options }: InputDef,
): Option<string | boolean>[] {
  if (options) {
    return options.map(({ value }) => ({ value, label: getOptionLabel(t, scheme, key, value) }));
  }
  return [
    { value: true, label: t('format.yes') },
    { value: false, label: t('format.no') },
  ];
}
