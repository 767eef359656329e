import { requestTrackingPermissionsAsync } from 'expo-tracking-transparency';
import { Platform } from 'react-native';

import { trackingPrompt } from './trackingPrompt';

jest.mock('expo-tracking-transparency', () => ({ requestTrackingPermissionsAsync: jest.fn() }));

it.each([
  { platform: 'ios', granted: true, expected: true },
  { platform: 'ios', granted: false, expected: false },
  { platform: 'android', granted: true, expected: false },
])(
  'returns $expected on $platform for granted=$granted',
  async ({ platform, granted, expected }) => {
    jest.replaceProperty(Platform, 'OS', platform);
    requestTrackingPermissionsAsync.mockResolvedValue({ granted });
    expect(await trackingPrompt.requestConsent()).toBe(expected);
  },
);

it('returns false when the prompt fails', async () => {
  jest.replaceProperty(Platform, 'OS', 'ios');
  requestTrackingPermissionsAsync.mockRejectedValue(new Error('Prompt unavailable'));
  expect(await trackingPrompt.requestConsent()).toBe(false);
});
