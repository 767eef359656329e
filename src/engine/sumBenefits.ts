import type { AmountPeriod, Scheme } from '../rules';
import type { Estimate } from './types';

export interface BenefitItem {
  scheme: Pick<Scheme, 'id' | 'incompatibleSchemeIds'>;
  estimate: Pick<Estimate, 'amountInr' | 'amountPeriod' | 'hasPeriodEnded'>;
}

type OmittedBenefit<Item> =
  { item: Item; reason: 'periodEnded' } | { item: Item; reason: 'incompatible'; countedItem: Item };

type BenefitTotals = Partial<Record<AmountPeriod, number>>;

/** Splits the items that have an amount into those that a total counts and those it omits. */
export function partitionBenefits<Item extends BenefitItem>(items: readonly Item[]) {
  const counted: Item[] = [];
  const omitted: OmittedBenefit<Item>[] = [];
  const descendingItems = items
    .filter((item) => item.estimate.amountInr > 0)
    .sort((left, right) => right.estimate.amountInr - left.estimate.amountInr);
  for (const item of descendingItems) {
    const countedItem = counted.find(({ scheme }) =>
      item.scheme.incompatibleSchemeIds.includes(scheme.id),
    );
    if (item.estimate.hasPeriodEnded) omitted.push({ item, reason: 'periodEnded' });
    else if (countedItem) omitted.push({ item, reason: 'incompatible', countedItem });
    else counted.push(item);
  }
  return { counted, omitted };
}

/** Totals the counted items per period. Amounts of different periods are never added. */
export function sumBenefits(items: readonly BenefitItem[]): BenefitTotals {
  const totals: BenefitTotals = {};
  for (const { estimate } of partitionBenefits(items).counted) {
    totals[estimate.amountPeriod] = (totals[estimate.amountPeriod] ?? 0) + estimate.amountInr;
  }
  return totals;
}
