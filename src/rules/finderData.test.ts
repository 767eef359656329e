import * as v from 'valibot';

import { QUESTION_TOPICS, SCHEMES, SITUATIONS } from '.';
import finderText from '../i18n/locales/en/finder.json';
import { questionTopicSchema, situationSchema } from './schema';

const ALL_INPUTS = SCHEMES.flatMap((scheme) => scheme.inputs);
const TOPIC_KEYS = QUESTION_TOPICS.flatMap((topic) => topic.inputKeys);
const getIds = (items) => items.map((item) => item.id);
const findInput = (key) => ALL_INPUTS.find((input) => input.key === key);

test('the situations and topics match their schemas', () => {
  expect(v.safeParse(v.array(situationSchema), SITUATIONS).issues).toBeUndefined();
  expect(v.safeParse(v.array(questionTopicSchema), QUESTION_TOPICS).issues).toBeUndefined();
});

test('the situations are exactly those that the schemes name', () => {
  const namedIds = new Set(SCHEMES.flatMap((scheme) => scheme.situations));

  expect(getIds(SITUATIONS).sort()).toEqual([...namedIds].sort());
});

test('the situations and topics are exactly those that have text', () => {
  expect(Object.keys(finderText.situations)).toEqual(getIds(SITUATIONS));
  expect(Object.keys(finderText.topics)).toEqual(getIds(QUESTION_TOPICS));
});

test('each key of a topic names a required input', () => {
  expect(TOPIC_KEYS.filter((key) => !findInput(key)?.required)).toEqual([]);
});

test('no key is in two topics', () => {
  expect(TOPIC_KEYS).toEqual([...new Set(TOPIC_KEYS)]);
});

test('a checklist has only yes/no inputs', () => {
  const keys = QUESTION_TOPICS.filter((topic) => topic.isChecklist).flatMap(
    (topic) => topic.inputKeys,
  );

  expect(keys.filter((key) => findInput(key).type !== 'boolean')).toEqual([]);
});

test('an input of a topic comes after the inputs that reveal, limit or imply it', () => {
  const misplacedInputs = ALL_INPUTS.filter(({ key, visibleWhen, maxInput, impliedWhen = [] }) => {
    const index = TOPIC_KEYS.indexOf(key);
    const isAskedEarlier = (dependency) => TOPIC_KEYS.slice(0, index).includes(dependency.key);
    return (
      index >= 0 && ![visibleWhen, maxInput, ...impliedWhen].filter(Boolean).every(isAskedEarlier)
    );
  });

  expect(misplacedInputs).toEqual([]);
});
