import type { Condition, Scheme } from '../rules';
import type { Inputs } from './types';

export function getParam(scheme: Scheme, name: string): number {
  const value = scheme.params[name];
  if (value === undefined) throw new Error(`Scheme "${scheme.id}" has no parameter "${name}"`);
  return value;
}

function isConditionMet(scheme: Scheme, condition: Condition, inputs: Inputs): boolean {
  const value = inputs[condition.key];
  if (condition.operator === 'in') return condition.values.some((choice) => choice === value);
  if (typeof value !== 'number') return false;
  const limit = getParam(scheme, condition.param);
  switch (condition.operator) {
    case '>':
      return value > limit;
    case '>=':
      return value >= limit;
    case '<':
      return value < limit;
    case '<=':
      return value <= limit;
  }
}

/** A condition on a key that is absent from `inputs` is not met. */
export function areConditionsMet(scheme: Scheme, conditions: Condition[], inputs: Inputs): boolean {
  return conditions.every((condition) => isConditionMet(scheme, condition, inputs));
}

/** Returns a yes for each input of `scheme` whose `impliedWhen` holds. */
export function getImpliedInputs(scheme: Scheme, inputs: Inputs): Inputs {
  return Object.fromEntries(
    scheme.inputs
      .filter(({ impliedWhen }) => impliedWhen && areConditionsMet(scheme, impliedWhen, inputs))
      .map(({ key }) => [key, true]),
  );
}
