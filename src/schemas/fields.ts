import { z } from 'zod';

import { countCodePoints } from '@/lib/text';

const MAX_PERSON_NAME_LENGTH = 40;
const MAX_MENU_NAME_LENGTH = 80;
const NAME_CHARACTERS = /^[\p{L}\p{M} '’-]*$/u;
const LETTER = /\p{L}/u;

/** Trimmed, NFC-normalized text of at most `maxLength` code points, as the server counts them. */
export function buildTextSchema(maxLength: number): z.ZodString {
  return z
    .string()
    .trim()
    .normalize('NFC')
    .refine((text) => countCodePoints(text) <= maxLength, `Use ${maxLength} characters or fewer`);
}

export function buildPersonNameSchema(emptyMessage: string): z.ZodString {
  return buildTextSchema(MAX_PERSON_NAME_LENGTH)
    .regex(NAME_CHARACTERS, 'Use only letters, spaces, hyphens and apostrophes')
    .regex(LETTER, emptyMessage);
}

export const emailSchema = z
  .string()
  .trim()
  .toLowerCase()
  .pipe(z.email('Enter a valid email address'));

export const menuNameSchema = buildTextSchema(MAX_MENU_NAME_LENGTH).min(1, 'Enter a name');

/** Accepts digits only, so "1e3", "-1" and "2.5" are all rejected. */
export function isWholeNumberInRange(text: string, minimum: number, maximum: number): boolean {
  return /^\d+$/.test(text) && Number(text) >= minimum && Number(text) <= maximum;
}
