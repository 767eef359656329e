import { auditScreen } from './auditScreen';
import { captureScreenshot } from './captureScreenshot';
import { getDeviceName, type Device } from './devices';
import { runTour } from './tours';
import type { Tour } from './tours/tour';

/** A sheet that waits for a service mounts a few frames after the press. */
const SHEET_MOUNT_DELAY_MS = 200;

/** These states depend on the viewport or on a gesture, which a resize would disturb. */
const FIXED_HEIGHT_STATES = ['calculator-keyboard', 'saved-swiping', 'saved-undo'];

/** Captures and audits each state of a tour. Returns the faults, each prefixed with its state. */
export async function inspectTour(tour: Tour, device: Device): Promise<string[]> {
  const faults: string[] = [];
  await runTour(tour, device, async (page, stateName) => {
    const name = `${getDeviceName(device)}/${stateName}`;
    await page.waitForTimeout(SHEET_MOUNT_DELAY_MS);
    const hasSheet = (await page.getByRole('dialog').count()) > 0;
    const isFullHeight = !hasSheet && !FIXED_HEIGHT_STATES.includes(stateName);
    await captureScreenshot(page, name, { isFullHeight });
    // A swiped row is partly off screen by design.
    if (stateName === 'saved-swiping') return;
    const screenFaults = await auditScreen(page, device.language);
    faults.push(...screenFaults.map((fault) => `${name}: ${fault}`));
  });
  return faults;
}
