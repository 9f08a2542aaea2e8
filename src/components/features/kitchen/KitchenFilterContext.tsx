import type { UseQueryResult } from '@tanstack/react-query';
import { createContext, useMemo, useState, type PropsWithChildren, type ReactNode } from 'react';

import { useRequiredContext } from '@/context/useRequiredContext';
import { useSchedule } from '@/hooks/useAvailability';
import { useStaffOrders } from '@/hooks/useStaffOrders';
import { selectWorkingPeriod } from '@/lib/kitchen/kitchenSchedule';
import type { MealPeriod, Order } from '@/services/generated';

type Selection = { selectedOn?: string; serviceDate?: string; period?: MealPeriod };

export type KitchenFilter = {
  /** Both dates are undefined until today's availability has loaded. */
  today: string | undefined;
  serviceDate: string | undefined;
  period: MealPeriod;
  /** The orders of every period of `serviceDate`. */
  query: UseQueryResult<Order[]>;
  periodOrders: Order[];
  selectPeriod: (period: MealPeriod, serviceDate: string | undefined) => void;
};

const KitchenFilterContext = createContext<KitchenFilter | null>(null);

/** Follows today's working period until staff select another. A selection lasts until midnight. */
function useKitchenFilterState(): KitchenFilter {
  const schedule = useSchedule();
  const today = schedule?.serviceDate;
  const [lastSelection, setLastSelection] = useState<Selection>({});
  const selection = lastSelection.selectedOn === today ? lastSelection : {};
  const serviceDate = selection.serviceDate ?? today;
  const query = useStaffOrders(serviceDate);
  const orders = query.data;

  const [currentPeriod, setCurrentPeriod] = useState<MealPeriod | null>(null);
  const period =
    selection.period ??
    selectWorkingPeriod({ orders: orders ?? [], serviceDate, schedule, currentPeriod });
  if (orders && schedule && period !== currentPeriod) setCurrentPeriod(period);

  const periodOrders = useMemo(
    () => orders?.filter(({ mealPeriod }) => mealPeriod === period) ?? [],
    [orders, period],
  );

  return {
    today,
    serviceDate,
    period,
    query,
    periodOrders,
    selectPeriod: (nextPeriod, nextDate) =>
      setLastSelection({ selectedOn: today, period: nextPeriod, serviceDate: nextDate }),
  };
}

/** Gives Orders and Prep the same date and period. */
export function KitchenFilterProvider({ children }: PropsWithChildren): ReactNode {
  return <KitchenFilterContext value={useKitchenFilterState()}>{children}</KitchenFilterContext>;
}

export function useKitchenFilter(): KitchenFilter {
  return useRequiredContext(KitchenFilterContext, 'KitchenFilterProvider');
}
