export { describeAnswers, formatInputValue, getUnitLabel } from './answers';
export { changeLanguage, createI18n } from './createI18n';
export { formatDate, formatRelativeDate } from './dates';
export {
  DEFAULT_LANGUAGE,
  getLanguage,
  LANGUAGES,
  resolveLanguageCode,
  type Language,
} from './languages';
export { formatRupeesInWords, formatShortRupees, formatSpokenRupees } from './rupees';
export { loadSchemeIndex, matchesState, searchSchemes } from './search';
export {
  createEstimateSnapshot,
  getSnapshotSchemeName,
  localizeSnapshot,
  type LocalizedSnapshot,
} from './snapshot';
export {
  getOptionLabel,
  getSchemeText,
  getSchemeTextList,
  getStateName,
  localizeEstimate,
  translateMessage,
} from './translate';
