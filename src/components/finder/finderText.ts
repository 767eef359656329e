import type { TFunction } from 'i18next';

import type { EstimatedMatch } from '../../engine/finder';
import { getSchemeName, translateMessage } from '../../i18n';
import type { QuestionTopic, Situation } from '../../rules';
import type { NamedBenefitItem } from '../schemes/describeTotals';

export function getSituationLabel(t: TFunction, { id }: Situation): string {
  return translateMessage(t, { key: `finder.situations.${id}`, values: {} });
}

export function getTopicText(t: TFunction, { id }: QuestionTopic, field: 'title' | 'hint'): string {
  return translateMessage(t, { key: `finder.topics.${id}.${field}`, values: {} });
}

/** Returns `matches` as the items of `describeTotals`. */
export function createBenefitItems(t: TFunction, matches: EstimatedMatch[]): NamedBenefitItem[] {
  return matches.map((match) => ({ ...match, schemeName: getSchemeName(t, match.scheme) }));
}
