import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Chip } from '@/components/ui/Chip';
import { Field } from '@/components/ui/Field';
import { describeUnavailableSlot } from '@/lib/schedule/slotSelection';
import { formatShortTime } from '@/lib/time';

import type { PickupSelection } from './usePickupSelection';

export function PickupSlotField({ pickup }: { pickup: PickupSelection }): ReactNode {
  const { slots, slotStart, selectSlotStart } = pickup;
  return (
    <Field
      label="Pickup time"
      errorMessage={describeUnavailableSlot(slots, slotStart) ?? undefined}
    >
      <View role="radiogroup" aria-label="Pickup time" className="flex-row flex-wrap gap-x-2">
        {slots.map(({ start, remainingCapacity }) => (
          <Chip
            key={start}
            label={`${formatShortTime(start)}${remainingCapacity > 0 ? '' : ' · Full'}`}
            isSelected={start === slotStart}
            isDisabled={remainingCapacity === 0}
            onPress={() => selectSlotStart(start)}
          />
        ))}
      </View>
    </Field>
  );
}
