import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { describeFieldError } from './describeFieldError';
import type { FieldProps } from './fieldProps';

/** Returns the field's error text. An unanswered field has none until it is pointed out. */
export function useFieldError({ form, scheme, input }: FieldProps): string | null {
  const { t } = useTranslation();
  const error = useStore(
    form,
    useShallow((state) => state.errors[input.key]),
  );
  const isRevealed = useStore(form, (state) => state.revealRequest?.key === input.key);
  if (!error || (error.code === 'required' && !isRevealed && input.required)) return null;
  return describeFieldError(t, scheme, input, error);
}
