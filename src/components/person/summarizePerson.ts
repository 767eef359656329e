import type { TFunction } from 'i18next';

import { hasPeriodEnded } from '../../engine';
import { getSchemeText, getSnapshotSchemeName } from '../../i18n';
import { findScheme } from '../../rules';
import type { SavedEstimate } from '../../store';
import type { NamedBenefitItem } from '../schemes/describeTotals';
import type { Person } from './groupByPerson';

export interface ChecklistDocument {
  id: string;
  text: string;
  /** The short names of the schemes that ask for it. */
  schemeNames: string[];
  isTicked: boolean;
}

export interface PersonSummary {
  label: string;
  /** The newest estimate of each scheme. Totals and documents come from these alone. */
  currentEstimates: SavedEstimate[];
  earlierEstimates: SavedEstimate[];
  benefitItems: NamedBenefitItem[];
  documents: ChecklistDocument[];
}

function partitionByScheme(estimates: readonly SavedEstimate[]) {
  const newestBySchemeId = new Map<string, SavedEstimate>();
  for (const estimate of estimates) {
    const newest = newestBySchemeId.get(estimate.schemeId);
    if (!newest || estimate.createdAt > newest.createdAt) {
      newestBySchemeId.set(estimate.schemeId, estimate);
    }
  }
  return {
    currentEstimates: [...newestBySchemeId.values()],
    earlierEstimates: estimates.filter(
      (savedEstimate) => newestBySchemeId.get(savedEstimate.schemeId) !== savedEstimate,
    ),
  };
}

function createBenefitItem(t: TFunction, savedEstimate: SavedEstimate, currentDate: string) {
  const scheme = findScheme(savedEstimate.schemeId);
  const hasEndedSinceSaving = scheme !== undefined && hasPeriodEnded(scheme, currentDate);
  return {
    scheme: scheme ?? { id: savedEstimate.schemeId, incompatibleSchemeIds: [] },
    schemeName: getSnapshotSchemeName(t, savedEstimate),
    estimate: {
      ...savedEstimate.result,
      hasPeriodEnded: savedEstimate.result.hasPeriodEnded || hasEndedSinceSaving,
    },
  };
}

/** Lists each document once, with those that the most schemes ask for first. */
function mergeDocuments(t: TFunction, estimates: SavedEstimate[], tickedIds: readonly string[]) {
  const documentsById = new Map<string, ChecklistDocument>();
  for (const { schemeId, result } of estimates) {
    const scheme = findScheme(schemeId);
    if (!scheme || result.eligibility === 'unlikely') continue;
    for (const { id } of scheme.documents) {
      const document = documentsById.get(id) ?? {
        id,
        text: getSchemeText(t, scheme, `documents.${id}`),
        schemeNames: [],
        isTicked: tickedIds.includes(id),
      };
      document.schemeNames.push(getSchemeText(t, scheme, 'shortName'));
      documentsById.set(id, document);
    }
  }
  return [...documentsById.values()].sort(
    (first, second) => second.schemeNames.length - first.schemeNames.length,
  );
}

export function summarizePerson(
  t: TFunction,
  { label, estimates }: Pick<Person, 'label' | 'estimates'>,
  { tickedIds, currentDate }: { tickedIds: readonly string[]; currentDate: string },
): PersonSummary {
  const { currentEstimates, earlierEstimates } = partitionByScheme(estimates);
  return {
    label,
    currentEstimates,
    earlierEstimates,
    benefitItems: currentEstimates.map((savedEstimate) =>
      createBenefitItem(t, savedEstimate, currentDate),
    ),
    documents: mergeDocuments(t, currentEstimates, tickedIds),
  };
}
