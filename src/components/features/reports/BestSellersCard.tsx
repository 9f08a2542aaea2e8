import type { ReactNode } from 'react';
import { View } from 'react-native';

import { LineImage } from '@/components/features/menu/ItemImage';
import { Text } from '@/components/ui/Text';
import { formatNumber } from '@/lib/text';
import type { BestSeller } from '@/services/generated';

import { ReportCard } from './ReportCard';

export function BestSellersCard({ bestSellers }: { bestSellers: BestSeller[] }): ReactNode {
  if (bestSellers.length === 0) return null;
  return (
    <ReportCard title="Best sellers">
      {bestSellers.map(({ menuItemId, name, quantity }) => (
        <View
          key={menuItemId}
          accessible
          role="group"
          aria-label={`${name}, ${quantity} ordered`}
          className="flex-row items-center gap-3"
        >
          <LineImage menuItemId={menuItemId} size={34} variant="plain" />
          <Text className="flex-1">{name}</Text>
          <Text weight="semibold" isTabular>
            {formatNumber(quantity)}
          </Text>
        </View>
      ))}
    </ReportCard>
  );
}
