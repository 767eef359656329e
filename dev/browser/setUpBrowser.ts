import { TextInput } from 'react-native';

import { parseScenario, type Scenario, SEED_KEYS } from '../scenario';
import { emulateFontScale } from './emulateFontScale';

/** Drops the seed from the address, so that a reload keeps storage as an app restart does. */
function removeSeedFromUrl() {
  const url = new URL(window.location.href);
  for (const key of SEED_KEYS) url.searchParams.delete(key);
  window.history.replaceState(null, '', url);
}

/** Adds what react-native-web lacks, and returns the scenario of the page's query string. */
export function setUpBrowser(): Scenario {
  // `BottomSheetTextInput` calls this on blur.
  Object.assign(TextInput.State, { currentlyFocusedInput: TextInput.State.currentlyFocusedField });

  const scenario = parseScenario(new URLSearchParams(window.location.search));
  removeSeedFromUrl();
  if (scenario.fontScale) emulateFontScale(scenario.fontScale);
  return scenario;
}
