import assert from 'node:assert/strict';
import { test } from 'node:test';

import { inspectTour } from './inspectTour';
import { getDeviceName, TOURS } from './tours';

// The design's size, and the tightest one. `npm run capture:screenshots` covers the rest.
const DEVICES = [
  { language: 'en', width: 390 },
  { language: 'hi', width: 320 },
  { language: 'ta', width: 320, fontScale: 2 },
];

for (const device of DEVICES) {
  for (const tour of TOURS) {
    test(`${tour.name} has no layout or accessibility fault on ${getDeviceName(device)}`, async () => {
      assert.deepEqual(await inspectTour(tour, device), []);
    });
  }
}
