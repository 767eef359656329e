import * as v from 'valibot';

import { AMOUNT_PERIODS, CATEGORIES } from './constants';

// Tests validate the pack against this schema. The app imports only its inferred types.

/** English text. `{{name, format}}` interpolates a parameter, a date or a formula value. */
const text = v.pipe(v.string(), v.nonEmpty());
const textList = v.pipe(v.array(text), v.nonEmpty());
const identifier = v.pipe(v.string(), v.regex(/^[a-z][A-Za-z0-9]*$/));
const isoDate = v.pipe(v.string(), v.isoDate());
const httpsUrl = v.pipe(v.string(), v.url(), v.startsWith('https://'));
const choice = v.union([v.string(), v.boolean()]);

const stateFlagsSchema = v.strictObject({
  isUT: v.boolean(),
  isHillyOrNE: v.boolean(),
  isSpecialCategory: v.boolean(),
  isNorthEast: v.boolean(),
  hasLegislature: v.boolean(),
});

export const stateSchema = v.strictObject({
  code: v.pipe(v.string(), v.regex(/^[A-Z]{2}$/)),
  name: text,
  /** Former names and common spellings, for search. */
  aliases: v.array(text),
  ...stateFlagsSchema.entries,
});

/** A test on one input. It is false while that input is hidden or unanswered. */
export const conditionSchema = v.variant('operator', [
  v.strictObject({ key: identifier, operator: v.literal('in'), values: v.array(choice) }),
  v.strictObject({
    key: identifier,
    operator: v.picklist(['>', '>=', '<', '<=']),
    param: identifier,
  }),
]);

/** Holds when every condition holds. */
const conditions = v.array(conditionSchema);

export const inputDefSchema = v.strictObject({
  key: identifier,
  label: text,
  help: text,
  type: v.picklist(['number', 'select', 'boolean']),
  required: v.boolean(),
  unit: v.optional(v.picklist(['₹', 'kW', 'hectares', 'years', 'months', '%', 'animals'])),
  min: v.optional(v.number()),
  max: v.optional(v.number()),
  step: v.optional(v.number()),
  options: v.optional(v.array(v.strictObject({ value: v.string(), label: text }))),
  /** The answer that a yes/no input starts on in the calculator. */
  defaultValue: v.optional(v.boolean()),
  /** The parameter that replaces an optional number when it is skipped. */
  assumedParam: v.optional(identifier),
  visibleWhen: v.optional(v.strictObject({ key: identifier, values: v.array(choice) })),
  /** Another input that this number may not exceed. */
  maxInput: v.optional(v.strictObject({ key: identifier, error: text })),
  /** Answers to other schemes' inputs that answer this one with yes in the finder. */
  impliedWhen: v.optional(conditions),
});

export const stateRuleSchema = v.strictObject({
  note: v.optional(text),
  /** Present when the scheme does not run in this State. */
  notOfferedReason: v.optional(text),
  topUp: v.optional(
    v.strictObject({
      note: text,
      /** One parameter per tier, or none when the top-up has no plain amount. */
      amountParams: v.array(identifier),
      validUntil: v.optional(isoDate),
    }),
  ),
});

export const referenceSchema = v.strictObject({
  id: identifier,
  title: text,
  url: v.optional(httpsUrl),
  checkedOn: isoDate,
  evidence: v.picklist(['official', 'secondary', 'assumption']),
  /** The keys of `params` and `dates`, or `approvedUntil`, that this reference supports. */
  params: v.pipe(v.array(identifier), v.nonEmpty()),
});

export const schemeSchema = v.strictObject({
  id: v.pipe(v.string(), v.regex(/^[a-z-]+$/)),
  /** The everyday name. */
  name: text,
  officialName: text,
  /** The official abbreviation, for list rows. */
  shortName: text,
  category: v.picklist(CATEGORIES),
  situations: v.pipe(v.array(identifier), v.nonEmpty()),
  keywords: textList,
  enabled: v.boolean(),
  stateDependent: v.boolean(),
  rulesEffectiveDate: isoDate,
  approvedUntil: v.optional(isoDate),
  sourceUrl: httpsUrl,
  applyUrl: httpsUrl,
  helpline: v.optional(v.strictObject({ number: text, label: text })),

  summary: text,
  /** The benefit in a few words, for a badge. */
  headline: text,
  benefit: v.strictObject({
    caption: text,
    amount: text,
    description: text,
    rows: v.array(v.strictObject({ label: text, value: text })),
  }),
  eligibilityNotes: textList,
  limits: textList,
  warnings: textList,
  /** Schemes that ask for the same document give it the same `id`. */
  documents: v.array(v.strictObject({ id: identifier, text })),
  applicationSteps: textList,
  whereToApply: text,

  formulaId: v.string(),
  amountPeriod: v.picklist(AMOUNT_PERIODS),
  amountPeriodOverride: v.optional(
    v.strictObject({ when: conditions, amountPeriod: v.picklist(AMOUNT_PERIODS) }),
  ),
  /** Money ends in `Inr`. Rates are integer basis points and end in `Bps`. */
  params: v.record(identifier, v.number()),
  /** Dates that the text interpolates. */
  dates: v.optional(v.record(identifier, isoDate)),
  inputs: v.array(inputDefSchema),
  chartInputKey: v.optional(identifier),
  exclusions: v.array(v.strictObject({ id: identifier, when: conditions, reason: text })),
  /** When a result that is not excluded is `likely`. Without it, the best is `possible`. */
  likelyWhen: v.optional(conditions),
  /** What officials still check for a `possible` result. */
  officialChecks: v.array(v.strictObject({ id: identifier, when: v.optional(conditions), text })),
  /** Text that the formula refers to by key. */
  messages: v.record(identifier, text),
  incompatibleSchemeIds: v.array(v.string()),

  /** The State flag that raises confidence from medium to high. */
  highConfidenceStateFlag: v.optional(v.keyof(stateFlagsSchema)),
  /** Rate groups. A State belongs to the first group whose `flags` it matches. */
  stateGroups: v.array(
    v.strictObject({ id: identifier, flags: v.partial(stateFlagsSchema), note: text }),
  ),
  stateRules: v.record(v.string(), stateRuleSchema),
  references: v.pipe(v.array(referenceSchema), v.nonEmpty()),
});

/** A choice on the finder's first screen. Its text is `finder.situations.<id>`. */
export const situationSchema = v.strictObject({
  id: identifier,
  /** Gives the thumbnail its fill, and its drawing unless `illustration` is set. */
  category: v.picklist(CATEGORIES),
  illustration: v.optional(v.picklist(['baby', 'briefcase'])),
});

/** One question screen of the finder. Its text is `finder.topics.<id>`. */
export const questionTopicSchema = v.strictObject({
  id: identifier,
  /** In the order asked. An input that no topic lists is deferred to the matches. */
  inputKeys: v.pipe(v.array(identifier), v.nonEmpty()),
  /** Every input is yes/no, and the screen offers "None of these". */
  isChecklist: v.optional(v.boolean()),
});
