import type { ReactNode } from 'react';

import { RecentOrders } from '@/components/features/orders/RecentOrders';
import { ListCard } from '@/components/ui/ListCard';

import { AvoidedAllergensRow } from './AvoidedAllergensRow';
import { SignInInvitation } from './SignInInvitation';

export function GuestAccount(): ReactNode {
  return (
    <>
      <SignInInvitation />
      <RecentOrders />
      <ListCard>
        <AvoidedAllergensRow />
      </ListCard>
    </>
  );
}
