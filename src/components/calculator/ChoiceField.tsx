import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { getInputLabel } from '../../i18n';
import { isNumberDraft } from '../../store/calculatorDrafts';
import Dropdown from '../ui/Dropdown';
import ErrorText from '../ui/ErrorText';
import SegmentedControl from '../ui/SegmentedControl';
import { getChoiceOptions } from './choiceOptions';
import FieldCard from './FieldCard';
import type { FieldProps } from './fieldProps';
import { useFieldError } from './useFieldError';

const MAX_SEGMENT_COUNT = 2;

/** A yes/no input or a select. */
export default function ChoiceField(fieldProps: FieldProps) {
  const { form, scheme, input } = fieldProps;
  const { t } = useTranslation();
  const draft = useStore(form, (state) => state.drafts[input.key]);
  const errorText = useFieldError(fieldProps);
  const options = getChoiceOptions(t, scheme, input);
  const Control = options.length > MAX_SEGMENT_COUNT ? Dropdown : SegmentedControl;
  return (
    <FieldCard {...fieldProps}>
      <Control<string | boolean | null>
        label={getInputLabel(t, scheme, input.key)}
        options={options}
        value={isNumberDraft(draft) ? undefined : draft}
        onChange={(value) => form.getState().setDraft(input.key, value)}
      />
      {errorText && <ErrorText text={errorText} />}
    </FieldCard>
  );
}
