import assert from 'node:assert/strict';
import { test } from 'node:test';

import { getDeviceName, TEST_DEVICES } from './devices';
import { inspectTour } from './inspectTour';
import { TOURS } from './tours';

for (const device of TEST_DEVICES) {
  for (const tour of TOURS) {
    test(`${tour.name} has no layout or accessibility fault on ${getDeviceName(device)}`, async () => {
      assert.deepEqual(await inspectTour(tour, device), []);
    });
  }
}
