import type { Tour } from './tour';

export const LAUNCH_TOURS: Tour[] = [
  {
    name: 'first launch',
    options: { isOnboarded: false },
    async run({ t, page, ...driver }, visitState) {
      await visitState('onboarding-disclaimer');
      await driver.pressButton(t('onboarding.understand'));
      await visitState('onboarding-state');
      await driver.pressButton(t('onboarding.skip'));
      await visitState('home-no-state');
      await driver.typeText(t('schemes.searchLabel'), 'kisan');
      await visitState('home-search');
      await driver.typeText(t('schemes.searchLabel'), '0000');
      await visitState('home-no-match');
      await driver.pressButton(t('schemes.browseAll'));
      await driver.pressButton(t('common.savedEstimates'));
      await visitState('saved-empty');
      await driver.returnToHome();
      await driver.pressButton(t('settings.title'));
      await visitState('settings-nothing-to-delete');
      await driver.pressButton(t('settings.showDisclaimer'));
      await visitState('settings-disclaimer');
      await driver.pressButton(t('common.back'));
      await driver.pressButton(t('settings.privacy'));
      await visitState('settings-privacy');
      await driver.pressButton(t('common.back'));
      await driver.pressButtonContaining(t('settings.language'));
      await visitState('settings-language');
      await page.getByRole('radio', { checked: true }).click();
      await driver.waitForSheetToClose();
      await driver.openScheme('rural-housing');
      await visitState('detail-no-state');
      await driver.runCalculator('rural-housing');
      await visitState('result-low-confidence');
      await driver.pressButton(t('common.chooseState'));
      await visitState('state-picker');
    },
  },
  {
    name: 'unreadable storage',
    options: { scenario: { hasFailingReads: true } },
    run: (_driver, visitState) => visitState('launch-storage-unreadable'),
  },
  {
    name: 'failures',
    options: {
      stateCode: 'DH',
      scenario: { hasRenderError: true, hasFailingWrites: true, hasNoVoice: true, isOffline: true },
    },
    async run({ t, ...driver }, visitState) {
      await driver.pressButton(t('settings.title'));
      await visitState('launch-unexpected-error');
      await driver.pressButton(t('common.tryAgain'));
      await driver.runCalculator('farmer-income-support');
      await driver.pressButton(t('result.readAloud'));
      await visitState('result-no-voice');
      await driver.closeSheet(t('common.ok'));
      await driver.pressButton(t('result.save'));
      await driver.pressButton(t('result.saveConfirm', { count: 1 }));
      await visitState('result-save-failed');
      await driver.closeSheet(t('common.cancel'));
      await driver.pressButton(t('schemes.officialSource'));
      await visitState('link-offline');
      await driver.pressButton(t('common.copyLink'));
      await visitState('link-copied');
    },
  },
];
