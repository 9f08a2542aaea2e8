import { z } from 'zod';

import type { StaffMemberCreate, User } from '@/services/generated';

import { buildPersonNameSchema, emailSchema } from './fields';

export const STAFF_ROLES = ['staff', 'manager'] as const;

export type StaffRole = (typeof STAFF_ROLES)[number];

/** Rejects the email of one of `members`, whose role the server would otherwise replace. */
export function buildStaffMemberSchema(
  members: User[],
): z.ZodType<StaffMemberCreate, StaffMemberCreate> {
  return z.object({
    firstName: buildPersonNameSchema('Enter their first name'),
    lastName: buildPersonNameSchema('Enter their last name'),
    email: emailSchema.refine(
      (email) => !members.some((member) => member.email === email),
      'This person is already on the team',
    ),
    role: z.enum(STAFF_ROLES),
  });
}
