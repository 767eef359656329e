import questionTopics from './questionTopics.json';
import { SCHEMES } from './schemes';
import situations from './situations.json';
import states from './states.json';
import type { Category, QuestionTopic, Scheme, Situation, State } from './types';
import version from './version.json';

export { AMOUNT_PERIODS, CATEGORIES } from './constants';
export { extractSchemeText } from './schemeText';
export type * from './types';
export { SCHEMES };

/** The ISO date of the bundled pack. */
export const RULES_VERSION: string = version.rulesVersion;
export const STATES: readonly State[] = states;
/** JSON imports widen literal types; the pack's tests check the schema. */
export const SITUATIONS = situations as readonly Situation[];
/** In the order asked. */
export const QUESTION_TOPICS: readonly QuestionTopic[] = questionTopics;

/** Returns undefined for an unknown id, such as a stored id whose scheme was removed. */
export function findScheme(schemeId: string): Scheme | undefined {
  return SCHEMES.find((scheme) => scheme.id === schemeId);
}

export function getScheme(schemeId: string): Scheme {
  const scheme = findScheme(schemeId);
  if (!scheme) throw new Error(`Unknown schemeId "${schemeId}"`);
  return scheme;
}

export function getCategorySchemes(category: Category): Scheme[] {
  return SCHEMES.filter((scheme) => scheme.category === category);
}

/** Returns null for a null or unknown code. */
export function findState(stateCode: string | null): State | null {
  return STATES.find((state) => state.code === stateCode) ?? null;
}

export function getState(stateCode: string): State {
  const state = findState(stateCode);
  if (!state) throw new Error(`Unknown stateCode "${stateCode}"`);
  return state;
}

export function getQuestionTopic(topicId: string): QuestionTopic {
  const topic = QUESTION_TOPICS.find(({ id }) => id === topicId);
  if (!topic) throw new Error(`Unknown topicId "${topicId}"`);
  return topic;
}
