import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { useToast } from '@/context/ToastContext';
import { useCopyPreviousWeek } from '@/hooks/useSpecials';
import { SCHOOL_WEEKDAYS } from '@/lib/dates';
import { formatCount } from '@/lib/text';
import type { WeeklySpecialList } from '@/services/generated';

type CopyPreviousWeekButtonProps = { weekStart: string; specialCount: number };

export function CopyPreviousWeekButton({
  weekStart,
  specialCount,
}: CopyPreviousWeekButtonProps): ReactNode {
  const { showToast } = useToast();
  const copyMutation = useCopyPreviousWeek();
  const isWeekFull = specialCount === SCHOOL_WEEKDAYS.length;

  function reportResult({ specials }: WeeklySpecialList): void {
    const copiedCount = specials.length - specialCount;
    showToast(
      copiedCount > 0
        ? { message: `Copied ${formatCount(copiedCount, 'special')}` }
        : { kind: 'info', message: 'The week before has no specials on these days' },
    );
  }

  return (
    <View className="gap-1.5">
      <Button
        label="Copy last week"
        icon="copy-outline"
        variant="tonal"
        isDisabled={isWeekFull}
        isLoading={copyMutation.isPending}
        onPress={() => copyMutation.mutate(weekStart, { onSuccess: reportResult })}
      />
      <Text variant="small" color="textTertiary" className="text-center">
        {isWeekFull
          ? 'Every day already has a special.'
          : 'Fills the empty days from the week before.'}
      </Text>
    </View>
  );
}
