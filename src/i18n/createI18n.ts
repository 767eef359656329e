import { createInstance, type i18n as I18n } from 'i18next';

import { formatNumber, formatPercent, formatRupees } from '../text/numbers';
import { formatDate } from './dates';
import { DEFAULT_LANGUAGE, getLanguage, type Language, type LanguageResources } from './languages';
import { getStateName } from './translate';

declare module 'i18next' {
  interface CustomTypeOptions {
    // The keys under `pack` and `states` come from the rules pack, so they are not typed.
    resources: { translation: Omit<LanguageResources, 'pack' | 'states'> };
  }
}

const NAMESPACE = 'translation';

/**
 * Gives each plural a `_zero` form equal to its `_other` form. `Intl.PluralRules` selects `_one`
 * for 0 in Hindi and i18next's fallback on Hermes selects `_other`; `_zero` overrides both.
 */
function addZeroForms(tree: object): object {
  const entries = Object.entries(tree).flatMap(([key, value]: [string, unknown]) => {
    if (typeof value === 'object' && value !== null) return [[key, addZeroForms(value)]];
    const zeroKey = key.replace(/_other$/, '_zero');
    return (zeroKey in tree ? [key] : [key, zeroKey]).map((formKey) => [formKey, value]);
  });
  return Object.fromEntries(entries);
}

function loadLanguage(i18n: I18n, { code, loadResources }: Language): void {
  if (i18n.hasResourceBundle(code, NAMESPACE)) return;
  const { pack, ...uiText } = loadResources();
  i18n.addResourceBundle(code, NAMESPACE, { ...addZeroForms(uiText), pack });
}

function addFormatters(i18n: I18n): void {
  const { formatter } = i18n.services;
  const getT = (code = DEFAULT_LANGUAGE.code) => i18n.getFixedT(code);
  formatter?.add('inr', formatRupees);
  formatter?.add('percent', formatPercent);
  formatter?.add('number', formatNumber);
  formatter?.add('date', (isoDate, code) => formatDate(getT(code), isoDate));
  formatter?.add('state', (stateCode, code) => getStateName(getT(code), stateCode));
}

/** Loads the language's text if needed and switches to it before returning. */
export function changeLanguage(i18n: I18n, code: string): void {
  const language = getLanguage(code);
  loadLanguage(i18n, language);
  void i18n.changeLanguage(language.code);
}

/** Returns a new instance that is ready to translate. It loads only this language and English. */
export function createI18n(languageCode: string): I18n {
  const i18n = createInstance();
  void i18n.init({
    lng: DEFAULT_LANGUAGE.code,
    fallbackLng: DEFAULT_LANGUAGE.code,
    resources: {},
    initAsync: false,
    nsSeparator: false,
    // React Native renders text, not HTML. The printout escapes its own text.
    interpolation: { escapeValue: false },
  });
  addFormatters(i18n);
  loadLanguage(i18n, DEFAULT_LANGUAGE);
  changeLanguage(i18n, languageCode);
  return i18n;
}
