import type { ReactNode } from 'react';

import { Notice } from '@/components/ui/Notice';
import { ILLUSTRATIONS } from '@/constants/illustrations';
import { ORDER_APPEARANCES, type OrderAppearance } from '@/constants/orderAppearances';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useToday } from '@/hooks/useToday';
import { isOrderExpired, isOrderPast } from '@/lib/orders/orders';
import { describeExpiredOrder, describeOrderStatus, type TicketHeading } from '@/lib/orders/ticket';
import type { Order } from '@/services/generated';

import { OpenOrderActions } from './OpenOrderActions';
import { TicketCard } from './TicketCard';
import { TicketHero } from './TicketHero';
import { TicketLayout } from './TicketLayout';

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
  const isOnline = useIsOnline();
  const today = useToday();
  const isOpen = !isOrderPast(order, today);
  const heroContent = getHeroContent(order, today, isConfirmation);

  const hero = (
    <>
      <TicketHero {...heroContent} hasBackButton={!isConfirmation} />
      {order.cancellationReason ? (
        <Notice
          tone="danger"
          icon="chatbubble-ellipses-outline"
          message={`Reason: ${order.cancellationReason}`}
        />
      ) : null}
      {isOpen && !isOnline && (
        <Notice
          tone="warning"
          icon="cloud-offline-outline"
          message="No connection. Your ticket still works, but its status may be out of date."
        />
      )}
    </>
  );

  return (
    <TicketLayout gradient={heroContent.gradient} hero={hero} footer={footer}>
      <TicketCard order={order} today={today} />
      {isOpen && <OpenOrderActions key={order.id} order={order} />}
    </TicketLayout>
  );
}
