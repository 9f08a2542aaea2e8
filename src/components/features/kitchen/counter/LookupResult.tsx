import type { ReactNode } from 'react';
import { View } from 'react-native';

import { ListSkeleton } from '@/components/ui/Skeleton';
import { ILLUSTRATIONS } from '@/constants/illustrations';
import { describeOtherDayTicket, describePayment } from '@/lib/kitchen/pickupCounter';
import { formatFullName } from '@/lib/orders/orders';
import { describeError } from '@/services/errorMessages';

import { CounterMessage } from './CounterMessage';
import { CounterOrderCard } from './CounterOrderCard';
import type { PickupCounterState } from './usePickupCounter';

function renderLookup(counter: PickupCounterState): ReactNode {
  const { lookup, digits, collectedOrder } = counter;
  if (collectedOrder) {
    return (
      <CounterMessage
        illustration={ILLUSTRATIONS.checkMark}
        title={`Order ${collectedOrder.orderNumber} collected`}
        message={`${formatFullName(collectedOrder)}\n${describePayment(collectedOrder)}`}
      />
    );
  }

  switch (lookup.kind) {
    case 'found':
      return <CounterOrderCard key={lookup.order.id} order={lookup.order} counter={counter} />;
    case 'loading':
      return <ListSkeleton rowCount={1} />;
    case 'empty':
      return (
        <CounterMessage
          illustration={ILLUSTRATIONS.shoppingBags}
          title="Who's next?"
          message="Type the order number, scan the ticket or search by name."
        />
      );
    case 'unknownNumber':
      return (
        <CounterMessage
          illustration={ILLUSTRATIONS.magnifier}
          title={`No order ${digits} today`}
          message="Check the number, or search by name."
        />
      );
    case 'unknownCode':
      return (
        <CounterMessage
          illustration={ILLUSTRATIONS.crossMark}
          title="Not a Lunchbell ticket"
          message="No order has this code. Type the number, or search by name."
        />
      );
    case 'otherDay':
      return (
        <CounterMessage
          illustration={ILLUSTRATIONS.calendar}
          title="Ticket from another day"
          message={describeOtherDayTicket(lookup.order)}
        />
      );
    case 'failed':
      return (
        <CounterMessage
          illustration={ILLUSTRATIONS.satelliteDish}
          title="Couldn't check the ticket"
          message={describeError(lookup.error)}
        />
      );
  }
}

export function LookupResult({ counter }: { counter: PickupCounterState }): ReactNode {
  return <View className="flex-1">{renderLookup(counter)}</View>;
}
