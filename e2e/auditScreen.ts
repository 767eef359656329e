import type axeCore from 'axe-core';
import path from 'node:path';
import type { Page } from 'playwright-core';

declare const axe: typeof axeCore;
declare function findLayoutFaults(isTranslated: boolean): string[];

const SCRIPT_PATHS = [require.resolve('axe-core'), path.join(__dirname, 'findLayoutFaults.js')];

async function findAxeFaults(page: Page): Promise<string[]> {
  const { violations } = await page.evaluate(() => axe.run({ resultTypes: ['violations'] }));
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map(({ html }) => `axe ${id}: ${html.slice(0, 200)}`));
}

/** Returns the layout faults and the serious or critical axe findings of the current screen. */
export async function auditScreen(page: Page, language: string): Promise<string[]> {
  if (!(await page.evaluate(() => 'axe' in globalThis))) {
    for (const scriptPath of SCRIPT_PATHS) await page.addScriptTag({ path: scriptPath });
  }
  const layoutFaults = await page.evaluate(
    (isTranslated) => findLayoutFaults(isTranslated),
    language !== 'en',
  );
  return [...layoutFaults, ...(await findAxeFaults(page))];
}
