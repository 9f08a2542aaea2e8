import { useState, type ReactNode } from 'react';
import type { Control } from 'react-hook-form';

import { FormField } from '@/components/ui/FormField';
import { SelectButton } from '@/components/ui/SelectButton';
import { usePlatform } from '@/context/PlatformContext';
import { formatTime } from '@/lib/time';
import type { MealWindowFormOutput, MealWindowFormValues } from '@/schemas/mealWindow';

type MealWindowTimeFieldProps = {
  control: Control<MealWindowFormValues, unknown, MealWindowFormOutput>;
  name: 'orderOpen' | 'orderCutoff' | 'pickupStart' | 'pickupEnd';
  label: string;
  onPicked: () => void;
};

export function MealWindowTimeField({
  control,
  name,
  label,
  onPicked,
}: MealWindowTimeFieldProps): ReactNode {
  const { TimePicker } = usePlatform();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  return (
    <FormField
      control={control}
      name={name}
      label={label}
      renderControl={(value, onChange) => (
        <>
          <SelectButton
            label={label}
            value={formatTime(value)}
            icon="time-outline"
            onPress={() => setIsPickerOpen(true)}
          />
          {isPickerOpen && (
            <TimePicker
              label={label}
              value={value}
              onConfirm={(time) => {
                setIsPickerOpen(false);
                onChange(time);
                onPicked();
              }}
              onCancel={() => setIsPickerOpen(false)}
            />
          )}
        </>
      )}
    />
  );
}
