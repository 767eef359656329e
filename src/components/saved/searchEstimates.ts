import { searchSchemes } from '../../i18n';
import { findScheme } from '../../rules';
import type { SavedEstimate } from '../../store';
import { normalizeSearchText, splitSearchWords } from '../../text/searchText';

/** Records are immutable, so each is normalized once and not on every keystroke. */
const searchTextByEstimate = new WeakMap<SavedEstimate, string>();

/** The label, and the stored name of a scheme that `searchSchemes` no longer knows. */
function getSearchText(estimate: SavedEstimate): string {
  let text = searchTextByEstimate.get(estimate);
  if (text === undefined) {
    const { label, schemeId, schemeName } = estimate;
    text = normalizeSearchText(`${label ?? ''} ${findScheme(schemeId) ? '' : schemeName}`);
    searchTextByEstimate.set(estimate, text);
  }
  return text;
}

function searchSchemeIds(query: string): Set<string> {
  return new Set(searchSchemes(query).map(({ id }) => id));
}

/**
 * Returns the estimates, in their order, whose scheme matches `query` in any language, or whose
 * label and scheme together match each of its words. A blank query matches all of them.
 */
export function searchEstimates(estimates: SavedEstimate[], query: string): SavedEstimate[] {
  const terms = splitSearchWords(query).map((word) => ({ word, schemeIds: searchSchemeIds(word) }));
  if (terms.length === 0) return estimates;
  const querySchemeIds = searchSchemeIds(query);
  return estimates.filter(
    (estimate) =>
      querySchemeIds.has(estimate.schemeId) ||
      terms.every(
        ({ word, schemeIds }) =>
          schemeIds.has(estimate.schemeId) || getSearchText(estimate).includes(word),
      ),
  );
}
