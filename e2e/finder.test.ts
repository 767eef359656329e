import assert from 'node:assert/strict';
import { test } from 'node:test';

import { FARMER_SCREENS } from '../test/fixtures/finderAnswers';
import { captureScreenshot } from './captureScreenshot';
import { createDriver } from './createDriver';
import { TEST_DEVICES } from './devices';
import { createFinderSteps } from './finderSteps';
import { withApp } from './openApp';

const isTextVisible = (page, text) =>
  page.getByText(text, { exact: true }).filter({ visible: true }).first().isVisible();

for (const device of TEST_DEVICES) {
  test(`a farmer who needs a house reaches the totals in ${device.language}`, () =>
    withApp({ ...device, stateCode: 'UP' }, async (page) => {
      const finder = createFinderSteps(createDriver(page, device.language));
      await finder.startFinder(['farming', 'housing']);
      await captureScreenshot(page, `finder-questions-${device.language}`);
      await finder.answerScreens(FARMER_SCREENS);
      await captureScreenshot(page, `finder-matches-${device.language}`, { isFullHeight: true });

      assert(await isTextVisible(page, '₹7,800'));
    }));
}

test('a follow-up returns to the matches with an amount', () =>
  withApp({ stateCode: 'UP' }, async (page) => {
    const finder = createFinderSteps(createDriver(page));
    await finder.startFinder(['solar']);
    await finder.answerScreens([
      { hasResidentialGridConnection: true, hasEarlierSolarSubsidy: false, capacityKw: null },
    ]);
    await page.getByRole('button', { name: 'Answer 1 more question' }).click();
    await captureScreenshot(page, 'finder-follow-up');
    await finder.answerScreens([{ capacityKw: 3 }]);
    await page.getByRole('heading', { name: '1 scheme may fit' }).waitFor();

    assert(await isTextVisible(page, '₹78,000'));
  }));
