import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Calendar as MonthCalendar } from 'react-native-calendars';

import { FONT_FAMILIES } from '@/constants/theme';
import { useTheme } from '@/context/ThemeContext';
import { formatIsoDate, listDates } from '@/lib/dates';

import { IconButton } from './IconButton';
import { Text } from './Text';

const WEEKDAY_NAMES = ['Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat', 'Sun'];

type CalendarHeaderProps = {
  month: { toString: (pattern: string) => string };
  addMonth: (monthCount: number) => void;
};

function CalendarHeader({ month, addMonth }: CalendarHeaderProps): ReactNode {
  return (
    <>
      <View className="flex-row items-center justify-between">
        <IconButton icon="chevron-back" label="Previous month" onPress={() => addMonth(-1)} />
        <Text weight="semibold">{month.toString('MMMM yyyy')}</Text>
        <IconButton icon="chevron-forward" label="Next month" onPress={() => addMonth(1)} />
      </View>
      <View aria-hidden className="flex-row py-1">
        {WEEKDAY_NAMES.map((name) => (
          <Text
            key={name}
            variant="caption"
            color="textTertiary"
            maxFontSizeMultiplier={1.3}
            className="flex-1 text-center"
          >
            {name}
          </Text>
        ))}
      </View>
    </>
  );
}

/** All dates are "YYYY-MM-DD". */
type CalendarProps = {
  initialDate: string;
  selection: { startDate: string; endDate: string } | null;
  minDate?: string;
  maxDate?: string;
  onDatePress: (date: string) => void;
};

export function Calendar({ selection, onDatePress, ...dateProps }: CalendarProps): ReactNode {
  const { colors, isDark } = useTheme();
  const selectedDates = selection ? listDates(selection.startDate, selection.endDate) : [];
  const markedDates = Object.fromEntries(
    selectedDates.map((date, index) => [
      date,
      {
        selected: true,
        startingDay: index === 0,
        endingDay: index === selectedDates.length - 1,
        color: colors.primary,
        textColor: colors.onPrimary,
      },
    ]),
  );
  // The library exempts the phone's date from `minDate` and `maxDate`.
  const deviceDate = formatIsoDate(new Date());
  const { minDate = deviceDate, maxDate = deviceDate } = dateProps;
  const deviceDateMarking = { disabled: deviceDate < minDate || deviceDate > maxDate };

  return (
    <MonthCalendar
      // The library reads `theme` only on mount.
      key={String(isDark)}
      {...dateProps}
      firstDay={1}
      disableAllTouchEventsForDisabledDays
      markingType="period"
      markedDates={{ [deviceDate]: deviceDateMarking, ...markedDates }}
      onDayPress={(day) => onDatePress(day.dateString)}
      hideExtraDays
      customHeader={CalendarHeader}
      theme={{
        calendarBackground: colors.surface,
        dayTextColor: colors.text,
        // The library's "today" is the phone's date, which may not be the school's.
        todayTextColor: colors.text,
        textDisabledColor: colors.neutralIndicator,
        textDayFontFamily: FONT_FAMILIES.medium,
        textDayFontWeight: 'normal',
      }}
    />
  );
}
