export const SIGN_IN_CODE_LENGTH = 6;

const CODE_PATTERN = new RegExp(`\\b\\d{${SIGN_IN_CODE_LENGTH}}\\b`);

/** Reads a whole or partial code from typed or pasted `text`, such as a sentence of the email. */
export function extractSignInCode(text: string): string {
  return CODE_PATTERN.exec(text)?.[0] ?? text.replace(/\D/g, '').slice(0, SIGN_IN_CODE_LENGTH);
}

/** Formats 24 as "0:24". */
export function formatResendDelay(seconds: number): string {
  return `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;
}
