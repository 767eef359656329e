import { useTranslation } from 'react-i18next';

import { LANGUAGES } from '../../i18n/languages';
import { usePreferences } from '../../store';
import PickerSheet from '../ui/PickerSheet';

const LANGUAGE_OPTIONS = LANGUAGES.map(({ code, nativeName }) => ({
  value: code,
  label: nativeName,
}));

/** The current language's name in its own script. */
export function useLanguageName(): string {
  const { i18n } = useTranslation();
  return LANGUAGES.find(({ code }) => code === i18n.language)?.nativeName ?? i18n.language;
}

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
