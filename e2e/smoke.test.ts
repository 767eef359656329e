import assert from 'node:assert/strict';
import { test } from 'node:test';

import { captureScreenshot } from './captureScreenshot';
import { withApp } from './openApp';

test('a fresh install opens on the disclaimer', () =>
  withApp({ isOnboarded: false }, async (page) => {
    await captureScreenshot(page, 'smoke-disclaimer');

    assert(await page.getByRole('button', { name: 'I understand' }).isVisible());
  }));
