import { printAsync } from 'expo-print';

/** iOS rejects with this code when the dialog is closed without printing. */
const DIALOG_CLOSED_CODE = 'ERR_PRINT_INCOMPLETE';

export async function printHtml(html: string): Promise<void> {
  try {
    await printAsync({ html });
  } catch (error) {
    const isDialogClosed =
      error instanceof Error && 'code' in error && error.code === DIALOG_CLOSED_CODE;
    if (!isDialogClosed) throw error;
  }
}
