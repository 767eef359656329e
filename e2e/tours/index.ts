import type { Page } from 'playwright-core';

import { createDriver } from '../createDriver';
import type { Device } from '../devices';
import { withApp } from '../openApp';
import { FINDER_TOURS } from './finderTours';
import { LAUNCH_TOURS } from './launchTours';
import { SAVED_TOURS } from './savedTours';
import { SCHEME_TOURS } from './schemeTours';
import type { Tour } from './tour';

export { EVERY_SCHEME_TOUR } from './schemeTours';

/** Together these reach every designed state of every screen. */
export const TOURS = [...LAUNCH_TOURS, ...SCHEME_TOURS, ...SAVED_TOURS, ...FINDER_TOURS];

export function runTour(
  tour: Tour,
  device: Device,
  visitState: (page: Page, stateName: string) => Promise<void>,
): Promise<void> {
  return withApp({ ...tour.options, ...device }, (page) =>
    tour.run(createDriver(page, device.language), (stateName) => visitState(page, stateName)),
  );
}
