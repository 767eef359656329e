export { describeAnswers, formatInputValue, getUnitLabel } from './answers';
export { changeLanguage, createI18n } from './createI18n';
export { formatDate, formatRelativeDate } from './dates';
export { DEFAULT_LANGUAGE, LANGUAGES, resolveLanguageCode } from './languages';
export {
  formatAmountWithPeriod,
  formatRupeesInWords,
  formatSpokenRupees,
  RUPEE_SCALES,
} from './rupees';
export { loadSchemeIndex, matchesState, searchSchemes } from './search';
export { createEstimateSnapshot, getSnapshotSchemeName, localizeSnapshot } from './snapshot';
export {
  getInputLabel,
  getOfficialName,
  getOptionLabel,
  getSchemeName,
  getSchemeText,
  getSchemeTextList,
  getStateName,
  localizeEstimate,
  translateMessage,
} from './translate';
