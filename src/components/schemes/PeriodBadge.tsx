import { useTranslation } from 'react-i18next';

import type { Scheme } from '../../rules';
import Badge from '../ui/Badge';
import { useCurrentDate } from '../useCurrentDate';
import { getPeriodText } from './getPeriodText';

export default function PeriodBadge({ scheme }: { scheme: Scheme }) {
  const { t } = useTranslation();
  const text = getPeriodText(t, scheme, useCurrentDate());
  return text && <Badge tone="warning" icon="time-outline" text={text} />;
}
