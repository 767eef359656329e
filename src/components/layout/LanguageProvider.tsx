import { useEffect, useState, type ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';

import { changeLanguage, createI18n, resolveLanguageCode } from '../../i18n';
import { useServices } from '../../services/ServicesContext';
import { usePreferences } from '../../store';

/** Translates `children` into the chosen language, or the phone's when none is chosen. */
export default function LanguageProvider({ children }: { children: ReactNode }) {
  const { device } = useServices();
  const preferredCode = usePreferences((state) => state.language);
  const languageCode = resolveLanguageCode(preferredCode, device.getLanguageCodes());
  const [i18n] = useState(() => createI18n(languageCode));

  useEffect(() => {
    if (i18n.language !== languageCode) changeLanguage(i18n, languageCode);
  }, [i18n, languageCode]);

  return <I18nextProvider i18n={i18n}>{children}</I18nextProvider>;
}
