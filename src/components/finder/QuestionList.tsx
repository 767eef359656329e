import type { Question } from '../../engine/finder';
import type { CalculatorForm } from '../../store/calculatorForm';
import ChoiceQuestion from './ChoiceQuestion';
import NumberQuestion from './NumberQuestion';

interface QuestionListProps {
  /** Holds the answers of the whole finder session. */
  form: CalculatorForm;
  /** In display order. */
  questions: Question[];
}

export default function QuestionList({ form, questions }: QuestionListProps) {
  return questions.map(({ scheme, input }) => {
    const Field = input.type === 'number' ? NumberQuestion : ChoiceQuestion;
    return <Field key={input.key} form={form} scheme={scheme} input={input} />;
  });
}
