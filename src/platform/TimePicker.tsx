import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';

import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';

import type { TimePickerProps } from './types';

/** The native pickers need a Date. This day has no daylight-saving transition. */
const REFERENCE_DATE = '2001-01-10';

function convertToDate(timeOfDay: string): Date {
  return parseISO(`${REFERENCE_DATE}T${timeOfDay}`);
}

function convertToTimeOfDay(date: Date): string {
  return format(date, 'HH:mm:00');
}

/** Uses the imperative API, because the component resets its dialog on every re-render. */
export function AndroidTimePicker({ value, onConfirm, onCancel }: TimePickerProps): null {
  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      mode: 'time',
      value: convertToDate(value),
      onValueChange: (_event, date) => onConfirm(convertToTimeOfDay(date)),
      onDismiss: onCancel,
    }),
  );
  useEffect(() => openDialog(), []);
  return null;
}

export function IosTimePicker({ label, value, onConfirm, onCancel }: TimePickerProps): ReactNode {
  const [date, setDate] = useState(() => convertToDate(value));
  return (
    <Sheet
      title={label}
      onClose={onCancel}
      footer={<Button label="Set time" onPress={() => onConfirm(convertToTimeOfDay(date))} />}
    >
      <DateTimePicker
        mode="time"
        display="spinner"
        value={date}
        onValueChange={(_event, pickedDate) => setDate(pickedDate)}
        style={{ alignSelf: 'center' }}
      />
    </Sheet>
  );
}
