import { z } from 'zod';

import { PAYMENT_METHODS } from '@/constants/labels';

import { buildPersonNameSchema, buildTextSchema } from './fields';

export const MAX_SPECIAL_REQUEST_LENGTH = 140;

const paymentMethodSchema = z.enum(PAYMENT_METHODS, 'Choose how you will pay');

export const orderFormSchema = z.object({
  firstName: buildPersonNameSchema('Enter your first name'),
  lastName: buildPersonNameSchema('Enter your last name'),
  specialRequest: buildTextSchema(MAX_SPECIAL_REQUEST_LENGTH),
  paymentMethod: paymentMethodSchema.nullable().pipe(paymentMethodSchema),
  isStudent: z.boolean().refine((isStudent) => isStudent, "Confirm that you're a student here"),
});

export type OrderFormValues = z.input<typeof orderFormSchema>;
export type OrderFormOutput = z.output<typeof orderFormSchema>;
