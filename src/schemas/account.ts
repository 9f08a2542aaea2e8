import { z } from 'zod';

import type { RegistrationRequest } from '@/services/generated';

import { buildPersonNameSchema, emailSchema } from './fields';

export const logInSchema = z.object({ email: emailSchema });

export function describeSchoolEmailRule(schoolEmailDomain: string | undefined): string {
  return schoolEmailDomain
    ? `Use your school email, ending in @${schoolEmailDomain}`
    : 'Use your school email';
}

/** `schoolEmailDomain` is undefined until the menu has loaded; then only the server checks it. */
export function buildRegistrationSchema(
  schoolEmailDomain: string | undefined,
): z.ZodType<RegistrationRequest, RegistrationRequest> {
  return z.object({
    firstName: buildPersonNameSchema('Enter your first name'),
    lastName: buildPersonNameSchema('Enter your last name'),
    email: emailSchema.refine(
      (email) => !schoolEmailDomain || email.endsWith(`@${schoolEmailDomain.toLowerCase()}`),
      describeSchoolEmailRule(schoolEmailDomain),
    ),
  });
}
