import { createHash } from 'node:crypto';

import type { Scheme, State } from '../src/rules';

/** The checksum of each released `rulesVersion`. */
type RulesHistory = Record<string, string>;

/** Leaves out text, so that rewording a scheme needs no new version. */
function getSchemeRules(scheme: Scheme) {
  return {
    formulaId: scheme.formulaId,
    params: scheme.params,
    dates: scheme.dates,
    rulesEffectiveDate: scheme.rulesEffectiveDate,
    approvedUntil: scheme.approvedUntil,
    exclusions: scheme.exclusions.map((exclusion) => exclusion.when),
    likelyWhen: scheme.likelyWhen,
    inputs: scheme.inputs.map(({ key, min, max, step, maxInput, assumedParam }) => {
      return { key, min, max, step, maxInputKey: maxInput?.key, assumedParam };
    }),
    stateGroups: scheme.stateGroups.map(({ id, flags }) => ({ id, flags })),
    stateRules: Object.entries(scheme.stateRules)
      .filter(([, rule]) => rule.notOfferedReason || rule.topUp)
      .map(([stateCode, { notOfferedReason, topUp }]) => ({
        stateCode,
        isOffered: !notOfferedReason,
        topUpParams: topUp?.amountParams,
        topUpValidUntil: topUp?.validUntil,
      })),
  };
}

/** A `JSON.stringify` replacer that makes the output independent of key order. */
function sortKeys(_key: string, value: unknown) {
  if (value === null || typeof value !== 'object' || Array.isArray(value)) return value;
  return Object.fromEntries(
    Object.entries(value).sort(([leftKey], [rightKey]) => (leftKey < rightKey ? -1 : 1)),
  );
}

/** Returns a checksum of the data that decides an amount or an eligibility. */
export function computeRulesChecksum(schemes: readonly Scheme[], states: readonly State[]): string {
  const rules = {
    schemes: Object.fromEntries(schemes.map((scheme) => [scheme.id, getSchemeRules(scheme)])),
    states: states.map(({ name, aliases, ...codeAndFlags }) => codeAndFlags),
  };
  return createHash('sha256').update(JSON.stringify(rules, sortKeys)).digest('hex');
}

/** Throws unless `rulesVersion` is later than every version in `history`. */
export function appendRulesVersion(history: RulesHistory, rulesVersion: string, checksum: string) {
  const latestVersion = Object.keys(history).sort().at(-1);
  if (latestVersion && rulesVersion <= latestVersion) {
    throw new Error(
      `rulesVersion ${rulesVersion} is not later than the recorded ${latestVersion}. ` +
        'Set a later date in src/rules/version.json.',
    );
  }
  return { ...history, [rulesVersion]: checksum };
}
