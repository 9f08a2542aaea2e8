import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';

import { useIsSignedIn, useSession } from '@/context/SessionContext';
import { useAccount } from '@/hooks/useAccount';
import { useMyOrders } from '@/hooks/useMyOrders';
import { orderFormSchema, type OrderFormValues, type OrderFormOutput } from '@/schemas/order';
import { selectDefaultSpecialRequest } from '@/store/cartSlice';
import { selectPreferences } from '@/store/preferencesSlice';
import { useAppSelector } from '@/store/store';

export type OrderForm = UseFormReturn<OrderFormValues, unknown, OrderFormOutput>;

/** False for a guest until their first order has been sent. */
export function useIsKnownStudent(): boolean {
  const { hasConfirmedStudent } = useAppSelector(selectPreferences);
  const isSignedIn = useIsSignedIn();
  return isSignedIn || hasConfirmedStudent;
}

/** Fills in what is known about the student, without overwriting a field that they have edited. */
export function useOrderForm(): OrderForm {
  const userId = useSession().credentials?.userId;
  const account = useAccount().data;
  const lastOrder = useMyOrders().data?.[0];
  const { lastPaymentMethod } = useAppSelector(selectPreferences);
  const specialRequest = useAppSelector(selectDefaultSpecialRequest);
  const student = userId === undefined ? lastOrder : account;
  const isKnownStudent = useIsKnownStudent();

  const form = useForm({
    resolver: zodResolver(orderFormSchema),
    values: {
      firstName: student?.firstName ?? '',
      lastName: student?.lastName ?? '',
      specialRequest,
      paymentMethod: lastOrder?.paymentMethod ?? lastPaymentMethod,
      isStudent: isKnownStudent,
    },
    resetOptions: { keepDirtyValues: true },
  });

  const { resetField } = form;
  // Edited names belong to the previous user or guest too.
  useEffect(() => {
    resetField('firstName');
    resetField('lastName');
  }, [userId, resetField]);

  return form;
}
