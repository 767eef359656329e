import type { TFunction } from 'i18next';

import { getSchemeText, translateMessage } from '../../i18n';
import type { QuestionTopic, Scheme, Situation } from '../../rules';

export function getSituationLabel(t: TFunction, { id }: Situation): string {
  return translateMessage(t, { key: `finder.situations.${id}`, values: {} });
}

export function getTopicText(t: TFunction, { id }: QuestionTopic, field: 'title' | 'hint'): string {
  return translateMessage(t, { key: `finder.topics.${id}.${field}`, values: {} });
}

export function getSchemeName(t: TFunction, scheme: Scheme): string {
  return getSchemeText(t, scheme, 'name');
}
