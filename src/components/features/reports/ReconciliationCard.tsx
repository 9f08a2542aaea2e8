import type { ReactNode } from 'react';

import { ValueRow } from '@/components/ui/ValueRow';
import { formatCents } from '@/lib/money';
import { formatCount } from '@/lib/text';
import type { SalesReport } from '@/services/generated';

import { ReportCard } from './ReportCard';

export function ReconciliationCard({ report }: { report: SalesReport }): ReactNode {
  const { collectedUnpaidCount, collectedUnpaidCents, openCount, expiredCount, cancelledCount } =
    report;
  return (
    <ReportCard title="For the till count">
      <ValueRow
        label="Collected but unpaid"
        value={`${formatCount(collectedUnpaidCount, 'order')} · ${formatCents(collectedUnpaidCents)}`}
      />
      <ValueRow label="Cancelled" value={formatCount(cancelledCount, 'order')} />
      {openCount > 0 && (
        <ValueRow label="Still open today" value={formatCount(openCount, 'order')} />
      )}
      {expiredCount > 0 && (
        <ValueRow label="Left unfinished" value={formatCount(expiredCount, 'order')} />
      )}
    </ReportCard>
  );
}
