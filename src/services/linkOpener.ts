import { openURL } from 'expo-linking';

import type { LinkOpener } from './types';

export const linkOpener: LinkOpener = {
  // No `canOpenURL` check: on Android 11 and later it is false for links that do open.
  async openUrl(url) {
    await openURL(url);
  },
};
