import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import type { TimePickerProps } from '@/platform/types';
import { useState, type ReactNode } from 'react';

export function BrowserTimePicker({
  label,
  value,
  onConfirm,
  onCancel,
}: TimePickerProps): ReactNode {
  const [time, setTime] = useState(value.slice(0, 'HH:MM'.length));
  return (
    <Sheet
      title={label}
      onClose={onCancel}
      footer={
        <Button label="Set time" isDisabled={time === ''} onPress={() => onConfirm(`${time}:00`)} />
      }
    >
      <input
        type="time"
        aria-label={label}
        value={time}
        onChange={(event) => setTime(event.target.value)}
        className="rounded-control bg-surfaceMuted p-3 font-semibold text-title text-text"
      />
    </Sheet>
  );
}
