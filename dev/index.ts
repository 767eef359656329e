import { registerRootComponent } from 'expo';
import { createElement, use } from 'react';
import { Platform } from 'react-native';

import App from '../src/App';
import { createDeviceServices } from '../src/services/deviceServices';
import type { Services } from '../src/services/types';
import { browserServices } from './browser/browserServices';
import { setUpBrowser } from './browser/setUpBrowser';
import { seedStorage } from './seedStorage';
import { addFaults, createStandIns } from './standIns';

async function createDevServices(): Promise<Services> {
  const isBrowser = Platform.OS === 'web';
  const scenario = isBrowser ? setUpBrowser() : {};
  const services = {
    ...createDeviceServices(),
    ...createStandIns(scenario),
    ...(isBrowser && browserServices),
  };
  await seedStorage(services, scenario);
  return addFaults(services, scenario);
}

const servicesPromise = createDevServices();

function DevApp() {
  return createElement(App, { services: use(servicesPromise) });
}

registerRootComponent(DevApp);
