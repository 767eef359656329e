/** One choice of a segmented control, an option list or a picker. */
export interface Option<Value> {
  value: Value;
  label: string;
}
