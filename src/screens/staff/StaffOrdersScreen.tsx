import { useState, type ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { PrintButton } from '@/components/features/kitchen/actions/PrintButton';
import { NewOrderNotice } from '@/components/features/kitchen/board/NewOrderNotice';
import { OrderBoard } from '@/components/features/kitchen/board/OrderBoard';
import { OrderSearchResults } from '@/components/features/kitchen/board/OrderSearchResults';
import { UnfinishedOrdersNotice } from '@/components/features/kitchen/board/UnfinishedOrdersNotice';
import { KitchenFilterChips } from '@/components/features/kitchen/KitchenFilterChips';
import { useKitchenFilter } from '@/components/features/kitchen/KitchenFilterContext';
import { KitchenScreen } from '@/components/features/kitchen/KitchenScreen';
import { FirstRunNotice } from '@/components/features/manage/FirstRunNotice';
import { QueryContent } from '@/components/layout/QueryContent';
import { IconButton } from '@/components/ui/IconButton';
import { SearchField } from '@/components/ui/SearchField';
import type { OrderStage } from '@/lib/kitchen/staffOrders';
import type { Order } from '@/services/generated';

const MIN_COLUMN_LAYOUT_WIDTH = 960;

type BoardPosition = { stage: OrderStage; initialOrderId?: string };

export function StaffOrdersScreen(): ReactNode {
  const hasColumns = useWindowDimensions().width >= MIN_COLUMN_LAYOUT_WIDTH;
  const filter = useKitchenFilter();
  const [position, setPosition] = useState<BoardPosition>({ stage: 'received' });
  // Null while a phone's search field is closed.
  const [searchText, setSearchText] = useState<string | null>(null);
  const [positionDate, setPositionDate] = useState(filter.today);
  if (positionDate !== filter.today) {
    setPositionDate(filter.today);
    setPosition({ stage: 'received' });
    setSearchText(null);
  }
  const isSearchOpen = searchText !== null;
  const searchFieldProps = {
    placeholder: 'Number or name',
    value: searchText ?? '',
    onChangeText: setSearchText,
  };

  function showReceivedOrder({ id, mealPeriod, serviceDate }: Order): void {
    filter.selectPeriod(mealPeriod, serviceDate);
    setPosition({ stage: 'received', initialOrderId: id });
    setSearchText(null);
  }

  const headerControls = (
    <>
      {hasColumns ? (
        <>
          <View className="flex-1 px-4">
            <KitchenFilterChips filter={filter} />
          </View>
          <SearchField {...searchFieldProps} className="my-2.5 w-64" />
        </>
      ) : (
        <IconButton
          icon={isSearchOpen ? 'close' : 'search'}
          label={isSearchOpen ? 'Close search' : 'Search orders'}
          onPress={() => setSearchText(isSearchOpen ? null : '')}
        />
      )}
      {filter.query.data && <PrintButton periodOrders={filter.periodOrders} />}
    </>
  );

  return (
    <KitchenScreen
      title="Orders"
      query={filter.query}
      headerControls={headerControls}
      isFullWidth={hasColumns}
    >
      <FirstRunNotice />
      {!hasColumns && (
        <View className="pb-2">
          {isSearchOpen ? (
            <SearchField {...searchFieldProps} autoFocus />
          ) : (
            <KitchenFilterChips filter={filter} />
          )}
        </View>
      )}
      <View className="flex-1">
        <QueryContent query={filter.query} subject="the orders">
          {(allOrders) =>
            searchText?.trim() ? (
              <OrderSearchResults allOrders={allOrders} searchText={searchText} />
            ) : (
              <OrderBoard
                key={`${filter.serviceDate} ${filter.period} ${position.initialOrderId}`}
                periodOrders={filter.periodOrders}
                allOrders={allOrders}
                hasColumns={hasColumns}
                {...position}
                onStageChange={(stage) => setPosition({ stage })}
              />
            )
          }
        </QueryContent>
      </View>
      <NewOrderNotice onView={showReceivedOrder} />
      <UnfinishedOrdersNotice />
    </KitchenScreen>
  );
}
