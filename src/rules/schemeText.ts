import type { InputDef, Scheme, StateRule } from './types';

function indexTextById<Item extends { id: string }>(
  items: Item[],
  getText: (item: Item) => string,
): Record<string, string> {
  return Object.fromEntries(items.map((item) => [item.id, getText(item)]));
}

function extractInputText({ label, help, options, maxInput }: InputDef) {
  return {
    label,
    help,
    options: options && Object.fromEntries(options.map((option) => [option.value, option.label])),
    maxInputError: maxInput?.error,
  };
}

function extractStateRuleText({ note, notOfferedReason, topUp }: StateRule) {
  return { note, notOfferedReason, topUpNote: topUp?.note };
}

/** Returns a scheme's English text in the tree that each translation file mirrors. */
export function extractSchemeText(scheme: Scheme) {
  return {
    name: scheme.name,
    officialName: scheme.officialName,
    shortName: scheme.shortName,
    keywords: scheme.keywords,
    helplineLabel: scheme.helpline?.label,
    summary: scheme.summary,
    headline: scheme.headline,
    benefit: scheme.benefit,
    eligibilityNotes: scheme.eligibilityNotes,
    limits: scheme.limits,
    warnings: scheme.warnings,
    documents: indexTextById(scheme.documents, (document) => document.text),
    applicationSteps: scheme.applicationSteps,
    whereToApply: scheme.whereToApply,
    inputs: Object.fromEntries(scheme.inputs.map((input) => [input.key, extractInputText(input)])),
    exclusions: indexTextById(scheme.exclusions, (exclusion) => exclusion.reason),
    officialChecks: indexTextById(scheme.officialChecks, (check) => check.text),
    messages: scheme.messages,
    stateGroups: indexTextById(scheme.stateGroups, (group) => group.note),
    stateRules: Object.fromEntries(
      Object.entries(scheme.stateRules).map(([code, rule]) => [code, extractStateRuleText(rule)]),
    ),
    references: indexTextById(scheme.references, (reference) => reference.title),
  };
}
