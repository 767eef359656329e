import { getDefaultInputs, type Inputs } from '../src/engine';
import { createEstimateSnapshot, createI18n } from '../src/i18n';
import { findState, getScheme, RULES_VERSION } from '../src/rules';
import type { SavedEstimatesState } from '../src/store';

interface SampleEstimate {
  label: string | null;
  schemeId: string;
  stateCode: string | null;
  /** The answers that differ from the scheme's defaults. */
  inputs?: Inputs;
  rulesVersion?: string;
}

const SAMPLE_DATE = '2027-01-10';

/** Oldest first. */
const SAMPLE_ESTIMATES: SampleEstimate[] = [
  {
    label: 'Old roof plan',
    schemeId: 'rooftop-solar',
    stateCode: 'KL',
    inputs: { capacityKw: 2 },
    rulesVersion: '2026-04-01',
  },
  { label: null, schemeId: 'rural-housing', stateCode: null },
  {
    label: 'Suresh',
    schemeId: 'farmer-income-support',
    stateCode: 'KA',
    inputs: { paysIncomeTax: true },
  },
  {
    label: 'மீனாட்சி தையல் கடை',
    schemeId: 'enterprise-margin-money',
    stateCode: 'TN',
    inputs: { projectCostInr: 5_000_000, enterpriseSector: 'manufacturing', ageYears: 34 },
  },
  {
    label: 'रामप्रसाद चौधरी की खेती के लिए कुआँ और ट्रैक्टर का लोन',
    schemeId: 'crop-loan-interest',
    stateCode: 'UP',
    inputs: { cropLoanInr: 400_000 },
  },
  { label: 'Uncle farm', schemeId: 'rural-housing', stateCode: 'MH' },
  { label: 'Uncle farm', schemeId: 'farmer-income-support', stateCode: 'MH' },
  { label: 'Our house', schemeId: 'rooftop-solar', stateCode: 'MH', inputs: { capacityKw: 5 } },
];

export async function saveSampleEstimates(store: SavedEstimatesState, languageCode = 'en') {
  const { t } = createI18n(languageCode);
  for (const sample of SAMPLE_ESTIMATES) {
    const scheme = getScheme(sample.schemeId);
    const snapshot = createEstimateSnapshot(t, {
      scheme,
      state: findState(sample.stateCode),
      inputs: { ...getDefaultInputs(scheme), ...sample.inputs },
      currentDate: SAMPLE_DATE,
    });
    const rulesVersion = sample.rulesVersion ?? RULES_VERSION;
    const outcome = await store.saveEstimates([{ ...snapshot, rulesVersion }], sample.label);
    if (outcome !== 'written') throw new Error(`Sample "${sample.schemeId}" gave ${outcome}`);
  }
}
