import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import ChoiceField from './ChoiceField';
import type { FieldProps } from './fieldProps';
import NumberField from './NumberField';

/** The visible fields of a form. It re-renders only when a field appears or disappears. */
export default function FieldList({ form, scheme }: Omit<FieldProps, 'input'>) {
  const inputDefs = useStore(
    form,
    useShallow((state) => state.visibleInputDefs),
  );
  return inputDefs.map((input) => {
    const Field = input.type === 'number' ? NumberField : ChoiceField;
    return <Field key={input.key} form={form} scheme={scheme} input={input} />;
  });
}
