const FRAME_ID = 'print-frame';

/** Prints from a hidden frame, which stays in the page until the next print. */
export async function printHtml(html: string): Promise<void> {
  document.getElementById(FRAME_ID)?.remove();
  const frame = Object.assign(document.createElement('iframe'), { id: FRAME_ID, srcdoc: html });
  frame.style.display = 'none';
  frame.onload = () => frame.contentWindow?.print();
  document.body.append(frame);
}
