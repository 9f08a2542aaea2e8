import { useCallback } from 'react';

import { useAppNavigation } from '@/components/navigation/useAppNavigation';

export function useOpenOrderDetail(): (orderId: string) => void {
  const navigation = useAppNavigation();
  return useCallback((orderId) => navigation.navigate('OrderDetail', { orderId }), [navigation]);
}
