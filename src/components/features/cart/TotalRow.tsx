import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { formatCents } from '@/lib/money';

type TotalRowProps = { label: string; totalCents: number; variant?: 'title' | 'body' };

export function TotalRow({ label, totalCents, variant = 'title' }: TotalRowProps): ReactNode {
  const total = formatCents(totalCents);
  return (
    <View
      accessible
      role="group"
      aria-label={`${label} ${total}`}
      className="flex-row items-center gap-3"
    >
      <Text variant={variant} weight="bold" className="flex-1">
        {label}
      </Text>
      <Text variant={variant} weight="bold" isTabular>
        {total}
      </Text>
    </View>
  );
}
