import type { ReactNode } from 'react';
import { View } from 'react-native';

import { QueryContent } from '@/components/layout/QueryContent';
import { useOpenMenuEditor } from '@/components/navigation/useAppNavigation';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Skeleton, SkeletonBlock } from '@/components/ui/Skeleton';
import { ILLUSTRATIONS } from '@/constants/illustrations';
import { useMenu } from '@/hooks/useMenu';
import { useSalesReport } from '@/hooks/useSalesReport';
import { getDateRange, type DateUnit } from '@/lib/dateRanges';

import { BestSellersCard } from './BestSellersCard';
import { OrdersChartCard } from './OrdersChartCard';
import { PaymentsCard } from './PaymentsCard';
import { ReconciliationCard } from './ReconciliationCard';
import { SalesMetrics } from './SalesMetrics';

function SalesSkeleton(): ReactNode {
  return (
    <Skeleton>
      {[0, 1].map((rowIndex) => (
        <View key={rowIndex} className="flex-row gap-2.5">
          <SkeletonBlock className="h-16 flex-1" />
          <SkeletonBlock className="h-16 flex-1" />
        </View>
      ))}
      <SkeletonBlock className="h-56" />
      <SkeletonBlock className="h-44" />
    </Skeleton>
  );
}

function EmptySalesState({ unit }: { unit: DateUnit }): ReactNode {
  const openMenuEditor = useOpenMenuEditor();
  const isMenuEmpty = useMenu().data?.items.length === 0;
  const message = isMenuEmpty
    ? 'Students can order once the menu has items.'
    : `Use the arrows above to see another ${unit}.`;
  return (
    <EmptyState
      illustration={ILLUSTRATIONS.chart}
      title={`No orders for this ${unit}`}
      message={message}
    >
      {isMenuEmpty && <Button label="Add items" onPress={() => openMenuEditor('items')} />}
    </EmptyState>
  );
}

export function SalesReportContent({ unit, date }: { unit: DateUnit; date: string }): ReactNode {
  const reportQuery = useSalesReport(getDateRange(unit, date));
  return (
    <QueryContent query={reportQuery} subject="sales" skeleton={<SalesSkeleton />}>
      {(report) =>
        report.orderCount + report.cancelledCount === 0 ? (
          <EmptySalesState unit={unit} />
        ) : (
          <>
            <SalesMetrics report={report} />
            <OrdersChartCard unit={unit} date={date} />
            <PaymentsCard report={report} />
            <ReconciliationCard report={report} />
            <BestSellersCard bestSellers={report.bestSellers} />
          </>
        )
      }
    </QueryContent>
  );
}
