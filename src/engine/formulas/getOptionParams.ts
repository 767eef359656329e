import type { FormulaContext } from '../formula';

/** Returns the entry of `paramsByOption` for the selected option of the input `inputKey`. */
export function getOptionParams<Params>(
  { getOption }: FormulaContext,
  inputKey: string,
  paramsByOption: Record<string, Params>,
): Params {
  const option = getOption(inputKey);
  const params = paramsByOption[option];
  if (params === undefined) throw new Error(`Unknown ${inputKey} "${option}"`);
  return params;
}
