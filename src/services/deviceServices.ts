import AsyncStorage from '@react-native-async-storage/async-storage';

import { clipboard } from './clipboard';
import { deviceInfo } from './deviceInfo';
import { haptics } from './haptics';
import { linkOpener } from './linkOpener';
import { createNetworkMonitor } from './networkMonitor';
import { printer } from './printer';
import { createSpeaker } from './speaker';
import { textSharer } from './textSharer';
import type { Services } from './types';

type DeviceServices = Omit<Services, 'trackingPrompt' | 'rulesFlagsSource' | 'analyticsSink'>;

/** The services that both entry points use. None of them makes a network request. */
export function createDeviceServices(): DeviceServices {
  return {
    storage: AsyncStorage,
    networkMonitor: createNetworkMonitor(),
    linkOpener,
    clipboard,
    textSharer,
    printer,
    speaker: createSpeaker(),
    haptics,
    device: deviceInfo,
  };
}
