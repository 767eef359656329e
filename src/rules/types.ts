import type { InferOutput } from 'valibot';

import type { AMOUNT_PERIODS, CATEGORIES } from './constants';
import type {
  conditionSchema,
  inputDefSchema,
  questionTopicSchema,
  referenceSchema,
  schemeSchema,
  situationSchema,
  stateRuleSchema,
  stateSchema,
} from './schema';

export type AmountPeriod = (typeof AMOUNT_PERIODS)[number];
export type Category = (typeof CATEGORIES)[number];
export type Condition = InferOutput<typeof conditionSchema>;
export type InputDef = InferOutput<typeof inputDefSchema>;
export type QuestionTopic = InferOutput<typeof questionTopicSchema>;
export type Reference = InferOutput<typeof referenceSchema>;
export type Scheme = InferOutput<typeof schemeSchema>;
export type Situation = InferOutput<typeof situationSchema>;
export type State = InferOutput<typeof stateSchema>;
export type StateRule = InferOutput<typeof stateRuleSchema>;
