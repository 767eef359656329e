import './stubFontImports';

import type { Page } from 'playwright-core';

import type { Inputs } from '../src/engine';
import { createI18n, getInputLabel, getOptionLabel, getSchemeText } from '../src/i18n';
import { getScheme } from '../src/rules';

const SHEET_OPENING_MS = 500;

/** Returns a user's actions on an app that runs in `language`. */
export function createDriver(page: Page, language = 'en') {
  const { t } = createI18n(language);

  /** Presses the last match, which is in the topmost sheet when one is open. */
  const pressButton = (name: string) =>
    page.getByRole('button', { name, exact: true }).last().click();
  const pressButtonContaining = (text: string) =>
    page.getByRole('button', { name: text }).first().click();
  const pressRadio = (name: string) => page.getByRole('radio', { name, exact: true }).click();
  const waitForSheetToClose = () => page.getByRole('dialog').waitFor({ state: 'detached' });

  async function typeText(label: string, text: string) {
    const field = page.getByLabel(label, { exact: true }).and(page.locator('input:visible'));
    // Focusing a field in a sheet that is still opening makes Chromium scroll the sheet.
    await page.waitForTimeout(SHEET_OPENING_MS);
    await field.fill(text);
  }

  async function closeSheet(buttonName: string) {
    await pressButton(buttonName);
    await waitForSheetToClose();
  }

  async function returnToHome() {
    const backButton = page.getByRole('button', { name: t('common.back'), exact: true });
    while (await backButton.isVisible()) await backButton.click();
  }

  async function openScheme(schemeId: string) {
    const scheme = getScheme(schemeId);
    await returnToHome();
    await pressButtonContaining(`${t(`schemes.category.${scheme.category}`)},`);
    await pressButtonContaining(getSchemeText(t, scheme, 'officialName'));
  }

  async function openCalculator(schemeId: string) {
    await openScheme(schemeId);
    await pressButton(t('schemes.calculate'));
  }

  async function fillCalculator(schemeId: string, inputs: Inputs) {
    const scheme = getScheme(schemeId);
    for (const { key, type, options = [] } of scheme.inputs) {
      const value = inputs[key];
      if (value === undefined) continue;
      const question = getInputLabel(t, scheme, key);
      if (type === 'number') {
        await typeText(question, String(value));
      } else if (type === 'boolean') {
        await pressRadio(`${t(value ? 'format.yes' : 'format.no')}, ${question}`);
      } else if (options.length > 2) {
        await pressButtonContaining(question);
        await pressRadio(getOptionLabel(t, scheme, key, String(value)));
        await waitForSheetToClose();
      } else {
        await pressRadio(`${getOptionLabel(t, scheme, key, String(value))}, ${question}`);
      }
    }
  }

  async function runCalculator(schemeId: string, inputs: Inputs = {}) {
    await openCalculator(schemeId);
    await fillCalculator(schemeId, inputs);
    await pressButton(t('calculator.estimate'));
  }

  return {
    page,
    t,
    pressButton,
    pressButtonContaining,
    pressRadio,
    typeText,
    waitForSheetToClose,
    closeSheet,
    returnToHome,
    openScheme,
    openCalculator,
    fillCalculator,
    runCalculator,
  };
}

export type Driver = ReturnType<typeof createDriver>;
