import {
  convertToHectares,
  getHectaresPerUnit,
  isInputVisible,
  parseNumberInput,
  validateInput,
  type InputError,
  type Inputs,
  type InputValue,
  type LandUnit,
} from '../engine';
import type { InputDef } from '../rules';
import { formatNumber } from '../text/numbers';

/** A number as typed. `landUnit` is set for a hectare input. */
export interface NumberDraft {
  text: string;
  landUnit?: LandUnit;
}

/** A field's content: a yes/no answer, a select's option, a number as typed, or null for "Not sure". */
export type Draft = boolean | string | NumberDraft | null;

export type FieldError =
  InputError | { code: 'invalid' | 'ambiguous' | 'unknownBigha' | 'unscaled' };

/** A rupee amount above 0 and below this was meant in thousands, lakhs or crores. */
const MIN_PLAIN_AMOUNT_INR = 100;

/** What decides the size of a bigha. */
export interface LandContext {
  stateCode: string | null;
  bighasPerAcre: number | null;
}

export function isNumberDraft(draft: Draft | undefined): draft is NumberDraft {
  return typeof draft === 'object' && draft !== null;
}

export function isUnscaledAmount(amountInr: number): boolean {
  return amountInr > 0 && amountInr < MIN_PLAIN_AMOUNT_INR;
}

export function createDraft(input: InputDef, value: InputValue): Draft {
  if (typeof value !== 'number') return value;
  return { text: formatNumber(value), landUnit: input.unit === 'hectares' ? 'hectare' : undefined };
}

function parseDraft(
  input: InputDef,
  draft: Draft | undefined,
  landContext: LandContext,
): { value?: InputValue; error?: FieldError } {
  if (!isNumberDraft(draft)) return { value: draft ?? undefined };
  const { text, landUnit = 'hectare' } = draft;
  const parsed = parseNumberInput(text, landUnit === 'hectare' ? input.unit : landUnit);
  if ('error' in parsed) return parsed.error === 'empty' ? {} : { error: { code: parsed.error } };
  // An income of 5.5 is within its range, and would pass an income limit that 5.5 lakh fails.
  if (input.unit === '₹' && input.min === 0 && isUnscaledAmount(parsed.value)) {
    return { ...parsed, error: { code: 'unscaled' } };
  }
  if (landUnit === 'hectare') return parsed;
  const hectaresPerUnit = getHectaresPerUnit(landUnit, landContext);
  if (hectaresPerUnit === null) return { error: { code: 'unknownBigha' } };
  return { value: convertToHectares(parsed.value, hectaresPerUnit) };
}

/** Parses and validates the visible fields. A hidden field gives neither a value nor an error. */
export function parseDrafts(
  inputDefs: readonly InputDef[],
  drafts: Partial<Record<string, Draft>>,
  landContext: LandContext,
) {
  const inputs: Inputs = {};
  const parseErrors: Partial<Record<string, FieldError>> = {};
  const visibleInputDefs: InputDef[] = [];
  // The pack lists an input after the one that controls its visibility.
  for (const input of inputDefs) {
    if (!isInputVisible(input, inputs)) continue;
    visibleInputDefs.push(input);
    const { value, error } = parseDraft(input, drafts[input.key], landContext);
    if (value !== undefined) inputs[input.key] = value;
    parseErrors[input.key] = error;
  }

  const errors: Record<string, FieldError> = {};
  for (const input of visibleInputDefs) {
    const error = parseErrors[input.key] ?? validateInput(input, inputs);
    if (error && drafts[input.key] !== null) errors[input.key] = error;
  }
  return { inputs, errors, visibleInputDefs };
}
