import { usePreferences } from '../../store';
import type { StatePickerProps } from './StatePickerSheet';

/** The user's own State, as the props of a State picker. */
export function useOwnState(): StatePickerProps {
  const stateCode = usePreferences((state) => state.stateCode);
  const updatePreferences = usePreferences((state) => state.updatePreferences);
  return { stateCode, onChange: (newCode) => updatePreferences({ stateCode: newCode }) };
}
