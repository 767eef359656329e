import { useTranslation } from 'react-i18next';

import type { Eligibility } from '../../engine';
import Badge from '../ui/Badge';

const APPEARANCES = {
  likely: { tone: 'positive', icon: 'checkmark-circle' },
  possible: { tone: 'warning', icon: 'help-circle' },
  unlikely: { tone: 'negative', icon: 'close-circle' },
} as const;

export default function EligibilityBadge({ eligibility }: { eligibility: Eligibility }) {
  const { t } = useTranslation();
  return <Badge {...APPEARANCES[eligibility]} text={t(`result.eligibility.${eligibility}`)} />;
}
