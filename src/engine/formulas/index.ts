import type { Formula } from '../formula';
import { calculateAgriInfrastructureFund } from './agriInfrastructureFund';
import { calculateArtisanSupport } from './artisanSupport';
import { calculateCollegeScholarship } from './collegeScholarship';
import { calculateCropInsurance } from './cropInsurance';
import { calculateCropLoanInterest } from './cropLoanInterest';
import { calculateEducationLoanInterest } from './educationLoanInterest';
import { calculateEnterpriseMarginMoney } from './enterpriseMarginMoney';
import { calculateFarmerIncomeSupport } from './farmerIncomeSupport';
import { calculateFirstJobIncentive } from './firstJobIncentive';
import { calculateFixedAmount } from './fixedAmount';
import { calculateFoodProcessingSubsidy } from './foodProcessingSubsidy';
import { calculateLivestockEnterprise } from './livestockEnterprise';
import { calculateMaternityBenefit } from './maternityBenefit';
import { calculateMicroIrrigation } from './microIrrigation';
import { calculateRooftopSolar } from './rooftopSolar';
import { calculateRuralHousing } from './ruralHousing';
import { calculateSolarPump } from './solarPump';
import { calculateStreetVendorLoan } from './streetVendorLoan';
import { calculateUrbanHousing } from './urbanHousing';

const FORMULAS: Record<string, Formula> = {
  'agri-infrastructure-fund': calculateAgriInfrastructureFund,
  'artisan-support': calculateArtisanSupport,
  'college-scholarship': calculateCollegeScholarship,
  'crop-insurance': calculateCropInsurance,
  'crop-loan-interest': calculateCropLoanInterest,
  'education-loan-interest': calculateEducationLoanInterest,
  'enterprise-margin-money': calculateEnterpriseMarginMoney,
  'farmer-income-support': calculateFarmerIncomeSupport,
  'first-job-incentive': calculateFirstJobIncentive,
  'fixed-amount': calculateFixedAmount,
  'food-processing-subsidy': calculateFoodProcessingSubsidy,
  'livestock-enterprise': calculateLivestockEnterprise,
  'maternity-benefit': calculateMaternityBenefit,
  'micro-irrigation': calculateMicroIrrigation,
  'rooftop-solar': calculateRooftopSolar,
  'rural-housing': calculateRuralHousing,
  'solar-pump': calculateSolarPump,
  'street-vendor-loan': calculateStreetVendorLoan,
  'urban-housing': calculateUrbanHousing,
};

export function getFormula(formulaId: string): Formula {
  const formula = FORMULAS[formulaId];
  if (!formula) throw new Error(`Unknown formulaId "${formulaId}"`);
  return formula;
}
