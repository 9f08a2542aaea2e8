import type { ReactNode } from 'react';

import { CartLines } from '@/components/features/cart/CartLines';
import { OmittedLinesNotice } from '@/components/features/cart/OmittedLinesNotice';
import { OrderingClosedNotice } from '@/components/features/menu/OrderingClosedNotice';
import { Screen } from '@/components/layout/Screen';
import { ScreenScrollView } from '@/components/layout/ScreenScrollView';
import { useSchedule } from '@/hooks/useAvailability';
import { useMenu } from '@/hooks/useMenu';
import type { CartLine } from '@/lib/cart/cart';
import type { OrderFormOutput } from '@/schemas/order';

import { CheckoutFooter } from './CheckoutFooter';
import { MealPeriodField } from './MealPeriodField';
import { OrderFields } from './OrderFields';
import { PickupSlotField } from './PickupSlotField';
import { RejectionSheet } from './RejectionSheet';
import type { OrderForm } from './useOrderForm';
import { useOrderSubmission } from './useOrderSubmission';
import { usePickupSelection } from './usePickupSelection';

type CheckoutProps = { header: ReactNode; lines: CartLine[]; form: OrderForm };

export function Checkout({ header, lines, form }: CheckoutProps): ReactNode {
  const menu = useMenu().data;
  const schedule = useSchedule();
  const pickup = usePickupSelection(lines, schedule);
  const { mealPeriod } = pickup;
  const { failedAttempt, submitAttempt, clearFailedAttempt } = useOrderSubmission(
    lines,
    mealPeriod,
  );
  const cartContext = { menu, schedule, mealPeriod, rejection: failedAttempt?.rejection ?? null };

  async function submitOrder(values: OrderFormOutput): Promise<void> {
    if (schedule === null || mealPeriod === null) return;
    // Otherwise the menu refetched after a rejection could change the default period.
    pickup.selectMealPeriod(mealPeriod);
    const { firstName, lastName, specialRequest, paymentMethod } = values;
    await submitAttempt({
      serviceDate: schedule.serviceDate,
      request: {
        lines: lines.map(({ menuItemId, quantity, unitPriceCents }) => ({
          menuItemId,
          quantity,
          unitPriceCents,
        })),
        mealPeriod,
        pickupSlotStart: pickup.slotStart,
        firstName,
        lastName,
        specialRequest,
        paymentMethod,
      },
    });
  }

  return (
    <Screen
      header={header}
      offlineMessage={null}
      footer={
        <CheckoutFooter
          lines={lines}
          cartContext={cartContext}
          slots={pickup.slots}
          failedAttempt={failedAttempt}
          onSubmit={form.handleSubmit(submitOrder)}
        />
      }
    >
      <ScreenScrollView isRefreshable>
        <OrderingClosedNotice />
        <OmittedLinesNotice />
        <CartLines lines={lines} context={cartContext} />
        <MealPeriodField pickup={pickup} />
        {pickup.slots.length > 0 && <PickupSlotField pickup={pickup} />}
        <OrderFields form={form} />
      </ScreenScrollView>
      {failedAttempt && (
        <RejectionSheet
          failedAttempt={failedAttempt}
          lines={lines}
          onSelectSlot={pickup.selectSlotStart}
          onRetry={submitAttempt}
          onClose={clearFailedAttempt}
        />
      )}
    </Screen>
  );
}
