import Icon from './Icon';

/** The box of a row whose role is `checkbox`. */
export default function CheckboxIcon({ isChecked }: { isChecked: boolean }) {
  return (
    <Icon
      name={isChecked ? 'checkbox' : 'square-outline'}
      size={28}
      color={isChecked ? 'primary' : 'text'}
    />
  );
}
