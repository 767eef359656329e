import type { Formula } from '../formula';

const FIRST_CHILD_INSTALMENTS = [
  { messageKey: 'pregnancyInstalment', param: 'pregnancyInstalmentInr' },
  { messageKey: 'birthInstalment', param: 'birthInstalmentInr' },
];
const SECOND_GIRL_INSTALMENTS = [{ messageKey: 'secondGirl', param: 'secondGirlAmountInr' }];

export const calculateMaternityBenefit: Formula = ({ getParam, getOption, createMessage }) => {
  // An exclusion rejects every `birthOrder` other than `first` and `second_girl`.
  const instalments =
    getOption('birthOrder') === 'first' ? FIRST_CHILD_INSTALMENTS : SECOND_GIRL_INSTALMENTS;

  return {
    breakdown: instalments.map(({ messageKey, param }) => ({
      label: createMessage(messageKey),
      amountInr: getParam(param),
    })),
  };
};
