import { useTranslation } from 'react-i18next';

import { LANGUAGES } from '../../i18n';

/** The current language's name in its own script. */
export function useLanguageName(): string {
  const { i18n } = useTranslation();
  return LANGUAGES.find(({ code }) => code === i18n.language)?.nativeName ?? i18n.language;
}
