import { setStringAsync } from 'expo-clipboard';

import type { ClipboardWriter } from './types';

export const clipboard: ClipboardWriter = {
  async copyText(text) {
    await setStringAsync(text);
  },
};
