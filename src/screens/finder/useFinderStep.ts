import { useNavigation } from '@react-navigation/native';
import { Keyboard } from 'react-native';

import { getPlannedTopics } from '../../engine/finder';
import { QUESTION_TOPICS, type QuestionTopic } from '../../rules';
import { usePlannedQuestions } from '../../store/finderContext';

/** The first step's share of the bar. It is fixed, since the step count is not yet known. */
const FIRST_STEP_FRACTION = 0.1;

/** Locates the screen of `topic`, or the situations screen for null, among the planned steps. */
export function useFinderStep(topic: QuestionTopic | null) {
  const navigation = useNavigation();
  const plan = usePlannedQuestions();
  const plannedTopics = getPlannedTopics(plan);
  const topicIndex = topic ? QUESTION_TOPICS.indexOf(topic) : -1;
  const laterTopics = plannedTopics.filter(
    (plannedTopic) => QUESTION_TOPICS.indexOf(plannedTopic) > topicIndex,
  );
  const stepNumber = 1 + plannedTopics.length - laterTopics.length;
  const [nextTopic] = laterTopics;

  return {
    plan,
    stepNumber,
    // The matches count as the last step.
    fraction: topic ? stepNumber / (stepNumber + laterTopics.length + 1) : FIRST_STEP_FRACTION,
    isLastStep: !nextTopic,
    openNextStep() {
      Keyboard.dismiss();
      if (nextTopic) navigation.navigate('FinderTopic', { topicId: nextTopic.id });
      else navigation.navigate('FinderMatches');
    },
  };
}
