// Captures and audits every screen state on every device into e2e/output/<device>/.
// Set DEVICES to a regular expression of device names, such as `^ta-320`, to run only those.
import './stubFontImports';

import assert from 'node:assert/strict';
import { availableParallelism } from 'node:os';
import { describe, test } from 'node:test';

import { LANGUAGES } from '../src/i18n';
import { getDeviceName, type Device } from './devices';
import { inspectTour } from './inspectTour';
import { EVERY_SCHEME_TOUR, TOURS } from './tours';

const SCREENS = [
  { width: 320, height: 640 },
  { width: 390, height: 844 },
  { width: 320, height: 640, fontScale: 2 },
  { width: 390, height: 844, fontScale: 2 },
  { width: 820, height: 1180 },
];

const devices: Device[] = LANGUAGES.flatMap(({ code }) =>
  SCREENS.map((screen) => ({ language: code, ...screen })),
).filter((device) => new RegExp(process.env.DEVICES ?? '').test(getDeviceName(device)));

void describe('screenshots', { concurrency: availableParallelism() }, () => {
  for (const device of devices) {
    // Text that fits the narrowest screen fits the wider ones.
    for (const tour of device.width === 320 ? [EVERY_SCHEME_TOUR, ...TOURS] : TOURS) {
      void test(`${getDeviceName(device)} ${tour.name}`, async () => {
        assert.deepEqual(await inspectTour(tour, device), []);
      });
    }
  }
});
