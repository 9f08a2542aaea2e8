import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { SalesReportContent } from '@/components/features/reports/SalesReportContent';
import { Screen } from '@/components/layout/Screen';
import { ScreenScrollView } from '@/components/layout/ScreenScrollView';
import { ServiceDateContent } from '@/components/layout/ServiceDateContent';
import { BackHeader } from '@/components/navigation/BackHeader';
import { IconButton } from '@/components/ui/IconButton';
import { RangeStepper } from '@/components/ui/RangeStepper';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { useExportOrders } from '@/hooks/useCsvExport';
import { useToday } from '@/hooks/useToday';
import { getDateRange, type DateUnit } from '@/lib/dateRanges';

const UNIT_SEGMENTS: { value: DateUnit; label: string }[] = [
  { value: 'day', label: 'Day' },
  { value: 'week', label: 'Week' },
  { value: 'month', label: 'Month' },
];

export function SalesScreen(): ReactNode {
  // `date` is undefined until the manager steps away from today.
  const [{ unit, date }, setSelection] = useState<{ unit: DateUnit; date?: string }>({
    unit: 'day',
  });
  const serviceDate = useToday();
  const exportDate = date ?? serviceDate;
  const exportMutation = useExportOrders();

  return (
    <Screen
      header={
        <BackHeader title="Sales">
          {exportDate !== undefined && (
            <IconButton
              icon="share-outline"
              label="Export these orders"
              isLoading={exportMutation.isPending}
              onPress={() => exportMutation.mutate(getDateRange(unit, exportDate))}
            />
          )}
        </BackHeader>
      }
    >
      <ServiceDateContent subject="sales">
        {(today) => (
          <>
            <View className="gap-1 px-4 pb-1">
              <SegmentedControl
                label="Period"
                segments={UNIT_SEGMENTS}
                value={unit}
                onChange={(nextUnit) => setSelection({ unit: nextUnit })}
              />
              <RangeStepper
                unit={unit}
                date={date ?? today}
                today={today}
                maxDate={today}
                onChange={(nextDate) => setSelection({ unit, date: nextDate })}
              />
            </View>
            <ScreenScrollView key={`${unit}-${date}`} isRefreshable>
              <SalesReportContent unit={unit} date={date ?? today} />
            </ScreenScrollView>
          </>
        )}
      </ServiceDateContent>
    </Screen>
  );
}
