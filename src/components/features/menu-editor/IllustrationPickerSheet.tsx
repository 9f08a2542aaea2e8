import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { FOOD_ILLUSTRATIONS } from '@/constants/foodIllustrations';

import { EditorItemImage } from './EditorItemImage';

type IllustrationPickerSheetProps = {
  value: string | null;
  /** Adds a button that selects null. */
  clearLabel?: string;
  onChange: (illustration: string | null) => void;
  onClose: () => void;
};

export function IllustrationPickerSheet({
  value,
  clearLabel,
  onChange,
  onClose,
}: IllustrationPickerSheetProps): ReactNode {
  function selectIllustration(illustration: string | null): void {
    onChange(illustration);
    onClose();
  }

  return (
    <Sheet
      title="Choose an illustration"
      onClose={onClose}
      footer={
        clearLabel !== undefined &&
        value !== null && (
          <Button label={clearLabel} variant="neutral" onPress={() => selectIllustration(null)} />
        )
      }
    >
      <View role="radiogroup" aria-label="Illustration" className="flex-row flex-wrap">
        {Object.entries(FOOD_ILLUSTRATIONS).map(([illustration, { label }]) => (
          <Pressable
            key={illustration}
            role="radio"
            aria-label={label}
            aria-checked={illustration === value}
            onPress={() => selectIllustration(illustration)}
            className="w-1/5 min-w-[70px] max-w-20 items-center py-0.5 active:opacity-60"
          >
            <View
              className={clsx(
                'rounded-card border-2 p-0.5',
                illustration === value ? 'border-infoText' : 'border-transparent',
              )}
            >
              <EditorItemImage category={{ illustration }} size={56} />
            </View>
          </Pressable>
        ))}
      </View>
    </Sheet>
  );
}
