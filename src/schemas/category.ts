import { z } from 'zod';

import { menuNameSchema } from './fields';

export const categorySchema = z.object({
  name: menuNameSchema,
  illustration: z.string().nullable(),
  active: z.boolean(),
});
