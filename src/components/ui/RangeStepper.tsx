import type { ReactNode } from 'react';
import { View } from 'react-native';

import { describeDateRange, getDateRange, shiftDate, type DateUnit } from '@/lib/dateRanges';

import { IconButton } from './IconButton';
import { LiveText } from './LiveText';

type RangeStepperProps = {
  unit: DateUnit;
  /** Any date in the current range. */
  date: string;
  today: string;
  minDate?: string;
  maxDate?: string;
  onChange: (date: string) => void;
};

/** Steps by one `unit`, as far as the ranges that hold `minDate` and `maxDate`. */
export function RangeStepper({
  unit,
  date,
  today,
  minDate,
  maxDate,
  onChange,
}: RangeStepperProps): ReactNode {
  const { startDate } = getDateRange(unit, date);
  const nextDate = shiftDate(unit, date, 1);
  return (
    <View className="flex-row items-center gap-2">
      <IconButton
        icon="chevron-back"
        label={`Previous ${unit}`}
        isDisabled={minDate !== undefined && startDate <= minDate}
        onPress={() => onChange(shiftDate(unit, date, -1))}
      />
      <LiveText weight="semibold" className="flex-1 text-center">
        {describeDateRange(unit, date, today)}
      </LiveText>
      <IconButton
        icon="chevron-forward"
        label={`Next ${unit}`}
        isDisabled={maxDate !== undefined && startDate >= getDateRange(unit, maxDate).startDate}
        onPress={() => onChange(maxDate !== undefined && nextDate > maxDate ? maxDate : nextDate)}
      />
    </View>
  );
}
