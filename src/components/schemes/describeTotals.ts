import type { TFunction } from 'i18next';

import { partitionBenefits, sumBenefits, type BenefitItem } from '../../engine';
import { AMOUNT_PERIODS } from '../../rules';
import { formatRupees } from '../../text/numbers';

export interface NamedBenefitItem extends BenefitItem {
  schemeName: string;
}

/** Returns the total of each period, and a sentence for each amount that the totals omit. */
export function describeTotals(t: TFunction, items: readonly NamedBenefitItem[]) {
  const totalsByPeriod = sumBenefits(items);
  const totals = AMOUNT_PERIODS.flatMap((period) => {
    const totalInr = totalsByPeriod[period];
    if (totalInr === undefined) return [];
    return { label: t(`common.total.${period}`), amount: formatRupees(totalInr) };
  });
  const omissions = partitionBenefits(items).omitted.map((omission) =>
    omission.reason === 'periodEnded'
      ? t('common.omittedPeriodEnded', { name: omission.item.schemeName })
      : t('common.omittedIncompatible', {
          name: omission.item.schemeName,
          otherName: omission.countedItem.schemeName,
        }),
  );
  return { totals, omissions };
}
