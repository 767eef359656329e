import { screen } from '@testing-library/react-native';

import { pressButton } from '../appActions';
import { answerScreens, getMatchRow, startFinder } from '../finderActions';
import { renderApp } from '../renderApp';

test('a street vendor finds the vendor loan, and sees why artisan support does not fit', async () => {
  await renderApp({ stateCode: 'MH' });
  await startFinder(['I am an artisan or vendor']);
  await answerScreens([
    { artisanTrade: 'other', isStreetVendor: true, hasVendingCertificate: true },
    { ageYears: 34 },
    { vendorLoanTranche: 'first', vendorLoanInr: 15_000, usesDigitalPayments: true },
  ]);

  expect(getMatchRow('Street vendor loan')).toHaveTextContent(/₹2,203per loan.*Likely eligible/);

  await pressButton('1 scheme is unlikely. See why');

  expect(getMatchRow('Artisan support')).toHaveTextContent(/trades/);

  await pressButton(/^Street vendor loan/);

  expect(screen.getByText('You could get up to')).toBeOnTheScreen();
});
