import '../stubFontImports';

import type { Inputs } from '../../src/engine';
import { SCHEMES } from '../../src/rules';
import cases from '../../test/rules/cases.json';
import type { Tour } from './tour';

const WORKED_EXAMPLES = cases as unknown as { schemeId: string; inputs: Inputs }[];

export const SCHEME_TOURS: Tour[] = [
  {
    name: 'solar',
    options: { stateCode: 'UP' },
    async run({ t, ...driver }, visitState) {
      await driver.pressButtonContaining(`${t('schemes.category.agriculture')},`);
      await visitState('category');
      await driver.openScheme('solar-pump');
      await visitState('detail-period-ended');
      await driver.openScheme('rooftop-solar');
      await visitState('detail-ending-soon');
      await driver.pressButton(t('schemes.apply'));
      await visitState('link-leaving');
      await driver.closeSheet(t('common.stayHere'));
      await driver.pressButton(t('schemes.howToApply'));
      await visitState('how-to-apply');
      await driver.pressButton(t('common.back'));
      await driver.pressButton(t('schemes.sources'));
      await visitState('sources');
      await driver.openCalculator('rooftop-solar');
      await visitState('calculator-empty');
      await driver.pressButton(t('calculator.notSureOfSize'));
      await driver.typeText(t('calculator.monthlyUnits'), '300');
      await visitState('calculator-size-helper');
      await driver.closeSheet(t('common.cancel'));
      await driver.fillCalculator('rooftop-solar', { capacityKw: 12 });
      await visitState('calculator-invalid');
      await driver.fillCalculator('rooftop-solar', { capacityKw: 5 });
      await driver.pressButton(t('calculator.estimate'));
      await visitState('result-likely-capped');
      await driver.pressButton(t('result.save'));
      await driver.typeText(t('result.labelField'), 'खेती के लिए कुआँ');
      await visitState('result-save-sheet');
      await driver.closeSheet(t('result.saveConfirm', { count: 1 }));
      await visitState('result-saved');
    },
  },
  {
    name: 'farming and business',
    options: { stateCode: 'UP' },
    async run({ t, page, ...driver }, visitState) {
      await driver.runCalculator('farmer-income-support', { paysIncomeTax: true });
      await visitState('result-unlikely');
      await driver.runCalculator('enterprise-margin-money', {
        projectCostInr: 50_000_000,
        enterpriseSector: 'manufacturing',
        ageYears: 30,
      });
      await visitState('result-possible');
      await driver.pressButton(t('result.editInputs'));
      await visitState('calculator-prefilled');

      await driver.openCalculator('crop-insurance');
      await driver.pressButtonContaining(t('calculator.landUnit'));
      await visitState('calculator-dropdown');
      await driver.pressRadio(t('calculator.landUnits.bigha'));
      await driver.waitForSheetToClose();
      await driver.typeText(t('calculator.bighasPerAcre'), '1.6');
      await driver.fillCalculator('crop-insurance', { cropType: 'rabi', insuredAreaHectares: 8 });
      await visitState('calculator-land-units');

      // A browser has no keyboard. The app responds to one by shrinking, as it does here.
      const viewport = page.viewportSize();
      await page.getByRole('textbox').last().focus();
      await page.setViewportSize({ width: viewport?.width ?? 0, height: 440 });
      await visitState('calculator-keyboard');
    },
  },
];

/** The detail, the form and a result of each scheme, for text that only that scheme has. */
export const EVERY_SCHEME_TOUR: Tour = {
  name: 'every scheme',
  options: { stateCode: 'AS' },
  async run({ t, ...driver }, visitState) {
    for (const { id } of SCHEMES) {
      const inputs = WORKED_EXAMPLES.find(({ schemeId }) => schemeId === id)?.inputs ?? {};
      await driver.openScheme(id);
      await visitState(`scheme-${id}-detail`);
      await driver.pressButton(t('schemes.calculate'));
      await driver.fillCalculator(id, inputs);
      await visitState(`scheme-${id}-form`);
      await driver.pressButton(t('calculator.estimate'));
      await visitState(`scheme-${id}-result`);
    }
  },
};
