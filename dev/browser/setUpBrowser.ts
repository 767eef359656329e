import { AccessibilityInfo } from 'react-native';

import { parseScenario, type Scenario, SEED_KEYS } from '../scenario';
import { emulateFontScale } from './emulateFontScale';

/** Drops the seed from the address, so that a reload keeps storage as an app restart does. */
function removeSeedFromUrl() {
  const url = new URL(window.location.href);
  for (const key of SEED_KEYS) url.searchParams.delete(key);
  window.history.replaceState(null, '', url);
}

function focusElement(element: HTMLElement) {
  element.tabIndex = -1;
  element.style.outline = 'none';
  element.focus({ preventScroll: true });
}

/** Adds what react-native-web lacks, and returns the scenario of the page's query string. */
export function setUpBrowser(): Scenario {
  // A sheet calls this to move the screen reader's focus.
  Object.assign(AccessibilityInfo, { sendAccessibilityEvent: focusElement });
  // A phone draws no focus ring inside a text field.
  document.head.insertAdjacentHTML('beforeend', '<style>input:focus{outline:none}</style>');

  const scenario = parseScenario(new URLSearchParams(window.location.search));
  removeSeedFromUrl();
  if (scenario.fontScale) emulateFontScale(scenario.fontScale);
  return scenario;
}
