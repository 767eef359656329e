import { useTranslation } from 'react-i18next';

import { LANGUAGES } from '../../i18n';
import { usePreferences } from '../../store';
import PickerSheet from '../ui/PickerSheet';

const LANGUAGE_OPTIONS = LANGUAGES.map(({ code, nativeName }) => ({
  value: code,
  label: nativeName,
}));

export default function LanguageSheet({ onClose }: { onClose: () => void }) {
  const { t, i18n } = useTranslation();
  const updatePreferences = usePreferences((state) => state.updatePreferences);
  return (
    <PickerSheet
      title={t('settings.language')}
      options={LANGUAGE_OPTIONS}
      value={i18n.language}
      onSelect={(language) => updatePreferences({ language })}
      onClose={onClose}
    />
  );
}
