import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useAppNavigation } from '@/components/navigation/useAppNavigation';
import { Notice } from '@/components/ui/Notice';
import { useUnfinishedOrders } from '@/hooks/useStaffOrders';
import { formatCount } from '@/lib/text';

export function UnfinishedOrdersNotice(): ReactNode {
  const navigation = useAppNavigation();
  const orderCount = useUnfinishedOrders().data?.length ?? 0;
  if (orderCount === 0) return null;
  return (
    <View className="py-2">
      <Notice
        icon="hourglass-outline"
        message={`${formatCount(orderCount, 'order')} left from earlier days`}
        action={{ label: 'Review', onPress: () => navigation.navigate('UnfinishedOrders') }}
      />
    </View>
  );
}
