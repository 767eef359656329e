import type { Tour } from './tour';

export const SAVED_TOURS: Tour[] = [
  {
    name: 'saved estimates',
    options: { stateCode: 'UP', scenario: { hasSampleEstimates: true } },
    async run({ t, page, ...driver }, visitState) {
      await visitState('home-recent');
      await driver.pressButton(t('common.savedEstimates'));
      await visitState('saved-list');
      await driver.typeText(t('saved.search'), '0000');
      await visitState('saved-no-match');
      await driver.typeText(t('saved.search'), 'Old roof');
      await driver.pressButtonContaining('Old roof plan');
      await visitState('result-rules-changed');
      await driver.pressButton(t('result.recalculate'));
      await visitState('result-recalculated');
      await driver.pressButton(t('common.back'));
      await driver.pressButton(t('common.back'));
      await driver.pressButton(t('common.clearSearch'));
      await driver.pressRadio(`${t('saved.byPerson')}, ${t('saved.view')}`);
      await visitState('saved-by-person');
      await driver.pressButtonContaining('Uncle farm');
      await page.getByRole('checkbox').first().click();
      await visitState('saved-person');
      await driver.returnToHome();
      await driver.pressButtonContaining('Our house');
      await visitState('result-read-only');
      await driver.returnToHome();
      await driver.pressButton(t('settings.title'));
      await visitState('settings');
      await driver.pressButton(t('settings.deleteAll'));
      await visitState('settings-delete-confirmation');
      await driver.closeSheet(t('common.cancel'));

      await driver.returnToHome();
      await driver.pressButton(t('common.savedEstimates'));
      const row = page.getByRole('button', { name: 'Our house' });
      await row.hover();
      const { x = 0, y = 0, width = 0, height = 0 } = (await row.boundingBox()) ?? {};
      const moveToFraction = (fraction: number) =>
        page.mouse.move(x + width * fraction, y + height / 2, { steps: 8 });
      await moveToFraction(0.95);
      await page.mouse.down();
      await moveToFraction(0.55);
      await visitState('saved-swiping');
      await moveToFraction(0);
      await page.mouse.up();
      await page.getByRole('button', { name: t('result.undo') }).waitFor();
      await visitState('saved-undo');
    },
  },
  {
    name: 'remote flags',
    options: {
      stateCode: 'UP',
      scenario: {
        hasSampleEstimates: true,
        hasNewerRules: true,
        disabledSchemeIds: ['rooftop-solar'],
      },
    },
    async run({ t, ...driver }, visitState) {
      await visitState('home-newer-rules');
      await driver.pressButtonContaining('Our house');
      await visitState('result-scheme-unavailable');
      await driver.openScheme('rooftop-solar');
      await visitState('detail-unavailable');
      await driver.pressButton(t('common.back'));
      await visitState('category-unavailable');
    },
  },
];
