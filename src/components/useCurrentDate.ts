import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

import { getLocalDate } from '../text/dates';

function subscribeToAppState(listener: () => void) {
  const subscription = AppState.addEventListener('change', listener);
  return () => subscription.remove();
}

/** The local date as YYYY-MM-DD, read again when the app returns to the foreground. */
export function useCurrentDate(): string {
  return useSyncExternalStore(subscribeToAppState, () => getLocalDate());
}
