import { QUESTION_TOPICS, type InputDef, type QuestionTopic, type Scheme } from '../../rules';
import { getImpliedInputs } from '../conditions';
import { isExcluded } from '../eligibility';
import { isInputVisible, pickVisibleInputs } from '../inputs';
import type { Inputs } from '../types';
import type { FinderRequest, PlannedQuestions, Question, QuestionPlan } from './types';

const TOPIC_INPUT_KEYS = new Set(QUESTION_TOPICS.flatMap((topic) => topic.inputKeys));

const questionsByScheme = new WeakMap<Scheme, Question[]>();

export function filterSchemesBySituations(
  schemes: readonly Scheme[],
  situationIds: readonly string[],
): Scheme[] {
  return schemes.filter(({ situations }) => situations.some((id) => situationIds.includes(id)));
}

/** The finder never asks for an optional input, which takes its assumed value. */
function getRequiredInputDefs(scheme: Scheme): InputDef[] {
  return scheme.inputs.filter((input) => input.required);
}

/** Returns the keys of the required inputs that no topic lists. */
export function getDeferredKeys(scheme: Scheme): string[] {
  return getRequiredInputDefs(scheme)
    .map(({ key }) => key)
    .filter((key) => !TOPIC_INPUT_KEYS.has(key));
}

function hasDeferredInputs(scheme: Scheme): boolean {
  return getDeferredKeys(scheme).length > 0;
}

/** Returns the same objects on every call, so that two plans can be compared by identity. */
function getSchemeQuestions(scheme: Scheme): Question[] {
  let questions = questionsByScheme.get(scheme);
  if (!questions) {
    questions = getRequiredInputDefs(scheme).map((input) => ({ scheme, input }));
    questionsByScheme.set(scheme, questions);
  }
  return questions;
}

/** Returns each input key, in the order asked, with the schemes that have it. */
function groupQuestionsByKey(schemes: readonly Scheme[]): Map<string, Question[]> {
  // A shared question takes the wording of the first scheme, so fully asked schemes come first.
  const questions = [...schemes]
    .sort((left, right) => Number(hasDeferredInputs(left)) - Number(hasDeferredInputs(right)))
    .flatMap(getSchemeQuestions);
  // Deferred yes/no questions precede the others, because they can rule a scheme out.
  const leadingKeys = questions
    .filter(({ input }) => input.type === 'boolean' && !input.visibleWhen)
    .map(({ input }) => input.key);

  const questionsByKey = new Map<string, Question[]>();
  for (const key of [...TOPIC_INPUT_KEYS, ...leadingKeys]) questionsByKey.set(key, []);
  for (const question of questions) {
    const { key } = question.input;
    questionsByKey.set(key, [...(questionsByKey.get(key) ?? []), question]);
  }
  return questionsByKey;
}

/**
 * Keeps each question that a scheme still needs after the answers to the questions before it.
 * An answer to any other question is left out of `inputs`.
 */
export function planQuestions({ schemes, state, answers }: FinderRequest): QuestionPlan {
  const questions: Question[] = [];
  const inputs: Inputs = {};
  const implyingSchemes = schemes.filter((scheme) =>
    scheme.inputs.some((input) => input.impliedWhen),
  );
  const isNeeded = ({ scheme, input }: Question) =>
    inputs[input.key] === undefined &&
    isInputVisible(input, inputs) &&
    !isExcluded(scheme, state, pickVisibleInputs(scheme, inputs));

  for (const [key, candidates] of groupQuestionsByKey(schemes)) {
    const question = candidates.find(isNeeded);
    if (!question) continue;
    questions.push(question);
    const answer = answers[key];
    if (answer === undefined || answer === null) continue;
    inputs[key] = answer;
    for (const scheme of implyingSchemes) Object.assign(inputs, getImpliedInputs(scheme, inputs));
  }
  return { questions, inputs };
}

export function getTopicQuestions(
  { questions }: PlannedQuestions,
  topic: QuestionTopic,
): Question[] {
  return questions.filter(({ input }) => topic.inputKeys.includes(input.key));
}

/** Returns the topics that have a question. Each is one screen. */
export function getPlannedTopics(plan: PlannedQuestions): QuestionTopic[] {
  return QUESTION_TOPICS.filter((topic) => getTopicQuestions(plan, topic).length > 0);
}

/** Returns the questions of `pendingKeys` and those that they reveal, in `scheme`'s wording. */
export function getFollowUpQuestions(
  { questions }: PlannedQuestions,
  scheme: Scheme,
  pendingKeys: readonly string[],
): Question[] {
  const inputDefs = scheme.inputs.filter(({ key, visibleWhen }) =>
    pendingKeys.some((pendingKey) => pendingKey === key || pendingKey === visibleWhen?.key),
  );
  return questions
    .flatMap((question) => inputDefs.filter(({ key }) => key === question.input.key))
    .map((input) => ({ scheme, input }));
}
