import { z } from 'zod';

import { buildTextSchema } from './fields';

const MAX_NOTE_LENGTH = 80;

export const specialSchema = z.object({
  menuItemId: z.string(),
  note: buildTextSchema(MAX_NOTE_LENGTH),
});
