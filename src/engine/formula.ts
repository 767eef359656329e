import type { Scheme, State } from '../rules';
import { getParam } from './conditions';
import { createSchemeMessage } from './messages';
import { BASIS_POINTS_PER_PERCENT } from './money';
import type {
  AdditionalBenefit,
  AmountLine,
  Inputs,
  Message,
  MessageValues,
  SupplementaryAmount,
} from './types';

/** Everything a formula may read. Each getter throws when its value is missing. */
export interface FormulaContext {
  state: State | null;
  getParam: (name: string) => number;
  /** Returns a number input, or the assumed value of a skipped optional one. */
  getNumber: (key: string) => number;
  getBoolean: (key: string) => boolean;
  getOption: (key: string) => string;
  /** Creates the message for a key of the scheme's `messages`. */
  createMessage: (messageKey: string, values?: MessageValues) => Message;
}

/** Selects an entry of a State top-up's `amountParams`. An index past the end selects the last. */
export interface TopUpTier {
  index: number;
  /** The input lies above this tier and below the next. */
  isBetweenTiers: boolean;
}

/** A formula's amounts are exact. `calculateEstimate` rounds them. */
export interface FormulaResult {
  /** The parts of the government's contribution. The amount is their sum. */
  breakdown: AmountLine<Message>[];
  isUpperBound?: boolean;
  ownCostInr?: number;
  capsApplied?: Message[];
  warnings?: Message[];
  supplementaryAmounts?: SupplementaryAmount<Message>[];
  additionalBenefits?: AdditionalBenefit<Message>[];
  /** Defaults to the first tier. Null shows the top-up's note without an amount. */
  topUpTier?: TopUpTier | null;
}

/** A scheme's arithmetic. It runs only for inputs that no exclusion matches. */
export type Formula = (context: FormulaContext) => FormulaResult;

function createMissingInputError(scheme: Scheme, inputKey: string): Error {
  return new Error(`Scheme "${scheme.id}" has no valid value for input "${inputKey}"`);
}

/** Returns an assumed parameter in its input's unit: percent for a rate in basis points. */
export function getAssumedValue(scheme: Scheme, assumedParam: string): number {
  const value = getParam(scheme, assumedParam);
  return assumedParam.endsWith('Bps') ? value / BASIS_POINTS_PER_PERCENT : value;
}

export function createFormulaContext(
  scheme: Scheme,
  state: State | null,
  inputs: Inputs,
): FormulaContext {
  return {
    state,
    getParam: (name) => getParam(scheme, name),
    getNumber(key) {
      const value = inputs[key];
      if (typeof value === 'number') return value;
      const assumedParam = scheme.inputs.find((input) => input.key === key)?.assumedParam;
      if (!assumedParam) throw createMissingInputError(scheme, key);
      return getAssumedValue(scheme, assumedParam);
    },
    getBoolean(key) {
      const value = inputs[key];
      if (typeof value !== 'boolean') throw createMissingInputError(scheme, key);
      return value;
    },
    getOption(key) {
      const value = inputs[key];
      if (typeof value !== 'string') throw createMissingInputError(scheme, key);
      return value;
    },
    createMessage(messageKey, values) {
      const template = scheme.messages[messageKey];
      if (!template) throw new Error(`Scheme "${scheme.id}" has no message "${messageKey}"`);
      return createSchemeMessage(scheme, `messages.${messageKey}`, template, values);
    },
  };
}
