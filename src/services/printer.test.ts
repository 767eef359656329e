import { printAsync } from 'expo-print';

import { printer } from './printer';

jest.mock('expo-print', () => ({ printAsync: jest.fn() }));

const createCodedError = (code) => Object.assign(new Error(code), { code });

it('prints on A4 with margins', async () => {
  await printer.printHtml('<p>Summary</p>');
  expect(printAsync).toHaveBeenCalledWith({
    html: '<p>Summary</p>',
    width: 595,
    height: 842,
    margins: { top: 36, right: 36, bottom: 36, left: 36 },
  });
});

it('resolves when the user cancels the iOS dialog', async () => {
  printAsync.mockRejectedValue(createCodedError('ERR_PRINT_INCOMPLETE'));
  await expect(printer.printHtml('<p></p>')).resolves.toBeUndefined();
});

it('rejects when printing fails', async () => {
  printAsync.mockRejectedValue(createCodedError('ERR_PRINTING_JOB_FAILED'));
  await expect(printer.printHtml('<p></p>')).rejects.toThrow('ERR_PRINTING_JOB_FAILED');
});
