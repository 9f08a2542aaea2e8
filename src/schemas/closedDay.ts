import { z } from 'zod';

import { buildTextSchema } from './fields';

const MAX_REASON_LENGTH = 80;

const dateRangeSchema = z.object(
  { startDate: z.string(), endDate: z.string() },
  'Choose a day on the calendar',
);

export const closedDaySchema = z
  .object({
    range: dateRangeSchema.nullable().pipe(dateRangeSchema),
    reason: buildTextSchema(MAX_REASON_LENGTH).min(1, 'Enter a reason for students to see'),
  })
  .transform(({ range, reason }) => ({ ...range, reason }));
