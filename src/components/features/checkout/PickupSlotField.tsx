import { useEffect, useRef, useState, type ReactNode } from 'react';
import { View, type ScrollView } from 'react-native';

import { Chip } from '@/components/ui/Chip';
import { ChipRow } from '@/components/ui/ChipRow';
import { Field } from '@/components/ui/Field';
import { describeUnavailableSlot } from '@/lib/schedule/slotSelection';
import { formatShortTime } from '@/lib/time';

import type { PickupSelection } from './usePickupSelection';

/** Keeps the chip before the selected one visible. */
const SCROLL_MARGIN = 140;

export function PickupSlotField({ pickup }: { pickup: PickupSelection }): ReactNode {
  const { slots, slotStart, selectSlotStart } = pickup;
  const rowRef = useRef<ScrollView>(null);
  const [chipOffsets, setChipOffsets] = useState<Record<string, number>>({});
  const selectedOffset = slotStart === null ? undefined : chipOffsets[slotStart];

  useEffect(() => {
    if (selectedOffset === undefined) return;
    rowRef.current?.scrollTo({ x: Math.max(0, selectedOffset - SCROLL_MARGIN) });
  }, [selectedOffset]);

  return (
    <Field
      label="Pickup time"
      errorMessage={describeUnavailableSlot(slots, slotStart) ?? undefined}
    >
      <View role="radiogroup" aria-label="Pickup time">
        <ChipRow ref={rowRef}>
          {slots.map(({ start, remainingCapacity }) => (
            <Chip
              key={start}
              label={`${formatShortTime(start)}${remainingCapacity > 0 ? '' : ' · Full'}`}
              isSelected={start === slotStart}
              isDisabled={remainingCapacity === 0}
              onPress={() => selectSlotStart(start)}
              onLayout={({ nativeEvent: { layout } }) =>
                setChipOffsets((offsets) => ({ ...offsets, [start]: layout.x }))
              }
            />
          ))}
        </ChipRow>
      </View>
    </Field>
  );
}
