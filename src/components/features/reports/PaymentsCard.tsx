import type { ReactNode } from 'react';
import { View } from 'react-native';

import { ProgressBar } from '@/components/ui/ProgressBar';
import { ValueRow } from '@/components/ui/ValueRow';
import { PAYMENT_METHOD_LABELS, PAYMENT_METHODS } from '@/constants/labels';
import { formatCents } from '@/lib/money';
import type { SalesReport } from '@/services/generated';

import { ReportCard } from './ReportCard';

export function PaymentsCard({ report }: { report: SalesReport }): ReactNode {
  return (
    <ReportCard title="Paid by">
      {PAYMENT_METHODS.map((method) => {
        const cents = report.paidCentsByMethod[method] ?? 0;
        return (
          <View key={method} className="gap-1.5">
            <ValueRow label={PAYMENT_METHOD_LABELS[method]} value={formatCents(cents)} />
            <ProgressBar ratio={cents === 0 ? 0 : cents / report.paidCents} />
          </View>
        );
      })}
    </ReportCard>
  );
}
