import type { TFunction } from 'i18next';

import {
  calculateEstimate,
  getVisibleInputDefs,
  mapEstimateMessages,
  pickVisibleInputs,
  validateInput,
  type Estimate,
  type EstimateRequest,
} from '../engine';
import { findScheme, RULES_VERSION, type Scheme } from '../rules';
import type { EstimateSnapshot } from '../store/types';
import { describeAnswers } from './answers';
import { DEFAULT_LANGUAGE } from './languages';
import { getSchemeName, localizeEstimate } from './translate';

type LocalizedSnapshot = Pick<EstimateSnapshot, 'schemeName' | 'result' | 'answers'>;

const FNV_OFFSET_BASIS = 0x811c9dc5;
const FNV_PRIME = 0x01000193;

/** 32-bit FNV-1a over UTF-16 code units. Stored checksums depend on this exact function. */
function hashText(text: string): number {
  let hash = FNV_OFFSET_BASIS;
  for (let index = 0; index < text.length; index++) {
    hash = Math.imul(hash ^ text.charCodeAt(index), FNV_PRIME);
  }
  return hash >>> 0;
}

function calculateTemplateChecksum(t: TFunction, estimate: Estimate): number {
  const templates: string[] = [];
  mapEstimateMessages(estimate, ({ key }) =>
    templates.push(
      t(key, { lng: DEFAULT_LANGUAGE.code, defaultValue: '', skipInterpolation: true }),
    ),
  );
  // Sorted, so that the checksum does not depend on the order in which fields are visited.
  return hashText(templates.sort().join('\n'));
}

export function createEstimateSnapshot(
  t: TFunction,
  request: EstimateRequest,
  estimate: Estimate = calculateEstimate(request),
): EstimateSnapshot {
  const { scheme, state } = request;
  const inputs = pickVisibleInputs(scheme, request.inputs);
  return {
    schemeId: scheme.id,
    schemeName: getSchemeName(t, scheme),
    stateCode: state?.code ?? null,
    inputs,
    answers: describeAnswers(t, scheme, inputs),
    result: localizeEstimate(t, estimate),
    estimate,
    templateChecksum: calculateTemplateChecksum(t, estimate),
    rulesVersion: RULES_VERSION,
  };
}

/** Returns the scheme's name in the language of `t`, or the stored name when the scheme is gone. */
export function getSnapshotSchemeName(
  t: TFunction,
  { schemeId, schemeName }: Pick<EstimateSnapshot, 'schemeId' | 'schemeName'>,
): string {
  const scheme = findScheme(schemeId);
  return scheme ? getSchemeName(t, scheme) : schemeName;
}

/** Questions and assumed values can hold parameters, which another `rulesVersion` may change. */
function canTranslateAnswers(scheme: Scheme, snapshot: EstimateSnapshot): boolean {
  const { inputs, answers, rulesVersion } = snapshot;
  const inputDefs = getVisibleInputDefs(scheme, inputs);
  const isAnswerValid = (key: string) =>
    inputDefs.some((input) => input.key === key && !validateInput(input, inputs));
  return (
    rulesVersion === RULES_VERSION &&
    inputDefs.length === answers.length &&
    Object.keys(inputs).every(isAnswerValid)
  );
}

/**
 * Returns a snapshot's text in the language of `t`, with its stored figures. Where the current
 * templates could change its meaning, returns the stored text. It never recomputes the estimate.
 */
export function localizeSnapshot(t: TFunction, snapshot: EstimateSnapshot): LocalizedSnapshot {
  const { estimate, result, answers } = snapshot;
  const schemeName = getSnapshotSchemeName(t, snapshot);
  const scheme = findScheme(snapshot.schemeId);
  if (!scheme || calculateTemplateChecksum(t, estimate) !== snapshot.templateChecksum) {
    return { schemeName, result, answers };
  }
  return {
    schemeName,
    result: localizeEstimate(t, estimate),
    answers: canTranslateAnswers(scheme, snapshot)
      ? describeAnswers(t, scheme, snapshot.inputs)
      : answers,
  };
}
