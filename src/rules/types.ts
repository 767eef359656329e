import type { InferOutput } from 'valibot';

import type { AMOUNT_PERIODS, CATEGORIES } from './constants';
import type {
  conditionSchema,
  inputDefSchema,
  referenceSchema,
  schemeSchema,
  stateRuleSchema,
  stateSchema,
} from './schema';

export type AmountPeriod = (typeof AMOUNT_PERIODS)[number];
export type Category = (typeof CATEGORIES)[number];
export type Condition = InferOutput<typeof conditionSchema>;
export type InputDef = InferOutput<typeof inputDefSchema>;
export type Reference = InferOutput<typeof referenceSchema>;
export type Scheme = InferOutput<typeof schemeSchema>;
export type State = InferOutput<typeof stateSchema>;
export type StateRule = InferOutput<typeof stateRuleSchema>;
