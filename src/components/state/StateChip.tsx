import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { getStateName } from '../../i18n';
import Chip from '../ui/Chip';
import StatePickerSheet, { type StatePickerProps } from './StatePickerSheet';

export default function StateChip(pickerProps: StatePickerProps) {
  const { t } = useTranslation();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const { stateCode } = pickerProps;
  return (
    <>
      <Chip
        hasMenu
        icon="location-outline"
        title={stateCode ? getStateName(t, stateCode) : t('common.chooseState')}
        label={stateCode ? t('common.changeState', { stateCode }) : undefined}
        onPress={() => setIsPickerOpen(true)}
      />
      {isPickerOpen && <StatePickerSheet {...pickerProps} onClose={() => setIsPickerOpen(false)} />}
    </>
  );
}
