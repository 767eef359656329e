import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { getInputLabel } from '../../i18n';
import { isNumberDraft } from '../../store/calculatorDrafts';
import { colors, outlines, radii } from '../../theme';
import { getChoiceOptions } from '../calculator/choiceOptions';
import FieldCard from '../calculator/FieldCard';
import type { FieldProps } from '../calculator/fieldProps';
import { useFieldError } from '../calculator/useFieldError';
import Dropdown from '../ui/Dropdown';
import ErrorText from '../ui/ErrorText';
import OptionList from '../ui/OptionList';
import SegmentedControl from '../ui/SegmentedControl';

/** A select with more options than this opens a searchable list. */
const MAX_LISTED_OPTION_COUNT = 7;

/** A yes/no input or a select, with "Not sure" as its last option. */
export default function ChoiceQuestion(fieldProps: FieldProps) {
  const { form, scheme, input } = fieldProps;
  const { t } = useTranslation();
  const draft = useStore(form, (state) => state.drafts[input.key]);
  const isUnanswered = useFieldError(fieldProps) !== null;
  const options = [
    ...getChoiceOptions(t, scheme, input),
    { value: null, label: t('finder.notSure') },
  ];
  const controlProps = {
    label: getInputLabel(t, scheme, input.key),
    options,
    value: isNumberDraft(draft) ? undefined : draft,
  };
  const setAnswer = (value: string | boolean | null) => form.getState().setDraft(input.key, value);

  return (
    <FieldCard {...fieldProps}>
      {input.type === 'boolean' ? (
        <SegmentedControl isSeparated {...controlProps} onChange={setAnswer} />
      ) : options.length > MAX_LISTED_OPTION_COUNT ? (
        <Dropdown {...controlProps} onChange={setAnswer} />
      ) : (
        <View style={styles.list}>
          <OptionList {...controlProps} onSelect={setAnswer} />
        </View>
      )}
      {isUnanswered && <ErrorText text={t('finder.chooseAnswer')} />}
    </FieldCard>
  );
}

const styles = StyleSheet.create({
  list: {
    ...outlines.regular,
    borderRadius: radii.input,
    backgroundColor: colors.surfaceRaised,
    padding: 3,
  },
});
