import type { InputDef, Scheme } from '../../rules';
import type { CalculatorForm } from '../../store/calculatorForm';

export interface FieldProps {
  form: CalculatorForm;
  /** The scheme whose text the field shows. */
  scheme: Scheme;
  input: InputDef;
}
