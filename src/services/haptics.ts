import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';

import type { Haptics } from './types';

export const haptics: Haptics = {
  playLightImpact() {
    // The feedback is optional, so a phone that cannot vibrate is not an error.
    impactAsync(ImpactFeedbackStyle.Light).catch(() => undefined);
  },
};
