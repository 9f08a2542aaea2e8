import type { ReactNode } from 'react';
import { View } from 'react-native';

import { KitchenFilterChips } from '@/components/features/kitchen/KitchenFilterChips';
import { useKitchenFilter } from '@/components/features/kitchen/KitchenFilterContext';
import { KitchenScreen } from '@/components/features/kitchen/KitchenScreen';
import { PrepTotals } from '@/components/features/kitchen/prep/PrepTotals';
import { QueryContent } from '@/components/layout/QueryContent';

export function PrepTotalsScreen(): ReactNode {
  const filter = useKitchenFilter();
  return (
    <KitchenScreen title="Still to make" query={filter.query}>
      <View className="flex-1 gap-1">
        <KitchenFilterChips filter={filter} />
        <QueryContent query={filter.query} subject="the totals">
          {() => (
            <PrepTotals
              key={`${filter.serviceDate} ${filter.period}`}
              periodOrders={filter.periodOrders}
            />
          )}
        </QueryContent>
      </View>
    </KitchenScreen>
  );
}
