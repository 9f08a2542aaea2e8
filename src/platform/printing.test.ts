import { printAsync } from 'expo-print';

import { printHtml } from './printing';

jest.mock('expo-print', () => ({ printAsync: jest.fn() }));

function rejectPrintWithCode(code: string) {
  jest.mocked(printAsync).mockRejectedValueOnce(Object.assign(new Error(code), { code }));
}

it('opens the print dialog with the HTML and half-inch margins', async () => {
  await printHtml('<p>142</p>');

  expect(printAsync).toHaveBeenCalledWith({
    html: '<p>142</p>',
    margins: { top: 36, right: 36, bottom: 36, left: 36 },
  });
});

it('resolves when the dialog is closed without printing', async () => {
  rejectPrintWithCode('ERR_PRINT_INCOMPLETE');

  await expect(printHtml('<p>142</p>')).resolves.toBeUndefined();
});

it('rejects when the print job fails', async () => {
  rejectPrintWithCode('ERR_PRINTING_JOB_FAILED');

  await expect(printHtml('<p>142</p>')).rejects.toThrow('ERR_PRINTING_JOB_FAILED');
});
