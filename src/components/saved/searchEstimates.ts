import { searchSchemes } from '../../i18n';
import { SCHEMES } from '../../rules';
import type { SavedEstimate } from '../../store';
import { getPersonKey } from '../../text/label';
import { getEstimatePersonKey } from '../person/groupByPerson';

const PACK_SCHEME_IDS = new Set(SCHEMES.map(({ id }) => id));

function searchSchemeIds(query: string): Set<string> {
  return new Set(searchSchemes(query).map(({ id }) => id));
}

function filterByWord(estimates: SavedEstimate[], word: string): SavedEstimate[] {
  const wordKey = getPersonKey(word);
  const schemeIds = searchSchemeIds(word);
  return estimates.filter((estimate) => {
    const { schemeId, schemeName } = estimate;
    if (schemeIds.has(schemeId) || getEstimatePersonKey(estimate).includes(wordKey)) return true;
    // A scheme that has left the pack is known only by its stored name.
    return !PACK_SCHEME_IDS.has(schemeId) && getPersonKey(schemeName).includes(wordKey);
  });
}

/**
 * Returns the estimates, in their order, whose scheme matches `query` in any language, or whose
 * label and scheme together match each of its words. A blank query matches all of them.
 */
export function searchEstimates(estimates: SavedEstimate[], query: string): SavedEstimate[] {
  const words = query.match(/\S+/g);
  if (!words) return estimates;
  const schemeIds = searchSchemeIds(query);
  const wordMatches = new Set(words.reduce(filterByWord, estimates));
  return estimates.filter(
    (estimate) => schemeIds.has(estimate.schemeId) || wordMatches.has(estimate),
  );
}
