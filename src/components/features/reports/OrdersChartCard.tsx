import type { ReactNode } from 'react';

import { QueryContent } from '@/components/layout/QueryContent';
import { SkeletonBlock } from '@/components/ui/Skeleton';
import { useSalesReport } from '@/hooks/useSalesReport';
import { getDateRange, type DateUnit } from '@/lib/dateRanges';
import { buildSalesBars } from '@/lib/manage/salesChart';

import { OrdersChart } from './OrdersChart';
import { ReportCard } from './ReportCard';

/** Charts a single day among the other days of its week. */
export function OrdersChartCard({ unit, date }: { unit: DateUnit; date: string }): ReactNode {
  const isSingleDay = unit === 'day';
  const reportQuery = useSalesReport(getDateRange(isSingleDay ? 'week' : unit, date));
  return (
    <ReportCard title="Orders by day">
      <QueryContent
        query={reportQuery}
        subject="the chart"
        skeleton={<SkeletonBlock className="h-40" />}
      >
        {({ days }) => <OrdersChart bars={buildSalesBars(days, isSingleDay ? date : undefined)} />}
      </QueryContent>
    </ReportCard>
  );
}
