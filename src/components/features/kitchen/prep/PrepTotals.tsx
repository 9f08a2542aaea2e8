import { FlashList } from '@shopify/flash-list';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { ScreenScrollView } from '@/components/layout/ScreenScrollView';
import { CardSegment } from '@/components/ui/CardSegment';
import { Chip } from '@/components/ui/Chip';
import { ChipRow } from '@/components/ui/ChipRow';
import { EmptyState } from '@/components/ui/EmptyState';
import { ILLUSTRATIONS } from '@/constants/illustrations';
import { LIST_CONTENT_STYLE } from '@/constants/theme';
import { useRefreshControl } from '@/hooks/useRefreshControl';
import { calculatePrepTotals } from '@/lib/kitchen/prepTotals';
import { formatPickupTime, groupByPickupTime } from '@/lib/kitchen/staffOrders';
import type { Order } from '@/services/generated';

import { PrepTotalRow } from './PrepTotalRow';
import { SpecialRequestsNotice } from './SpecialRequestsNotice';

export function PrepTotals({ periodOrders }: { periodOrders: Order[] }): ReactNode {
  const refreshControl = useRefreshControl();
  const [selectedStart, setSelectedStart] = useState<string | null>(null);
  const pickupGroups = groupByPickupTime(periodOrders);
  const orders =
    pickupGroups.find(([order]) => order.pickupStartsAt === selectedStart) ?? periodOrders;
  const totals = calculatePrepTotals(orders);

  return (
    <>
      {pickupGroups.length > 1 && (
        <ChipRow>
          <View role="radiogroup" aria-label="Pickup time" className="flex-row gap-2">
            <Chip
              label="All times"
              isSelected={selectedStart === null}
              onPress={() => setSelectedStart(null)}
            />
            {pickupGroups.map(([order]) => (
              <Chip
                key={order.pickupStartsAt}
                label={formatPickupTime(order)}
                isSelected={order.pickupStartsAt === selectedStart}
                onPress={() => setSelectedStart(order.pickupStartsAt)}
              />
            ))}
          </View>
        </ChipRow>
      )}
      <SpecialRequestsNotice orders={orders} />
      <View className="-mx-4 mt-1 flex-1">
        {totals.length === 0 ? (
          <ScreenScrollView isRefreshable>
            <EmptyState
              illustration={ILLUSTRATIONS.cook}
              title="Nothing to make"
              message="Totals appear here as orders come in."
            />
          </ScreenScrollView>
        ) : (
          <FlashList
            key={selectedStart}
            data={totals}
            renderItem={({ item: total, index }) => (
              <CardSegment isFirst={index === 0} isLast={index === totals.length - 1}>
                <PrepTotalRow {...total} />
              </CardSegment>
            )}
            keyExtractor={(total) => total.menuItemId}
            // The default would follow the first visible row when the totals are re-sorted.
            maintainVisibleContentPosition={{ disabled: true }}
            refreshControl={refreshControl}
            tabIndex={0}
            contentContainerStyle={LIST_CONTENT_STYLE}
          />
        )}
      </View>
    </>
  );
}
