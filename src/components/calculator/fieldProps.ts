import type { InputDef, Scheme } from '../../rules';
import type { CalculatorForm } from '../../store/calculatorForm';

export interface FieldProps {
  /** Holds the field's draft, value and error. */
  form: CalculatorForm;
  /** The scheme whose text the field shows. */
  scheme: Scheme;
  /** The question to ask. */
  input: InputDef;
}
