import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Screen } from '@/components/layout/Screen';
import { ScreenScrollView } from '@/components/layout/ScreenScrollView';
import { GradientView } from '@/components/ui/GradientView';
import { Notice } from '@/components/ui/Notice';
import { ILLUSTRATIONS } from '@/constants/illustrations';
import { ORDER_APPEARANCES, type OrderAppearance } from '@/constants/orderAppearances';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useToday } from '@/hooks/useToday';
import { isOrderExpired, isOrderPast } from '@/lib/orders';
import { describeExpiredOrder, describeOrderStatus, type TicketHeading } from '@/lib/ticket';
import type { Order } from '@/services/generated';

import { OpenOrderActions } from './OpenOrderActions';
import { TicketCard } from './TicketCard';
import { TicketHero } from './TicketHero';

const ESTIMATED_HERO_HEIGHT = 132;
/** How far the gradient extends below the hero, behind the card. */
const GRADIENT_OVERLAP = 130;

type TicketProps = { order: Order; isConfirmation?: boolean; footer: ReactNode };

function getHeroContent(
  order: Order,
  today: string | undefined,
  isConfirmation: boolean,
): OrderAppearance & TicketHeading {
  if (isOrderExpired(order, today)) {
    return { ...ORDER_APPEARANCES.expired, ...describeExpiredOrder(order) };
  }
  const content = { ...ORDER_APPEARANCES[order.status], ...describeOrderStatus(order) };
  if (!isConfirmation || order.status !== 'received') return content;
  return {
    ...content,
    title: `Thank you, ${order.firstName}!`,
    illustration: ILLUSTRATIONS.partyPopper,
  };
}

export function Ticket({ order, isConfirmation = false, footer }: TicketProps): ReactNode {
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const isOnline = useIsOnline();
  const today = useToday();
  const [heroHeight, setHeroHeight] = useState(ESTIMATED_HERO_HEIGHT);
  const heroContent = getHeroContent(order, today, isConfirmation);

  return (
    <Screen
      header={isFocused && <StatusBar style="light" />}
      backdrop={
        <GradientView
          gradient={heroContent.gradient}
          className="absolute left-0 right-0 top-0 rounded-b-[32px]"
          style={{ height: insets.top + heroHeight + GRADIENT_OVERLAP }}
        />
      }
      offlineMessage={null}
      footer={footer}
    >
      <ScreenScrollView isRefreshable>
        <View
          className="gap-2"
          onLayout={(event) => setHeroHeight(event.nativeEvent.layout.height)}
        >
          <TicketHero {...heroContent} hasBackButton={!isConfirmation} />
          {order.cancellationReason ? (
            <Notice
              tone="danger"
              icon="chatbubble-ellipses-outline"
              message={`Reason: ${order.cancellationReason}`}
            />
          ) : null}
          {!isOnline && !isOrderPast(order, today) && (
            <Notice
              tone="warning"
              icon="cloud-offline-outline"
              message="No connection. Your ticket still works, but its status may be out of date."
            />
          )}
        </View>
        <TicketCard order={order} today={today} />
        {!isOrderPast(order, today) && <OpenOrderActions key={order.id} order={order} />}
      </ScreenScrollView>
    </Screen>
  );
}
