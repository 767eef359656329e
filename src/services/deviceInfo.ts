import Constants from 'expo-constants';
import { randomUUID } from 'expo-crypto';
import { getLocales } from 'expo-localization';

import type { DeviceInfo } from './types';

export const deviceInfo: DeviceInfo = {
  appVersion: Constants.expoConfig?.version ?? '',
  getLanguageCodes: () => getLocales().flatMap(({ languageCode }) => languageCode ?? []),
  createUuid: () => randomUUID(),
};
