import { useTranslation } from 'react-i18next';

import PickerSheet from '../ui/PickerSheet';
import { getStateOptions, matchesStateOption } from './stateOptions';

export interface StatePickerProps {
  /** Null when no State is chosen. */
  stateCode: string | null;
  /** Receives null for "No State". */
  onChange: (stateCode: string | null) => void;
  /** Tells the user that the choice leaves their own State as it is. */
  isForOneEstimate?: boolean;
}

export default function StatePickerSheet({
  stateCode,
  onChange,
  isForOneEstimate = false,
  onClose,
}: StatePickerProps & { onClose: () => void }) {
  const { t } = useTranslation();
  const noStateOptions = stateCode === null ? [] : [{ value: null, label: t('common.noState') }];
  return (
    <PickerSheet<string | null>
      title={t('common.stateOrUt')}
      description={isForOneEstimate ? t('common.stateForOneEstimate') : undefined}
      options={[...getStateOptions(t), ...noStateOptions]}
      value={stateCode}
      matchesQuery={matchesStateOption}
      onSelect={onChange}
      onClose={onClose}
    />
  );
}
