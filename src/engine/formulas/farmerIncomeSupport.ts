import type { Formula } from '../formula';

export const calculateFarmerIncomeSupport: Formula = ({ getParam, createMessage }) => ({
  breakdown: Array.from({ length: getParam('instalmentCount') }, (_, index) => ({
    label: createMessage('instalment', { instalmentNumber: index + 1 }),
    amountInr: getParam('instalmentInr'),
  })),
});
