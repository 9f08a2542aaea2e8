import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { useAppNavigation } from '@/components/navigation/useAppNavigation';
import { GradientView } from '@/components/ui/GradientView';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { useTodaySalesReport } from '@/hooks/useSalesReport';
import { formatCents } from '@/lib/money';
import { formatCount } from '@/lib/text';

export function TodaySalesCard(): ReactNode {
  const navigation = useAppNavigation();
  const { data: report, isError } = useTodaySalesReport();
  const placeholder = isError ? "Couldn't load today's sales" : 'Counting orders…';

  return (
    <Pressable
      role="button"
      onPress={() => navigation.navigate('Sales')}
      className="active:opacity-75"
    >
      <GradientView className="flex-row flex-wrap items-center justify-between gap-x-3 gap-y-1 rounded-sheet p-[18px]">
        <View className="shrink">
          <Text variant="small" color="onPrimary">
            Paid so far today
          </Text>
          <Text variant="display" color="onPrimary" isTabular>
            {report ? formatCents(report.paidCents) : '—'}
          </Text>
          <Text variant="small" color="onPrimary">
            {report
              ? `${formatCount(report.orderCount, 'order')} · ${report.openCount} still open`
              : placeholder}
          </Text>
        </View>
        <View className="flex-row items-center gap-1.5">
          <Text variant="small" weight="semibold" color="onPrimary">
            Sales
          </Text>
          <Icon name="arrow-forward-circle" size={24} color="onPrimary" />
        </View>
      </GradientView>
    </Pressable>
  );
}
