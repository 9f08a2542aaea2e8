import { z } from 'zod';

import { buildTextSchema } from './fields';

const MAX_REASON_LENGTH = 140;

export const cancellationSchema = z.object({
  reason: buildTextSchema(MAX_REASON_LENGTH).min(1, 'Choose or type a reason'),
});
