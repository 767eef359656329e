import type { Scheme } from '../types';
import agriInfrastructureFund from './agri-infrastructure-fund.json';
import artisanSupport from './artisan-support.json';
import collegeScholarship from './college-scholarship.json';
import cropInsurance from './crop-insurance.json';
import cropLoanInterest from './crop-loan-interest.json';
import educationLoanInterest from './education-loan-interest.json';
import enterpriseMarginMoney from './enterprise-margin-money.json';
import farmerIncomeSupport from './farmer-income-support.json';
import firstJobIncentive from './first-job-incentive.json';
import foodProcessingSubsidy from './food-processing-subsidy.json';
import girlsTechnicalScholarship from './girls-technical-scholarship.json';
import livestockEnterprise from './livestock-enterprise.json';
import maternityBenefit from './maternity-benefit.json';
import microIrrigation from './micro-irrigation.json';
import rooftopSolar from './rooftop-solar.json';
import ruralHousing from './rural-housing.json';
import schoolMeritScholarship from './school-merit-scholarship.json';
import solarPump from './solar-pump.json';
import streetVendorLoan from './street-vendor-loan.json';
import urbanHousing from './urban-housing.json';

/** In display order. JSON imports widen literal types; the pack's tests check the schema. */
export const SCHEMES = [
  rooftopSolar,
  solarPump,
  ruralHousing,
  urbanHousing,
  farmerIncomeSupport,
  cropInsurance,
  cropLoanInterest,
  microIrrigation,
  livestockEnterprise,
  agriInfrastructureFund,
  enterpriseMarginMoney,
  foodProcessingSubsidy,
  educationLoanInterest,
  collegeScholarship,
  schoolMeritScholarship,
  girlsTechnicalScholarship,
  artisanSupport,
  streetVendorLoan,
  maternityBenefit,
  firstJobIncentive,
] as unknown as readonly Scheme[];
