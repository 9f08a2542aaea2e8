import { printAsync } from 'expo-print';

/** iOS rejects with this code when the dialog is closed without printing. */
const DIALOG_CLOSED_CODE = 'ERR_PRINT_INCOMPLETE';

/** In points. Only iOS uses them; Android takes its margins from the document's `@page` rule. */
const PAGE_MARGINS = { top: 36, right: 36, bottom: 36, left: 36 };

export async function printHtml(html: string): Promise<void> {
  try {
    await printAsync({ html, margins: PAGE_MARGINS });
  } catch (error) {
    const isDialogClosed =
      error instanceof Error && 'code' in error && error.code === DIALOG_CLOSED_CODE;
    if (!isDialogClosed) throw error;
  }
}
