export const CATEGORIES = [
  'solar',
  'housing',
  'agriculture',
  'business',
  'education',
  'livelihood',
] as const;

export const AMOUNT_PERIODS = ['one_time', 'per_year', 'per_season', 'per_loan'] as const;
