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

export default {
  'rooftop-solar': rooftopSolar,
  'solar-pump': solarPump,
  'rural-housing': ruralHousing,
  'urban-housing': urbanHousing,
  'farmer-income-support': farmerIncomeSupport,
  'crop-insurance': cropInsurance,
  'crop-loan-interest': cropLoanInterest,
  'micro-irrigation': microIrrigation,
  'livestock-enterprise': livestockEnterprise,
  'agri-infrastructure-fund': agriInfrastructureFund,
  'enterprise-margin-money': enterpriseMarginMoney,
  'food-processing-subsidy': foodProcessingSubsidy,
  'education-loan-interest': educationLoanInterest,
  'college-scholarship': collegeScholarship,
  'school-merit-scholarship': schoolMeritScholarship,
  'girls-technical-scholarship': girlsTechnicalScholarship,
  'artisan-support': artisanSupport,
  'street-vendor-loan': streetVendorLoan,
  'maternity-benefit': maternityBenefit,
  'first-job-incentive': firstJobIncentive,
};
