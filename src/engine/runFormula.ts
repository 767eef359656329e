import type { Scheme, State } from '../rules';
import { createFormulaContext, type FormulaResult } from './formula';
import { getFormula } from './formulas';
import { getUnknownInputDefs } from './inputs';
import { sumAmounts } from './money';
import type { Inputs, Message } from './types';

const LOWER_AMOUNT_WARNING: Message = { key: 'engine.lowerAmount', values: {} };

/** Returns the result with the lower amount, and says so in its warnings when the amounts differ. */
function pickLowerResult(first: FormulaResult, second: FormulaResult): FormulaResult {
  const differenceInr = sumAmounts(first.breakdown) - sumAmounts(second.breakdown);
  const lower = differenceInr <= 0 ? first : second;
  const { warnings = [] } = lower;
  if (differenceInr === 0 || warnings.includes(LOWER_AMOUNT_WARNING)) return lower;
  return { ...lower, warnings: [LOWER_AMOUNT_WARNING, ...warnings] };
}

/** Runs the scheme's formula. An absent yes/no input that it reads is tried with both answers. */
export function runFormula(scheme: Scheme, state: State | null, inputs: Inputs): FormulaResult {
  const formula = getFormula(scheme.formulaId);
  const context = createFormulaContext(scheme, state, inputs);
  if (getUnknownInputDefs(scheme, inputs).length === 0) return formula(context);

  const absentKeys: string[] = [];
  const getBoolean = (key: string) => {
    if (inputs[key] !== undefined) return context.getBoolean(key);
    absentKeys.push(key);
    return false;
  };
  const result = formula({ ...context, getBoolean });

  const [absentKey] = absentKeys;
  if (absentKey === undefined) return result;
  return pickLowerResult(
    runFormula(scheme, state, { ...inputs, [absentKey]: false }),
    runFormula(scheme, state, { ...inputs, [absentKey]: true }),
  );
}
