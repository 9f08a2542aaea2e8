import type { ReactNode } from 'react';
import { View } from 'react-native';

import { MetricCard } from '@/components/ui/MetricCard';
import { useIsNarrowLayout } from '@/hooks/useIsNarrowLayout';
import { formatCents } from '@/lib/money';
import { formatNumber } from '@/lib/text';
import type { SalesReport } from '@/services/generated';

export function SalesMetrics({ report }: { report: SalesReport }): ReactNode {
  const { paidCents, orderCount, readyOnTimeRatio, noShowCount } = report;
  const isNarrow = useIsNarrowLayout();
  return (
    <View className="flex-row">
      {/* This column grows past half the width when the paid total needs it. */}
      <View className="min-w-[50%] gap-3 pr-1.5">
        <MetricCard
          icon="cash-outline"
          tone="success"
          label="Paid"
          value={formatCents(paidCents)}
          isIconHidden={isNarrow}
        />
        <MetricCard
          icon="time-outline"
          tone="warning"
          label="Ready on time"
          value={readyOnTimeRatio === null ? '—' : `${Math.round(readyOnTimeRatio * 100)}%`}
          isIconHidden={isNarrow}
        />
      </View>
      <View className="flex-1 gap-3 pl-1.5">
        <MetricCard
          icon="receipt-outline"
          tone="info"
          label="Orders"
          value={formatNumber(orderCount)}
          isIconHidden={isNarrow}
        />
        <MetricCard
          icon="close-circle-outline"
          tone="danger"
          label="No-shows"
          value={formatNumber(noShowCount)}
          isIconHidden={isNarrow}
        />
      </View>
    </View>
  );
}
