import { requestTrackingPermissionsAsync } from 'expo-tracking-transparency';
import { Platform } from 'react-native';

import type { TrackingPrompt } from './types';

export const trackingPrompt: TrackingPrompt = {
  async requestConsent() {
    // On Android the library reports `granted` without showing a prompt, which is not consent.
    if (Platform.OS !== 'ios') return false;
    const permission = await requestTrackingPermissionsAsync().catch(() => null);
    return permission?.granted === true;
  },
};
