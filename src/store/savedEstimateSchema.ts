import * as v from 'valibot';

import { AMOUNT_PERIODS } from '../rules';
import type { SavedEstimate } from './types';

function createEstimateSchema<Text>(text: v.GenericSchema<unknown, Text>) {
  const amountLine = { label: text, amountInr: v.number() };
  const isHighlighted = v.optional(v.boolean());
  return v.object({
    amountInr: v.number(),
    amountPeriod: v.picklist(AMOUNT_PERIODS),
    isUpperBound: v.boolean(),
    ownCostInr: v.optional(v.number()),
    eligibility: v.picklist(['likely', 'possible', 'unlikely']),
    confidence: v.picklist(['high', 'medium', 'low']),
    hasPeriodEnded: v.boolean(),
    breakdown: v.array(v.object(amountLine)),
    capsApplied: v.array(text),
    warnings: v.array(text),
    exclusionReasons: v.array(text),
    unverifiedConditions: v.array(text),
    supplementaryAmounts: v.array(v.object({ ...amountLine, isHighlighted })),
    additionalBenefits: v.array(
      v.object({
        label: text,
        note: v.optional(text),
        amountInr: v.optional(v.number()),
        amountPeriod: v.optional(v.picklist(AMOUNT_PERIODS)),
        isHighlighted,
      }),
    ),
    stateNotes: v.array(text),
  });
}

/**
 * Checks a record's shape only, so that a record outlives its scheme, inputs and message keys.
 * Records parsed with one schema share equal strings, since most of their text is repeated.
 */
export function createSavedEstimateSchema(): v.GenericSchema<unknown, SavedEstimate> {
  const internedStrings = new Map<string, string>();

  function internString(value: string): string {
    if (!internedStrings.has(value)) internedStrings.set(value, value);
    return internedStrings.get(value) ?? value;
  }

  const text = v.pipe(v.string(), v.transform(internString));
  const timestamp = v.pipe(v.string(), v.isoTimestamp());
  const message = v.object({
    key: text,
    values: v.record(v.string(), v.union([v.number(), text])),
  });
  return v.object({
    id: v.string(),
    label: v.nullable(text),
    createdAt: timestamp,
    updatedAt: timestamp,
    schemeId: text,
    schemeName: text,
    stateCode: v.nullable(text),
    inputs: v.record(v.string(), v.union([v.boolean(), v.number(), text])),
    answers: v.array(v.object({ label: text, value: text })),
    result: createEstimateSchema(text),
    estimate: createEstimateSchema(message),
    templateChecksum: v.number(),
    rulesVersion: text,
  });
}
