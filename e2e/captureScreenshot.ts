import assert from 'node:assert/strict';
import path from 'node:path';
import type { Page } from 'playwright-core';

const OUTPUT_DIRECTORY = path.join(__dirname, 'output');
/** Longer than any of the app's animations. */
const ANIMATION_DELAY_MS = 600;
const LAYOUT_DELAY_MS = 150;
const MAX_VIEWPORT_HEIGHT = 8000;

/** Returns the largest height that a scroll view hides. */
function measureOverflowHeight(page: Page): Promise<number> {
  return page.evaluate(() => {
    const overflowHeights = [...document.querySelectorAll('#root *')]
      .filter((element) => ['auto', 'scroll'].includes(getComputedStyle(element).overflowY))
      .map((element) => element.scrollHeight - element.clientHeight);
    return Math.max(0, ...overflowHeights);
  });
}

/**
 * Writes e2e/output/<name>.png and returns its path.
 * `isFullHeight` lengthens the viewport for the capture, to show all that scrolls.
 */
export async function captureScreenshot(page: Page, name: string, { isFullHeight = false } = {}) {
  const viewport = page.viewportSize();
  assert(viewport, 'The page has no fixed viewport');
  await page.evaluate(() => document.fonts.ready);
  await page.waitForTimeout(ANIMATION_DELAY_MS);

  if (isFullHeight) {
    const contentHeight = viewport.height + (await measureOverflowHeight(page));
    const height = Math.min(contentHeight, MAX_VIEWPORT_HEIGHT);
    await page.setViewportSize({ ...viewport, height });
    await page.waitForTimeout(ANIMATION_DELAY_MS);
  }

  const outputPath = path.join(OUTPUT_DIRECTORY, `${name}.png`);
  await page.screenshot({ path: outputPath });
  await page.setViewportSize(viewport);
  // The app lays itself out again after a resize.
  await page.waitForTimeout(LAYOUT_DELAY_MS);
  return outputPath;
}
