import type { Formula } from '../formula';

export const calculateRuralHousing: Formula = ({ state, getParam, createMessage }) => ({
  breakdown: [
    state?.isHillyOrNE
      ? { label: createMessage('hillGrant'), amountInr: getParam('hillGrantInr') }
      : { label: createMessage('plainsGrant'), amountInr: getParam('plainsGrantInr') },
  ],
  additionalBenefits: [
    {
      label: createMessage('toiletGrant'),
      note: createMessage('toiletGrantNote'),
      amountInr: getParam('toiletGrantInr'),
      amountPeriod: 'one_time',
    },
  ],
});
