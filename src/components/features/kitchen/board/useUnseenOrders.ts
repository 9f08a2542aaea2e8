import { useEffect, useRef, useState } from 'react';

import { usePlatform } from '@/context/PlatformContext';
import { useSchedule } from '@/hooks/useAvailability';
import { useStaffOrders } from '@/hooks/useStaffOrders';
import type { MealPeriod, Order } from '@/services/generated';

type UnseenOrders = { unseenOrders: Order[]; markPeriodSeen: (period: MealPeriod) => void };

/**
 * Today's received orders that arrived after the first load, earliest pickup first. An arrival
 * plays a haptic.
 */
export function useUnseenOrders(): UnseenOrders {
  const { haptics } = usePlatform();
  const orders = useStaffOrders(useSchedule()?.serviceDate).data;
  const [seenIds, setSeenIds] = useState<Set<string>>();
  if (orders && !seenIds) setSeenIds(new Set(orders.map(({ id }) => id)));

  const unseenOrders = (orders ?? [])
    .filter(({ id, status }) => status === 'received' && !seenIds?.has(id))
    .sort((first, second) => first.pickupStartsAt.localeCompare(second.pickupStartsAt));
  const unseenCount = unseenOrders.length;
  const previousCount = useRef(0);

  useEffect(() => {
    if (unseenCount > previousCount.current) haptics.playSuccess();
    previousCount.current = unseenCount;
  }, [unseenCount, haptics]);

  function markPeriodSeen(period: MealPeriod): void {
    const periodOrders = unseenOrders.filter(({ mealPeriod }) => mealPeriod === period);
    setSeenIds(new Set([...(seenIds ?? []), ...periodOrders.map(({ id }) => id)]));
  }

  return { unseenOrders, markPeriodSeen };
}
