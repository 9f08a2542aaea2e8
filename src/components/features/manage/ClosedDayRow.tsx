import type { ReactNode } from 'react';
import { View } from 'react-native';

import { IconButton } from '@/components/ui/IconButton';
import { IconTile } from '@/components/ui/IconTile';
import { Pill } from '@/components/ui/Pill';
import { Text } from '@/components/ui/Text';
import { formatDateRange, isDateInRange } from '@/lib/dateRanges';
import type { ClosedDay } from '@/services/generated';

type ClosedDayRowProps = { closedDay: ClosedDay; today: string; onRemove: () => void };

export function ClosedDayRow({ closedDay, today, onRemove }: ClosedDayRowProps): ReactNode {
  const dates = formatDateRange(closedDay);
  return (
    <View className="flex-row items-center gap-3 py-3">
      <IconTile icon="calendar-outline" tone="warning" />
      <View className="flex-1">
        <View className="flex-row flex-wrap items-center gap-x-2">
          <Text weight="semibold">{dates}</Text>
          {isDateInRange(today, closedDay) && <Pill label="Closed today" tone="warning" />}
        </View>
        <Text variant="small" color="textTertiary">
          {closedDay.reason}
        </Text>
      </View>
      <IconButton
        icon="trash-outline"
        label={`Remove ${dates}`}
        color="dangerText"
        onPress={onRemove}
      />
    </View>
  );
}
