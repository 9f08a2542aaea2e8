import { z } from 'zod';

import { buildTextSchema } from './fields';
import { MAX_MENU_NAME_LENGTH } from './menuItem';

export const categorySchema = z.object({
  name: buildTextSchema(MAX_MENU_NAME_LENGTH).min(1, 'Enter a name'),
  illustration: z.string().nullable(),
  active: z.boolean(),
});
