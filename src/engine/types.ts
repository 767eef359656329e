import type { AmountPeriod, Scheme, State } from '../rules';

export type InputValue = number | string | boolean;
export type Inputs = Record<string, InputValue>;
export type Eligibility = 'likely' | 'possible' | 'unlikely';
export type Confidence = 'high' | 'medium' | 'low';
export type MessageValues = Record<string, number | string>;

/** Untranslated text: an i18next key and the values of its placeholders. */
export interface Message {
  key: string;
  values: MessageValues;
}

export interface AmountLine<Text> {
  label: Text;
  amountInr: number;
}

/** A figure that explains the estimate but is not a benefit, such as a loan or a premium. */
export interface SupplementaryAmount<Text> extends AmountLine<Text> {
  /** Shown in the amount card instead of under it. */
  isHighlighted?: boolean;
}

/** A benefit that is not counted in `amountInr`. */
export interface AdditionalBenefit<Text> {
  label: Text;
  note?: Text;
  /** Absent when the benefit has no plain amount. */
  amountInr?: number;
  amountPeriod?: AmountPeriod;
  /** Shown in the amount card, with its sum with the estimate's amount. */
  isHighlighted?: boolean;
}

export interface EstimateOf<Text> {
  amountInr: number;
  amountPeriod: AmountPeriod;
  /** The amount is a ceiling ("up to") and not a typical figure ("about"). */
  isUpperBound: boolean;
  /** What the applicant pays or borrows, where the scheme subsidises a cost. */
  ownCostInr?: number;
  eligibility: Eligibility;
  confidence: Confidence;
  hasPeriodEnded: boolean;
  breakdown: AmountLine<Text>[];
  capsApplied: Text[];
  warnings: Text[];
  exclusionReasons: Text[];
  unverifiedConditions: Text[];
  supplementaryAmounts: SupplementaryAmount<Text>[];
  additionalBenefits: AdditionalBenefit<Text>[];
  stateNotes: Text[];
}

export type Estimate = EstimateOf<Message>;
/** An estimate in one language. */
export type EstimateResult = EstimateOf<string>;

export interface EstimateRequest {
  scheme: Scheme;
  state: State | null;
  inputs: Inputs;
  /** The local date as YYYY-MM-DD. */
  currentDate: string;
}
