import type { Scheme } from '../rules';
import type { Estimate, EstimateOf, Message, MessageValues } from './types';

const placeholderNamesByTemplate = new Map<string, string[]>();

/** Returns `name` for each `{{name}}` and `{{name, format}}` in `template`. */
export function getPlaceholderNames(template: string): string[] {
  let names = placeholderNamesByTemplate.get(template);
  if (!names) {
    names = (template.match(/{{\w+/g) ?? []).map((match) => match.slice('{{'.length));
    placeholderNamesByTemplate.set(template, names);
  }
  return names;
}

/**
 * Creates the message for the text at `path` in the tree of `extractSchemeText`.
 * It holds the value of each placeholder in `template`, so a stored copy keeps its own figures.
 */
export function createSchemeMessage(
  scheme: Scheme,
  path: string,
  template: string,
  extraValues?: MessageValues,
): Message {
  const values: MessageValues = {};
  for (const name of getPlaceholderNames(template)) {
    const value = extraValues?.[name] ?? scheme.params[name] ?? scheme.dates?.[name];
    if (value === undefined) {
      throw new Error(`No value for placeholder "${name}" in ${scheme.id}.${path}`);
    }
    values[name] = value;
  }
  return { key: `pack.${scheme.id}.${path}`, values };
}

/** Returns `estimate` with `convert` applied to each of its messages. */
export function mapEstimateMessages<Text>(
  estimate: Estimate,
  convert: (message: Message) => Text,
): EstimateOf<Text> {
  const convertLine = <Line extends { label: Message }>(line: Line) => ({
    ...line,
    label: convert(line.label),
  });
  const convertList = (messages: Message[]) => messages.map((message) => convert(message));
  return {
    ...estimate,
    breakdown: estimate.breakdown.map(convertLine),
    capsApplied: convertList(estimate.capsApplied),
    warnings: convertList(estimate.warnings),
    exclusionReasons: convertList(estimate.exclusionReasons),
    unverifiedConditions: convertList(estimate.unverifiedConditions),
    supplementaryAmounts: estimate.supplementaryAmounts.map(convertLine),
    additionalBenefits: estimate.additionalBenefits.map((benefit) => ({
      ...convertLine(benefit),
      note: benefit.note && convert(benefit.note),
    })),
    stateNotes: convertList(estimate.stateNotes),
  };
}
