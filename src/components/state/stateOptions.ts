import type { TFunction } from 'i18next';

import { getStateName, matchesState } from '../../i18n';
import { findState, STATES } from '../../rules';
import type { Option } from '../ui/option';

/** Returns every State and UT, ordered by its name in the current language. */
export function getStateOptions(t: TFunction): Option<string>[] {
  return STATES.map(({ code }) => ({ value: code, label: getStateName(t, code) })).sort(
    (left, right) => (left.label < right.label ? -1 : 1),
  );
}

export function matchesStateOption({ value }: Option<string | null>, query: string): boolean {
  const state = findState(value);
  return state !== null && matchesState(state, query);
}
