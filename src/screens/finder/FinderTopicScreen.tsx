import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import SubmitFooter from '../../components/calculator/SubmitFooter';
import { getTopicText } from '../../components/finder/finderText';
import QuestionList from '../../components/finder/QuestionList';
import StepHeader from '../../components/finder/StepHeader';
import PageTitle from '../../components/layout/PageTitle';
import Screen from '../../components/layout/Screen';
import Button from '../../components/ui/Button';
import Chip from '../../components/ui/Chip';
import Notice from '../../components/ui/Notice';
import { getTopicQuestions } from '../../engine/finder';
import type { ScreenProps } from '../../navigation/types';
import { getQuestionTopic } from '../../rules';
import { useFinder } from '../../store/finderContext';
import { useFinderStep } from './useFinderStep';

/** The questions of one topic. Each topic is a route of its own, so Back opens the previous one. */
export default function FinderTopicScreen({ route }: ScreenProps<'FinderTopic'>) {
  const { t } = useTranslation();
  const topic = getQuestionTopic(route.params.topicId);
  const form = useFinder((state) => state.form);
  const { plan, stepNumber, fraction, isLastStep, openNextStep } = useFinderStep(topic);
  const questions = getTopicQuestions(plan, topic);
  const inputKeys = questions.map(({ input }) => input.key);
  // The shortcut is withdrawn after a Yes or a "Not sure", which it would contradict.
  const canAnswerNone = useStore(
    form,
    ({ drafts, errors }) =>
      topic.isChecklist &&
      inputKeys.some((key) => errors[key]) &&
      inputKeys.every((key) => drafts[key] === undefined || drafts[key] === false),
  );

  /** Gives each unanswered question a No, or "Not sure" for null. */
  const submitWithDefaultAnswer = (answer: false | null) => {
    const { errors, setDraft } = form.getState();
    inputKeys.filter((key) => errors[key]).forEach((key) => setDraft(key, answer));
    openNextStep();
  };

  return (
    <Screen
      header={
        <StepHeader stepNumber={stepNumber} fraction={fraction}>
          <Chip title={t('finder.skip')} onPress={() => submitWithDefaultAnswer(null)} />
        </StepHeader>
      }
      footer={
        <SubmitFooter
          form={form}
          inputKeys={inputKeys}
          title={isLastStep ? t('finder.seeSchemes') : t('common.continue')}
          onSubmit={openNextStep}
        />
      }
    >
      <PageTitle
        title={getTopicText(t, topic, 'title')}
        subtitle={getTopicText(t, topic, 'hint')}
      />
      <QuestionList form={form} questions={questions} />
      {questions.length === 0 && (
        <Notice tone="info" icon="information-circle-outline" title={t('finder.noQuestions')} />
      )}
      {canAnswerNone && (
        <Button
          variant="secondary"
          title={t('finder.noneOfThese')}
          trailingIcon="arrow-forward"
          onPress={() => submitWithDefaultAnswer(false)}
        />
      )}
    </Screen>
  );
}
