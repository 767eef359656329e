import type { InputDef, Scheme, State } from '../../rules';
import type { Estimate, Inputs, InputValue } from '../types';

/** Valid answers by input key. Null is "Not sure"; an absent key has not been answered. */
export type FinderAnswers = Partial<Record<string, InputValue | null>>;

export interface FinderRequest {
  /** The schemes that take part. */
  schemes: readonly Scheme[];
  state: State | null;
  answers: FinderAnswers;
}

export interface Question {
  input: InputDef;
  /** The scheme whose wording the question uses. */
  scheme: Scheme;
}

export interface PlannedQuestions {
  /** The questions that the answers leave relevant, in order, with the deferred ones last. */
  questions: Question[];
}

export interface QuestionPlan extends PlannedQuestions {
  /** The known answers to `questions`, and those that they imply. */
  inputs: Inputs;
}

export interface EstimatedMatch {
  scheme: Scheme;
  estimate: Estimate;
}

export interface PendingMatch {
  scheme: Scheme;
  /** The questions to answer for an amount. */
  pendingKeys: string[];
}

export type Match = EstimatedMatch | PendingMatch;
