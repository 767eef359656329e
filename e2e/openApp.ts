import assert from 'node:assert/strict';
import type { Page } from 'playwright-core';

import type { Scenario } from '../dev/scenario';
import { launchChromium } from '../scripts/launchChromium';

/** A dev server builds its bundle on the first request. */
const LAUNCH_TIMEOUT_MS = 180_000;
const ACTION_TIMEOUT_MS = 15_000;

export interface AppOptions extends Pick<
  Scenario,
  'language' | 'stateCode' | 'isOnboarded' | 'fontScale'
> {
  width?: number;
  height?: number;
  /** The local date as YYYY-MM-DD. The clock starts at 10:00 on it, and runs so that timers fire. */
  date?: string;
  scenario?: Scenario;
}

interface RunningApp {
  page: Page;
  /** Closes the browser. Rejects if the page threw or requested another host. */
  close(): Promise<void>;
}

function createAppUrl(scenario: Scenario): URL {
  assert(process.env.E2E_APP_URL, 'E2E_APP_URL is not set. Run this through `npm run test:e2e`.');
  const url = new URL(process.env.E2E_APP_URL);
  for (const [key, value] of Object.entries(scenario)) {
    if (value !== undefined) url.searchParams.set(key, String(value));
  }
  return url;
}

/** Offsets `Date` only. Playwright's own clock also wraps timers, and hides errors thrown in them. */
function createClockScript(startTime: string): string {
  const offsetMs = Date.parse(startTime) - Date.now();
  return `{
    const getRealTime = Date.now;
    Date.now = () => getRealTime() + ${offsetMs};
    Date = new Proxy(Date, {
      construct: (RealDate, args) => new RealDate(...(args.length > 0 ? args : [Date.now()])),
    });
  }`;
}

/** Launches the dev entry with empty storage. It starts on Home unless `isOnboarded` is false. */
async function openApp({
  width = 390,
  height = 844,
  date = '2027-01-10',
  scenario,
  ...settings
}: AppOptions = {}): Promise<RunningApp> {
  const appUrl = createAppUrl({ isOnboarded: true, ...scenario, ...settings });
  const browser = await launchChromium();
  const failures: string[] = [];

  async function close() {
    await browser.close();
    assert.deepEqual(failures, []);
  }

  try {
    const context = await browser.newContext({
      viewport: { width, height },
      deviceScaleFactor: 2,
      locale: `${settings.language ?? 'en'}-IN`,
      timezoneId: 'Asia/Kolkata',
      permissions: ['clipboard-read', 'clipboard-write'],
    });
    context.setDefaultTimeout(ACTION_TIMEOUT_MS);
    context.on('weberror', (webError) => failures.push(`Page error: ${webError.error().stack}`));
    await context.route(
      (url) => url.host !== appUrl.host,
      (route) => {
        failures.push(`Request to another host: ${route.request().url()}`);
        return route.abort();
      },
    );
    await context.addInitScript(createClockScript(`${date}T10:00:00+05:30`));

    const page = await context.newPage();
    await page.goto(appUrl.href, { timeout: LAUNCH_TIMEOUT_MS });
    await page.getByRole('button').first().waitFor();
    return { page, close };
  } catch (error) {
    await close();
    throw error;
  }
}

/** Opens the app, calls `runSteps`, and closes the app even if it throws. */
export async function withApp(options: AppOptions, runSteps: (page: Page) => Promise<void>) {
  const app = await openApp(options);
  try {
    await runSteps(app.page);
  } finally {
    await app.close();
  }
}
