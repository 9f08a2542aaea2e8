import type { ReactNode } from 'react';
import { View } from 'react-native';

import { MetricCard } from '@/components/ui/MetricCard';
import { formatCents } from '@/lib/money';
import type { SalesReport } from '@/services/generated';

export function SalesMetrics({ report }: { report: SalesReport }): ReactNode {
  const { paidCents, orderCount, readyOnTimeRatio, noShowCount } = report;
  return (
    <View className="flex-row flex-wrap gap-2.5">
      <MetricCard icon="cash-outline" tone="success" label="Paid" value={formatCents(paidCents)} />
      <MetricCard
        icon="receipt-outline"
        tone="info"
        label="Orders"
        value={orderCount.toLocaleString('en-US')}
      />
      <MetricCard
        icon="time-outline"
        tone="warning"
        label="Ready on time"
        value={readyOnTimeRatio === null ? '—' : `${Math.round(readyOnTimeRatio * 100)}%`}
      />
      <MetricCard
        icon="close-circle-outline"
        tone="danger"
        label="No-shows"
        value={noShowCount.toLocaleString('en-US')}
      />
    </View>
  );
}
