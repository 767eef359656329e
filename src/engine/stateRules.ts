import type { AmountPeriod, Scheme, State } from '../rules';
import { getParam } from './conditions';
import type { TopUpTier } from './formula';
import { createSchemeMessage } from './messages';
import type { AdditionalBenefit, EstimateRequest, Message } from './types';

function createStateRuleMessage(scheme: Scheme, state: State, field: string, template: string) {
  return createSchemeMessage(scheme, `stateRules.${state.code}.${field}`, template, {
    stateCode: state.code,
  });
}

export function getNotOfferedReason(scheme: Scheme, state: State | null): Message | null {
  const reason = state && scheme.stateRules[state.code]?.notOfferedReason;
  return state && reason ? createStateRuleMessage(scheme, state, 'notOfferedReason', reason) : null;
}

/** Returns the note of the State's rate group, then the State's own note. */
export function getStateNotes(scheme: Scheme, state: State | null): Message[] {
  if (!state) return [];
  const notes: Message[] = [];
  const group = scheme.stateGroups.find(({ flags }) =>
    Object.entries(flags).every(([flag, value]) => state[flag as keyof typeof flags] === value),
  );
  if (group) {
    const values = { stateCode: state.code };
    notes.push(createSchemeMessage(scheme, `stateGroups.${group.id}`, group.note, values));
  }
  const note = scheme.stateRules[state.code]?.note;
  if (note) notes.push(createStateRuleMessage(scheme, state, 'note', note));
  return notes;
}

/** Returns the State's unexpired top-up. A null `tier` gives its note without an amount. */
export function getStateTopUp(
  { scheme, state, currentDate }: Omit<EstimateRequest, 'inputs'>,
  tier: TopUpTier | null,
  amountPeriod: AmountPeriod,
): AdditionalBenefit<Message> | null {
  const topUp = state && scheme.stateRules[state.code]?.topUp;
  if (!state || !topUp) return null;
  if (topUp.validUntil !== undefined && currentDate > topUp.validUntil) return null;

  const values = { stateCode: state.code };
  const note = createSchemeMessage(scheme, `stateRules.${state.code}.topUpNote`, topUp.note, {
    ...values,
    validUntil: topUp.validUntil ?? '',
  });
  const lastIndex = topUp.amountParams.length - 1;
  const amountParam = tier && topUp.amountParams[Math.min(tier.index, lastIndex)];
  if (!tier || !amountParam) return { label: { key: 'engine.stateTopUp', values }, note };

  const isMinimum = tier.isBetweenTiers && tier.index < lastIndex;
  return {
    label: { key: isMinimum ? 'engine.stateTopUpMinimum' : 'engine.stateTopUp', values },
    note,
    amountInr: getParam(scheme, amountParam),
    amountPeriod,
  };
}
