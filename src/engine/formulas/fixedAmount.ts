import type { Formula } from '../formula';

/** For any scheme that pays the parameter `amountInr`, labelled with the message `amount`. */
export const calculateFixedAmount: Formula = ({ getParam, createMessage }) => ({
  breakdown: [{ label: createMessage('amount'), amountInr: getParam('amountInr') }],
});
