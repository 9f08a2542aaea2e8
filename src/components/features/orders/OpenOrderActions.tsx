import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import type { Order } from '@/services/generated';

import { CancelOrderSheet } from './CancelOrderSheet';
import { PickupReminder } from './PickupReminder';

export function OpenOrderActions({ order }: { order: Order }): ReactNode {
  const [isCancelSheetOpen, setIsCancelSheetOpen] = useState(false);
  return (
    <>
      <Notice
        icon="storefront-outline"
        message={order.paid ? 'Paid. Collect at the cafeteria' : 'Pay and collect at the cafeteria'}
      />
      <PickupReminder order={order} />
      {order.status === 'received' && (
        <Card className="flex-row items-center gap-3 px-4 py-3">
          <View className="flex-1">
            <Text weight="semibold">Changed your mind?</Text>
            <Text variant="small" color="textTertiary">
              Cancel until the kitchen starts
            </Text>
          </View>
          <Button
            label="Cancel"
            variant="dangerTonal"
            size="small"
            onPress={() => setIsCancelSheetOpen(true)}
          />
        </Card>
      )}
      {isCancelSheetOpen && (
        <CancelOrderSheet order={order} onClose={() => setIsCancelSheetOpen(false)} />
      )}
    </>
  );
}
