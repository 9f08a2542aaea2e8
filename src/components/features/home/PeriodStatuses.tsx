import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { MEAL_PERIOD_LABELS } from '@/constants/labels';
import { useSchedule } from '@/hooks/useAvailability';
import { useIsNarrowLayout } from '@/hooks/useIsNarrowLayout';
import { getPeriodStatus, type PeriodStatus } from '@/lib/schedule/periodStatus';
import type { Schedule } from '@/lib/schedule/schedule';
import type { PeriodAvailability } from '@/services/generated';

const INDICATOR_CLASSES: Record<PeriodStatus['kind'], string> = {
  upcoming: 'bg-primary',
  open: 'bg-successIndicator',
  closing: 'bg-warningIndicator',
  closed: 'bg-neutralIndicator',
};

type PeriodSummaryProps = { schedule: Schedule; period: PeriodAvailability; className: string };

function PeriodSummary({ schedule, period, className }: PeriodSummaryProps): ReactNode {
  const { kind, label } = getPeriodStatus(schedule, period);
  const periodName = MEAL_PERIOD_LABELS[period.period];
  return (
    <View accessible role="group" aria-label={`${periodName}: ${label}`} className={className}>
      <View className="flex-row items-center gap-1.5">
        <View className={clsx('h-2 w-2 rounded-full', INDICATOR_CLASSES[kind])} />
        <Text variant="small" weight="semibold">
          {periodName}
        </Text>
      </View>
      <Text variant="caption" color={kind === 'closing' ? 'warningText' : 'textTertiary'}>
        {label}
      </Text>
    </View>
  );
}

/** Renders nothing while today's schedule is unknown. */
export function PeriodStatuses(): ReactNode {
  const schedule = useSchedule();
  const isNarrow = useIsNarrowLayout();
  if (schedule === null) return null;

  if (isNarrow) {
    return (
      <Card className="gap-1.5 p-3">
        {schedule.periods.map((period) => (
          <PeriodSummary
            key={period.period}
            schedule={schedule}
            period={period}
            className="flex-row flex-wrap items-center justify-between gap-x-3"
          />
        ))}
      </Card>
    );
  }
  return (
    <View className="flex-row gap-2">
      {schedule.periods.map((period) => (
        <Card key={period.period} className="flex-1">
          <PeriodSummary schedule={schedule} period={period} className="py-2.5 pl-3 pr-1" />
        </Card>
      ))}
    </View>
  );
}
